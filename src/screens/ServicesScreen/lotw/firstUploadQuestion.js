// LoTW cannot delete, so before the first upload the operator hears how many contacts will take the default grid.

import { i18n } from '../../../i18n'

export async function firstUploadQuestion ({ id }, { sync, lotw }) {
  // Read again, since the answer about the backlog may just have changed it.
  const account = (await sync.overview()).find(account => account.id === id)
  if (account.counts.due === 0) return undefined

  const defaults = (await lotw.list(id)).map(({ certificate }) => `${certificate.callsign}: ${certificate.defaultGrid ?? i18n.t('lotw.certificate.noGrid')}`)
  const grids = i18n.t('lotw.firstUpload.grids', { count: await lotw.countTakingDefaultGrid(account), defaults: defaults.join('; ') })
  return {
    title: i18n.t('lotw.firstUpload.title'),
    text: i18n.t('lotw.firstUpload.text', { contacts: i18n.t('common.contacts', { count: account.counts.due }), grids }),
    label: i18n.t('lotw.firstUpload.confirm')
  }
}
