// The radio's display: where the connection stands, the dial and the mode, and anything that went wrong.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActivityIndicator, Icon, Text, useTheme } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStyles } from '../../../styles/useStyles'
import { megahertz } from '../../../ui/formats'
import { Note } from '../../../ui/Note'
import { PhoneSettingsAction } from '../../components/PhoneSettingsAction'

const ICONS = { off: 'bluetooth-off', connected: 'bluetooth-connect' }

export function RigState ({ phase, name, reading, problem }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, iconSize } = useTheme()
  const words = t(`field.rig.${phase}`, { name: name ?? t('field.rig.unnamed') })

  return (
    <>
      <View style={styles.display}>
        <View style={styles.line}>
          {ICONS[phase]
            ? <Icon source={ICONS[phase]} size={iconSize} color={reading ? colors.good : colors.onSurfaceVariant} />
            : <ActivityIndicator size={iconSize} aria-label={words} />}
          <Text variant='titleMedium' aria-live='polite' style={styles.phase}>{words}</Text>
        </View>
        {reading && (
          <View style={styles.reading}>
            <Text variant='headlineMedium' style={styles.dial}>{t('field.rig.megahertz', { frequency: megahertz(reading.freqMHz) })}</Text>
            <Text variant='titleMedium'>{reading.submode ?? reading.mode ?? t('field.rig.dataMode')}</Text>
          </View>
        )}
      </View>
      {problem && <Note tone='error'>{inWords(problem)}</Note>}
      {problem?.key === 'field.rig.denied' && <PhoneSettingsAction />}
    </>
  )
}

const stylesFor = ({ colors, space, typefaces }) => ({
  display: { padding: space(2), gap: space(1), borderRadius: space(1), backgroundColor: colors.elevation.level2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space(1.5) },
  phase: { flex: 1 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: space(2) },
  dial: { flexShrink: 1, fontFamily: typefaces.monoStrong, color: colors.primary }
})
