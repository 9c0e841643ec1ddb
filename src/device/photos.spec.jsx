import { readFileSync } from 'node:fs'

import { photos } from './photos'

it('keeps, lists and removes a lookup photo in the phone’s cache folder', async () => {
  expect(await photos.list()).toEqual([])
  await photos.write('a.jpg', Buffer.from([255, 216, 0]).toString('base64'))

  expect([...readFileSync(new URL(await photos.uriOf('a.jpg')).pathname)]).toEqual([255, 216, 0])
  expect(await photos.list()).toEqual([{ name: 'a.jpg', size: 3, savedAt: expect.any(Number) }])

  await photos.remove('a.jpg')
  expect(await photos.uriOf('a.jpg')).toBeUndefined()
})
