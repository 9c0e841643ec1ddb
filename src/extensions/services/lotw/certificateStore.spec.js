import { readdirSync, readFileSync } from 'node:fs'

import { fileOfBytes } from '../../../../preview/device/fileOfBytes'
import { issueCertificate } from '../../../mocks/lotw/issueCertificate'
import { openLotwApp, sample } from '../../../mocks/lotw/lotwApp'
import { backupOf, exportOf, importInto } from '../../../mocks/testFiles'
import { openTestApp } from '../../../mocks/testStation'

const secretsIn = ({ folder }) => Object.keys(JSON.parse(readFileSync(`${folder}/secrets.json`)))

it.each([
  ['n0call-legacy-nopass.p12', '', 'N0CALL'],
  ['n0call-legacy-pass.p12', 'test1234', 'N0CALL'],
  ['n0call-aes-nopass.p12', '', 'N0CALL'],
  ['n0call-aes-pass.p12', 'test1234', 'N0CALL'],
  ['dl0tst-legacy-utf8pass.p12', 'Grüße73', 'DL0TST'],
  ['dl0tst-aes-utf8pass.p12', 'Grüße73', 'DL0TST']
])('imports %s, and signs with it', async (file, password, myCall) => {
  const app = await openLotwApp({ certificate: null })
  await app.importFile(file, { password })
  await app.add({ myCall, myGrid: null })

  expect(await app.syncTo()).toMatchObject({ sent: 1 })
})

it("reads both of a certificate's date ranges", async () => {
  const app = await openLotwApp()

  expect(await app.certificates()).toMatchObject([{
    callsign: 'N0CALL',
    dxcc: 291,
    country: 'United States',
    serial: '900001',
    validFrom: expect.stringMatching(/^2024-01-10/),
    validTo: expect.stringMatching(/^2045-01-10/),
    firstQsoDate: '2010-05-01',
    lastQsoDate: '2026-06-30'
  }])
})

it.each([
  ['n0call-aes-pass.p12', '', 'wrongPassword'],
  ['n0call-legacy-pass.p12', 'Test1234', 'wrongPassword'],
  ['dl0tst-aes-utf8pass.p12', 'Grusse73', 'wrongPassword'],
  ['n0call-key-only.p12', '', 'keyOnly'],
  ['n0old-expired-legacy-nopass.p12', '', 'expired'],
  ['de.tq8', '', 'otherKind'],
  ['de.adi', '', 'otherKind']
])('refuses %s with the password "%s": %s', async (file, password, reason) => {
  const app = await openLotwApp({ certificate: null })

  await expect(app.importFile(file, { password })).rejects.toMatchObject({ key: `lotw.file.${reason}` })
  expect(await app.certificates()).toEqual([])
})

it('refuses a file that is cut short, and discards a large one unread', async () => {
  const app = await openLotwApp({ certificate: null })
  const large = { ...fileOfBytes('film.mp4', Buffer.alloc(1e6)), read: jest.fn(), discard: jest.fn() }

  await expect(app.importFile(sample('n0call-aes-nopass.p12').subarray(0, 3000))).rejects.toMatchObject({ key: 'lotw.file.otherKind' })
  await expect(app.station.lotw.read(large)).rejects.toMatchObject({ key: 'lotw.file.otherKind' })
  expect([large.read.mock.calls.length, large.discard.mock.calls.length]).toEqual([0, 1])
})

it('replaces a certificate with its renewal, which keeps the location and wakes the contacts that it covers', async () => {
  const app = await openLotwApp()
  const qso = await app.add({ qsoDateTimeUtc: '2026-07-01T00:00:00Z' })
  expect(await app.reasonOf(qso)).toBe('no certificate')

  await app.importFile('n0call-renewed-aes-nopass.p12')

  const certificates = await app.certificates()
  expect(certificates).toMatchObject([{ serial: '900002', defaultGrid: 'FN31pr', region: 'CT' }])
  expect(secretsIn(app)).toEqual([certificates[0].secureRef])
  expect(await app.syncTo()).toMatchObject({ sent: 1 })
})

it('never lets an older file displace a newer one', async () => {
  const app = await openLotwApp({ certificate: 'n0call-renewed-aes-nopass.p12' })

  await expect(app.importFile('n0call-aes-nopass.p12')).rejects.toMatchObject({ key: 'lotw.file.older' })
  expect(await app.certificates()).toMatchObject([{ serial: '900002' }])
})

it('keeps another callsign or entity beside it, and offers My Grid only where it lies in the country', async () => {
  const app = await openLotwApp()
  await app.importFile('dl0tst-aes-nopass.p12')
  await app.importFile(issueCertificate({ dxcc: 110 }))

  expect((await app.certificates()).map(({ callsign, dxcc, defaultGrid, region }) => [callsign, dxcc, defaultGrid, region])).toEqual([
    ['N0CALL', 291, 'FN31pr', 'CT'],
    ['DL0TST', 230, undefined, undefined],
    ['N0CALL', 110, undefined, 'HI']
  ])
})

it('keeps the private key in the secure store alone, and erases it with the account', async () => {
  const app = await openLotwApp()
  await app.add()
  await app.syncTo()
  const [{ secureRef }] = await app.certificates()
  const lineOfKey = JSON.parse(await app.device.secrets.get(secureRef)).privateKey.split('\r\n')[6]

  const holders = readdirSync(app.folder, { withFileTypes: true }).filter(entry => entry.isFile() && readFileSync(`${app.folder}/${entry.name}`).includes(lineOfKey))
  expect(holders.map(({ name }) => name)).toEqual(['secrets.json'])
  expect([await backupOf(app, 'json'), await backupOf(app, 'csv'), await exportOf(app)].join()).not.toContain(lineOfKey)

  await app.station.sync.accounts.remove(app.accountId)

  expect(secretsIn(app)).toEqual([])
})

it('has contacts wait after a restore on a new phone, until the file is imported again', async () => {
  const old = await openLotwApp()
  await old.add({ call: 'K1AB' })
  await old.syncTo()
  const unsent = await old.add({ call: 'K2AB' })
  const { station } = await openTestApp({ simulators: [old.site] })

  await importInto({ station }, await backupOf(old, 'json'))

  expect(await station.lotw.list()).toMatchObject([{ hasKey: false, certificate: { callsign: 'N0CALL' } }])
  expect(await station.sync.statusOf(unsent.id)).toMatchObject([{ status: 'waiting', message: { key: 'lotw.waiting.lostKey' } }])

  await station.lotw.keep(await station.lotw.open(sample('n0call-aes-nopass.p12'), ''))
  await station.sync.upload(old.accountId)

  expect(old.site.contacts.map(({ CALL, US_STATE }) => [CALL, US_STATE])).toEqual([['K1AB', 'CT'], ['K2AB', 'CT']])
})
