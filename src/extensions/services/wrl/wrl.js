// World Radio League. It stores a contact as often as it is posted, so after a lost reply the engine looks before it sends.

import { PRODUCT } from '../../../data/product'
import { HOUR, SECOND } from '../../../tools/time'
import { accountFault } from '../../serviceFault'
import { needsBandAndMode } from '../shared/checks'
import { tokenField } from '../shared/fields'
import { once } from '../shared/once'
import { added, kept, oneByOne, refused, removed, updated } from '../shared/outcomes'

import { HOST, noLogbook, said, wrlApi } from './api'
import { contactOf, recordOf } from './contacts'

const pathOf = ({ remoteId }) => `/contacts/${encodeURIComponent(remoteId)}`

function connect (context) {
  const { ask, readPages, readAll } = wrlApi(context)

  const test = once(async () => {
    const { defaultLogbook } = (await ask('/me')).data
    const open = (await readAll('/logbooks')).filter(({ isLocked }) => !isLocked)
    if (open.length === 0) throw accountFault({ key: 'services.wrl.noLogbook' })
    const usual = open.length === 1 ? open[0] : open.find(({ id }) => id === defaultLogbook?.logbookId)
    const chosen = context.values.logbook ? open.find(({ id }) => id === context.values.logbook) : usual
    return {
      access: 'full',
      message: chosen ? { key: 'services.wrl.logbook', values: { name: chosen.name } } : { key: 'services.wrl.chooseLogbook' },
      choices: { logbook: open.map(({ id, name }) => ({ value: id, label: name })) },
      values: usual && { logbook: usual.id }
    }
  })

  /** Always named: without it, some accounts answer every upload with a 500. */
  async function logbookId () {
    const id = context.values.logbook || (await test()).values?.logbook
    if (!id) throw noLogbook()
    return id
  }

  async function send (qso) {
    if (qso.sentAs?.remoteId) {
      const { error } = await ask(pathOf(qso.sentAs), { method: 'PATCH', json: contactOf(qso) })
      if (error?.code !== 'NOT_FOUND') return error ? refused(said(error)) : updated(qso.sentAs.remoteId)
    }
    const { data, error } = await ask('/contacts', { method: 'POST', json: { programId: PRODUCT.programId, logbookId: await logbookId(), ...contactOf(qso) } })
    return error ? refused(said(error)) : added(data.id)
  }

  async function remove (copy) {
    const { error } = await ask(pathOf(copy), { method: 'DELETE' })
    return error && error.code !== 'NOT_FOUND' ? kept(said(error)) : removed()
  }

  const find = async ({ call }) => (await readAll('/contacts', { logbookId: await logbookId(), call })).flatMap(recordOf)

  /** Its `since` filter goes by contact time and would miss a back-dated contact, so each download reads the whole logbook. */
  async function download (since, { onPage }) {
    await readPages('/contacts', { logbookId: await logbookId() }, rows => onPage(rows.filter(({ isDuplicate }) => !isDuplicate).flatMap(recordOf)))
    return {}
  }

  return { test, upload: oneByOne(send), remove: oneByOne(remove), find, download }
}

export const wrl = {
  kind: 'wrl',
  name: 'World Radio League',
  type: 'live',
  hosts: [HOST],
  accountFields: [tokenField('key'), { key: 'logbook', kind: 'choice', identity: true }],
  abilities: { edit: 'update', remove: true, download: true, lookUp: true, needsIds: true, updatesInPlace: true },
  pace: { gapMs: 1.05 * SECOND, perDay: 5000, autoDownloadEveryMs: 6 * HOUR },
  checker: needsBandAndMode,
  connect
}
