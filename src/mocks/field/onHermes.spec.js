import { runOnHermes } from '../../../scripts/hermes.mjs'

import { contactInfo } from './n1mm'

it('reads packets, speech and CI-V on the phones\' engine', async () => {
  const result = await runOnHermes('src/mocks/field/onHermes.js', {
    packets: [contactInfo({ name: 'Jörg &amp; Ann' }), contactInfo().slice(0, 300)],
    speech: ['kilo won alpha bravo portable'],
    civBytes: [...Buffer.from('fefee0a4030040071400fd', 'hex')]
  })

  expect(result).toMatchObject({
    packets: [{ kind: 'new', fields: { name: 'Jörg & Ann', qsoDateTimeUtc: '2026-06-10T11:05:30Z', freqMHz: 14.0255 } }, { kind: 'malformed' }],
    heard: { call: 'K1AB/P' },
    answers: [{ hertz: 14074000 }]
  })
})
