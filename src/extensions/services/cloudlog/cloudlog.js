// Cloudlog, a logbook that the operator hosts. It takes uploads as Wavelog's first API does, but has no download API.

import { BANDS } from '../../../data/bands'
import { MINUTE } from '../../../tools/time'
import { outage } from '../../serviceFault'
import { adifFields, adifMoment, deliverAdi, downloaded } from '../shared/incoming'
import { SELF_HOSTED, serverOf } from '../wavelog/server'
import { v1Api } from '../wavelog/v1Api'
import { downloadIfOffered } from '../wavelog/v1Download'

const MOST_RECENT = 50
const BACKUP_TIMEOUT = 5 * MINUTE

/** On a satellite contact `band` holds the satellite's name. Such a row could match nothing, so it is left out. */
function recentRecord ({ callsign, date, time, band, mode, rst_sent, rst_rcvd, name, qth, gridsquare }) {
  if (!BANDS.some(known => known.band === band?.toLowerCase())) return []
  return downloaded({ ...adifFields({ call: callsign, band, mode, rst_sent, rst_rcvd, name, qth, gridsquare }), ...adifMoment(`${date} ${time}`) })
}

function connect (context) {
  const api = v1Api(context)

  async function downloadRecent (onPage) {
    const { status, body } = await api.ask('api/logbook_public_slugs/:key')
    if (status !== 404 && !Array.isArray(body?.logbooks)) throw outage()
    const slugs = (body?.logbooks ?? []).map(logbook => logbook.public_slug).filter(Boolean)
    // A station can be in several logbooks, and its contacts are then listed by each.
    const rows = new Map()
    for (const slug of slugs) {
      const { qsos } = (await api.ask(`api/recent_qsos/${encodeURIComponent(slug)}/${MOST_RECENT}`)).body ?? {}
      if (!Array.isArray(qsos)) throw outage()
      for (const row of qsos) rows.set(JSON.stringify(row), row)
    }
    await onPage(Array.from(rows.values()).flatMap(recentRecord))
    return { notice: slugs.length > 0 ? { key: 'services.cloudlog.onlyRecent', values: { most: MOST_RECENT } } : { key: 'services.cloudlog.noSlug' } }
  }

  async function downloadBackup (onPage) {
    const { status, text } = await api.ask('backup/adif/:key', { timeoutMs: BACKUP_TIMEOUT })
    // Only the name is taken from the link, which has whatever host the server believes it has.
    const [file] = text.match(/backup\/logbook_[\w-]+\.adi/) ?? []
    const noBackup = { key: 'services.cloudlog.noBackup' }
    if (!file) throw outage(status < 500 ? noBackup : undefined)
    const backup = await serverOf(context)(file, { timeoutMs: BACKUP_TIMEOUT })
    if (backup.status !== 200) throw outage(noBackup)
    await deliverAdi(backup.text, { onPage })
    return { notice: { key: 'services.cloudlog.backupLeft', values: { file } } }
  }

  async function download (since, { onPage, full }) {
    // The server may really be a Wavelog.
    const offered = await downloadIfOffered(api, context.values.key, since, { onPage })
    return offered ?? (full ? downloadBackup(onPage) : downloadRecent(onPage))
  }

  return { test: api.test, upload: api.upload, download }
}

export const cloudlog = {
  ...SELF_HOSTED,
  kind: 'cloudlog',
  name: 'Cloudlog',
  abilities: { edit: 'resend', download: true, dropsDuplicates: true },
  batchSize: 100,
  manualDownloadWarning: 'services.cloudlog.backupWarning',
  connect
}
