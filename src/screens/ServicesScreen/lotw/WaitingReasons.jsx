// The contacts that cannot be signed yet, a line for each reason. A line says what to do, and opens its contacts.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { useReasonsQuery } from '../../../store/sync'
import { Row } from '../../../ui/Row'

const status = 'waiting'

export function WaitingReasons ({ accountId }) {
  const { t } = useTranslation()
  const { colors, iconSize } = useTheme()
  const { navigate } = useNavigation()
  const { data: reasons = [] } = useReasonsQuery({ accountId, status })

  return reasons.map(({ reasonKey, count, message }) => (
    <Row
      key={reasonKey}
      icon='timer-sand'
      title={t('lotw.waitingGroup', { count, reason: t(reasonKey, message?.values) })}
      value={t(reasonKey.replace(/^\w+\.waiting\./, 'lotw.remedy.'), { defaultValue: '' })}
      trailing={<Icon source='chevron-right' size={iconSize} color={colors.onSurfaceVariant} />}
      onPress={() => navigate('ServiceContacts', { accountId, status, reasonKey })}
    />
  ))
}
