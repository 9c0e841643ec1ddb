// The next 24 hours on one path.

import { useTranslation } from 'react-i18next'

import { Field } from '../../../ui/Field'
import { Note } from '../../../ui/Note'
import { FeedPlacard } from '../../components/FeedStatus'
import { Tip } from '../../components/Tip'
import { useMinute } from '../../components/useMinute'
import { usePath } from '../usePath'
import { LOCAL_TIME } from '../zones'

import { MufChart } from './MufChart'
import { Page } from './Page'

export function MufSegment ({ myGrid }) {
  const { t } = useTranslation()
  const { path, field, feeds } = usePath(myGrid)
  const now = useMinute()
  return (
    <Page feeds={feeds}>
      <Field {...field} />
      {path && (path.flux ? <MufChart path={path} now={now} zone={LOCAL_TIME} /> : <FeedPlacard feeds={feeds} />)}
      <Note>{t('explore.muf.limits')}</Note>
      <Tip screen='Propagation' />
    </Page>
  )
}
