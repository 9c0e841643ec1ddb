import { defaultReport, inputsOf, readChanges, readNewContact } from './qsoForm'

const NOW = Date.parse('2026-06-10T00:05:30Z')
const read = inputs => readNewContact({ call: 'K1AB', freqMHz: '14.074', mode: 'FT8', ...inputs }, NOW)

describe('a new contact', () => {
  it('needs only a call, a frequency and a mode', () => {
    expect(read()).toEqual({
      fields: { call: 'K1AB', qsoDateTimeUtc: '2026-06-10T00:05:30Z', freqMHz: 14.074, band: '20m', mode: 'FT8', submode: null, rstSent: '-10', rstRcvd: '-10' },
      errors: {},
      warnings: {}
    })
  })

  it.each([
    ['call', ' ea8/k1ab/p ', { call: 'EA8/K1AB/P' }],
    ['call', 'wØaw', { call: 'W0AW' }],
    ...['14,074', '14074', '14074.0', '14.074.000', '14,074.00', '14 074 kHz', '14,074.0 kHz', '14074000', '14.074MHz'].map(text => ['freqMHz', text, { freqMHz: 14.074 }]),
    ['freqMHz', '7030.5', { freqMHz: 7.0305, band: '40m' }],
    ['freqMHz', '10120', { freqMHz: 10.12, band: '30m' }],
    ['freqMHz', '10120 MHz', { freqMHz: 10120, band: '3cm' }],
    ['freqMHz', '144300', { freqMHz: 144.3, band: '2m' }],
    ['freqMHz', '1296.2', { freqMHz: 1296.2, band: '23cm' }],
    ['mode', 'ft-4', { mode: 'MFSK', submode: 'FT4' }],
    ['mode', 'usb', { mode: 'SSB', submode: 'USB', rstSent: '59' }],
    ['mode', 'D-Star', { mode: 'DIGITALVOICE', submode: 'DSTAR' }],
    ['rstRcvd', '5nn', { rstRcvd: '599' }],
    ['rstRcvd', '', { rstRcvd: null }],
    ['gridsquare', 'FN31PR ', { gridsquare: 'FN31pr' }],
    ['potaRef', 'us1234, us 10001;US-1234', { potaRef: 'US-1234,US-10001' }],
    ['potaRef', 'US-0817@US-WY', { potaRef: 'US-0817@US-WY' }],
    ['sotaRef', 'w1/ha001', { sotaRef: 'W1/HA-001' }],
    ['myWwffRef', 'kff 1234', { myWwffRef: 'KFF-1234' }],
    ['srx', '007', { srx: 7 }],
    ['time', '0003', { qsoDateTimeUtc: '2026-06-10T00:03:00Z' }],
    ['time', '0:03:15z', { qsoDateTimeUtc: '2026-06-10T00:03:15Z' }],
    ['time', '2358', { qsoDateTimeUtc: '2026-06-09T23:58:00Z' }],
    ['satName', 'ao-91', { satName: 'AO-91', propMode: 'SAT' }],
    ['satName', 'iss', { satName: 'ARISS' }],
    ['satName', 'new-1', { satName: 'NEW-1' }],
    ['freqRxMHz', '145.96', { freqRxMHz: 145.96, bandRx: '2m' }]
  ])('reads %s typed as "%s"', (name, text, fields) => {
    expect(read({ [name]: text })).toMatchObject({ fields })
    expect(read({ [name]: text }).errors).toEqual({})
  })

  it.each([
    ['call', '', 'entry.needsCall'],
    ['call', 'K1 AB', 'common.badCallsign'],
    ['call', 'K1AB/', 'common.badCallsign'],
    ['freqMHz', '', 'entry.needsFrequency'],
    ...['20m', '0', '14.0.7', '.', '-7'].map(text => ['freqMHz', text, 'entry.badFrequency']),
    ['mode', '', 'entry.needsMode'],
    ['mode', 'FT9', 'entry.badMode'],
    ['gridsquare', 'FN3', 'common.badGrid'],
    ['myGrid', 'ZZ99', 'common.badGrid'],
    ['date', '2026-02-30', 'common.badDay'],
    ['date', '', 'common.badDay'],
    ['date', '1026-02-03', 'entry.dayTooEarly'],
    ['time', '2460', 'entry.badTime'],
    ['time', '2:05 pm', 'entry.badTime'],
    ['stx', '12a', 'entry.badSerial'],
    ['potaRef', '1234', 'entry.badReference.POTA'],
    ['sotaRef', 'W1/HA-001 W1/HA-002', 'entry.badReference.SOTA']
  ])('refuses %s typed as "%s"', (name, text, key) => {
    expect(read({ [name]: text }).errors).toEqual({ [name]: { key } })
  })

  it('leaves the band blank outside every band, with a warning', () => {
    expect(read({ freqMHz: '15.000', band: '20m' })).toMatchObject({ fields: { freqMHz: 15, band: null }, warnings: { freqMHz: { key: 'entry.outsideBands' } } })
  })

  it('takes a band without a frequency', () => {
    expect(read({ freqMHz: '', band: '40m' }).fields).toMatchObject({ freqMHz: null, band: '40m' })
  })

  it('warns of a date in the future, and keeps it', () => {
    expect(read({ date: '2026-06-11', time: '1200' })).toMatchObject({ fields: { qsoDateTimeUtc: '2026-06-11T12:00:00Z' }, warnings: { date: {} } })
  })

  it('wants a satellite for satellite propagation', () => {
    expect(read({ propMode: 'SAT' }).errors).toEqual({ satName: { key: 'entry.needsSatellite' } })
  })
})

describe('an edit', () => {
  const odd = {
    call: 'F-10255',
    qsoDateTimeUtc: '1999-03-04T05:06:07Z',
    freqMHz: 14074.123456789,
    band: '20m',
    mode: 'PHONE',
    submode: null,
    rstSent: null,
    rstRcvd: '5nn',
    name: ' Zoë ',
    gridsquare: 'jo6',
    potaRef: 'somewhere',
    propMode: 'SAT',
    satName: null,
    comment: null
  }
  const change = inputs => readChanges(odd, { ...inputsOf(odd), ...inputs }, NOW)

  it('neither refuses nor tidies what was left alone', () => {
    expect(change({ comment: 'Nice sig' })).toEqual({ fields: { comment: 'Nice sig' }, errors: {}, warnings: {} })
  })

  it('changes the date and keeps the time to the second', () => {
    expect(change({ date: '1999-03-05' }).fields).toEqual({ qsoDateTimeUtc: '1999-03-05T05:06:07Z' })
  })

  it('takes the band from a changed frequency, and clears an emptied field', () => {
    expect(change({ freqMHz: '7.1', name: '' }).fields).toEqual({ freqMHz: 7.1, band: '40m', name: null })
  })

  it('checks what was changed', () => {
    expect(change({ gridsquare: 'jo' }).errors).toEqual({ gridsquare: { key: 'common.badGrid' } })
  })
})

it('writes a microwave frequency so that it is not read back as kilohertz', () => {
  expect(read(inputsOf({ freqMHz: 10120 })).fields.band).toBe('3cm')
})

it.each([['SSB', 'USB', '59'], ['FM', null, '59'], ['CW', null, '599'], ['RTTY', null, '599'], ['MFSK', 'MFSK16', '599'], ['MFSK', 'FT4', '-10']])(
  'gives %s %s the report %s',
  (mode, submode, report) => expect(defaultReport({ mode, submode })).toBe(report)
)
