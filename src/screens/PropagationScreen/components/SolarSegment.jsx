// The sun and the earth's field now, and what they mean for DX on each band.

import { useTranslation } from 'react-i18next'

import { rateBands } from '../../../tools/bandConditions'
import { Note } from '../../../ui/Note'
import { FeedPlacard } from '../../components/FeedStatus'
import { Section } from '../../components/Section'
import { useFeeds } from '../../components/useFeeds'

import { Page } from './Page'
import { Readings } from './Readings'
import { Table } from './Table'

const READINGS = ['flux', 'sunspotNumber', 'aIndex', 'kIndex', 'xrayClass']
const RATING_LOOKS = {
  good: { tone: 'good', icon: 'signal-cellular-3' },
  fair: { tone: 'caution', icon: 'signal-cellular-2' },
  poor: { tone: 'info', icon: 'signal-cellular-outline' }
}

export function SolarSegment () {
  const { t } = useTranslation()
  const feeds = useFeeds({ solarIndices: '', dailySolar: '', xray: '' })
  const sun = Object.assign({}, ...Object.values(feeds.data))
  const rated = rating => <Note {...RATING_LOOKS[rating]}>{t(`explore.solar.${rating}`)}</Note>

  return (
    <Page feeds={feeds}>
      <Readings readings={READINGS.map(name => ({ name: t(`explore.solar.${name}`), value: sun[name] }))} />
      {sun.flux
        ? (
            <Section title={t('explore.solar.title')} detail={t('explore.solar.detail')}>
              <Table
                headings={['band', 'day', 'night'].map(column => t(`explore.solar.${column}`))}
                rows={rateBands(sun).map(({ band, day, night }) => [band, rated(day), rated(night)])}
              />
            </Section>
          )
        : <FeedPlacard feeds={feeds} />}
    </Page>
  )
}
