// Callsign lookup. The screens read only the cache; `refresh` brings the cache up to date behind them.

import { cacheCallsigns, cachedCallsigns, countCachedCallsigns, eraseCallsignCache } from '../../logbook/callsignCache'
import { knownStation } from '../../logbook/knownStations'
import { baseCall, isWholeCallsign } from '../../tools/callsigns'
import { DAY, utcText } from '../../tools/time'

import { fillInRecent } from './fillIn'
import { createLookupAccount } from './lookupAccount'
import { createPhotoCache } from './photoCache'
import { connectQrz } from './qrzXml'

const FRESH_FOR = { full: 30 * DAY, thin: 30 * DAY, missing: DAY }

export function createLookup ({ db, http, secrets, clock, photos, lookupService = connectQrz(http) }) {
  const announce = () => db.changes.emit('lookup')
  const account = createLookupAccount({ service: lookupService, secrets, clock, onChange: announce })
  const photoCache = createPhotoCache({ photos, http })
  const underWay = new Map()

  /** Whoever wants what is already being fetched waits for the same request. */
  function shared (name, fetch) {
    if (!underWay.has(name)) underWay.set(name, fetch().finally(() => underWay.delete(name)))
    return underWay.get(name)
  }

  function isFresh ({ answer, fetchedAt }, { subscribed }) {
    return clock.now() - Date.parse(fetchedAt) < FRESH_FOR[answer] && !(answer === 'thin' && subscribed)
  }

  /** Resolves to whether QRZ knows the call. */
  const refreshEntry = (call, status) => shared(call, async () => {
    const [cached] = await cachedCallsigns(db.sql, [call])
    if (cached && isFresh(cached, status)) return cached.answer !== 'missing'

    const { record, subscribed } = await account.find(call)
    // Asked for K1AB/P, QRZ may answer with the home record, whose place is wrong for a portable station.
    const isHomeRecord = call.includes('/') && record?.call !== call
    const details = isHomeRecord ? { name: record?.name, photoUrl: record?.photoUrl } : record
    const answer = record ? (subscribed ? 'full' : 'thin') : 'missing'
    await db.write('lookup', sql => cacheCallsigns(sql, [{ ...details, call, answer, fetchedAt: utcText(clock.now()) }]))
    return Boolean(record)
  })

  /** Resolves to 'found' or 'missing', or to undefined if there is no account or no whole callsign. Throws when QRZ fails. */
  async function refresh (call) {
    const status = await account.status()
    if (!status || !isWholeCallsign(call)) return undefined
    const home = baseCall(call)
    return await refreshEntry(call, status) || (home !== call && await refreshEntry(home, status)) ? 'found' : 'missing'
  }

  return {
    account,
    refresh,
    known: (call, options) => knownStation(db.sql, call, options),
    photoUri: photoCache.uriOf,
    fetchPhoto: url => shared(url, async () => await photoCache.fetch(url) && announce()),
    fillIn: options => fillInRecent({ db, clock, refresh }, options),
    cacheSize: async () => ({ callsigns: await countCachedCallsigns(db.sql), photoBytes: await photoCache.size() }),
    async clearCache () {
      await photoCache.clear()
      await db.write('lookup', eraseCallsignCache)
    }
  }
}
