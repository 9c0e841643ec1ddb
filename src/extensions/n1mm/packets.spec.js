import fc from 'fast-check'

import { contactInfo } from '../../mocks/field/n1mm'

import { readPacket } from './packets'

const read = text => readPacket(Buffer.from(text))
const fieldsOf = elements => read(contactInfo(elements)).fields

it.each([
  ['the band from the frequency, whatever the band element says', { band: '3', txfreq: '703050', rxfreq: '703050' }, { freqMHz: 7.0305, band: '40m', freqRxMHz: null }],
  ['a split as FREQ and FREQ_RX', { txfreq: '1402700' }, { freqMHz: 14.027, freqRxMHz: 14.0255, bandRx: '20m' }],
  ['no band outside every band', { txfreq: '1500000', rxfreq: '1500000' }, { freqMHz: 15, band: null }],
  ['a band with a decimal comma, when the frequency is 0', { txfreq: '0', rxfreq: '0', band: '3,5' }, { freqMHz: null, band: '80m' }],
  ['TR4W\'s band 3', { txfreq: undefined, rxfreq: undefined, band: '3' }, { band: '80m' }],
  ['N1MM\'s band 10 as megahertz', { txfreq: '', rxfreq: '', band: '10' }, { band: '30m' }],
  ['QARTest\'s band 10 as metres', { txfreq: '', rxfreq: '', band: '10', logger: 'QARTest 13.9.2' }, { band: '10m' }],
  ['no band from nothing', { txfreq: '', rxfreq: '', band: '' }, { band: null }],
  ['FT4 and its signed reports', { mode: 'FT4', snt: '-08', rcv: '+05' }, { mode: 'MFSK', submode: 'FT4', rstSent: '-08', rstRcvd: '+05' }],
  ['the 2016 manual\'s time, month first', { timestamp: '4/10/2016 4:17:41 PM' }, { qsoDateTimeUtc: '2016-04-10T16:17:41Z' }],
  ['a time with a stray space', { timestamp: '2020-01-17 16 :43:38' }, { qsoDateTimeUtc: '2020-01-17T16:43:38Z' }],
  ['escaped and bare text', { comment: 'R&S &lt;b&gt; &amp; J&#246;rg\'); --' }, { comment: 'R&S <b> & Jörg\'); --' }],
  ['a zone that was copied', { contestname: 'CQWWCW', zone: '14', SentExchange: '5' }, { contestId: 'CQ-WW-CW', srxString: '14', stxString: '5' }],
  ['an exchange, without the zone that N1MM filled in', { contestname: 'FD', exchange1: '2A', section: 'CT', zone: '5', ck: '0' }, { srxString: '2A CT' }],
  ['a grid', { gridsquare: 'FN31PR' }, { gridsquare: 'FN31pr' }]
])('reads %s', (_, elements, fields) => {
  expect(fieldsOf(elements)).toMatchObject(fields)
})

it('keeps an id of digits whole, in any spelling of the element', () => {
  expect(read(contactInfo({ ID: undefined, id: '00123456789012345678901234567890' })).id).toBe('00123456789012345678901234567890')
})

it('takes a packet with padding around it, or in UTF-16', () => {
  expect(read(`\r\n${contactInfo()}\0`).kind).toBe('new')
  expect(readPacket(Buffer.from(`\ufeff${contactInfo()}`, 'utf16le')).kind).toBe('new')
})

it.each([
  ['nothing', ''],
  ['plain text', 'hello'],
  ['an empty contact', '<contactinfo/>'],
  ['text in place of elements', '<contactinfo>K1AB</contactinfo>'],
  ['no call', contactInfo({ call: ' ' })],
  ['a call that is none', contactInfo({ call: 'K1?B' })],
  ['a call made of elements', contactInfo({ call: '<a>K1AB</a>' })],
  ['a day that never was', contactInfo({ timestamp: '2026-02-30 10:00:00' })],
  ['an element that the parser refuses', '<contactinfo><__proto__>1</__proto__></contactinfo>'],
  ['more than 16 KB', contactInfo({ comment: 'x'.repeat(16384) })]
])('finds %s malformed', (_, text) => {
  expect(read(text)).toEqual({ kind: 'malformed' })
})

it('finds a packet malformed wherever it is cut off', () => {
  const whole = contactInfo()
  expect(new Set(Array.from(whole, (_, length) => read(whole.slice(0, length)).kind))).toEqual(new Set(['malformed']))
})

it('never throws, whatever is spliced into a packet', () => {
  const whole = contactInfo()
  const splice = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'<>/!?&#;[]-="x', '<![CDATA[', '<!DOCTYPE ', '<!--') }))
  fc.assert(fc.property(fc.nat(whole.length), fc.nat(30), splice, (at, lost, text) => {
    expect(['new', 'other', 'malformed']).toContain(read(whole.slice(0, at) + text + whole.slice(at + lost)).kind)
  }), { numRuns: 1000 })
})
