// What a screen shows in place of its content: that it is empty, loading or has failed, and what to do next.

import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ActivityIndicator, Icon, Text, useTheme } from 'react-native-paper'

import { inWords } from '../i18n'
import { useStyles } from '../styles/useStyles'

import { Action, ActionRow } from './Action'

export function Placard ({ icon, title, text, children }) {
  const styles = useStyles(stylesFor)
  const { colors, space, hasRoomForIcons } = useTheme()
  return (
    <View style={styles.placard}>
      {hasRoomForIcons && <Icon source={icon} size={space(7)} color={colors.primary} />}
      {Boolean(title) && <Text role='heading' variant='titleLarge' style={styles.title}>{title}</Text>}
      {Boolean(text) && <Text variant='bodyMedium' style={styles.text}>{text}</Text>}
      <ActionRow style={styles.actions}>{children}</ActionRow>
    </View>
  )
}

/** For a screen that does not scroll by itself. */
export function ScrollingPlacard (props) {
  return <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={{ flexGrow: 1 }}><Placard {...props} /></ScrollView>
}

/** Stands in for an RTK Query result that has no data yet. */
export function QueryPlacard ({ query }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  return query.error
    ? <Placard icon='alert-circle-outline' text={inWords(query.error)}><Action mode='outlined' label={t('common.retry')} onPress={query.refetch} /></Placard>
    : <View style={styles.placard}><ActivityIndicator aria-label={t('common.loading')} /></View>
}

const stylesFor = ({ colors, space }) => ({
  placard: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space(3), gap: space(1.5) },
  title: { textAlign: 'center' },
  text: { textAlign: 'center', color: colors.onSurfaceVariant },
  actions: { alignSelf: 'stretch', justifyContent: 'center' }
})
