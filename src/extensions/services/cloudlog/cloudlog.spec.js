import { inWords } from '../../../i18n'
import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { createWavelog, WAVELOG_KEYS } from '../../../mocks/services/wavelog'
import { confirmationsOf } from '../../../tools/confirmations'

const noticeOf = async app => inWords((await app.card()).notice)

it('takes the recent contacts, says how few they are, and makes no backup', async () => {
  const app = await openLiveApp('Cloudlog')
  await app.add({ call: 'W1SAT', band: '2m', freqMHz: 145.9, satName: 'AO-7', propMode: 'SAT' })
  await app.syncTo()
  app.server.store(remoteContact({ MODE: 'USB', NAME: 'Ann' }))

  expect(await app.syncFrom()).toMatchObject({ added: 1 })

  expect((await app.contacts())[0]).toMatchObject({ mode: 'SSB', submode: 'USB', name: 'Ann' })
  expect(await noticeOf(app)).toMatch(/newest 50/)
  expect(app.server.backups).toEqual([])
})

it('says what to do when no logbook is public', async () => {
  const app = await openLiveApp('Cloudlog', { slug: null })

  expect(await app.syncFrom()).toMatchObject({ total: 0 })
  expect(await noticeOf(app)).toMatch(/public slug/)
})

it('takes the whole log from a backup only when asked, and names the file that is left', async () => {
  const app = await openLiveApp('Cloudlog', { slug: null })
  app.server.store(remoteContact({ LOTW_QSL_RCVD: 'Y' }))

  await app.syncFrom({ full: true })

  expect((await app.contacts()).map(confirmationsOf)).toEqual([['lotw']])
  expect(await noticeOf(app)).toMatch(/backup\/logbook_.*\.adi on the server/)
})

it('downloads properly from a server that is really a Wavelog', async () => {
  const app = await openLiveApp('Cloudlog', { values: { key: WAVELOG_KEYS.full } })
  const wavelog = createWavelog()
  app.server.answer = wavelog.answer
  wavelog.store(remoteContact())

  expect(await app.syncFrom({ full: true })).toMatchObject({ added: 1 })
  expect((await app.card()).notice).toBeUndefined()
})
