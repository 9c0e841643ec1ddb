import { contact, openTestApp } from '../mocks/testStation'
import { HOUR } from '../tools/time'

import { cacheCallsigns } from './callsignCache'
import { insertQsos } from './qsoWrites'
import { CHUNK } from './workedCountries'

describe('what carries over', () => {
  const activation = contact({ myGrid: 'FN54', myPotaRef: 'US-0001', potaRef: 'US-0002', contestId: 'ARRL-FIELD-DAY', stx: 41, srx: 7, name: 'Al' })
  const dial = { freqMHz: 14.074, band: '20m', mode: 'FT8' }

  it('is My station alone until a contact is entered here', async () => {
    const { station } = await openTestApp()
    await station.logbook.add(activation, 'import')

    expect(await station.entry.carriedOver()).toEqual({ myCall: 'N0CALL', myGrid: 'FN31pr' })
  })

  it('is the dial, the operator’s own place and contest, and the next serial', async () => {
    const { station } = await openTestApp()
    await station.entry.save(activation)

    expect(await station.entry.carriedOver()).toEqual({ ...dial, myCall: 'N0CALL', myGrid: 'FN54', myPotaRef: 'US-0001', contestId: 'ARRL-FIELD-DAY', stx: 42 })
  })

  it('leaves the park and the contest behind by the next day', async () => {
    const { station, clock } = await openTestApp()
    await station.entry.save(activation)
    clock.advance(13 * HOUR)

    expect(await station.entry.carriedOver()).toEqual({ ...dial, myCall: 'N0CALL', myGrid: 'FN31pr' })
  })

  it('gives way to a change of My station', async () => {
    const { station, settings } = await openTestApp()
    await station.entry.save(activation)
    settings.merge({ myGrid: 'EM12' })

    expect(await station.entry.carriedOver()).toMatchObject({ myGrid: 'EM12', myPotaRef: 'US-0001' })
  })
})

it.each([
  [{ qsoDateTimeUtc: '2026-06-10T11:02:15Z' }, true],
  [{ qsoDateTimeUtc: '2026-06-10T10:58:15Z' }, true],
  [{ qsoDateTimeUtc: '2026-06-10T11:02:16Z' }, false],
  [{ band: '40m' }, false],
  [{ mode: 'CW' }, false],
  [{ call: 'K1AC' }, false]
])('takes a contact that differs by %j for a duplicate: %s', async (difference, isDuplicate) => {
  const { station } = await openTestApp()
  await station.entry.save(contact())

  expect(Boolean(await station.entry.duplicateOf(contact(difference)))).toBe(isDuplicate)
})

it('takes neither the contact itself nor one in the trash for a duplicate', async () => {
  const { station } = await openTestApp()
  const qso = await station.logbook.add(contact())
  expect(await station.entry.duplicateOf(qso)).toBeUndefined()

  await station.logbook.trash({ ids: [qso.id] })
  expect(await station.entry.duplicateOf(contact())).toBeUndefined()
})

it('fills what was left out from the cache, but not what was emptied, nor a home grid for a station in a park', async () => {
  const { station, device } = await openTestApp()
  await cacheCallsigns(device.driver.execute, [{ call: 'K1AB', name: 'Alex', qth: 'Hartford', grid: 'FN31', answer: 'full', fetchedAt: '2026' }])
  await station.entry.save(contact({ qth: null }))
  await station.entry.save(contact({ potaRef: 'US-0001' }))

  expect(await station.entry.lastLogged(2)).toMatchObject([{ name: 'Alex', qth: null, gridsquare: null }, { name: 'Alex', qth: null, gridsquare: 'FN31' }])
})

describe('new countries and bands', () => {
  it('follow additions, edits and deletions', async () => {
    const { station: { entry, logbook } } = await openTestApp()
    const novelty = band => entry.noveltyOf({ call: 'JA1XYZ', band })
    expect(await novelty('20m')).toBe('country')

    const { id } = await logbook.add(contact({ call: 'JH3ABC' }))
    expect([await novelty('20m'), await novelty('40m'), await novelty(undefined)]).toEqual([undefined, 'band', undefined])

    await logbook.edit(id, { band: '40m' })
    expect([await novelty('20m'), await novelty('40m')]).toEqual(['band', undefined])

    await logbook.trash({ ids: [id] })
    expect(await novelty('40m')).toBe('country')
  })

  it('go by a stated entity before the prefix, and leave out held contacts', async () => {
    const { station: { entry, logbook } } = await openTestApp()
    await logbook.add(contact({ call: 'KH6ABC', extraAdif: { DXCC: '291' } }))
    await logbook.add(contact({ call: 'JA1ABC', heldReason: 'claim' }))
    const novelties = await Promise.all(['W1AW', 'KH6XX', 'JA1XYZ'].map(call => entry.noveltyOf({ call, band: '20m' })))

    expect(novelties).toEqual([undefined, 'country', 'country'])
  })

  it('start afresh once the log is erased', async () => {
    const { station: { entry, logbook, files } } = await openTestApp()
    const novelty = call => entry.noveltyOf({ call, band: '20m' })
    await logbook.add(contact({ call: 'JA1ABC' }))
    await novelty('JA1XYZ')
    await files.eraseLog()
    await logbook.add(contact({ call: 'VK2ABC' }))

    expect([await novelty('JA1XYZ'), await novelty('VK2XYZ')]).toEqual(['country', undefined])
  })

  it('cover a log that takes several chunks', async () => {
    const { station: { entry, logbook }, device } = await openTestApp()
    const sql = (text, params = []) => device.driver.execute(text, params)
    await insertQsos(sql, Array.from({ length: 2 * CHUNK }, () => contact()), { cause: 'import', at: '2026' })
    await logbook.add(contact({ call: 'JA1ABC' }))

    expect(await entry.noveltyOf({ call: 'JA1XYZ', band: '20m' })).toBeUndefined()
  })
})
