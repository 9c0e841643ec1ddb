// How a contact has been confirmed, and whether it is held for review.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles'
import { confirmationsOf } from '../../tools/confirmations'

export function QsoBadges ({ qso }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <>
      {Boolean(qso.heldReason) && <Badge icon='pause' color={colors.caution} label={t('log.held')} />}
      {confirmationsOf(qso).map(channel => <Badge key={channel} icon='check-bold' color={colors.good} label={t(`log.channels.${channel}`)} />)}
    </>
  )
}

function Badge ({ icon, color, label }) {
  const styles = useStyles(stylesFor)
  const { fonts } = useTheme()
  return (
    <View style={[styles.badge, { borderColor: color }]}>
      <Icon source={icon} size={fonts.labelSmall.fontSize} color={color} />
      <Text variant='labelSmall' style={{ color }}>{label}</Text>
    </View>
  )
}

const stylesFor = ({ space }) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space(0.25), paddingHorizontal: space(0.5), borderWidth: 1, borderRadius: space(0.5) }
})
