import { inWords } from '../../../i18n'
import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { WAVELOG_KEYS } from '../../../mocks/services/wavelog'
import { WAVELOG_TOKENS } from '../../../mocks/services/wavelogV2'
import { confirmationsOf } from '../../../tools/confirmations'

const PROFILES = [
  { id: 1, name: 'Home', call: 'N0CALL', grid: 'FN31PR', active: true },
  { id: 2, name: 'Cabin', call: 'N0CALL', grid: 'FN44AA' },
  { id: 3, name: 'Portable', call: 'N0CALL/P', grid: 'FN42AA' },
  { id: 4, name: 'Park', call: 'N0CALL/P', grid: 'FN42AA', park: 'US-0001' }
]

describe.each([['Wavelog v1', WAVELOG_KEYS], ['Wavelog v2', WAVELOG_TOKENS]])('%s', (name, keys) => {
  it('lists the station profiles in Test', async () => {
    const app = await openLiveApp(name)

    const { calls, choices, message } = await app.test()

    expect(calls).toEqual(['N0CALL', 'N0CALL/P'])
    expect(choices.station).toEqual([{ value: '1', label: 'Home (N0CALL, FN31PR)' }, { value: '2', label: 'Park (N0CALL/P, FN42AA)' }])
    expect(inWords(message)).toMatch(/^2 station profiles: Home/)
  })

  it('sends each contact to the profile with its callsign and grid', async () => {
    const app = await openLiveApp(name, { stations: PROFILES, values: { station: '3' } })
    await app.add({ call: 'K1AA', myGrid: 'FN44' })
    await app.add({ call: 'K1BB' })
    await app.add({ call: 'K1CC', myGrid: null })
    await app.add({ call: 'K1DD', myCall: 'N0CALL/P', myGrid: 'FN42aa' })

    await app.syncTo()

    expect(Object.fromEntries(app.server.log.all().map(row => [row.CALL, row.stationId]))).toEqual({ K1AA: 2, K1BB: 1, K1CC: 1, K1DD: 3 })
  })

  it('holds a contact until the server has a profile for its callsign', async () => {
    const stations = PROFILES.slice(0, 1)
    const app = await openLiveApp(name, { stations })
    const qso = await app.add({ myCall: 'N0CALL/P', myGrid: 'FN42aa' })

    await app.syncTo()
    expect(await app.statusOf(qso)).toMatchObject({ status: 'waiting' })
    stations.push(PROFILES[2])
    await app.test()
    await app.syncTo()

    expect(app.server.log.all()).toMatchObject([{ stationId: 3 }])
  })

  it('acceptance check 6: sends nothing with a read-only key, even untested, and still downloads', async () => {
    const app = await openLiveApp(name, { values: { key: keys.readOnly } })
    app.server.store(remoteContact(), 2)
    await app.add()

    expect(await app.syncTo()).toMatchObject({ fault: { type: 'readOnly' } })
    expect(await app.syncFrom()).toMatchObject({ added: 1 })

    expect(app.server.log.received).toEqual([])
    expect((await app.card()).accessLevel).toBe('readOnly')
  })

  it('downloads only rows that are new', async () => {
    const app = await openLiveApp(name)
    app.server.store(remoteContact())
    await app.syncFrom()
    app.server.store(remoteContact({ CALL: 'DL1ABC', NAME: 'Jürgen 📻' }), 2)

    expect(await app.syncFrom()).toMatchObject({ total: 1, added: 1 })
    expect(await app.contacts()).toContainEqual(expect.objectContaining({ name: 'Jürgen 📻', myCall: 'N0CALL/P' }))
  })
})

describe('the first API', () => {
  it('holds back a name that would break the server’s whole batch', async () => {
    const app = await openLiveApp('Wavelog v1')
    const qso = await app.add({ name: 'x'.repeat(129) })

    expect(await app.reasonOf(qso)).toMatch(/up to 128 characters/)
  })

  it('sends the contact’s time, not the impossible one that an import kept', async () => {
    const app = await openLiveApp('Wavelog v1')
    await app.add({ qsoDateTimeUtc: '2026-06-10T00:00:00Z', extraAdif: { TIME_ON: '2961' } })

    await app.syncTo()

    expect(app.server.log.all()).toMatchObject([{ TIME_ON: '000000' }])
  })

  it('does not split a batch when the server fails every request', async () => {
    const app = await openLiveApp('Wavelog v1')
    for (const call of ['K1AA', 'K1BB', 'K1CC', 'K1DD']) await app.add({ call })
    app.replyTo(/K1AA/, () => {
      app.server.answer = () => ({ status: 500 })
      return { status: 500 }
    })

    await app.syncTo()

    expect(app.network.requests.filter(({ method }) => method === 'POST')).toHaveLength(1)
  })

  it('makes no request to a public plain-http address that a backup brought', async () => {
    const app = await openLiveApp('Wavelog v1')
    const http = jest.fn()
    const service = app.station.sync.services.find(({ kind }) => kind === 'wavelog')

    await expect(service.connect({ http, values: { address: 'http://wavelog.example.org', key: 'k' } }).test()).rejects.toMatchObject({ key: 'services.needsHttps' })
    expect(http).not.toHaveBeenCalled()
  })

  describe('with a log whose ids and times run in opposite orders', () => {
    async function download (options) {
      const app = await openLiveApp('Wavelog v1', options)
      for (let index = 0; index < 5100; index++) app.server.store(remoteContact({ CALL: `K${index}A`, QSO_DATE: String(20260609 - 10000 * Math.floor(index / 100)) }))
      return { ...await app.syncFrom(), notice: (await app.card()).notice }
    }

    it('loses no contact to the server’s paging', async () => {
      expect(await download()).toMatchObject({ added: 5100, notice: undefined })
    })

    it('says that some may be missing when the server cannot give a larger page', async () => {
      expect(await download({ rowsInMemory: 5000 })).toMatchObject({ added: 5000, notice: { key: 'services.wavelog.mayHaveGaps' } })
    })
  })
})

describe('the second API', () => {
  it('sends the frequency in hertz, and an edit clears the comment but keeps a name that the server looked up', async () => {
    const app = await openLiveApp('Wavelog v2')
    const qso = await app.add({ comment: 'first', mode: 'MFSK', submode: 'FT4' })
    await app.syncTo()
    app.server.log.all()[0].NAME = 'Ann'

    await app.edit(qso, { comment: null })
    await app.syncTo()

    expect(app.network.requests.at(-1).json()).toMatchObject({ freq: 14074000, qso_date: '2026-06-10', time_on: '110015', mode: 'FT4' })
    expect(app.server.log.all()).toMatchObject([{ COMMENT: '', NAME: 'Ann', MODE: 'MFSK', SUBMODE: 'FT4' }])
  })

  it('moves a contact to another profile when its own callsign is corrected', async () => {
    const app = await openLiveApp('Wavelog v2')
    const qso = await app.add()
    await app.syncTo()

    await app.edit(qso, { myCall: 'N0CALL/P', myGrid: 'FN42aa' })
    await app.syncTo()

    expect(app.server.log.all()).toMatchObject([{ stationId: 2 }])
  })

  it('tells a contact refused for its grid from the rest of a batch', async () => {
    const app = await openLiveApp('Wavelog v2')
    await app.add()
    const elsewhere = await app.add({ call: 'K2CD', myGrid: 'EM12ab' })

    expect(await app.syncTo()).toMatchObject({ sent: 1, refused: 1 })
    expect(await app.reasonOf(elsewhere)).toMatch(/no station profile with your callsign in grid EM12ab/)
  })

  it('goes on uploading when the token may not delete', async () => {
    const app = await openLiveApp('Wavelog v2', { values: { key: WAVELOG_TOKENS.noDelete } })
    const qso = await app.add()
    await app.syncTo()
    await app.trash(qso)
    await app.add({ call: 'K2CD' })

    expect(await app.syncTo()).toMatchObject({ sent: 1, removed: 0 })
    expect(await app.reasonOf(qso)).toMatch(/qso:delete/)
  })

  it('brings later confirmations of old and new rows, each contact once', async () => {
    const app = await openLiveApp('Wavelog v2')
    const confirmations = { LOTW_QSL_RCVD: 'Y', LOTW_QSLRDATE: '20260601', EQSL_QSL_RCVD: 'Y', EQSL_QSLRDATE: '20260610' }
    const old = app.server.store(remoteContact())
    await app.syncFrom()
    Object.assign(old, confirmations)
    app.server.store(remoteContact({ CALL: 'G0ZZZ', ...confirmations }))

    await app.syncFrom()

    expect((await app.contacts()).map(confirmationsOf)).toEqual([['lotw', 'eqsl'], ['lotw', 'eqsl']])
  })
})
