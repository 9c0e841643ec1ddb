import { draftFromSpot, hasTyping, textOf, withTyped } from './qsoDraft'

const CARRIED = { freqMHz: 14.08, band: '20m', mode: 'MFSK', submode: 'FT4', myGrid: 'FN31' }

it('takes a spot’s call, dial and reference over what is carried', () => {
  const draft = draftFromSpot(CARRIED, { call: 'K1AB', freqMHz: 7.032, mode: 'CW', potaRef: 'US-0001', gridsquare: null })

  expect(textOf(draft)).toMatchObject({ call: 'K1AB', freqMHz: '7.032', mode: 'CW', potaRef: 'US-0001', myGrid: 'FN31' })
  expect(hasTyping(draft)).toBe(false)
})

it('leaves the mode open for a spot that names none', () => {
  expect(textOf(draftFromSpot(CARRIED, { call: 'K1AB', freqMHz: 7.2 })).mode).toBe('')
})

it('does not count text that was typed and taken back', () => {
  const draft = draftFromSpot(CARRIED, { call: 'K1AB' })

  expect(hasTyping(withTyped(draft, { call: 'K1AB', comment: ' ' }))).toBe(false)
  expect(hasTyping(withTyped(draft, { call: '' }))).toBe(true)
})
