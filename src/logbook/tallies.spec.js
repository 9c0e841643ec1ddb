import { createRandom } from '../mocks/random'
import { sampleContacts } from '../mocks/sampleLog'
import { contact, openTestApp } from '../mocks/testStation'
import { gridAt } from '../tools/grids'
import { distinct } from '../tools/lists'
import { WHOLE_WORLD } from '../tools/mercator'

import { insertQsos } from './qsoWrites'
import { MOST_PATHS } from './workedPlaces'

async function openLog (qsos) {
  const app = await openTestApp()
  const sql = (text, params = []) => app.device.driver.execute(text, params)
  await insertQsos(sql, qsos.map(contact), { cause: 'import', at: '2026-06-10T12:00:00Z' })
  return { ...app.station, sql }
}

const pairsOf = ({ paths }) => paths.map(({ myGrid, grid }) => `${myGrid}-${grid}`).sort()

it('counts by month, band and mode, leaving out held and trashed contacts', async () => {
  const { statistics } = await openLog([
    { qsoDateTimeUtc: '2025-12-31T23:59:59Z' },
    { qsoDateTimeUtc: '2026-01-01T00:00:00Z', mode: 'MFSK', submode: 'FT4' },
    { band: null, mode: 'SSB', submode: 'USB' },
    { heldReason: 'claim' },
    { deletedAt: '2026-06-10T12:00:00Z' }
  ])

  expect(await statistics.read({ span: 'months' })).toMatchObject({
    years: ['2025', '2026'],
    byBand: [{ period: '2026-01', name: '20m', count: 1 }, { period: '2026-06', name: '', count: 1 }],
    byMode: [{ period: '2026-01', name: 'FT4', count: 1 }, { period: '2026-06', name: 'SSB', count: 1 }]
  })
  expect((await statistics.read({ span: 'years' })).byBand.map(({ period }) => period)).toEqual(['2025', '2026', '2026'])
})

it.each([1, 2, 3])('agrees with the log after any history of changes (seed %i)', async seed => {
  const { logbook, statistics, places, sql } = await openLog([])
  const { pick } = createRandom(seed)
  const samples = sampleContacts({ count: 12, seed })
  const anyId = async () => pick(await sql('SELECT id FROM qsos'))?.id ?? 'none'
  const add = () => logbook.add(pick(samples))
  const changes = [
    add,
    add,
    async () => logbook.edit(await anyId(), pick(samples)),
    async () => logbook.edit(await anyId(), { heldReason: pick(['claim', null]) }),
    async () => logbook.trash({ ids: [await anyId()] }),
    async () => logbook.untrash({ ids: [await anyId()] }),
    () => logbook.emptyTrash(),
    () => sql('DELETE FROM qsos WHERE seq = (SELECT max(seq) FROM qsos)')
  ]
  const counted = 'FROM qsos WHERE deletedAt IS NULL AND heldReason IS NULL'

  for (let round = 0; round < 40; round++) {
    for (let step = 0; step < 3; step++) await pick(changes)()
    expect((await statistics.read({ span: 'years' })).byBand)
      .toEqual(await sql(`SELECT substr(qsoDateTimeUtc, 1, 4) AS period, band AS name, count(*) AS count ${counted} GROUP BY 1, 2`))
    expect(pairsOf(await places.paths(WHOLE_WORLD)))
      .toEqual((await sql(`SELECT DISTINCT upper(myGrid || '-' || gridsquare) AS pair ${counted} ORDER BY 1`)).map(({ pair }) => pair))
  }
})

it('has one path for each pair of grids, and goes to the country where there is no usable grid', async () => {
  const { places } = await openLog([
    { gridsquare: 'JO50ab' },
    { gridsquare: 'jo50AB12', call: 'DL1AB' },
    { gridsquare: 'JO50ab', myGrid: null },
    { gridsquare: 'Tokyo', call: 'JA1AB' },
    { call: 'Q0Q' }
  ])
  await places.placeCalls()
  const worked = await places.paths(WHOLE_WORLD)
  const japan = worked.paths.find(({ grid }) => grid.startsWith('PM'))

  expect(pairsOf(worked)).toEqual(['-JO50AB', 'FN31PR-JO50AB', `FN31PR-${japan.grid}`])
  expect(await places.squares(WHOLE_WORLD)).toEqual(['JO50'])
  expect(await places.contactsAt(japan)).toMatchObject({ count: 1, newest: [{ call: 'JA1AB' }] })
  expect((await places.contactsAt({ area: 'JO50AB', areaLength: 6 })).newest).toHaveLength(3)
})

it('merges a large log into few paths that still reach every field, and parts them again in a close view', async () => {
  const { below } = createRandom(1)
  const grids = Array.from({ length: 3000 }, () => gridAt({ latitude: below(1400) / 10 - 70, longitude: below(3600) / 10 - 180 }).toUpperCase())
  const { places } = await openLog(grids.map(gridsquare => ({ gridsquare })))
  const fieldsOf = locators => distinct(locators.map(grid => grid.slice(0, 2))).sort()

  const world = await places.paths(WHOLE_WORLD)
  expect(world.merged).toBe(true)
  expect(world.paths.length).toBeLessThanOrEqual(MOST_PATHS)
  expect(fieldsOf(world.paths.map(({ grid }) => grid))).toEqual(fieldsOf(grids))

  const acrossDateLine = await places.paths({ west: 160, east: -160, south: 0, north: 10 })
  expect(acrossDateLine.paths.map(({ grid }) => grid)).toEqual(expect.arrayContaining(grids.filter(grid => /^[AR]J/.test(grid))))
})
