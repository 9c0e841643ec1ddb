// Logging a contact by hand: what it starts from, what the log can say about it, and saving it.

import { dialOf, sittingOf } from '../tools/carryOver'
import { detailsFor } from '../tools/stationDetails'
import { HOUR } from '../tools/time'

import { duplicateOf, lastLoggedHere } from './entryReads'
import { readEntryState, writeEntryState } from './entryState'
import { knownStation } from './knownStations'
import { insertQsos } from './qsoWrites'
import { createWorkedCountries } from './workedCountries'

// Long enough for a night's sleep in a contest, and short enough that Sunday's park is not on Monday's contacts.
const SITTING_ENDS_AFTER = 12 * HOUR

export function createEntry ({ db, settings, clock }) {
  const myStation = () => ({ myCall: settings.get().myCall, myGrid: settings.get().myGrid })

  return {
    /** The fields that a new contact inherits from the last one entered here, and from My station. */
    async carriedOver () {
      const [last] = await lastLoggedHere(db.sql, 1)
      if (!last) return myStation()

      const goesOn = clock.now() - Date.parse(last.createdAt) < SITTING_ENDS_AFTER
      const stationThen = await readEntryState(db.sql, 'myStation')
      const changedSince = Object.entries(myStation()).filter(([name, value]) => value && value !== stationThen?.[name])
      return { ...myStation(), ...dialOf(last), ...(goesOn && sittingOf(last)), ...Object.fromEntries(changedSince) }
    },

    duplicateOf: qso => duplicateOf(db.sql, qso),
    lastLogged: limit => lastLoggedHere(db.sql, limit),
    noveltyOf: createWorkedCountries({ db, clock }).noveltyOf,

    /** Adds the contact. A name, QTH or grid that `fields` leaves out is filled from what is known, so haste loses nothing. */
    save: fields => db.write('log', async sql => {
      const details = detailsFor(fields, await knownStation(sql, fields.call))
      await insertQsos(sql, [{ ...details, ...fields }], { cause: 'operator', at: new Date(clock.now()).toISOString() })
      await writeEntryState(sql, 'myStation', myStation())
    }),

    /** Half-typed contacts, which outlive the app. */
    drafts: async () => await readEntryState(db.sql, 'drafts') ?? [],
    keepDrafts: drafts => writeEntryState(db.sql, 'drafts', drafts)
  }
}
