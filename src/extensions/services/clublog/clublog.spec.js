import { inWords } from '../../../i18n'
import { CLUBLOG_LOGIN } from '../../../mocks/services/clublog'
import { openLiveApp, remoteContact } from '../../../mocks/services/liveApp'
import { confirmationsOf } from '../../../tools/confirmations'
import { DAY, MINUTE } from '../../../tools/time'

const paths = app => app.network.requests.map(({ path }) => path)

async function addMany (app, count) {
  for (let index = 0; index < count; index++) await app.add({ call: `K${index}A` })
}

describe.each(['Club Log REST', 'Club Log PHP'])('%s', name => {
  it('sends only what Club Log keeps, and never the field that renames a record', async () => {
    const app = await openLiveApp(name)
    await app.add({ name: 'Ann', comment: 'hello', extraAdif: { QSLCALL: 'K9ZZ', DXCC: '291' } })

    await app.syncTo()

    expect(Object.keys(app.server.log.received[0]).sort()).toEqual(['BAND', 'CALL', 'DXCC', 'FREQ', 'MODE', 'QSO_DATE', 'RST_RCVD', 'RST_SENT', 'TIME_ON'])
  })

  it('keeps another callsign’s contacts out of this log', async () => {
    const app = await openLiveApp(name)
    await app.add({ myCall: 'N0CALL/P' })

    await app.syncTo()

    expect(app.network.requests).toEqual([])
  })

  it('finds FT4 again in the export, and takes no confirmation from its merged QSL flag', async () => {
    const app = await openLiveApp(name)
    await app.add({ mode: 'MFSK', submode: 'FT4', comment: 'mine' })
    await app.syncTo()
    app.server.log.all()[0].QSL_RCVD = 'Y'

    await app.syncFrom()

    expect((await app.contacts()).map(qso => [qso.comment, confirmationsOf(qso)])).toEqual([['mine', []]])
  })

  it('pitfall 14: makes no request for over an hour after a block, even by hand or after a restart', async () => {
    const app = await openLiveApp(name)
    await addMany(app, 3)
    app.replyTo(/./, { status: 403, body: '<html>403 Forbidden</html>' })

    await app.syncTo()
    await app.restart()
    app.clock.advance(61 * MINUTE)
    await app.syncTo()
    await app.test()

    expect(app.network.requests).toHaveLength(1)
  })

  it('pitfall 17: sends nothing when a contact is only confirmed or marked elsewhere', async () => {
    const app = await openLiveApp(name)
    const qso = await app.add()
    await app.syncTo()

    await app.edit(qso, { extraAdif: { LOTW_QSL_SENT: 'Y', LOTW_QSL_RCVD: 'Y' } })

    expect(await app.syncTo()).toMatchObject({ sent: 0 })
  })
})

it('pitfall 16: checks the form before any request', async () => {
  const { problems } = (await openLiveApp('Club Log REST')).station.sync.accounts

  expect(problems('clublog', { ...CLUBLOG_LOGIN, email: 'N0CALL' })).toEqual({ email: { key: 'services.clublog.badEmail' } })
  expect(Object.keys(problems('clublog', { ...CLUBLOG_LOGIN, password: ' ' }))).toEqual(['password'])
  expect(Object.keys(problems('clublog', { callsign: 'N0CALL' }))).toEqual(['token'])
})

it('does not count a contact as sent with a test-mode token', async () => {
  const app = await openLiveApp('Club Log REST', { testMode: true })
  await addMany(app, 2)

  expect(inWords((await app.syncTo()).fault.message)).toMatch(/test mode/)
  expect((await app.card()).counts).toMatchObject({ due: 2, sent: 0 })
})

it('keeps a batch queued when its callsign is not on the account', async () => {
  const app = await openLiveApp('Club Log REST', { values: { callsign: 'K9ZZ' } })
  for (const call of ['K1AB', 'K2CD']) await app.add({ call, myCall: 'K9ZZ' })

  expect(inWords((await app.syncTo()).fault.message)).toMatch(/^K9ZZ is not registered/)
  expect((await app.card()).counts).toMatchObject({ due: 2, refused: 0 })
})

describe('the older interface', () => {
  it('is not called by a build with no application key', async () => {
    const app = await openLiveApp('Club Log PHP', { build: {} })

    expect(inWords((await app.test()).fault.message)).toMatch(/Use an API token/)
    expect(app.network.requests).toEqual([])
  })

  it.each([[2, ['/realtime.php', '/realtime.php']], [21, ['/putlogs.php']]])('pitfall 14: sends %i contacts as %j', async (count, expected) => {
    const app = await openLiveApp('Club Log PHP')
    await addMany(app, count)

    await app.syncTo()

    expect(paths(app)).toEqual(expected)
  })

  it('notices a day later what Club Log dropped from a file', async () => {
    const app = await openLiveApp('Club Log PHP')
    await addMany(app, 21)
    const dropped = await app.add({ call: 'NODIGIT' })
    await app.syncTo()
    app.clock.advance(DAY + MINUTE)

    await app.syncFrom()

    expect((await app.card()).counts.sent).toBe(21)
    expect(await app.statusOf(dropped)).toMatchObject({ status: 'refused' })
  })

  it('confirms a contact by a match, also one that comes with no mode', async () => {
    const app = await openLiveApp('Club Log PHP')
    app.server.match(app.server.store(remoteContact()))
    app.server.match(app.server.store(remoteContact({ CALL: 'G0ZZZ', BAND: '70cm' })), false)

    await app.syncFrom()

    expect((await app.contacts()).map(confirmationsOf)).toEqual([['clublog'], ['clublog']])
  })

  it('says that it cannot delete on a band that has no id', async () => {
    const app = await openLiveApp('Club Log PHP')
    const qso = await app.add({ band: '630m', freqMHz: 0.475 })
    await app.syncTo()
    await app.trash(qso)

    await app.syncTo()

    expect(await app.reasonOf(qso)).toMatch(/cannot delete 630m/)
  })
})
