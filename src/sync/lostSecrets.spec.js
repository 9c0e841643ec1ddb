import { openSyncedApp } from '../mocks/syncedApp'

it("tells a service's checker which of its secrets this phone lacks", async () => {
  const app = await openSyncedApp({
    secretNames: () => ['kept', 'lost'],
    checker: ({ lostSecrets }) => () => lostSecrets.length > 0 ? { key: 'lacks', values: { lostSecrets } } : undefined
  })
  await app.device.secrets.set('kept', 'a key')
  const qso = await app.add()

  expect(await app.station.sync.statusOf(qso.id)).toMatchObject([{ status: 'waiting', message: { values: { lostSecrets: ['lost'] } } }])

  await app.device.secrets.set('lost', 'another key')
  await app.station.sync.recheck(app.account.id)

  expect(await app.counts()).toMatchObject({ waiting: 0, due: 1 })
})
