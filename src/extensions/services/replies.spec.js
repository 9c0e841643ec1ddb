// Replies that the services document but that their simulators do not give.

import { reactionTo, STEPS } from '../../mocks/services/reactions'

const { test, upload, edit, remove, download } = STEPS
const TWO = [{ call: 'K1AB' }, { call: 'K2CD' }]
const A_FILE = Array(21).fill({ call: 'K1AB' })

const text = (body, status = 200) => ({ status, body })
const json = (json, status = 200) => ({ status, json })
const wavelogAbort = (count, message) => json({ status: 'abort', adif_count: count, adif_errors: 1, messages: ['', message] }, 400)
const coded = (status, code, more) => json({ data: null, error: { code, message: 'words', ...more } }, status)
const hrdLog = entry => text(`<HrdLog xmlns="http://xml.hrdlog.com"><NewEntry>${entry}</NewEntry></HrdLog>`)
const eqsl = (...lines) => text(`<HTML><BODY>${lines.join('<BR>')}<BR></BODY></HTML>`)
const echo = { call: 'K1AB', qso_date: '20260610', time_on: '1100' }

const CASES = {
  'Wavelog v1': [
    ['the count of releases before 1.9.1', json({ status: 'created', imported_count: 2 }, 201), upload(...TWO), 'added, added'],
    ['a complaint that names nobody', wavelogAbort(2, 'Something odd<br>'), upload(...TWO), 'unclear, unclear'],
    ['an abort with no complaint', wavelogAbort(1, ''), upload(), 'unclear'],
    ['a translated duplicate', wavelogAbort(2, 'Date/Time: 2026-06-10 11:00:15 Callsign: K2CD Band: 20m Doublette zu N0CALL<br>'), upload(...TWO), 'added, duplicate'],
    ['a wait named only in the body', json({ status: 'failed', retry_after: 30 }, 429), upload(), 'rateLimit 30'],
    ['no download route, as before 1.8', text('Not Found', 404), download(/get_contacts/), 'account']
  ],
  'Wavelog v2': [
    ['a duplicate as a conflict', coded(409, 'conflict'), upload(), 'duplicate'],
    ['a validation error', coded(400, 'validation_error', { details: { duplicate: [] } }), upload(), 'refused'],
    ['a refused edit', coded(400, 'validation_error'), edit('1'), 'refused'],
    ['bulk counts that do not add up', json({ data: { parsed: 1, imported: 1, skipped: 0, messages: [] } }, 201), upload(...TWO), 'unclear, unclear'],
    ['no scope for stations', coded(403, 'insufficient_scope', { details: { required_scope: 'station:read' } }), test(/station/), 'account']
  ],
  DxQSO: [
    ['an action word never seen before', json({ results: [{ ...echo, action: 'stored', qso_id: 'a' }] }), upload(), 'added a'],
    ['fewer results than records', json({ results: [{ ...echo, action: 'created', qso_id: 'a' }] }), upload(...TWO), 'added a, unclear'],
    ['a result about another contact', json({ results: [{ ...echo, call: 'W1XY', action: 'created', qso_id: 'a' }] }), upload(), 'unclear'],
    ['only a message', json({ message: 'ok' }), upload(), 'outage'],
    ['an inactive station', json({ error: 'STATION_INACTIVE' }, 403), upload(), 'credentials'],
    ['a revoked account key', json({ error: 'ACCOUNT_KEY_REVOKED' }, 403), upload(), 'credentials'],
    ['a 403 with no code', json({ detail: 'Forbidden' }, 403), upload(), 'outage'],
    ['names in lower case', json({ qsos: [{ ...echo, band: '20M', mode: 'FT4' }, { qso_id: 'b', deleted: 'true' }] }), download(/download/), 'K1AB 20m FT4, deleted']
  ],
  'QRZ Logbook': [
    ['a status nested after DATA', text('RESULT=OK&DATA=CALLSIGN=N0CALL&BOOKID=1'), test(), 'full'],
    ['LOGIDS in place of LOGID', text('RESULT=OK&LOGIDS=7&COUNT=1'), upload(), 'added 7'],
    ['a bad key as a failure', text('RESULT=FAIL&REASON=invalid api key 0000'), upload(), 'credentials'],
    ['a bad key with status 401', text('RESULT=AUTH', 401), test(), 'credentials'],
    ['too little privilege to insert', text('RESULT=AUTH&REASON=access denied'), upload(), 'readOnly'],
    ['a record that it could not read', text('RESULT=FAIL&REASON=missing &lt;eor&gt; in record'), upload(), 'refused'],
    ['a delete that found nothing', text('RESULT=FAIL&COUNT=0'), remove('7'), 'removed'],
    ['pitfall 5: a count with no records', text('RESULT=OK&COUNT=12&ADIF='), download(/FETCH/), 'outage']
  ],
  'Club Log REST': [
    ['a warning beside a result', json({ results: [{ status: 'created', qsoid: 1, warning: 'x' }, { status: 'duplicate', qsoid: 2 }] }), upload(...TWO), 'added 1, duplicate 2'],
    ['test mode for a whole batch', json({ test_mode: true, results: [{ status: 'created' }, { status: 'created' }] }), upload(...TWO), 'account'],
    ['an invalid batch', coded(422, 'invalid'), upload(...TWO), 'unclear, unclear'],
    ['a block', text('<html>403 Forbidden</html>', 403), upload(), 'rateLimit 4500'],
    ['mixed deletions', json({ results: [{ qsoid: 2, status: 'locked' }, { qsoid: 1, status: 'deleted' }] }), remove('1', '2'), 'removed, kept']
  ],
  'Club Log PHP': [
    ['QSO OK', text('QSO OK'), upload(), 'added'],
    ['QSO Duplicate', text('QSO Duplicate'), upload(), 'duplicate'],
    ['QSO Modified', text('QSO Modified'), upload(), 'updated'],
    ['pitfall 15: a repeated file as a 403', text('Upload denied: checksum duplicate', 403), upload(...A_FILE), A_FILE.map(() => 'duplicate').join(', ')],
    ['pitfall 15: a full queue as a 403', text('There are too many uploads already queued for your account', 403), upload(...A_FILE), 'rateLimit 4500'],
    ['excessive use', text('Excessive API Usage', 403), upload(), 'rateLimit 4500'],
    ['a denied upload', text('Upload denied', 403), upload(), 'credentials'],
    ['a refused file', text('Invalid ADIF record', 400), upload(...A_FILE), 'account'],
    ['matches that are not JSON', text('Database busy'), test(), 'outage']
  ],
  eQSL: [
    ['unreadable ADIF', eqsl('Result: 0 out of 0 records added'), upload(), 'unclear'],
    ['a bad date with no call', eqsl('Warning: Bad QSO Date: 20991301', 'Result: 0 out of 1 records added'), upload(), 'refused'],
    ['a refusal in a batch', eqsl('Result: 1 out of 2 records added', 'Warning: Y=2026 M=06 D=10 Bad Mode: X'), upload(...TWO), 'unclear, unclear'],
    ['a duplicate in a batch', eqsl('Warning: Y=2026 M=06 D=10 K2CD 20M FT8 Bad record: Duplicate', 'Result: 1 out of 2 records added'), upload(...TWO), 'added, duplicate'],
    ['several accounts', eqsl('Error: Multiple accounts match eQSL_User/eQSL_Pswd for date 20260610 11:00'), upload(), 'account'],
    ['a file that was not saved', eqsl('Error: File not saved'), upload(), 'outage'],
    ['maintenance', eqsl('Error: The system is down until 0300Z'), download(/InBox/), 'outage'],
    ['an account that never uploaded', eqsl('No uploads yet'), test(), 'full'],
    ['a lost session', eqsl('You are not yet logged in'), download(/InBox/), 'credentials']
  ],
  HRDLog: [
    ['an insert count after an update', hrdLog('<insert>1</insert>'), edit(), 'updated'],
    ['an update that changed nothing', hrdLog('<update>0</update>'), edit(), 'added'],
    ['an error beside a count', hrdLog('<insert>1</insert><error>Bad band</error>'), upload(), 'refused'],
    ['a bare 0 to Test', hrdLog('<delete>0</delete>'), test(), 'unknown'],
    ['a bare 0 to a delete, with a code not yet proven', hrdLog('<delete>0</delete>'), remove(undefined), 'kept']
  ],
  'World Radio League': [
    ['a revoked key', coded(403, 'KEY_REVOKED'), upload(), 'credentials'],
    ['a key that may not write', coded(403, 'INSUFFICIENT_SCOPE'), upload(), 'readOnly'],
    ['a missing logbook', coded(404, 'NOT_FOUND', { field: 'logbookId' }), upload(), 'account'],
    ['an oversized contact', coded(413, 'PAYLOAD_TOO_LARGE'), upload(), 'refused'],
    ['a spent day', { ...coded(429, 'RATE_LIMITED'), headers: { 'Retry-After': '30000' } }, upload(), 'rateLimit 30000'],
    ['a disabled API', coded(503, 'API_DISABLED'), upload(), 'outage']
  ],
  QRZCQ: [
    ['ok in lower case, with no message', json({ status: 'ok' }), upload(), 'added'],
    ['a refusal', json({ status: 'ERROR', message: 'NO' }), upload(), 'account'],
    ['a refusal of Test', json({ status: 'ERROR', message: 'NO DATA' }), test(), 'unknown'],
    ['a request timeout', text('', 408), upload(), 'outage']
  ]
}

describe.each(Object.entries(CASES))('%s', (name, cases) => {
  it.each(cases)('%s', async (_, reply, step, expected) => {
    expect(await reactionTo(name, reply, step)).toBe(expected)
  })
})
