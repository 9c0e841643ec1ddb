// The operator's QRZ account: its credentials, its temporary key, and whether QRZ may be asked at all.

import { messageOf, Problem } from '../../tools/problem'
import { outage, ServiceFault } from '../serviceFault'

const SECRET_NAME = 'qrz-lookup'

/** The account is one secret: `{ username, password, subscribed, refusal }`. So a refusal outlives a restart, and goes with the account. */
export function createLookupAccount ({ service, secrets, clock, onChange }) {
  let session

  const read = async () => JSON.parse(await secrets.get(SECRET_NAME) ?? 'null')

  async function store (account) {
    await (account ? secrets.set(SECRET_NAME, JSON.stringify(account)) : secrets.remove(SECRET_NAME))
    onChange()
  }

  /** Notes what QRZ said of these credentials, unless the operator has replaced them meanwhile. */
  async function note ({ username, password }, verdict) {
    const account = await read()
    if (account?.username === username && account.password === password) await store({ username, password, ...verdict })
  }

  const refusalOf = account => account.refusal && (account.refusal.until ?? Infinity) > clock.now() ? account.refusal : undefined

  async function logIn (credentials) {
    try {
      const { key, subscribed } = await service.logIn(credentials)
      await note(credentials, { subscribed })
      return key
    } catch (fault) {
      const until = fault.retryAfterMs && clock.now() + fault.retryAfterMs
      if (fault.type === 'credentials' || until) await note(credentials, { refusal: { type: fault.type, message: messageOf(fault), until } })
      throw fault
    }
  }

  /** Lookups that overlap share one login. */
  function openSession () {
    const opening = session ??= read().then(account => {
      if (!account) throw new Problem('lookup.fault.noAccount')
      const refusal = refusalOf(account)
      if (refusal) throw new ServiceFault(refusal.type, refusal.message)
      return logIn(account)
    })
    opening.catch(() => closeSession(opening))
    return opening
  }

  function closeSession (stale) {
    if (session === stale) session = undefined
  }

  async function findOnce (call) {
    const used = openSession()
    const answer = await service.find(await used, call)
    if (answer.expired) closeSession(used)
    return answer
  }

  return {
    /** `{ username, subscribed, refusal }`, or undefined without an account. `subscribed` is undefined until QRZ has been reached. */
    async status () {
      const account = await read()
      return account ? { username: account.username, subscribed: account.subscribed, refusal: refusalOf(account)?.message } : undefined
    },

    /** Keeps the credentials and tries them. If QRZ rejects them, the account stays as it was. */
    async signIn (credentials) {
      const before = await read()
      await store(credentials)
      try {
        await (session = logIn(credentials))
      } catch (fault) {
        session = undefined
        if (fault.type === 'credentials') await store(before)
        throw fault
      }
    },

    /** Logs in even after a refusal, since the operator asked. */
    async test () {
      const key = await logIn(await read())
      session = Promise.resolve(key)
    },

    remove () {
      session = undefined
      return store(undefined)
    },

    /** Resolves to `{ record, subscribed }`. A key can die at any time, as when the phone leaves Wi-Fi, so it is renewed once. */
    async find (call) {
      const answer = await findOnce(call)
      const repeated = answer.expired ? await findOnce(call) : answer
      if (repeated.expired) throw outage({ key: 'lookup.fault.unreadable' })
      return repeated
    }
  }
}
