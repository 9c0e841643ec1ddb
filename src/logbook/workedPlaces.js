// The places that the log has reached, in as much detail as a map can draw.

import { loadCountryFinder } from '../tools/countries'
import { gridAt } from '../tools/grids'
import { createQueue } from '../tools/queue'

import { qsoOfRow, WHOLE_QSO } from './qsoReads'
import { insertRows } from './statements'
import { isCounted, locatorIn, updateTally } from './tallies'

export const MOST_PATHS = 400

const [SUBSQUARE, SQUARE, FIELD] = [6, 4, 2]
const CALLS_AT_A_TIME = 200
const CONTACTS_IN_SUMMARY = 20

const PLACED_PATHS = `(
  SELECT grid, myGrid, count FROM path_tallies WHERE grid > ''
  UNION ALL
  SELECT call_grids.grid, myGrid, count FROM path_tallies JOIN call_grids USING (call) WHERE path_tallies.grid = '' AND call_grids.grid > ''
)`

// Every other character of a locator counts eastwards, and the rest northwards, so both compare as text.
const axisOf = (locator, first) => [0, 2, 4].map(offset => `substr(${locator} || 'MM', ${first + offset}, 1)`).join(' || ')
const axesAt = position => [0, 1].map(axis => gridAt(position).toUpperCase().split('').filter((_, index) => index % 2 === axis).join(''))

/** `view` is `{ west, south, east, north }`. West is the greater where the view spans the date line. */
function inView (locator, { west, south, east, north }) {
  const [westmost, southmost] = axesAt({ longitude: west, latitude: south })
  const [eastmost, northmost] = axesAt({ longitude: Math.min(east, 179.999), latitude: north })
  return {
    where: `${axisOf(locator, 2)} BETWEEN ? AND ? AND (${axisOf(locator, 1)} >= ? ${west <= east ? 'AND' : 'OR'} ${axisOf(locator, 1)} <= ?)`,
    params: [southmost, northmost, westmost, eastmost]
  }
}

export function createWorkedPlaces ({ db, clock }) {
  const inTurn = createQueue()

  async function fewEnough (length, { where, params } = { where: 'TRUE', params: [] }) {
    const [{ count }] = await db.sql(
      `SELECT count(*) AS count FROM (SELECT DISTINCT substr(grid, 1, ?), substr(myGrid, 1, ?) FROM ${PLACED_PATHS} WHERE ${where} LIMIT ?)`,
      [length, length, ...params, MOST_PATHS + 1]
    )
    return count <= MOST_PATHS
  }

  async function finestLength (coarsest, condition) {
    for (const length of [SUBSQUARE, SQUARE]) if (length > coarsest && await fewEnough(length, condition)) return length
    return coarsest
  }

  return {
    /**
     * One path for each pair of grids while there are few enough, and otherwise for each pair of squares or fields, finer
     * inside the view than outside. A path is `{ grid, myGrid, area, areaLength }`: the busiest pair of its group, and the
     * area that it stands for. `myGrid` is blank where the contacts have none.
     */
    async paths (view) {
      await updateTally(db, 'path_tallies')
      const visible = inView('grid', view)
      const outside = await finestLength(FIELD)
      const inside = await finestLength(outside, visible)
      const rows = await db.sql(
        `SELECT grid, myGrid, substr(grid, 1, areaLength) AS area, areaLength, max(count) AS busiest
         FROM (SELECT *, CASE WHEN ? THEN ? WHEN ${visible.where} THEN ? ELSE ? END AS areaLength FROM ${PLACED_PATHS})
         GROUP BY area, areaLength, substr(myGrid, 1, areaLength)
         ORDER BY areaLength DESC, sum(count) DESC LIMIT ?`,
        [Number(inside === outside), inside, ...visible.params, inside, outside, 2 * MOST_PATHS]
      )
      return { paths: rows, merged: inside < SUBSQUARE }
    },

    /** The worked four-character squares whose middle is in view. A country's position is no worked square. */
    async squares (view) {
      await updateTally(db, 'path_tallies')
      const { where, params } = inView('square', view)
      const rows = await db.sql(`SELECT square FROM (SELECT DISTINCT substr(grid, 1, 4) AS square FROM path_tallies WHERE grid > '') WHERE ${where}`, params)
      return rows.map(({ square }) => square)
    },

    /** The newest contacts behind a path's far end, and how many there are in all. */
    async contactsAt ({ area, areaLength }) {
      const inArea = locator => `substr(${locator}, 1, ${Number(areaLength)}) = ?`
      const [{ count }] = await db.sql(`SELECT coalesce(sum(count), 0) AS count FROM ${PLACED_PATHS} WHERE ${inArea('grid')}`, [area])
      // The first half of the condition is only a quick sieve for the second.
      const rows = await db.sql(
        `SELECT ${WHOLE_QSO} FROM qsos WHERE seq IN (
         SELECT seq FROM qsos NOT INDEXED
         WHERE (gridsquare LIKE ? || '%' OR call IN (SELECT call FROM call_grids WHERE ${inArea('grid')})) AND ${isCounted('qsos')}
           AND ${inArea(`coalesce(nullif(${locatorIn('gridsquare')}, ''), (SELECT grid FROM call_grids WHERE call = qsos.call))`)}
         ORDER BY qsoDateTimeUtc DESC LIMIT ?
        ) ORDER BY qsoDateTimeUtc DESC`,
        [area, area, area, CONTACTS_IN_SUMMARY]
      )
      return { count, newest: rows.map(qsoOfRow) }
    },

    /** Finds the country of each contact that has no grid. That is slow on a first visit, so the map is drawn without waiting. */
    placeCalls: () => inTurn(async () => {
      await updateTally(db, 'path_tallies')
      const unplaced = await db.sql("SELECT DISTINCT call FROM path_tallies WHERE grid = '' AND call NOT IN (SELECT call FROM call_grids)")
      if (unplaced.length === 0) return

      const countryOf = await loadCountryFinder()
      const rows = []
      for (const { call } of unplaced) {
        const country = countryOf(call)
        if (rows.push([call, country ? gridAt(country).toUpperCase() : '']) % CALLS_AT_A_TIME === 0) await clock.breathe()
      }
      await db.write('places', sql => insertRows(sql, { into: 'call_grids', columns: ['call', 'grid'], onConflict: 'ON CONFLICT DO NOTHING' }, rows))
    })
  }
}
