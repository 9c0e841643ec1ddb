// An account's contacts by status. Each count of unsent ones opens them.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'

const COLOR_OF = { due: 'primary', waiting: 'caution', refused: 'error', deleting: 'primary', skipped: 'onSurface', forwarded: 'onSurface', sent: 'onSurface' }
const ALWAYS_SHOWN = ['due', 'sent']

export function Counts ({ account: { id: accountId, counts }, name }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, fonts } = useTheme()
  const { navigate } = useNavigation()

  return (
    <View style={styles.counts}>
      {Object.keys(COLOR_OF).filter(status => counts[status] > 0 || ALWAYS_SHOWN.includes(status)).map(status => {
        const opens = status !== 'sent' && counts[status] > 0
        const [figure, label] = [counts[status].toLocaleString('en'), t(`serviceCards.counts.${status}`)]
        const Tile = opens ? TouchableRipple : View
        const pressing = opens ? { role: 'button', onPress: () => navigate('ServiceContacts', { accountId, status }) } : { accessible: true, role: 'status' }
        return (
          <Tile key={status} aria-label={t('serviceCards.for', { action: `${figure} ${label}`, name })} style={styles.tile} {...pressing}>
            <>
              <Text variant='titleLarge' style={[styles.figure, { color: colors[opens ? COLOR_OF[status] : 'onSurfaceVariant'] }]}>{figure}</Text>
              <View style={styles.caption}>
                <Text variant='bodySmall' style={styles.label}>{label}</Text>
                {opens && <Icon source='chevron-right' size={fonts.bodySmall.lineHeight} color={colors.onSurfaceVariant} />}
              </View>
            </>
          </Tile>
        )
      })}
    </View>
  )
}

const stylesFor = ({ colors, fonts, space, touchSize, typefaces }) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space(0.5) },
  tile: {
    flexGrow: 1,
    minWidth: fonts.bodySmall.fontSize * 6,
    minHeight: touchSize,
    paddingHorizontal: space(1.25),
    paddingVertical: space(0.5),
    borderRadius: space(0.5),
    backgroundColor: colors.background
  },
  figure: { fontFamily: typefaces.monoStrong },
  caption: { flexDirection: 'row', alignItems: 'center' },
  label: { color: colors.onSurfaceVariant }
})
