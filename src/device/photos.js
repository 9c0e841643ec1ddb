// The folder of cached profile photos. The phone may empty it when it runs short of space.

import RNFS from 'react-native-fs'

const FOLDER = `${RNFS.CachesDirectoryPath}/photos`
const pathOf = name => `${FOLDER}/${name}`

export const photos = {
  async write (name, base64) {
    await RNFS.mkdir(FOLDER)
    await RNFS.writeFile(pathOf(name), base64, 'base64')
  },
  uriOf: async name => await RNFS.exists(pathOf(name)) ? `file://${pathOf(name)}` : undefined,
  async list () {
    await RNFS.mkdir(FOLDER)
    return (await RNFS.readDir(FOLDER)).map(({ name, size, mtime }) => ({ name, size: Number(size), savedAt: Number(mtime) }))
  },
  remove: name => RNFS.unlink(pathOf(name))
}
