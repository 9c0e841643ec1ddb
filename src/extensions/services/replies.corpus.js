// What each service makes of the replies recorded from it, or reconstructed from its documentation.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { reactionTo, STEPS } from '../../mocks/services/reactions'
import { qsoFromRecord } from '../../tools/adif/qsoRecord'
import { readAdi } from '../../tools/adif/readAdi'

const { test, upload, edit, remove, download } = STEPS
const read = file => readFileSync(join(__dirname, '../../../../shared/samples/services', file), 'utf8')

/** A file is a whole exchange, or a body under a name that starts with its status. */
function replyIn (file) {
  const [, status] = file.match(/\/(\d{3})-/) ?? []
  return status ? { status: Number(status), body: read(file) } : JSON.parse(read(file)).response
}

/** An upload of the contacts that the recorded request carried. */
function recordedUpload (file) {
  const { records } = readAdi(JSON.parse(JSON.parse(read(file)).request.body).string)
  return upload(...records.map(record => ({ ...qsoFromRecord({ CALL: 'K0NONE', QSO_DATE: '20260610', ...record }).qso, myCall: 'N0CALL' })))
}

const at = (call, time) => ({ call, qsoDateTimeUtc: `2026-06-10T${time}Z` })
const FIRST = at('K1AB', '12:00:15')
const THREE = [{ call: 'K1AB' }, { call: 'K2CD' }, { call: 'K3EF' }]
const UNCLEAR_THREE = 'unclear, unclear, unclear'

const SELF_HOSTED = [
  ['01-auth-rw.json', test(), 'full'],
  ['02-auth-readonly.json', test(), 'readOnly'],
  ['03-auth-bad.json', test(), 'credentials'],
  ['07-station-info.json', test(/station_info/), 'full'],
  ['08-station-info-bad-key.json', test(/station_info/), 'credentials'],
  ['12-url-short-no-rewrite.json', test(), 'account'],
  ['15-upload-one.json', recordedUpload, 'added'],
  ['16-upload-many.json', recordedUpload, 'added, added, added'],
  ['17-upload-duplicate.json', recordedUpload, 'duplicate'],
  ['19-upload-edited-same-minute.json', recordedUpload, 'duplicate'],
  ['22-batch-with-duplicate.json', recordedUpload, 'added, duplicate, added'],
  ['24-batch-missing-call.json', recordedUpload, UNCLEAR_THREE],
  ['25-batch-bad-date.json', upload(...THREE), UNCLEAR_THREE],
  ['29-batch-empty-record.json', recordedUpload, 'unclear, unclear'],
  ['30-upload-wrong-station-id.json', recordedUpload, 'account'],
  ['34-upload-bad-key.json', recordedUpload, 'credentials'],
  ['36-upload-empty-string.json', upload(), 'outage'],
  ['44-upload-long-name.json', recordedUpload, 'unclear']
]

const CASES = [
  ['Wavelog v1', 'wavelog', [
    ...SELF_HOSTED,
    ['28-upload-bad-qsl-date.json', recordedUpload, 'refused'],
    ['31-batch-station-callsign-mismatch.json', recordedUpload, 'added, refused, added'],
    ['35-upload-broken-json.json', upload(), 'outage'],
    ['47-download-page-1.json', download(/get_contacts/), 'K1AB 20m FT8, K2AA 20m FT8'],
    ['48-download-page-2.json', download(/get_contacts/), 'K1AB 20m FT8, K2BB 20m FT4'],
    ['50-download-nothing-new.json', download(/get_contacts/), ''],
    ['51-download-wrong-station.json', download(/get_contacts/), 'account'],
    ['52-download-bad-key.json', download(/get_contacts/), 'credentials'],
    ['59-download-out-of-memory.json', download(/get_contacts/), 'outage'],
    ['60-duplicate-german.json', recordedUpload, 'duplicate'],
    ['reconstructed/v1-rate-limited.json', recordedUpload, 'rateLimit 30'],
    ['reconstructed/v1-upload-grid-mismatch.json', recordedUpload, 'refused'],
    ['reconstructed/v1-upload-readonly-key.json', recordedUpload, 'readOnly']
  ]],
  ['Wavelog v2', 'wavelog', [
    ['10-v2-status-absent.json', test(), 'account'],
    ['reconstructed/v2-token-full.json', test(), 'full'],
    ['reconstructed/v2-token-readonly.json', test(), 'readOnly'],
    ['reconstructed/v2-token-expired.json', test(), 'credentials'],
    ['reconstructed/v2-station.json', test(/station/), 'full'],
    ['reconstructed/v2-create.json', upload(), 'added 41'],
    ['reconstructed/v2-create-duplicate.json', upload(), 'duplicate'],
    ['reconstructed/v2-create-no-scope.json', upload(), 'readOnly'],
    ['reconstructed/v2-wrong-station.json', upload(), 'account'],
    ['reconstructed/v2-rate-limited.json', upload(), 'rateLimit 30'],
    ['reconstructed/v2-bulk.json', upload(FIRST, { call: 'K2AA' }), 'added, added'],
    ['reconstructed/v2-bulk-bad-record.json', upload(FIRST, { call: 'K2AA' }), 'unclear, unclear'],
    ['reconstructed/v2-edit.json', edit('41'), 'updated 41'],
    ['reconstructed/v2-delete.json', remove('41'), 'removed'],
    ['reconstructed/v2-delete-again.json', remove('41'), 'removed'],
    ['reconstructed/v2-download.json', download(/format=adif/), 'K1AB 20m FT8'],
    ['reconstructed/v2-download-nothing-new.json', download(/format=adif/), ''],
    ['reconstructed/v2-confirmations.json', download(/confirmation/, { confirmationsFrom: '2026-06-10' }), 'K1AB 20m FT8 lotw']
  ]],
  ['Cloudlog', 'cloudlog', [
    ...SELF_HOSTED,
    ['28-upload-bad-qsl-date.json', recordedUpload, 'added'],
    ['31-batch-station-callsign-mismatch.json', recordedUpload, UNCLEAR_THREE],
    ['46-contacts-adif-absent.json', download(/get_contacts/), ''],
    ['47-public-slugs.json', download(/slugs/), ''],
    ['48-recent-qsos.json', download(/recent_qsos/), ['K9FF', 'K9DD', 'K9BB', 'K9AA', 'K8CC', 'K8BB'].map(call => `${call} 20m FT8`).join(', ')],
    ['49-recent-qsos-unknown-slug.json', download(/recent_qsos/), 'outage'],
    ['55-stock-upload-one.json', recordedUpload, 'added'],
    ['56-stock-station-callsign-mismatch.json', upload(), 'refused']
  ]],
  ['DxQSO', 'dxqso', [
    ['01-station-info.json', test(), 'full'],
    ['04-upload.json', upload(FIRST, at('K2AA', '12:01:00')), 'added example-0001, added example-0002'],
    ['06-upload-duplicate.json', upload(at('K2AA', '12:01:00')), 'updated example-0002'],
    ['07-upload-bad-record.json', upload(at('K3AA', '12:02:00'), at('K3BB', '12:01:00')), 'refused, added example-0003'],
    ['08-delete.json', remove('example-0002', 'example-0009', 'example-0001'), 'removed, removed, kept'],
    ['09-download-page-1.json', download(/download/), 'K1AB 20m FT8 lotw'],
    ['10-download-page-2.json', download(/download/), 'deleted'],
    ['11-download-stale-cursor.json', download(/download/), ''],
    ['12-upload-read-only-key.json', upload(), 'readOnly'],
    ['13-station-revoked.json', test(), 'credentials'],
    ['14-vendor-expired.json', test(), 'account'],
    ['15-bad-token.json', test(), 'credentials']
  ]],
  ['QRZ Logbook', 'qrz-logbook', [
    ['200-status.txt', test(), 'full'],
    ['200-bad-key.txt', test(), 'credentials'],
    ['200-no-subscription.txt', upload(), 'account'],
    ['200-insert-ok.txt', upload(), 'added 1000000101'],
    ['200-insert-replaced.txt', edit('1000000101'), 'updated 1000000101'],
    ['200-insert-duplicate.txt', upload(), 'duplicate'],
    ['200-insert-wrong-book.txt', upload(), 'refused'],
    ['200-insert-date-range.txt', upload(), 'refused'],
    ['200-delete-ok.txt', remove('1000000101'), 'removed'],
    ['200-delete-partial.txt', remove('1000000101', '1000000102'), 'removed, removed'],
    ['200-fetch.txt', download(/FETCH/), 'K1AB 20m FT8 qrz, G0XYZ 20m FT8'],
    ['200-fetch-empty.txt', download(/FETCH/), '']
  ]],
  ['Club Log REST', 'clublog', [
    ['201-rest-created.json', upload(), 'added 900000001'],
    ['200-rest-duplicate.json', upload(), 'duplicate 900000001'],
    ['201-rest-test-mode.json', upload(), 'account'],
    ['200-rest-batch.json', upload(...THREE), 'added 900000002, refused, updated 900000001'],
    ['200-rest-deleted.json', remove('900000001'), 'removed'],
    ['401-rest-bad-token.json', test(), 'credentials'],
    ['403-rest-foreign-call.json', test(), 'account'],
    ['429-rest-limit.json', upload(), 'rateLimit 42'],
    ['200-export.adi', download(/export/), 'K1AB 20m FT8, G0XYZ 20m FT4']
  ]],
  ['Club Log PHP', 'clublog', [
    ['200-realtime-ok.txt', upload(), 'added'],
    ['200-realtime-dupe.txt', upload(), 'duplicate'],
    ['200-realtime-updated.txt', upload(), 'updated'],
    ['400-realtime-rejected.txt', upload(), 'refused'],
    ['403-login-rejected.txt', upload(), 'credentials'],
    ['403-no-application-key.html', upload(), 'rateLimit 4500'],
    ['200-putlogs-queued.txt', upload(...Array(21).fill(FIRST)), Array(21).fill('added').join(', ')],
    ['404-delete-no-match.txt', remove(undefined), 'removed'],
    ['200-matches.json', download(/getmatches/), 'K1AB 20m FT8 clublog, G0XYZ 20m FT4 clublog']
  ]],
  ['eQSL', 'eqsl', [
    ['200-test-ok.html', test(), 'full'],
    ['200-upload-ok.html', upload(), 'added'],
    ['200-upload-duplicate.html', upload(), 'duplicate'],
    ['200-upload-bad-mode.html', upload(), 'refused'],
    ['200-upload-bad-login.html', upload(), 'credentials'],
    ['200-upload-bad-nickname.html', upload(), 'account'],
    ['200-upload-down.html', upload(), 'outage'],
    ['200-inbox-empty.html', download(/InBox/), ''],
    ['200-inbox-bad-login.html', download(/InBox/), 'credentials']
  ]],
  ['HRDLog', 'hrdlog', [
    ['200-insert-ok.xml', upload(), 'added'],
    ['200-insert-zero.xml', upload(), 'waiting'],
    ['200-update-ok.xml', edit(), 'updated'],
    ['200-delete-ok.xml', remove(undefined), 'removed'],
    ['200-not-found.xml', edit(), 'added'],
    ['200-unknown-user.xml', upload(), 'credentials'],
    ['200-invalid-token.xml', test(), 'credentials']
  ]],
  ['World Radio League', 'world-radio-league', [
    ['200-me.json', test(), 'full'],
    ['200-logbooks.json', test(/logbooks/), 'full'],
    ['201-created.json', upload(), 'added 00000000-0000-4000-8000-000000000001'],
    ['200-deleted.json', remove('1'), 'removed'],
    ['200-contacts.json', download(/contacts/), 'G0XYZ 20m FT4, K1AB 20m FT8'],
    ['400-unknown-field.json', upload(), 'refused'],
    ['401-bad-key.json', test(), 'credentials'],
    ['403-membership.json', test(), 'account'],
    ['422-logbook-required.json', upload(), 'account'],
    ['429-rate-limited.json', upload(), 'rateLimit 60']
  ]],
  ['QRZCQ', 'qrzcq', [
    ['200-queued.json', upload(...THREE), 'added, added, added'],
    ['200-refused.json', upload(), 'account'],
    ['200-refused.json', test(), 'unknown']
  ]]
]

describe.each(CASES)('%s', (name, folder, cases) => {
  it.each(cases)('%s', async (fileName, step, expected) => {
    const file = `${folder}/${fileName}`

    expect(await reactionTo(name, replyIn(file), step === recordedUpload ? recordedUpload(file) : step)).toBe(expected)
  })
})

it('follows eQSL’s link to its inbox file', async () => {
  const replies = [replyIn('eqsl/200-inbox-built.html'), replyIn('eqsl/200-inbox.adi')]
  const step = download(/InBox|^GET https:\/\/www.eqsl.cc\/downloadedfiles\/example1234.adi/)

  expect(await reactionTo('eQSL', replies, step)).toBe('K1AB 20m FT8 eqsl, G0XYZ 20m FT4 eqsl')
})
