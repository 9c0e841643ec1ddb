import { gunzipSync } from 'node:zlib'

import { runOnHermes } from '../../../../scripts/hermes.mjs'
import { SUBMODES_BY_MODE } from '../../../data/modes'
import { openLotwApp, sample } from '../../../mocks/lotw/lotwApp'
import { hasTqsl, signWithTqsl } from '../../../mocks/lotw/tqsl'
import { createRandom } from '../../../mocks/random'
import { sampleContacts } from '../../../mocks/sampleLog'
import { addInBulk } from '../../../mocks/syncedApp'
import { qsoFromRecord, recordFromQso } from '../../../tools/adif/qsoRecord'
import { readAdi } from '../../../tools/adif/readAdi'
import { writeAdi } from '../../../tools/adif/writeAdi'
import { chunked } from '../../../tools/lists'
import { splitMode } from '../../../tools/modes'
import { DAY } from '../../../tools/time'

import { openCertificateFile } from './certificateFile'
import { contactFields, refusalOf } from './contactFields'
import { lotw } from './lotw'
import { signedFile, textToSign } from './signedFile'
import { createSigner } from './signer'

const VECTORS = JSON.parse(sample('vectors.json'))

/** The first line names the program, and is not signed. */
const textOf = gzipped => gunzipSync(gzipped).toString().replace(/^.*/, '')

/** The contacts that TQSL signed, with each frequency as the input spells it. */
function entriesOf ({ input, station, refused = [] }) {
  const lines = sample(input).toString().split('\n').filter((_, index) => !refused.some(({ line }) => line === index + 1))
  return readAdi(lines.join('\n')).records.map(record => {
    const contact = contactFields(qsoFromRecord(record).qso)
    return {
      station: { ...station, ...(record.MY_GRIDSQUARE && { GRIDSQUARE: record.MY_GRIDSQUARE }) },
      contact: { ...contact, FREQ: contact.FREQ && record.FREQ, FREQ_RX: contact.FREQ_RX && record.FREQ_RX }
    }
  })
}

it.each(VECTORS)("writes TQSL's file for $input", vector => {
  const { secret } = openCertificateFile(sample(vector.certificate), '')
  const sign = createSigner(secret.privateKey)
  const entries = entriesOf(vector)

  const file = signedFile(secret.certificate, entries.map(entry => ({ ...entry, signature: sign(textToSign(entry)) })))

  expect(textOf(file)).toBe(textOf(sample(vector.signed)))
  expect(entries.filter(({ contact }) => refusalOf(contact))).toEqual([])
})

it('writes the same file on Hermes', async () => {
  const vector = VECTORS.find(({ input }) => input === 'de.adi')
  const input = { file: Array.from(sample('dl0tst-aes-utf8pass.p12')), password: 'Grüße73', entries: entriesOf(vector) }

  const { details, gzipped } = await runOnHermes('src/mocks/lotw/signOnHermes.js', input)

  expect(textOf(Uint8Array.from(gzipped))).toBe(textOf(sample(vector.signed)))
  expect(details).toEqual(openCertificateFile(sample(vector.certificate), '').details)
})

it('signs none of what TQSL refuses, but for two contacts that it first puts in terms that TQSL takes', async () => {
  const app = await openLotwApp()
  for (const record of readAdi(sample('refused.adi').toString()).records) await app.station.logbook.add({ ...qsoFromRecord(record).qso, myCall: 'N0CALL' })

  await app.syncTo()

  expect(app.site.contacts.map(({ QSO_TIME, MODE, SAT_NAME }) => [QSO_TIME, MODE, SAT_NAME])).toEqual([
    ['12:00:00Z', 'CW', undefined],
    ['12:04:00Z', 'DATA', undefined],
    ['12:10:00Z', 'FM', 'ARISS']
  ])
  expect((await app.card()).counts).toMatchObject({ sent: 3, waiting: 11, error: 0, refused: 0 })
})

/** Every ADIF mode and submode, with a share of the values that TQSL drops or refuses. */
function awkwardLog (seed) {
  const { pick } = createRandom(seed)
  const modes = Object.entries(SUBMODES_BY_MODE).flat(2).map(splitMode).filter(({ mode }) => !['DYNAMIC', 'FSK', 'JT44', 'MTONE', 'OFDM'].includes(mode))
  const oddities = [
    { qsoDateTimeUtc: '2010-04-30T23:59:59Z' },
    { freqMHz: null },
    { freqMHz: 144.174 },
    { band: null },
    { band: '11m' },
    { band: '30m', freqMHz: 10.05 },
    { band: '60m', freqMHz: 5.1 },
    { call: 'VE3/K1AB/P' },
    { call: '1B1AB' },
    { call: '1A0KM' },
    { call: 'K1' },
    { propMode: 'ES' },
    { propMode: 'RPT' },
    { propMode: 'SAT' },
    { propMode: 'SAT', satName: 'AO-07', band: '70cm', freqMHz: 432.15, freqRxMHz: 145.95 },
    { propMode: 'SAT', satName: 'XX-1' },
    { bandRx: '10m' }
  ]
  const until = Date.UTC(2026, 5, 1)
  return sampleContacts({ count: 2 * lotw.batchSize, seed, until, spanMs: 3000 * DAY }).map((qso, index) => ({
    ...qso,
    myGrid: pick(['EN34', 'EN34', 'DM79', 'FN42']),
    ...(modes[index] ?? oddities[index % oddities.length])
  }))
}

// `npm test` must pass on a machine without TQSL. CI installs it, so there its absence is a failure.
const itWithTqsl = hasTqsl || process.env.CI ? it : it.skip
const seed = Number(process.env.SEED ?? Date.now() % 100000)

itWithTqsl(`uploads the very file that TQSL makes of a fresh log (SEED=${seed})`, async () => {
  const app = await openLotwApp()

  for (const qsos of chunked(awkwardLog(seed), lotw.batchSize)) {
    await addInBulk(app, qsos, 'operator')
    await app.syncTo()

    const { upfile } = await app.network.requests.at(-1).form()
    expect(textOf(Buffer.from(await upfile.arrayBuffer()))).toBe(textOf(await signWithTqsl(writeAdi(qsos.map(recordFromQso)))))
  }
  expect((await app.card()).counts).toMatchObject({ due: 0, sent: app.site.contacts.length })
  expect(app.site.contacts.length).toBeGreaterThan(200)
})
