// Keeps every account's links in step with the log, and is the only way that a link is changed.

import { allAccounts, changeAccount } from '../logbook/accountStore'
import { copiesOf, linkCounts, linksOfAccount, sameLink, saveLinks, seqsWithStatus } from '../logbook/linkStore'
import { qsosBySeq } from '../logbook/qsoReads'
import { latestRevision, qsosChangedAfter } from '../logbook/revisions'
import { sameKey } from '../tools/contactKeys'
import { chunked } from '../tools/lists'
import { Problem } from '../tools/problem'
import { createQueue } from '../tools/queue'

import { missingFrom } from './accountValues'
import { assess, firstLink } from './assess'
import { withBypasses } from './bypasses'
import { createRouter, forwardersTo, routingOf } from './routing'
import { serviceFor } from './serviceData'

export const LINKS_PER_STEP = 250

export function createLedger ({ db, clock, build, secrets, services }) {
  const inTurn = createQueue()

  /** All that `assess` needs to know about one account. */
  async function viewOf (account, accounts) {
    const service = serviceFor(services, account)
    const lostSecrets = await missingFrom(secrets, service.secretNames?.(account.memory) ?? [])
    const check = await service.checker?.({ values: account.config, memory: account.memory, lostSecrets, clock, build })
    return {
      account,
      service,
      check: check ?? (() => undefined),
      breathe: clock.breathe,
      routeOf: createRouter(account, accounts, service),
      routing: routingOf(account, accounts),
      forwarders: forwardersTo(account, accounts).map(forwarder => ({ account: forwarder, service: serviceFor(services, forwarder) }))
    }
  }

  /** Assesses what has changed since each account last looked, which is usually nothing. Resolves to the accounts. */
  async function catchUp () {
    const accounts = await allAccounts(db.sql)
    const latest = await latestRevision(db.sql)
    const behind = accounts.filter(({ followedRevision }) => followedRevision < latest)
    const views = await Promise.all(behind.map(account => viewOf(account, accounts)))
    while (views.length > 0 && await db.transaction(sql => followStep(sql, views))) await clock.breathe()
    return accounts
  }

  const follow = () => inTurn(catchUp)

  /** Changes accounts, and has every contact assessed afresh for those whose routing changed, and for `recheckId`. */
  const changeAccounts = (work, recheckId) => inTurn(async () => {
    const before = await catchUp()
    return db.write('sync', async sql => {
      const result = await work(sql)
      const after = await allAccounts(sql)
      for (const account of after) {
        const earlier = before.find(({ id }) => id === account.id)
        if (earlier && account.id !== recheckId && routingOf(earlier, before) === routingOf(account, after)) continue
        await changeAccount(sql, account.id, { followedRevision: 0, startRevision: await latestRevision(sql) })
      }
      return result
    })
  })

  async function view (accountId) {
    const accounts = await follow()
    const account = accounts.find(({ id }) => id === accountId)
    if (!account) throw new Problem('sync.fault.noAccount')
    return viewOf(account, accounts)
  }

  /** The same view, unless a change to another account has since given contacts another route. */
  async function current (earlier) {
    return routingOf(earlier.account, await allAccounts(db.sql)) === earlier.routing ? earlier : view(earlier.account.id)
  }

  /** Applies `change` to every link that has one of the statuses, a step at a time. */
  async function changeEvery (view, { statuses, reason }, change) {
    for (let after = 0; ;) {
      // Found and changed in one commit, or an account removed in between would get its links back.
      const seqs = await db.write('sync', async sql => {
        const found = await seqsWithStatus(sql, view.account.seq, { statuses, reason, after, limit: LINKS_PER_STEP })
        await changeLinks(sql, view, found, change)
        return found
      })
      if (seqs.length === 0) return
      after = seqs[seqs.length - 1]
      await clock.breathe()
    }
  }

  /** How many of an account's links have one of the statuses. */
  async function count ({ account }, statuses) {
    const rows = await linkCounts(db.sql)
    return rows.reduce((sum, row) => sum + (row.accountSeq === account.seq && statuses.includes(row.status) ? row.count : 0), 0)
  }

  return { follow, view, viewOf, current, changeAccounts, changeEvery, count }
}

/** Resolves to whether there may be more to follow. */
async function followStep (sql, views) {
  const followed = new Map((await allAccounts(sql)).map(({ id, followedRevision }) => [id, followedRevision]))
  const limit = Math.ceil(LINKS_PER_STEP / Math.sqrt(views.length))
  const qsos = await qsosChangedAfter(sql, Math.min(...views.map(({ account }) => followed.get(account.id))), limit)
  for (const view of views) {
    const unseen = qsos.filter(({ revision }) => revision > followed.get(view.account.id))
    if (unseen.length === 0) continue
    await changeLinksOf(sql, view, unseen, link => link)
    await changeAccount(sql, view.account.id, { followedRevision: unseen[unseen.length - 1].revision })
  }
  return qsos.length === limit
}

/** For `work` that assesses each contact it writes, so that the account need not read them all again. */
export async function keepingUp (sql, { account }, work) {
  const before = await latestRevision(sql)
  await work()
  const after = await latestRevision(sql)
  await changeAccount(sql, account.id, ({ followedRevision }) => followedRevision >= before && { followedRevision: after })
}

/** Passes each contact's link through `change (link, qso)`, assesses it and stores it. Resolves to each `{ qso, link }`. */
export async function changeLinks (sql, view, seqs, change = link => link) {
  const entries = []
  for (const step of chunked(seqs, LINKS_PER_STEP)) {
    if (entries.length > 0) await view.breathe()
    entries.push(...await changeLinksOf(sql, view, await qsosBySeq(sql, step), change))
  }
  return entries
}

export async function changeLinksOf (sql, view, qsos, change) {
  const stored = await linksOfAccount(sql, view.account.seq, qsos.map(({ seq }) => seq))
  const routed = await withBypasses(sql, view, qsos)
  const entries = qsos.map(qso => ({ qso, link: assess(routed, qso, change(stored.get(qso.seq) ?? firstLink(view, qso), qso)) }))
  await saveLinks(sql, view.account.seq, entries.filter(({ qso, link }) => isWorthSaving(qso, link, stored.get(qso.seq))))
  return entries
}

/** An unchanged link is stored again if an edit has made its key a former one. */
function isWorthSaving (qso, link, stored) {
  if (!stored) return link.status !== 'idle' || copiesOf(link).length > 0
  return !sameLink(link, stored) || [link.copy, ...link.inFlight].some(copy => copy && !sameKey(copy, qso))
}
