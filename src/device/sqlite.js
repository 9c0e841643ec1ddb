// The log's database file, through react-native-quick-sqlite.

import RNFS from 'react-native-fs'
import { open } from 'react-native-quick-sqlite'

export function openDriver () {
  const connection = open({ name: 'logbook.sqlite' })
  // Android has none of the temporary folders that SQLite looks for, and any large update needs one.
  connection.execute(`PRAGMA temp_store_directory = '${RNFS.CachesDirectoryPath}'`)
  // On iOS a plain fsync returns before the data has reached the flash.
  connection.execute('PRAGMA fullfsync = ON')
  return {
    async execute (sql, params) {
      const { rows } = await connection.executeAsync(sql, params)
      return rows?._array ?? []
    },
    close: () => connection.close()
  }
}
