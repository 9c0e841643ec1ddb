// The way to Review, shown while any contact is held.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { useQsoCountQuery } from '../../store/log'
import { Row } from '../../ui/Row'

export function HeldRow () {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { colors, iconSize } = useTheme()
  const { data: count } = useQsoCountQuery({ held: true })
  return count > 0 && (
    <Row
      icon='pause-circle-outline'
      title={t('log.review', { count })}
      trailing={<Icon source='chevron-right' size={iconSize} />}
      style={{ backgroundColor: colors.tertiaryContainer }}
      onPress={() => navigate('Review')}
    />
  )
}
