// The contacts behind a point on the map. A tap on one opens it.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { useContactsAtQuery } from '../../../store/explore'
import { cleanGrid } from '../../../tools/grids'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { QueryPlacard } from '../../../ui/Placard'
import { QsoRow } from '../../components/QsoRow'

export function PlaceSummary ({ place, onDismiss }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { space } = useTheme()
  const query = useContactsAtQuery(place)
  const { count, newest } = query.data ?? {}

  function open ({ id }) {
    onDismiss()
    navigate('Qso', { id })
  }

  return (
    <Modal title={cleanGrid(place.area)} onDismiss={onDismiss} actions={<Action label={t('common.close')} onPress={onDismiss} />}>
      {newest
        ? (
            <>
              <Text variant='bodyMedium'>{t(count > newest.length ? 'explore.map.newestOf' : 'common.contacts', { count, shown: newest.length })}</Text>
              <View style={{ marginHorizontal: -space(2) }}>{newest.map(qso => <QsoRow key={qso.id} qso={qso} withDay onPress={open} />)}</View>
            </>
          )
        : <QueryPlacard query={query} />}
    </Modal>
  )
}
