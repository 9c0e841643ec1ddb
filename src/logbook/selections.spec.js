import { contact, openTestApp } from '../mocks/testStation'

async function logOf (...contacts) {
  const { station: { logbook } } = await openTestApp()
  const added = []
  for (const fields of contacts) added.push(await logbook.add(contact(fields)))
  const calls = async selection => (await logbook.page(selection)).map(({ call }) => call).sort()
  return { logbook, added, calls }
}

describe('search', () => {
  const searchable = () => logOf(
    { call: 'K1AB', gridsquare: 'FN42aa', notes: 'DL' },
    { call: 'DL0XY/P', sotaRef: 'DM/BW-001' },
    { call: 'W4PRK', potaRef: 'US-1234,US-5678' },
    { call: 'N6OLD', extraAdif: { SIG: 'POTA', SIG_INFO: 'us-4321' } },
    { call: 'G4ACT', extraAdif: { MY_SIG: 'WWFF', MY_SIG_INFO: 'GFF-0042' } }
  )

  it.each([
    ['1ab', ['K1AB']],
    ['fn42AA', ['K1AB']],
    ['dlØ', ['DL0XY/P']],
    ['DL', ['DL0XY/P']],
    ['bw-001', ['DL0XY/P']],
    ['US-', ['N6OLD', 'W4PRK']],
    ['5678', ['W4PRK']],
    ['GFF-0042', ['G4ACT']],
    [' us-  n6 ', ['N6OLD']],
    ['ABFN', []],
    ['%', []],
    ["' OR 1 --", []]
  ])('for "%s" finds %j', async (search, expected) => {
    const { calls } = await searchable()
    expect(await calls({ search })).toEqual(expected)
  })

  it('follows an edit', async () => {
    const { logbook, added, calls } = await searchable()
    await logbook.edit(added[0].id, { gridsquare: 'JO31' })
    expect([await calls({ search: 'FN42' }), await calls({ search: 'JO31' })]).toEqual([[], ['K1AB']])
  })
})

it('filters by band, by the mode as operators name it, and by whole UTC days', async () => {
  const { calls } = await logOf(
    { call: 'A1', qsoDateTimeUtc: '2026-06-09T23:59:59Z', band: '40m' },
    { call: 'B1', qsoDateTimeUtc: '2026-06-10T00:00:00Z', mode: 'MFSK', submode: 'FT4' },
    { call: 'C1', qsoDateTimeUtc: '2026-06-10T23:59:59Z', mode: 'SSB', submode: 'USB' },
    { call: 'D1', qsoDateTimeUtc: '2026-06-11T00:00:00Z' }
  )

  expect(await calls({ band: '40m' })).toEqual(['A1'])
  expect(await calls({ mode: 'FT4' })).toEqual(['B1'])
  expect(await calls({ mode: 'SSB', band: '20m' })).toEqual(['C1'])
  expect(await calls({ from: '2026-06-10', to: '2026-06-10' })).toEqual(['B1', 'C1'])
})

it('takes an empty list of ids to mean no contact', async () => {
  const { logbook } = await logOf({})
  expect([await logbook.count({ ids: [] }), await logbook.trash({ ids: [] })]).toEqual([0, 0])
})

it('keeps the count and the filters\' choices true through edits, deletes and restores', async () => {
  const { logbook, added } = await logOf({}, { band: null, mode: null }, { band: '160m', mode: 'CW' }, { band: '2m', mode: 'MFSK', submode: 'FT4' }, {})

  await logbook.edit(added[2].id, { band: '80m' })
  await logbook.trash({ band: '2m' })
  expect([await logbook.count(), await logbook.bandsAndModes()]).toEqual([4, { bands: ['80m', '20m'], modes: ['FT8', 'CW'] }])

  await logbook.untrash({})
  expect([await logbook.count(), (await logbook.bandsAndModes()).bands]).toEqual([5, ['80m', '20m', '2m']])

  await logbook.trash({ mode: 'FT8' })
  await logbook.emptyTrash()
  expect(await logbook.count()).toBe(3)
})

it('reads the contacts on both sides of a place, within one second too', async () => {
  const { logbook, added } = await logOf(...['A1', 'B1', 'C1', 'D1', 'E1', 'F1'].map(call => ({ call })))
  async function around (anchor) {
    const { qsos, hasNewer, hasOlder } = await logbook.around({}, { anchor, newer: 2, older: 2 })
    return [hasNewer, qsos.map(({ call }) => call).join(' '), hasOlder]
  }

  expect(await around(undefined)).toEqual([false, 'F1 E1', true])
  expect(await around(added[2])).toEqual([true, 'E1 D1 C1 B1', true])
  expect(await around(added[0])).toEqual([true, 'C1 B1 A1', false])
})

describe('a change to many contacts', () => {
  it('is undone without restoring what was in the trash before', async () => {
    const { logbook, added, calls } = await logOf({ call: 'A1' }, { call: 'B1' }, { call: 'C1' }, { call: 'D1' })
    await logbook.trash({ ids: [added[0].id] })

    const { count, changed } = await logbook.trashUndoably({ band: '20m', except: [added[3].id] }, 'bulk')
    await logbook.trash({ ids: [added[3].id] })
    await logbook.untrash(changed, 'bulk')

    expect([count, await calls({})]).toEqual([2, ['B1', 'C1']])
  })

  it('replaces an own park that was imported as MY_SIG_INFO, and no other reference', async () => {
    const park = { MY_SIG: 'pota', MY_SIG_INFO: 'US-0001', TX_PWR: '5' }
    const reserve = { MY_SIG: 'WWFF', MY_SIG_INFO: 'KFF-0001' }
    const { logbook, added } = await logOf({ extraAdif: park }, { extraAdif: reserve }, { extraAdif: park, band: '40m' })

    expect(await logbook.editAll({ search: '-0001', band: '20m' }, { myPotaRef: 'US-0002' })).toBe(2)

    const after = await Promise.all(added.map(({ id }) => logbook.get(id)))
    expect(after.map(({ myPotaRef, extraAdif }) => [myPotaRef, extraAdif])).toEqual([['US-0002', { TX_PWR: '5' }], ['US-0002', reserve], [null, park]])
  })
})
