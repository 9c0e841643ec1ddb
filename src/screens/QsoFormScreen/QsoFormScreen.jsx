// New QSO, which takes a spot's `prefill`, and Edit QSO, which takes an `id`.

import { useTranslation } from 'react-i18next'

import { useFormStartQuery } from '../../store/entry'
import { useQsoQuery } from '../../store/log'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { Screen } from '../../ui/Screen'

import { EditQso } from './EditQso'
import { NewQso } from './NewQso'

export function QsoFormScreen ({ route }) {
  const { id, prefill } = route.params ?? {}
  return id ? <StoredContact id={id} /> : <FreshContact visit={route.key} prefill={prefill} />
}

function FreshContact ({ visit, prefill }) {
  const { t } = useTranslation()
  const query = useFormStartQuery(visit)
  return query.data ? <NewQso start={{ ...query.data, prefill }} /> : <Screen title={t('entry.newTitle')}><QueryPlacard query={query} /></Screen>
}

function StoredContact ({ id }) {
  const { t } = useTranslation()
  const query = useQsoQuery(id)
  if (query.data) return <EditQso qso={query.data} />
  return (
    <Screen title={t('entry.editTitle')}>
      {query.isSuccess ? <Placard icon='notebook-remove-outline' text={t('entry.gone')} /> : <QueryPlacard query={query} />}
    </Screen>
  )
}
