// A feed's rows under its age and credit, with pull to refresh.

import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { FeedPlacard, FeedStatus } from '../../components/FeedStatus'
import { Tip } from '../../components/Tip'

/** `rows` is undefined until the feed has once been fetched. `empty` shows when it has none. */
export function FeedList ({ feeds, rows, renderRow, empty, footer }) {
  return (
    <FlashList
      data={rows ?? []}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={false}
      onRefresh={feeds.refresh}
      ListHeaderComponent={<FeedStatus feeds={feeds} />}
      ListEmptyComponent={rows ? empty : <FeedPlacard feeds={feeds} />}
      ListFooterComponent={<>{footer}<Tip screen='Spots' /></>}
    />
  )
}

export function FeedRow ({ label, onPress, children }) {
  const styles = useStyles(stylesFor)
  return <TouchableRipple role='button' aria-label={label} onPress={onPress}><View style={styles.row}>{children}</View></TouchableRipple>
}

const stylesFor = ({ colors, space, touchSize }) => ({
  row: {
    justifyContent: 'center',
    minHeight: touchSize,
    paddingHorizontal: space(2),
    paddingVertical: space(0.75),
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant
  }
})
