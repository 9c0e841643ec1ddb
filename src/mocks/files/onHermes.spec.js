import { runOnHermes } from '../../../scripts/hermes.mjs'
import { contact } from '../testStation'

it('reads and writes ADI, CSV and JSON on Hermes', async () => {
  const qso = contact({ name: 'José 📻', comment: '=1+1 <EOR>', notes: '"two"\r\nlines', extraAdif: { QTH_INTL: 'Łódź' } })
  const foreign = [
    Buffer.from('Call;Date;Time;Freq;Name\r\nDL4Z;03.02.2024;9:05;7,032;Günter', 'latin1'),
    Buffer.from('\uFEFF<NAME:7>Günter<CALL:4>DL4Z<QSO_DATE:8>20240203<TIME_ON:4>0905<FREQ:5>7.032<EOR>', 'utf16le')
  ]
  const gunter = { call: 'DL4Z', qsoDateTimeUtc: '2024-02-03T09:05:00Z', freqMHz: 7.032, band: '40m', name: 'Günter' }

  const read = await runOnHermes('src/mocks/files/onHermes.js', { qsos: [{ ...qso, id: 'one' }], foreign: foreign.map(bytes => [...bytes]) })

  expect(read).toMatchObject([[qso], [qso], [qso], [gunter], [gunter]])
})
