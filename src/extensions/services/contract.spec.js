// What every live service must do, through the real engine and over HTTP.

import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { i18n, inWords } from '../../i18n'
import { momentOf } from '../../mocks/services/adif'
import { INTERFACES } from '../../mocks/services/interfaces'
import { openLiveApp, remoteContact } from '../../mocks/services/liveApp'
import { serviceFor } from '../../sync/serviceData'
import { HOUR, MINUTE } from '../../tools/time'

import { SERVICES } from '.'

const AWKWARD = 'José 📻 <eor> R&R &RESULT=FAIL 50%+; QSO #'
const DISARMED = AWKWARD.replace('<eor>', '(eor)')
const IN_ASCII = 'Jose :radio: (eor) R&R &RESULT=FAIL 50%+; QSO #'
// What each service holds of that comment. Club Log keeps none, and eQSL gets one only if asked.
const COMMENT_AT = {
  'Wavelog v1': DISARMED,
  'Wavelog v2': AWKWARD,
  Cloudlog: DISARMED,
  DxQSO: AWKWARD,
  'QRZ Logbook': DISARMED,
  HRDLog: IN_ASCII,
  'World Radio League': AWKWARD,
  QRZCQ: IN_ASCII
}
const CARRYING_A_CONTACT = /K1AB/

describe.each(Object.keys(INTERFACES))('%s', name => {
  const { kind, values } = INTERFACES[name]({})
  const service = serviceFor(SERVICES, { kind, variant: serviceFor(SERVICES, { kind }).variantOf?.(values) })
  const { abilities } = service
  const secretKeys = service.accountFields.filter(({ key, secret }) => secret && values[key]).map(({ key }) => key)
  const itIf = (applies, ...test) => applies && it(...test)
  // A self-hosted server cannot store an impossible day; the others refuse a callsign with no digit.
  const UNACCEPTABLE = values.address ? { qsoDateTimeUtc: '2026-13-45T11:00:00Z' } : { call: 'NODIGIT' }

  async function withOneSent (fields) {
    const app = await openLiveApp(name)
    const qso = await app.add(fields)
    expect(await app.syncTo()).toMatchObject({ sent: 1 })
    return { app, qso }
  }

  it('has words for its card and each field of its form', () => {
    const keys = ['about', 'setUp', ...service.accountFields.flatMap(({ key }) => [`fields.${key}.label`, `fields.${key}.hint`])]

    expect(keys.filter(key => !i18n.exists(`services.${kind}.${key}`))).toEqual([])
  })

  it('passes Test with values pasted among white space, and changes nothing', async () => {
    const app = await openLiveApp(name, { values: Object.fromEntries(Object.entries(values).map(([key, value]) => [key, ` ${value}\n`])) })

    expect(await app.test()).toMatchObject({ access: 'full' })
    expect(app.server.log.received).toEqual([])
    expect(app.network.requests[0].headers).toMatchObject({ 'user-agent': 'HamLogbook/1.0.0' })
  })

  it('acceptance check 3: sends nothing a second time, also after a restart', async () => {
    const { app } = await withOneSent()
    const requests = app.network.requests.length

    expect(await app.syncTo()).toMatchObject({ sent: 0 })
    await app.restart()
    expect(await app.syncTo()).toMatchObject({ sent: 0 })

    expect(app.network.requests).toHaveLength(requests)
    expect(app.server.log.all().map(record => `${record.CALL} ${momentOf(record).slice(0, 16)}`)).toEqual(['K1AB 2026-06-10 11:00'])
  })

  it('acceptance check 4: sends just the contact whose comment was edited', async () => {
    const { app, qso } = await withOneSent({ comment: 'first' })
    await app.add({ call: 'K2CD' })
    await app.syncTo()

    await app.edit(qso, { comment: 'second' })

    expect(await app.syncTo()).toMatchObject({ sent: 1 })
    expect(app.server.log.received.map(({ CALL }) => CALL)).toEqual(['K1AB', 'K2CD', 'K1AB'])
    const isApplied = abilities.edit === 'update' && COMMENT_AT[name]
    if (isApplied) expect(app.server.log.all().map(({ COMMENT }) => COMMENT)).toEqual(['second', undefined])
    else expect(await app.reasonOf(qso)).toMatch(/earlier copy/)
  })

  it.each([
    ['call', { call: 'K1AC' }, 'K1AC 11:00'],
    ['time', { qsoDateTimeUtc: '2026-06-10T11:20:00Z' }, 'K1AB 11:20']
  ])('moves the record after an edit of its %s, or says that the first copy stays', async (_, change, moved) => {
    const { app, qso } = await withOneSent()

    await app.edit(qso, change)
    await app.syncTo()

    const held = app.server.log.all().map(record => `${record.CALL} ${momentOf(record).slice(11, 16)}`)
    expect(held).toEqual(abilities.remove ? [moved] : ['K1AB 11:00', moved])
    if (!abilities.remove) expect(await app.reasonOf(qso)).toMatch(/second copy/)
  })

  it('deletes where it can, and otherwise asks nothing of the service', async () => {
    const { app, qso } = await withOneSent()
    await app.add({ call: 'K2CD' })
    await app.syncTo()

    await app.trash(qso)
    await app.syncTo()

    expect(app.remoteCalls()).toEqual(abilities.remove ? ['K2CD'] : ['K1AB', 'K2CD'])
    expect((await app.card()).counts).toMatchObject({ deleting: 0, due: 0 })
  })

  itIf(abilities.remove, 'settles the deletion of a record that is gone already', async () => {
    const { app, qso } = await withOneSent()
    app.server.log.remove(app.server.log.all()[0].id)

    await app.trash(qso)

    expect(await app.syncTo()).toEqual(expect.not.objectContaining({ fault: expect.anything() }))
    expect((await app.card()).counts.deleting).toBe(0)
  })

  itIf(abilities.edit === 'update', 'stores an edit anew when its record was deleted at the service', async () => {
    const { app, qso } = await withOneSent()
    app.server.log.remove(app.server.log.all()[0].id)

    await app.edit(qso, { rstSent: '-01' })
    await app.syncTo()

    expect(app.server.log.all()).toEqual([expect.objectContaining({ CALL: 'K1AB', RST_SENT: '-01' })])
  })

  itIf(abilities.lookUp, 'looks up the record of a contact that it knows no id for, to edit and to delete', async () => {
    const app = await openLiveApp(name)
    for (const CALL of ['K1AB', 'K2CD']) app.server.store(remoteContact({ CALL, QSO_DATE: '20260610', TIME_ON: '110015', BAND: '20m', MODE: 'FT8' }))
    await app.station.sync.accounts.remove(app.accountId)
    const [edited, deleted] = [await app.add(), await app.add({ call: 'K2CD' })]
    const { id } = await app.station.sync.accounts.create(kind, values)
    await app.station.sync.answerBacklog(id, { choice: 'alreadyThere' })

    await app.edit(edited, { call: 'K1AC' })
    await app.trash(deleted)
    await app.station.sync.upload(id)

    expect(app.remoteCalls()).toEqual(['K1AC'])
  })

  itIf(abilities.download, 'downloads twice without doubling a contact, and sends none back', async () => {
    const { app } = await withOneSent()
    app.server.store(remoteContact())

    expect(await app.syncFrom()).toMatchObject({ added: 1 })
    expect(await app.syncFrom()).toMatchObject({ added: 0, updated: 0 })
    expect(await app.syncFrom({ full: true })).toMatchObject({ added: 0, updated: 0 })
    expect(await app.syncTo()).toMatchObject({ sent: 0 })

    expect(await app.contacts()).toMatchObject([
      { call: 'G0XYZ', qsoDateTimeUtc: '2026-06-09T08:15:00Z', band: '40m', mode: 'CW', myCall: 'N0CALL' },
      { call: 'K1AB' }
    ])
  })

  itIf(abilities.download, 'keeps its place when any reply of a download is cut off', async () => {
    const app = await openLiveApp(name)
    app.server.store(remoteContact())
    app.server.store(remoteContact({ CALL: 'G0ZZZ' }))
    const { answer } = app.server
    app.server.answer = async request => {
      const reply = await answer(request)
      return { ...reply, cutOff: /G0ZZZ/.test(JSON.stringify(reply)) }
    }

    expect(await app.syncFrom()).toMatchObject({ fault: { type: 'outage' } })
    app.server.answer = answer
    await app.syncFrom()

    expect((await app.contacts()).map(({ call }) => call).sort()).toEqual(['G0XYZ', 'G0ZZZ'])
  })

  it('stops after one request with bad credentials, shows none of them, and stays stopped', async () => {
    const wrong = Object.fromEntries(secretKeys.map(key => [key, `${values[key]}WRONG`]))
    const app = await openLiveApp(name, { values: wrong })
    for (const call of ['K1AB', 'K2CD', 'K3EF']) await app.add({ call })

    const { fault } = await app.syncTo()
    await app.station.sync.accounts.set(app.accountId, { autoSync: true })
    await app.restart()
    app.clock.advance(2 * HOUR)
    await app.station.sync.auto.setConditions({ foreground: true, online: true })

    expect(fault.type).toBe('credentials')
    expect(inWords(fault.message)).not.toMatch(/WRONG|^services\./)
    expect(app.network.requests).toHaveLength(1)
    expect((await app.card()).counts.due).toBe(3)
  })

  it.each([
    ['an outage', 'outage', () => ({ status: 503 })],
    ['a server error', 'outage', () => ({ status: 500 })],
    ['an HTML page', 'outage', () => ({ body: '<html><body>Welcome to the hotel network. OK</body></html>' })],
    ['a dropped connection', 'outage', () => ({ drop: true })],
    ['a timeout', 'outage', app => ({ hang: true, after: app.clock.advance(20 * MINUTE) })],
    ['a 429', 'rateLimit', () => ({ status: 429, headers: { 'Retry-After': '90' } })]
  ])('keeps a contact queued through %s', async (_, type, replyFor) => {
    const app = await openLiveApp(name)
    await app.add()
    app.replyTo(CARRYING_A_CONTACT, () => replyFor(app))

    expect(await app.syncTo()).toMatchObject({ sent: 0, fault: { type } })
    expect((await app.card()).counts).toMatchObject({ due: 1, sent: 0 })
    app.clock.advance(2 * MINUTE)
    await app.syncTo()

    expect(app.remoteCalls()).toEqual(['K1AB'])
    expect((await app.card()).counts).toMatchObject({ due: 0, sent: 1 })
  })

  it('makes no second record after a lost reply, unless the service gives no way to avoid it', async () => {
    const { app } = await withOneSent({ call: 'K2CD' })
    await app.add()
    app.replyTo(CARRYING_A_CONTACT, async answer => ({ ...await answer(), drop: true }))

    await app.syncTo()
    await app.restart()
    await app.syncTo()

    expect(app.remoteCalls()).toEqual(name === 'QRZCQ' ? ['K2CD', 'K1AB', 'K1AB'] : ['K2CD', 'K1AB'])
    expect((await app.card()).counts).toMatchObject({ due: 0, sent: 2 })
  })

  itIf(name !== 'QRZCQ', 'does not let one bad contact hold up the rest', async () => {
    const app = await openLiveApp(name)
    await app.add()
    const bad = await app.add({ call: 'K2CD', ...UNACCEPTABLE })
    await app.add({ call: 'K3EF' })

    await app.syncTo()

    expect(app.remoteCalls().sort()).toEqual(['K1AB', 'K3EF'])
    expect((await app.card()).counts.sent).toBe(2)
    expect(await app.statusOf(bad)).toMatchObject({ status: values.address ? 'error' : 'refused' })
  })

  it('holds back a contact with no band, and says why', async () => {
    const app = await openLiveApp(name)
    const qso = await app.add({ band: null, freqMHz: 15 })

    await app.syncTo()

    expect(app.network.requests).toEqual([])
    expect(await app.reasonOf(qso)).toMatch(/no band/)
  })

  it('carries an awkward comment as text, and harms no other field or contact', async () => {
    const app = await openLiveApp(name)
    await app.add({ comment: AWKWARD, satName: 'AO-7', propMode: 'SAT' })
    await app.add({ call: 'K2CD' })

    expect(await app.syncTo()).toMatchObject({ sent: 2 })

    const [first, second] = app.server.log.all()
    expect([first.COMMENT, first.RST_SENT, second.CALL]).toEqual([COMMENT_AT[name], '-10', 'K2CD'])
    if (name !== 'World Radio League') expect(first.SAT_NAME).toBe('AO-7')
  })

  it('sends no Notes, and keeps no secret outside the secure store', async () => {
    const { app, qso } = await withOneSent({ notes: 'private one', extraAdif: { NOTES_INTL: 'private two' } })
    await app.edit(qso, { rstSent: '-01' })
    await app.syncTo()
    if (abilities.download) await app.syncFrom()
    await app.test()

    expect(app.network.requests.map(({ url, text }) => url + text).join()).not.toMatch(/private/)
    const stored = readdirSync(app.folder).filter(file => /^(logbook|settings)/.test(file)).map(file => readFileSync(join(app.folder, file), 'latin1')).join()
    expect(stored).toContain('private one')
    for (const key of secretKeys) expect(stored).not.toContain(values[key])
  })
})
