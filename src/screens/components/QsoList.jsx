// Contacts, newest first, under a heading for each UTC day.

import { useCallback, useMemo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { Text } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles'
import { groupedBy } from '../../tools/lists'
import { utcDay } from '../../ui/formats'
import { QueryPlacard } from '../../ui/Placard'

import { QsoRow } from './QsoRow'

const VIEWABILITY = { minimumViewTime: 0 }

const isHeading = line => typeof line === 'string'
const keyOf = line => isHeading(line) ? line : line.id
const typeOf = line => isHeading(line) ? 'heading' : 'contact'

function linesOf (qsos = []) {
  return Array.from(groupedBy(qsos, qso => qso.qsoDateTimeUtc.slice(0, 10))).flatMap(([day, contacts]) => [day, ...contacts])
}

/** `shown` comes from `useQsoWindow`, and `picks` from `usePicks`. A tap opens a contact, and a long press starts picking. */
export function QsoList ({ shown: { query, listRef, atNewest, follow }, picks: { isPicked, toggle, picking }, header, empty }) {
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()
  const lines = useMemo(() => linesOf(query.data?.qsos), [query.data])
  const headingIndexes = useMemo(() => lines.flatMap((line, index) => isHeading(line) ? [index] : []), [lines])
  const open = useCallback(({ id }) => navigate('Qso', { id }), [navigate])

  function followScrolling ({ viewableItems }) {
    const first = viewableItems.find(({ item }) => item && !isHeading(item))
    if (first) follow(first.item)
  }
  const renderLine = ({ item }) => isHeading(item)
    ? <Text role='heading' variant='labelLarge' style={styles.day}>{utcDay(item)}</Text>
    : <QsoRow qso={item} selected={picking ? isPicked(item) : undefined} onPress={picking ? toggle : open} onLongPress={toggle} />

  if (query.error || !query.data) return <QueryPlacard query={query} />
  if (lines.length === 0) return empty
  return (
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderLine}
      stickyHeaderIndices={headingIndexes}
      // At the top, holding the position would hide a new contact just above the screen.
      maintainVisibleContentPosition={{ disabled: atNewest }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={followScrolling}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={styles.content}
    />
  )
}

const stylesFor = ({ colors, space }) => ({
  // The last row scrolls clear of the floating button.
  content: { paddingBottom: space(11) },
  day: { paddingHorizontal: space(2), paddingVertical: space(0.5), color: colors.onSurfaceVariant, backgroundColor: colors.elevation.level2 }
})
