// The log's database file, through react-native-quick-sqlite.

import { open } from 'react-native-quick-sqlite'

export function openDriver () {
  const connection = open({ name: 'logbook.sqlite' })
  return {
    async execute (sql, params) {
      const { rows } = await connection.executeAsync(sql, params)
      return rows?._array ?? []
    },
    close: () => connection.close()
  }
}
