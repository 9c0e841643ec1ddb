// The newest recent activation that some program has not been given. It reads only the top of the log, and needs no account.

import { linksOfAccount } from '../logbook/linkStore'
import { qsoPage } from '../logbook/qsoReads'
import { referencesOf } from '../tools/references'
import { DAY, utcText } from '../tools/time'

import { DUE } from './assess'
import { dayOf } from './exportChoice'

const RECENT_MS = 7 * DAY
const MOST_READ = 200

/** Resolves to `{ day, kinds, references }`, or undefined. */
export async function latestActivation ({ db, clock, services, ledger }) {
  const accounts = await ledger.follow()
  const from = utcText(clock.now() - RECENT_MS).slice(0, 10)
  const recent = (await qsoPage(db.sql, { from }, { limit: MOST_READ })).filter(qso => !qso.heldReason)

  const unsent = []
  for (const { kind, activations } of services.filter(service => service.activations)) {
    const account = accounts.find(account => account.kind === kind)
    const made = recent.filter(activations.includes)
    const links = account && await linksOfAccount(db.sql, account.seq, made.map(({ seq }) => seq))
    const newest = made.find(({ seq }) => !links || DUE.includes(links.get(seq)?.status))
    if (newest) unsent.push({ kind, day: dayOf(newest), references: referencesOf(newest, activations.program, 'mine') })
  }

  const day = unsent.map(({ day }) => day).sort().pop()
  const latest = unsent.filter(found => found.day === day)
  return day && { day, kinds: latest.map(({ kind }) => kind), references: latest.flatMap(({ references }) => references) }
}
