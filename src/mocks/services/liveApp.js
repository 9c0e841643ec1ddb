// A test station with one account at a simulated service, reached over HTTP through the real engine.

import { inWords } from '../../i18n'
import { createTestClock } from '../testClock'
import { contact, openTestApp } from '../testStation'

import { INTERFACES } from './interfaces'

/** A contact as a service's own page would store it. */
export const remoteContact = fields => ({ CALL: 'G0XYZ', QSO_DATE: '20260609', TIME_ON: '081500', BAND: '40m', MODE: 'CW', RST_SENT: '599', ...fields })

/** `values` change the account form, `build` the publisher's keys, and the remaining options go to the simulator. */
export async function openLiveApp (name, { values, build, ...options } = {}) {
  const clock = createTestClock()
  const server = INTERFACES[name]({ clock, ...options })
  const app = await openTestApp({ simulators: [server], clock, ...(build && { build }) })
  const { id } = await app.station.sync.accounts.create(server.kind, { ...server.values, ...values })
  const statusOf = async qso => (await app.station.sync.statusOf(qso.id))[0]

  return Object.assign(app, {
    server,
    accountId: id,
    statusOf,
    add: fields => app.station.logbook.add(contact(fields)),
    edit: (qso, fields) => app.station.logbook.edit(qso.id, fields),
    trash: qso => app.station.logbook.trash({ ids: [qso.id] }),
    contacts: () => app.station.logbook.page({}, { oldestFirst: true }),
    card: async () => (await app.station.sync.overview())[0],
    reasonOf: async qso => inWords((await statusOf(qso)).message),
    remoteCalls: () => server.log.all().map(({ CALL }) => CALL),
    retype: changes => app.station.sync.accounts.update(id, { values: { ...server.values, ...values, ...changes } }),
    test: () => app.station.sync.test(id),
    syncTo: () => app.station.sync.upload(id),
    syncFrom: options => app.station.sync.download(id, options),

    /** Gives this reply to the next request whose address or body matches. The simulator answers the others. */
    replyTo (pattern, reply) {
      app.network.onNextRequest((answer, request) => {
        if (pattern.test(`${request.method} ${request.url} ${request.text}`)) return typeof reply === 'function' ? reply(answer) : reply
        app.replyTo(pattern, reply)
        return answer()
      })
    }
  })
}
