// Where signals from the operator's area are being heard: now by PSK Reporter, and hour by hour by WSPR.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useTheme } from 'react-native-paper'

import { CONTINENTS } from '../../../tools/continents'
import { Chip } from '../../../ui/Chip'
import { Note } from '../../../ui/Note'
import { FeedPlacard } from '../../components/FeedStatus'
import { Section } from '../../components/Section'
import { useFeeds } from '../../components/useFeeds'

import { Heatmap } from './Heatmap'
import { Page } from './Page'

const UTC_HOURS = Array.from({ length: 24 }, (_, hour) => hour)

export function HeatmapSegment ({ myGrid }) {
  const { t } = useTranslation()
  const { space } = useTheme()
  const [square, field] = [4, 2].map(length => myGrid.slice(0, length).toUpperCase())
  const feeds = useFeeds({ pskReporter: square, wspr: field })
  const { pskReporter, wspr } = feeds.data
  const [continent, setContinent] = useState('EU')
  const nameOf = code => t(`explore.continents.${code}`)

  return (
    <Page feeds={feeds}>
      {!pskReporter && !wspr && <FeedPlacard feeds={feeds} />}
      {pskReporter && (
        <Section title={t('explore.heatmap.nowTitle')} detail={t('explore.heatmap.now', { square })}>
          <Heatmap reports={pskReporter} by='continent' columns={CONTINENTS} labelOf={String} nameOf={nameOf} showsCounts />
        </Section>
      )}
      {wspr && (
        <Section title={t('explore.heatmap.hoursTitle', { continent: nameOf(continent) })} detail={t('explore.heatmap.hours', { field })}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: space(1) }}>
            {CONTINENTS.map(code => (
              <Chip key={code} role='radio' aria-checked={code === continent} aria-label={nameOf(code)} chosen={code === continent} icon='earth' label={code} onPress={() => setContinent(code)} />
            ))}
          </ScrollView>
          <Heatmap
            reports={wspr.filter(report => report.continent === continent)}
            by='utcHour'
            columns={UTC_HOURS}
            labelOf={hour => String(hour).padStart(2, '0')}
            nameOf={hour => t('explore.heatmap.atHour', { hour })}
            step={3}
          />
        </Section>
      )}
      <Note icon='lock-open-outline'>{t('explore.heatmap.privacy', { square, field })}</Note>
    </Page>
  )
}
