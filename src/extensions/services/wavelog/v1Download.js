// Downloads through Wavelog's first API. The cursor holds the last row id of each station profile.

import { MINUTE } from '../../../tools/time'
import { accountFault, outage } from '../../serviceFault'
import { deliverAdi } from '../shared/incoming'

// The most that PHP's usual memory limit allows, and the most that a phone should hold.
const USUAL_LIMIT = 5000
const LARGE_LIMIT = 40000

/** Resolves to undefined if the server has no such route. */
export async function downloadIfOffered ({ ask, stations }, key, since, { onPage }) {
  const cursor = { ...since }
  let allowsLargePages = true
  let mayHaveGaps = false

  async function readPage (station, from, limit) {
    const json = { key, station_id: Number(station.id), fetchfromid: from, limit }
    const { status, body } = await ask('api/get_contacts_adif', { json, timeoutMs: 3 * MINUTE })
    if (body?.exported_qsos == null) return { failure: status }
    const [count, lastId] = [Number(body.exported_qsos), Number(body.lastfetchedid)]
    const isFull = count >= limit
    // Some releases sort a page by contact time but report its highest id, so a full page may have stepped over rows.
    return { adif: body.adif, lastId, isFull, isSafe: !isFull || lastId - from === count }
  }

  async function readSafestPage (station, from) {
    const page = await readPage(station, from, USUAL_LIMIT)
    if (page.failure || page.isSafe || !allowsLargePages) return page
    const larger = await readPage(station, from, LARGE_LIMIT)
    allowsLargePages = larger.failure !== 500
    return allowsLargePages ? larger : page
  }

  for (const station of await stations()) {
    let page
    do {
      const from = cursor[station.id] ?? 0
      page = await readSafestPage(station, from)
      if (page.failure === 404) return undefined
      if (page.failure || (page.isFull && !(page.lastId > from))) throw outage()
      if (page.adif) await deliverAdi(page.adif, { onPage })
      mayHaveGaps ||= !page.isSafe
      cursor[station.id] = page.lastId || from
    } while (page.isFull)
  }
  return { cursor, notice: mayHaveGaps ? { key: 'services.wavelog.mayHaveGaps' } : undefined }
}

export async function v1Download (...args) {
  const result = await downloadIfOffered(...args)
  if (!result) throw accountFault({ key: 'services.wavelog.tooOld' })
  return result
}
