// Bearing, distance and daylight on one path. The screen keeps local time, and the shared image UTC.

import { useTranslation } from 'react-i18next'

import { useSetting } from '../../../store/hooks'
import { bearing, distanceKm, EARTH_CIRCUMFERENCE_KM } from '../../../tools/paths'
import { sunTimes } from '../../../tools/sun'
import { loadWorldOutline } from '../../../tools/worldOutline'
import { Action } from '../../../ui/Action'
import { Field } from '../../../ui/Field'
import { useImageSharing } from '../../../ui/useImageSharing'
import { useLoaded } from '../../../ui/useLoaded'
import { Poster } from '../../components/Poster'
import { Section } from '../../components/Section'
import { useMinute } from '../../components/useMinute'
import { usePath } from '../usePath'
import { LOCAL_TIME, UTC } from '../zones'

import { BeamMap } from './BeamMap'
import { MufChart } from './MufChart'
import { Page } from './Page'
import { Readings } from './Readings'
import { Table } from './Table'

const KM_PER_MILE = 1.609344

export function PathSegment ({ myGrid }) {
  const { t } = useTranslation()
  const [myCall] = useSetting('myCall')
  const { path, field } = usePath(myGrid)
  const world = useLoaded(loadWorldOutline)
  const now = useMinute()
  const { share, sharing, stage } = useImageSharing()

  function shareImage () {
    const title = t('explore.path.title', { from: path.from.name, to: path.to.name })
    return share(title, (
      <Poster title={title} subtitle={[myCall, path.to.country].filter(Boolean).join(' · ')} credit={path.flux && t('explore.path.credit')}>
        <PathFacts path={path} world={world} now={now} zone={UTC} />
        {Boolean(path.flux) && <MufChart path={path} now={now} zone={UTC} />}
      </Poster>
    ))
  }

  return (
    <Page>
      <Field {...field} />
      {path && world && (
        <>
          <PathFacts path={path} world={world} now={now} zone={LOCAL_TIME} />
          <Action mode='contained' icon='share-variant' label={t('explore.shareImage')} loading={sharing} onPress={shareImage} />
        </>
      )}
      {stage}
    </Page>
  )
}

function PathFacts ({ path: { from, to }, world, now, zone }) {
  const { t } = useTranslation()
  const [degrees, km] = [bearing(from, to), distanceKm(from, to)]
  const heading = (name, turn, length) => ({
    name: t(`explore.path.${name}`),
    value: `${Math.round(degrees + turn) % 360}°`,
    detail: t('explore.path.distance', { km: Math.round(length), miles: Math.round(length / KM_PER_MILE) })
  })
  const daylight = end => {
    const { polar, sunrise, sunset } = sunTimes(end, now)
    return [end.name, ...[sunrise, sunset].map(time => polar ? t(`explore.path.polar.${polar}`) : zone.at(time).format('HH:mm'))]
  }

  return (
    <>
      <Readings readings={[heading('short', 0, km), heading('long', 180, EARTH_CIRCUMFERENCE_KM - km)]} />
      <BeamMap from={from} to={to} world={world} now={now} />
      <Section title={`${zone.at(now).format('D MMM YYYY HH:mm')} ${t(`explore.zones.${zone.name}`)}`}>
        <Table headings={['place', 'sunrise', 'sunset'].map(column => t(`explore.path.${column}`))} rows={[from, to].map(daylight)} />
      </Section>
    </>
  )
}
