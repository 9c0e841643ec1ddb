// The frame of each Propagation segment.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useSetting } from '../../../store/hooks'
import { useStyles } from '../../../styles/useStyles'
import { isGrid } from '../../../tools/grids'
import { Action } from '../../../ui/Action'
import { Placard } from '../../../ui/Placard'
import { FeedStatus } from '../../components/FeedStatus'

export function Page ({ feeds, children }) {
  const styles = useStyles(stylesFor)
  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.scroll}>
      {feeds && <FeedStatus feeds={feeds} />}
      <View style={styles.page}>{children}</View>
    </ScrollView>
  )
}

/** Gives a segment its `myGrid`, or says in its place that one is needed. */
export function withMyGrid (Segment) {
  return function SegmentWithMyGrid () {
    const { t } = useTranslation()
    const { navigate } = useNavigation()
    const [myGrid] = useSetting('myGrid')
    if (isGrid(myGrid)) return <Segment myGrid={myGrid} />
    return (
      <Page>
        <Placard icon='map-marker-question-outline' title={t('explore.propagation.noGridTitle')} text={t('explore.propagation.noGrid')}>
          <Action mode='contained' label={t('explore.propagation.openSettings')} onPress={() => navigate('Settings')} />
        </Placard>
      </Page>
    )
  }
}

const stylesFor = ({ space, readingWidth }) => ({
  scroll: { flexGrow: 1 },
  page: { flexGrow: 1, width: '100%', maxWidth: readingWidth, alignSelf: 'center', padding: space(2), gap: space(2) }
})
