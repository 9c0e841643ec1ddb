// The Statistics tab: contacts by band and by mode, month by month or year by year.

import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, Text } from 'react-native-paper'

import { useStatisticsQuery } from '../../store/explore'
import { useSetting } from '../../store/hooks'
import { useStyles } from '../../styles/useStyles'
import { distinct } from '../../tools/lists'
import { Action, ActionRow } from '../../ui/Action'
import { Chip } from '../../ui/Chip'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { useImageSharing } from '../../ui/useImageSharing'
import { Poster } from '../components/Poster'
import { TabScreen } from '../components/TabScreen'
import { Tip } from '../components/Tip'
import { useShownQuery } from '../components/useShownQuery'

import { totalOf } from './bars'
import { Charts } from './components/Charts'

const SPAN_ICONS = { months: 'calendar-month-outline', years: 'calendar-multiple' }

export function StatisticsScreen () {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [period, setPeriod] = useState({ span: 'months' })
  const query = useShownQuery(useStatisticsQuery, period)
  const statistics = query.error ? undefined : query.data

  return (
    <TabScreen title={t('common.screens.Statistics')} padded>
      {!statistics && <QueryPlacard query={query} />}
      {statistics?.years.length === 0 && (
        <Placard icon='chart-bar' title={t('explore.statistics.emptyTitle')} text={t('explore.statistics.empty')}>
          <Action mode='contained' label={t('explore.statistics.add')} onPress={() => navigate('QsoForm')} />
        </Placard>
      )}
      {statistics?.years.length > 0 && <Figures statistics={statistics} onChange={changes => setPeriod({ ...period, ...changes })} />}
    </TabScreen>
  )
}

function Figures ({ statistics, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [myCall] = useSetting('myCall')
  const { share, sharing, stage } = useImageSharing()
  const { span, year, years } = statistics
  const covered = span === 'months' ? year : distinct([years[0], years[years.length - 1]]).join('–')
  const total = t('common.contacts', { count: totalOf(statistics.byBand) })
  const title = t('explore.statistics.imageTitle', { call: myCall, covered }).trim()

  const yearButton = (step, icon, label) => {
    const next = years[years.indexOf(year) + step]
    return <IconButton icon={icon} aria-label={label} disabled={!next} style={styles.step} onPress={() => onChange({ year: next })} />
  }

  return (
    <>
      <ActionRow>
        {Object.entries(SPAN_ICONS).map(([value, icon]) => (
          <Chip key={value} role='radio' aria-checked={value === span} chosen={value === span} icon={icon} label={t(`explore.statistics.${value}`)} onPress={() => onChange({ span: value })} />
        ))}
      </ActionRow>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text role='heading' variant='headlineSmall'>{covered}</Text>
          <Text variant='bodyMedium'>{total}</Text>
        </View>
        {span === 'months' && yearButton(-1, 'chevron-left', t('explore.statistics.earlier'))}
        {span === 'months' && yearButton(1, 'chevron-right', t('explore.statistics.later'))}
      </View>
      <Charts statistics={statistics} />
      <Action
        mode='contained'
        icon='share-variant'
        label={t('explore.shareImage')}
        loading={sharing}
        onPress={() => share(title, <Poster title={title} subtitle={total}><Charts statistics={statistics} /></Poster>)}
      />
      <Tip screen='Statistics' />
      {stage}
    </>
  )
}

const stylesFor = ({ space, touchSize }) => ({
  head: { flexDirection: 'row', alignItems: 'center', marginTop: -space(1.5) },
  words: { flex: 1 },
  step: { width: touchSize, height: touchSize, margin: 0 }
})
