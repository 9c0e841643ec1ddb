// The operator's decisions about held contacts. None of them deletes anything at a service.

import { copiesOf, linksOfQsos } from '../logbook/linkStore'
import { qsoPage, qsosById, qsosBySeq } from '../logbook/qsoReads'
import { tombstoneFields, updateQsos, withSeqs } from '../logbook/qsoWrites'
import { whereOf } from '../logbook/selections'
import { gainedConfirmations } from '../tools/confirmations'
import { keyOf } from '../tools/contactKeys'

import { changeLinks } from './ledger'
import { nearContacts } from './nearby'
import { withFormer } from './outcomes'
import { hashOf } from './sentHash'

const HELD = { held: true }
const CONTACTS_PER_STEP = 100

/** Each decision takes a list of contact ids, or nothing for all that are held, and resolves to how many it settled. */
export function createReview ({ db, clock, ledger }) {
  const change = () => ({ cause: 'review', at: new Date(clock.now()).toISOString() })
  const decide = (ids, fields) => db.write('log', sql => updateQsos(sql, whereOf({ ...HELD, ids }), fields, change()))

  /** Each `{ held, near }`, where `near` is the contact that Merge would join it to, if there is one. */
  async function withNear (sql, qsos) {
    const rows = (await nearContacts(sql, qsos)).filter(row => !row.held)
    const near = new Map((await qsosBySeq(sql, rows.map(({ seq }) => seq))).map(qso => [qso.seq, qso]))
    return qsos.map((held, position) => ({ held, near: near.get(rows.find(row => row.position === position)?.seq) }))
  }

  /** The near contact gains the held one's confirmations and links, so that the next download matches it. */
  async function join (sql, views, held, targetId) {
    const [target] = await qsosById(sql, [targetId])
    const extraAdif = { ...target.extraAdif, ...gainedConfirmations(target, held) }
    await updateQsos(sql, withSeqs([target.seq]), { extraAdif, updatedAt: target.updatedAt }, change())
    for (const { accountSeq, link: moved } of await linksOfQsos(sql, [held.seq])) {
      const view = views.find(({ account }) => account.seq === accountSeq)
      await changeLinks(sql, view, [target.seq], link => moved.copy && (!link.copy || link.copy.basis === 'assumed') && link.inFlight.length === 0
        ? { ...link, copy: moved.copy, seen: moved.seen, baseline: moved.baseline, sentHash: link.sentHash ?? hashOf(view.service, target) }
        : { ...link, former: withFormer(link.former, [keyOf(held), ...copiesOf(moved)]) })
      await changeLinks(sql, view, [held.seq], link => ({ ...link, copy: undefined, sentHash: undefined }))
    }
    const { at } = change()
    await updateQsos(sql, withSeqs([held.seq]), { ...tombstoneFields(at), deletedAt: at }, change())
  }

  /** A held contact with no contact near it stays held. */
  async function merge (ids) {
    const accounts = await ledger.follow()
    const views = await Promise.all(accounts.map(account => ledger.viewOf(account, accounts)))
    let merged = 0
    for (let after; ;) {
      const page = await qsoPage(db.sql, { ...HELD, ids }, { after, limit: CONTACTS_PER_STEP })
      if (page.length === 0) return merged
      after = page[page.length - 1]
      merged += await db.write('log', async sql => {
        const pairs = (await withNear(sql, page)).filter(({ near }) => near)
        for (const { held, near } of pairs) await join(sql, views, held, near.id)
        return pairs.length
      })
      await clock.breathe()
    }
  }

  return {
    list: async paging => withNear(db.sql, await qsoPage(db.sql, HELD, paging)),
    merge,
    keep: ids => decide(ids, { heldReason: null }),
    discard: ids => decide(ids, { deletedAt: change().at })
  }
}
