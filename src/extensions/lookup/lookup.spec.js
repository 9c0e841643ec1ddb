import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { createQrzXmlSimulator, QRZ_LOGIN } from '../../mocks/lookup/qrzXmlSimulator'
import { contact, openTestApp } from '../../mocks/testStation'
import { DAY, HOUR, SECOND } from '../../tools/time'

import { PHOTO_LIMIT_BYTES } from './photoCache'

const PHOTO_URL = 'https://cdn-xml.qrz.com/k1ab.png'
const K1AB = { call: 'K1AB', fname: 'Alex', name: 'Example', addr2: 'Sampletown', grid: 'FN31pr', country: 'United States', image: PHOTO_URL }
const recorded = name => () => ({ body: readFileSync(join(__dirname, `../../mocks/lookup/replies/200-${name}.xml`)) })

async function signedIn ({ records = { K1AB }, ...options } = {}) {
  const qrz = createQrzXmlSimulator({ records, ...options })
  const app = await openTestApp({ simulators: [qrz] })
  await app.station.lookup.account.signIn(QRZ_LOGIN)
  const lookUp = async call => {
    await app.station.lookup.refresh(call)
    return app.station.lookup.known(call)
  }
  return Object.assign(app, { qrz, lookUp, lookup: app.station.lookup })
}

describe('QRZ’s replies', () => {
  it.each([['login-subscriber', true], ['login-free', false]])('%s signs in', async (reply, subscribed) => {
    const { lookup, network } = await signedIn()
    network.onNextRequest(recorded(reply))
    await lookup.account.test()

    expect(await lookup.account.status()).toEqual({ username: 'N0CALL', subscribed })
  })

  it('login-bad-password leaves the account that worked', async () => {
    const { lookup, network, lookUp } = await signedIn()
    network.onNextRequest(recorded('login-bad-password'))

    await expect(lookup.account.signIn({ username: 'N0CALL', password: 'typo' })).rejects.toMatchObject({ type: 'credentials' })
    expect(await lookUp('K1AB')).toMatchObject({ name: 'Alex Example' })
  })

  it.each([
    ['found', { name: 'Alex Example', qth: 'Sampletown', grid: 'FN31pr', country: 'United States', photoUrl: 'https://cdn-xml.qrz.com/b/k1ab/example.jpg' }],
    ['found-free', { name: 'Alex Example', qth: 'Sampletown', grid: null, country: 'United States', photoUrl: null }],
    ['not-found', { name: undefined, answer: 'missing' }]
  ])('%s is cached without a new login', async (reply, known) => {
    const { lookUp, network, qrz } = await signedIn()
    network.onNextRequest(recorded(reply))

    expect(await lookUp('K1AB')).toMatchObject(known)
    expect(qrz.logins).toBe(1)
  })

  it.each(['key-expired', 'key-invalid'])('%s logs in again and repeats the lookup', async reply => {
    const { lookUp, network, qrz } = await signedIn()
    network.onNextRequest(recorded(reply))

    expect(await lookUp('K1AB')).toMatchObject({ grid: 'FN31pr' })
    expect(qrz.logins).toBe(2)
  })

  it('repeats only once when the new key is refused too', async () => {
    const { lookup, network } = await signedIn()
    for (const intercept of [recorded('key-invalid'), answer => answer(), recorded('key-invalid')]) network.onNextRequest(intercept)

    await expect(lookup.refresh('K1AB')).rejects.toMatchObject({ type: 'outage' })
    expect(network.requests).toHaveLength(4)
  })

  it.each([
    ['a captive portal', { body: '<html><body>Sign in to <b>Wi-Fi</body>' }],
    ['an outage', { status: 503 }],
    ['a dropped connection', { drop: true }],
    ['a reply that is cut off', { body: '<QRZDatabase><Callsign><call>K1AB</call><fname>Al' }],
    ['an unknown error', { body: '<QRZDatabase><Session><Key>k</Key><Error>Daily limit</Error></Session></QRZDatabase>' }]
  ])('stores nothing after %s', async (what, reply) => {
    const { lookup, network, lookUp } = await signedIn()
    network.onNextRequest(() => reply)

    await expect(lookup.refresh('K1AB')).rejects.toMatchObject({ type: 'outage' })
    expect(await lookup.cacheSize()).toMatchObject({ callsigns: 0 })
    expect(await lookUp('K1AB')).toMatchObject({ name: 'Alex Example' })
  })

  it('gives up on a slow reply', async () => {
    const { lookup, network, clock } = await signedIn()
    network.onNextRequest(() => {
      clock.advance(10 * SECOND)
      return { hang: true }
    })

    await expect(lookup.refresh('K1AB')).rejects.toMatchObject({ key: 'common.timedOut' })
  })

  it.each([
    [{ addr2: 'K&#246;ln', fname: 'Zoë &amp; <Al>' }, { qth: 'Köln', name: 'Zoë & <Al> Example' }],
    [{ addr2: '05001' }, { qth: '05001' }],
    [{ geoloc: 'state' }, { grid: null }],
    [{ geoloc: 'dxcc' }, { grid: null }],
    [{ grid: 'n/a' }, { grid: null }],
    [{ land: 'Bermuda' }, { country: 'Bermuda' }],
    [{ image: 'http://files.qrz.com/a.jpg' }, { photoUrl: 'https://files.qrz.com/a.jpg' }],
    [{ imageinfo: '4000:6000:9000000' }, { photoUrl: null }],
    [{ call: 'W1NEW', xref: 'K1AB' }, { call: 'K1AB', grid: 'FN31pr' }]
  ])('reads a record with %j', async (elements, known) => {
    const { lookUp } = await signedIn({ records: { K1AB: { ...K1AB, ...elements } } })

    expect(await lookUp('K1AB')).toMatchObject(known)
  })
})

describe('requests', () => {
  it('are one for a call, and none once it is cached, also after a restart', async () => {
    const app = await signedIn()
    await Promise.all([app.lookUp('K1AB'), app.lookUp('K1AB')])
    await app.restart()

    expect(await app.lookUp('K1AB')).toMatchObject({ name: 'Alex Example' })
    expect(app.network.requests).toHaveLength(2)
  })

  it('are none without an account, or for half a callsign', async () => {
    const { lookup, qrz } = await signedIn()
    for (const call of ['K1', '2E0', 'EA8/']) await lookup.refresh(call)
    await lookup.account.remove()
    await lookup.refresh('K1AB')

    expect(qrz.lookups).toEqual([])
  })

  it('share one login when they overlap', async () => {
    const { lookUp, qrz } = await signedIn()
    qrz.expireKeys()
    await Promise.all(['K1AB', 'K1AC', 'K1AD'].map(lookUp))

    expect([qrz.logins, qrz.lookups.length]).toEqual([2, 3])
  })

  it('stop after bad credentials, across restarts, until they change', async () => {
    const app = await signedIn()
    app.qrz.password = 'changed'
    app.qrz.expireKeys()
    await expect(app.lookUp('K1AB')).rejects.toMatchObject({ type: 'credentials' })
    const sent = app.network.requests.length
    await app.restart()
    app.clock.advance(7 * DAY)

    await expect(app.lookUp('K1AB')).rejects.toMatchObject({ type: 'credentials' })
    expect(app.network.requests).toHaveLength(sent)

    await app.station.lookup.account.signIn({ ...QRZ_LOGIN, password: 'changed' })
    expect(await app.lookUp('K1AB')).toMatchObject({ name: 'Alex Example' })
  })

  it('stop for a day after "Connection refused"', async () => {
    const { lookup, lookUp, network, clock, qrz } = await signedIn()
    network.onNextRequest(recorded('key-expired'))
    network.onNextRequest(() => ({ body: '<QRZDatabase><Session><Error> connection REFUSED </Error></Session></QRZDatabase>' }))
    await expect(lookUp('K1AB')).rejects.toMatchObject({ key: 'lookup.fault.refused' })
    clock.advance(23 * HOUR)
    await expect(lookUp('K1AB')).rejects.toMatchObject({ key: 'lookup.fault.refused' })
    expect(network.requests).toHaveLength(3)

    clock.advance(HOUR)
    await lookup.refresh('K1AB')
    expect(qrz.lookups).toEqual(['K1AB'])
  })

  it('keep the password out of addresses, messages and every file but the secure store', async () => {
    const { lookup, lookUp, network, folder, settings } = await signedIn()
    await lookUp('K1AB')
    network.onNextRequest(() => ({ body: `<QRZDatabase><Session><Error><![CDATA[Bad ${QRZ_LOGIN.password}]]></Error></Session></QRZDatabase>` }))

    await expect(lookup.account.test()).rejects.toMatchObject({ values: { text: 'Bad •••' } })
    expect(network.requests.map(({ url }) => url.search).join('')).toBe('')
    expect(JSON.stringify(settings.get())).not.toContain(QRZ_LOGIN.password)
    const files = readdirSync(folder, { withFileTypes: true }).filter(file => file.isFile()).map(({ name }) => name)
    expect(files.filter(name => readFileSync(join(folder, name)).includes(QRZ_LOGIN.password))).toEqual(['secrets.json'])
  })
})

describe('the cache', () => {
  it('remembers "not found" for a day', async () => {
    const { lookUp, clock, qrz } = await signedIn()
    for (const wait of [0, 23 * HOUR, HOUR]) {
      clock.advance(wait)
      await lookUp('K9ZZZ')
    }

    expect(qrz.lookups).toEqual(['K9ZZZ', 'K9ZZZ'])
  })

  it('keeps a stale entry while QRZ is down, and loses nothing to a thin answer', async () => {
    const records = { K1AB }
    const { lookup, lookUp, clock, network, qrz } = await signedIn({ records })
    await lookUp('K1AB')
    clock.advance(31 * DAY)
    network.onNextRequest(() => ({ drop: true }))
    await expect(lookup.refresh('K1AB')).rejects.toThrow()
    expect(await lookup.known('K1AB')).toMatchObject({ name: 'Alex Example' })

    records.K1AB = { ...K1AB, name: 'Married' }
    qrz.subscribed = false
    expect(await lookUp('K1AB')).toMatchObject({ name: 'Alex Married', grid: 'FN31pr', photoUrl: PHOTO_URL })
  })

  it('asks again for a thin entry once the account has a subscription', async () => {
    const { lookup, lookUp, qrz } = await signedIn({ subscribed: false })
    await lookUp('K1AB')
    expect(await lookUp('K1AB')).toMatchObject({ grid: null })
    qrz.subscribed = true
    await lookup.account.test()

    expect(await lookUp('K1AB')).toMatchObject({ grid: 'FN31pr' })
    expect(qrz.lookups).toHaveLength(2)
  })

  it('is cleared with its photos', async () => {
    const { lookup, lookUp } = await signedIn()
    await lookUp('K1AB')
    await lookup.fetchPhoto(PHOTO_URL)
    expect(await lookup.cacheSize()).toEqual({ callsigns: 1, photoBytes: expect.any(Number) })
    await lookup.clearCache()

    expect(await lookup.cacheSize()).toEqual({ callsigns: 0, photoBytes: 0 })
  })
})

describe('a portable call', () => {
  const awayFromHome = { name: 'Alex Example', photoUrl: PHOTO_URL, qth: null, grid: null, country: null }

  it.each(['K1AB/P', 'EA8/K1AB'])('%s takes only the name and photo of its base call', async call => {
    const { lookUp, qrz } = await signedIn()
    await lookUp(call)

    expect(await lookUp(call)).toMatchObject(awayFromHome)
    expect(qrz.lookups).toEqual([call, 'K1AB'])
  })

  it('takes no more when QRZ itself answers with the home record', async () => {
    const { lookUp } = await signedIn({ records: { 'K1AB/P': K1AB } })

    expect(await lookUp('K1AB/P')).toMatchObject(awayFromHome)
  })

  it('takes all of a record of its own', async () => {
    const { lookUp } = await signedIn({ records: { 'EA8/K1AB': { ...K1AB, call: 'EA8/K1AB', grid: 'IL18' } } })

    expect(await lookUp('EA8/K1AB')).toMatchObject({ grid: 'IL18' })
  })
})

describe('photos', () => {
  it('are fetched once', async () => {
    const { lookup, network } = await signedIn()
    await Promise.all([lookup.fetchPhoto(PHOTO_URL), lookup.fetchPhoto(PHOTO_URL)])
    await lookup.fetchPhoto(PHOTO_URL)

    expect(await lookup.photoUri(PHOTO_URL)).toMatch(/base64,iVBOR/)
    expect(network.requests).toHaveLength(2)
  })

  it('come only from QRZ, and only as images', async () => {
    const { lookup, network } = await signedIn()
    await lookup.fetchPhoto('https://cdn-xml.qrz.com.example/a.png')
    network.onNextRequest(() => ({ headers: { 'Content-Type': 'text/html' }, body: 'Sign in to Wi-Fi' }))
    await lookup.fetchPhoto(PHOTO_URL)

    expect(await lookup.cacheSize()).toMatchObject({ photoBytes: 0 })
  })

  it('push out the oldest at the limit', async () => {
    const { lookup, device } = await signedIn()
    await device.photos.write('old.jpg', Buffer.alloc(PHOTO_LIMIT_BYTES).toString('base64'))
    await lookup.fetchPhoto(PHOTO_URL)

    expect(await device.photos.list()).toHaveLength(1)
    expect(await lookup.photoUri(PHOTO_URL)).toBeDefined()
  })
})

describe('earlier contacts', () => {
  it('give the last date, band and mode, and the latest name, with no account', async () => {
    const { station: { logbook, lookup } } = await openTestApp()
    await logbook.add(contact({ qsoDateTimeUtc: '2020-01-01T00:00:00Z', name: 'Alexander' }))
    await logbook.add(contact({ qsoDateTimeUtc: '2024-01-01T00:00:00Z', call: 'K1AB/P', band: '40m', mode: 'CW' }))
    await logbook.add(contact({ qsoDateTimeUtc: '2022-01-01T00:00:00Z', name: 'Al' }))
    await logbook.add(contact({ call: 'K1ABC', name: 'Someone else' }))
    await logbook.add(contact({ heldReason: 'claim' }))
    await logbook.trash({ ids: [(await logbook.add(contact({ name: 'Mistake' }))).id] })

    expect(await lookup.known('K1AB')).toMatchObject({ name: 'Al', worked: { count: 3, last: { qsoDateTimeUtc: '2024-01-01T00:00:00Z', band: '40m', mode: 'CW' } } })
  })
})

describe('filling in later', () => {
  it('fills only the blanks of recent contacts that were entered here', async () => {
    const { station: { logbook }, lookup, qrz } = await signedIn()
    const added = [
      await logbook.add(contact()),
      await logbook.add(contact({ name: 'Al', potaRef: 'US-0001' })),
      await logbook.add(contact({ gridsquare: 'FN20' })),
      await logbook.add(contact({ qsoDateTimeUtc: '2026-01-01T00:00:00Z' })),
      await logbook.add(contact(), 'import')
    ]

    expect(await lookup.fillIn()).toEqual({ incomplete: 3, filled: 2 })
    const after = await Promise.all(added.map(({ id }) => logbook.get(id)))
    expect(after.map(({ name, gridsquare }) => [name, gridsquare])).toEqual([['Alex Example', 'FN31pr'], ['Al', null], ['Alex Example', 'FN20'], [null, null], [null, null]])
    expect(qrz.lookups).toEqual(['K1AB'])
  })

  it('keeps what the operator types while QRZ is answering', async () => {
    const { station: { logbook }, lookup, network } = await signedIn()
    const { id } = await logbook.add(contact())
    network.onNextRequest(answer => logbook.edit(id, { name: 'Al' }).then(answer))
    await lookup.fillIn()

    expect(await logbook.get(id)).toMatchObject({ name: 'Al', gridsquare: 'FN31pr' })
  })

  it('stops at the first failure', async () => {
    const { station: { logbook }, lookup, network } = await signedIn()
    for (const call of ['K1AB', 'K1AC']) await logbook.add(contact({ call }))
    network.onNextRequest(() => ({ drop: true }))

    await expect(lookup.fillIn()).rejects.toMatchObject({ type: 'outage' })
    expect(network.requests).toHaveLength(2)
  })
})
