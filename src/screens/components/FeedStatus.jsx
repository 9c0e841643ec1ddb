// A strip that says how old a feed's data is, whose it is, and why it could not be renewed.

import { useTranslation } from 'react-i18next'
import { Linking, Pressable, View } from 'react-native'
import { ActivityIndicator, IconButton, Text } from 'react-native-paper'

import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { useStyles } from '../../styles/useStyles'
import { timeAgo } from '../../ui/formats'
import { Note } from '../../ui/Note'
import { Placard } from '../../ui/Placard'
import { useOnline } from '../../ui/useOnline'

import { useMinute } from './useMinute'

/** `feeds` is what `useFeeds` returns. The age is that of the oldest result. */
export function FeedStatus ({ feeds: { results, error, refreshing, refresh } }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { clock } = useStation()
  const online = useOnline()
  useMinute()

  const [oldest] = results.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort()
  const age = oldest ? t('explore.feeds.updated', { age: timeAgo(oldest, clock.now()) }) : t('explore.feeds.never')
  const credits = new Map(results.map(({ credit }) => [credit.name, credit.url]))
  const failed = results.find(({ failure }) => failure)
  const trouble = online ? (error && inWords(error)) || (failed && `${failed.credit.name}: ${inWords(failed.failure)}`) : t('explore.feeds.offline')

  return (
    <View style={styles.strip}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant='bodySmall' style={styles.age}>{age}</Text>
          {Array.from(credits, ([name, url]) => (
            <Pressable key={name} role='link' aria-label={name} style={styles.link} onPress={() => Linking.openURL(url)}>
              <Text variant='bodySmall' style={styles.credit}>{name}</Text>
            </Pressable>
          ))}
        </View>
        {refreshing
          ? <View style={styles.button}><ActivityIndicator size='small' aria-label={t('common.loading')} /></View>
          : <IconButton icon='refresh' aria-label={t('explore.feeds.refresh')} style={styles.button} onPress={refresh} />}
      </View>
      {Boolean(trouble) && <Note tone='caution' style={styles.trouble}>{trouble}</Note>}
    </View>
  )
}

/** Stands in for data that has never arrived. */
export function FeedPlacard ({ feeds }) {
  const { t } = useTranslation()
  return feeds.refreshing || (feeds.results.length === 0 && !feeds.error)
    ? <Placard icon='cloud-download-outline' text={t('explore.feeds.fetching')} />
    : <Placard icon='cloud-off-outline' title={t('explore.feeds.nothingTitle')} text={t('explore.feeds.nothing')} />
}

const stylesFor = ({ colors, space, touchSize }) => ({
  strip: { backgroundColor: colors.elevation.level1, paddingLeft: space(2) },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space(1) },
  age: { flexGrow: 1, flexBasis: space(10), color: colors.onSurfaceVariant },
  link: { flexShrink: 1, minHeight: touchSize, justifyContent: 'center' },
  credit: { color: colors.primary, textDecorationLine: 'underline' },
  button: { width: touchSize, height: touchSize, margin: 0, justifyContent: 'center' },
  trouble: { paddingRight: space(2), paddingBottom: space(1) }
})
