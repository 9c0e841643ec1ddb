// The short way from a recent activation to its programs' files.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { useLatestActivationQuery } from '../../../store/sync'
import { shortDay } from '../../../ui/formats'
import { Row } from '../../../ui/Row'

export function ActivationRow () {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { colors, iconSize } = useTheme()
  const { data: activation } = useLatestActivationQuery()
  if (!activation) return null

  const { day, kinds, references } = activation
  return (
    <Row
      icon='pine-tree'
      title={t('exporting.activation.title')}
      value={t('exporting.activation.detail', { references: references.join(', '), day: shortDay(day) })}
      trailing={<Icon source='chevron-right' size={iconSize} />}
      style={{ backgroundColor: colors.secondaryContainer }}
      onPress={() => navigate('Export', { kinds, choice: { from: day, to: day } })}
    />
  )
}
