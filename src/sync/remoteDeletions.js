// A contact deleted at a service that may bring edits goes to the trash here, and no further.

import { accountById, changeAccount } from '../logbook/accountStore'
import { seqsWithRemoteIds } from '../logbook/linkStore'
import { updateQsos, withSeqs } from '../logbook/qsoWrites'
import { distinct, groupedBy } from '../tools/lists'

import { changeLinks } from './ledger'
import { withFormer } from './outcomes'
import { areManyDeletes } from './questions'
import { hashOf } from './sentHash'

/** Many at once wait in the account's `remoteDeletes` for the operator's answer. */
export async function mirrorDeletions ({ db, clock, view, tally }, remoteIds) {
  if (!view.service.abilities.bringsEdits || remoteIds.length === 0) return

  await db.write('log', async sql => {
    const { remoteDeletes: waiting } = await accountById(sql, view.account.id)
    const at = new Date(clock.now()).toISOString()
    const deleted = new Set(remoteIds)
    const entries = await changeLinks(sql, view, await seqsWithRemoteIds(sql, view.account.seq, remoteIds))
    const holders = entries.filter(({ qso, link }) => !qso.deletedAt && deleted.has(link.copy?.remoteId))
    // With two holders nobody can say which was meant, and an unsent edit outranks the deletion. Those are sent again.
    const doomed = Array.from(groupedBy(holders, ({ link }) => link.copy.remoteId).values())
      .filter(group => group.length === 1 && group[0].link.status === 'sent')
      .map(([{ qso }]) => qso)
    const doomedSeqs = new Set(doomed.map(({ seq }) => seq))
    const mustAsk = areManyDeletes(doomed.length + waiting.length)

    if (!mustAsk) tally.deleted = await updateQsos(sql, withSeqs(Array.from(doomedSeqs)), { deletedAt: at }, { cause: 'download', at })
    await changeLinks(sql, view, entries.filter(({ link }) => deleted.has(link.copy?.remoteId)).map(({ qso }) => qso.seq), (link, qso) => ({
      ...link,
      copy: undefined,
      sentHash: undefined,
      former: withFormer(link.former, [link.copy]),
      ...(mustAsk && doomedSeqs.has(qso.seq) && { restingHash: hashOf(view.service, qso), restsAs: 'skipped', message: { key: 'sync.deletedThere' } })
    }))
    if (mustAsk) await changeAccount(sql, view.account.id, { remoteDeletes: distinct([...waiting, ...doomed.map(({ id }) => id)]) })
  })
}
