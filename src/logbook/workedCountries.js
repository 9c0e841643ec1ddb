// Which countries have been worked on which bands. The table follows the log by revision, and only when asked, so writers pay nothing for it.

import { loadCountryFinder } from '../tools/countries'
import { createQueue } from '../tools/queue'

import { insertRows } from './statements'

export const CHUNK = 1000
const COLUMNS = ['seq', 'revision', 'dxcc', 'band']
const REPLACE = 'ON CONFLICT (seq) DO UPDATE SET revision = excluded.revision, dxcc = excluded.dxcc, band = excluded.band'

const changedContacts = sql => sql(
  `SELECT seq, revision, call, band, extraAdif ->> '$.DXCC' AS statedDxcc, deletedAt IS NULL AND heldReason IS NULL AS counts
   FROM qsos WHERE revision > (SELECT coalesce(max(revision), 0) FROM worked_countries) ORDER BY revision LIMIT ${CHUNK}`
)

export function createWorkedCountries ({ db, clock }) {
  const inTurn = createQueue()

  const catchUp = findCountry => inTurn(async () => {
    // A stated entity beats the prefix, which may have changed hands since.
    const dxccOf = ({ call, statedDxcc }) => Number(statedDxcc) || (findCountry(call)?.dxcc ?? null)

    async function followChunk (sql) {
      const changed = await changedContacts(sql)
      const rows = changed.map(qso => [qso.seq, qso.revision, qso.counts ? dxccOf(qso) : null, qso.band])
      await insertRows(sql, { into: 'worked_countries', columns: COLUMNS, onConflict: REPLACE }, rows)
      return changed.length === CHUNK
    }
    while (await db.transaction(followChunk)) await clock.breathe()
  })

  return {
    /** Resolves to 'country' or 'band' if a contact with this call would be the first with its country, or the first on the band. */
    async noveltyOf ({ call, band }) {
      const findCountry = await loadCountryFinder()
      await catchUp(findCountry)
      const country = findCountry(call)
      if (!country) return undefined
      const [{ worked, workedOnBand }] = await db.sql(
        `SELECT EXISTS (SELECT 1 FROM worked_countries WHERE dxcc = ?) AS worked,
                EXISTS (SELECT 1 FROM worked_countries WHERE dxcc = ? AND band = ?) AS workedOnBand`,
        [country.dxcc, country.dxcc, band ?? null]
      )
      if (!worked) return 'country'
      return band && !workedOnBand ? 'band' : undefined
    }
  }
}
