// A test station with one account at the counting stand-in, and short ways to drive it.

import { openDatabase } from '../logbook/database'
import { insertQsos } from '../logbook/qsoWrites'

import { createFakeService } from './fakeService'
import { contact, openTestApp } from './testStation'

export async function addInBulk ({ device, clock }, qsos, cause = 'import') {
  const db = await openDatabase(device.driver)
  await db.transaction(sql => insertQsos(sql, qsos, { cause, at: new Date(clock.now()).toISOString() }))
}

/** `data` changes the stand-in. `others` are further services, and the remaining options go to `openTestApp`. */
export async function openSyncedApp (data, { others = [], ...options } = {}) {
  const service = data?.connect ? data : createFakeService(data)
  const app = await openTestApp({ services: [service, ...others], ...options })
  const account = await app.station.sync.accounts.create(service.kind, { token: 'hunter2' })
  const card = async (id = account.id) => (await app.station.sync.overview()).find(card => card.id === id)

  return Object.assign(app, {
    account,
    remote: service.remote,
    card,
    counts: async id => (await card(id)).counts,
    add: fields => app.station.logbook.add(contact(fields)),
    addAll: (qsos, cause) => addInBulk(app, qsos, cause),
    syncTo: () => app.station.sync.upload(account.id),
    syncFrom: () => app.station.sync.download(account.id)
  })
}
