// One contact: every field, and where it has been sent.

import { useTranslation } from 'react-i18next'

import { useQsoQuery } from '../../store/log'
import { Action } from '../../ui/Action'
import { ActionBar } from '../../ui/ActionBar'
import { BarAction } from '../../ui/BarAction'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { Screen } from '../../ui/Screen'
import { QsoSyncStatus } from '../components/QsoSyncStatus'
import { Tip } from '../components/Tip'
import { useRestore } from '../components/useRestore'
import { useTrash } from '../components/useTrash'

import { FactList } from './components/FactList'
import { QsoHeader } from './components/QsoHeader'
import { adifFacts, fieldFacts, recordFacts } from './qsoFacts'

export function QsoScreen ({ route: { params: { id } }, navigation }) {
  const { t } = useTranslation()
  const query = useQsoQuery(id)
  const trash = useTrash(navigation.goBack)
  const [restore] = useRestore()
  const qso = query.currentData
  const title = t('log.detail.title')

  if (qso === undefined) return <Screen title={title}><QueryPlacard query={query} /></Screen>
  if (qso === null || qso.purgedAt) return <Screen title={title}><Placard icon='text-search' text={t('log.detail.gone')} /></Screen>

  const buttons = qso.deletedAt
    ? <Action mode='contained' icon='restore' label={t('log.trash.restore')} onPress={() => restore({ ids: [id] })} />
    : (
        <>
          <Action mode='outlined' icon='card-account-mail-outline' label={t('log.detail.qslCard')} onPress={() => navigation.navigate('QslCard', { id })} />
          <Action mode='contained' icon='pencil-outline' label={t('common.edit')} onPress={() => navigation.navigate('QsoForm', { id })} />
        </>
      )

  return (
    <Screen
      title={title}
      actions={!qso.deletedAt && <BarAction icon='trash-can-outline' label={t('common.delete')} onPress={() => trash({ ids: [id] })} />}
      footer={<ActionBar>{buttons}</ActionBar>}
    >
      <QsoHeader qso={qso} />
      {fieldFacts(qso, t).map(group => <FactList key={group.title} {...group} />)}
      <QsoSyncStatus qsoId={id} />
      <FactList {...adifFacts(qso, t)} />
      <FactList {...recordFacts(qso, t)} />
      <Tip screen='Qso' />
    </Screen>
  )
}
