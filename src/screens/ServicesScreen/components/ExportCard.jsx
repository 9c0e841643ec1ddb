// The card of an export target that has been used: what is new for it, and what became of its last export.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useStation } from '../../../store/hooks'
import { Action, ActionRow } from '../../../ui/Action'
import { timeAgo } from '../../../ui/formats'
import { Note } from '../../../ui/Note'
import { usePrompts } from '../../../ui/Prompts'
import { useTask } from '../../../ui/useTask'
import { Card, CardPart } from '../../components/Card'

import { MoreActions } from './MoreActions'
import { ServiceHeading } from './ServiceHeading'

export function ExportCard ({ service, account: { id, counts, lastExport } }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { sync, clock } = useStation()
  const { confirm, notify } = usePrompts()
  const { kind, name } = service
  const open = choice => navigate('Export', { kinds: [kind], choice })

  const [markNotDelivered] = useTask(async () => {
    await sync.exports.markNotDelivered({ kind })
    notify(t('exporting.notDeliveredDone'))
  })
  const [forget] = useTask(async () => {
    if (await confirm({ title: t('exporting.forgetTitle', { name }), text: t('exporting.forgetText'), label: t('exporting.forget') })) await sync.accounts.remove(id)
  })
  const more = [
    lastExport && { icon: 'repeat', title: t('exporting.again'), onPress: () => open({ scope: 'last' }) },
    lastExport && { icon: 'undo', title: t('exporting.notDelivered'), onPress: markNotDelivered },
    { icon: 'close', title: t('exporting.forget'), onPress: forget }
  ]
  const last = lastExport && t('exporting.last', {
    when: timeAgo(lastExport.at, clock.now()),
    contacts: t('common.contacts', { count: lastExport.count }),
    files: t('exporting.files', { count: lastExport.fileCount })
  })

  return (
    <Card name={name}>
      <ServiceHeading isInUse service={service} detail={t(counts.due > 0 ? 'exporting.due' : 'exporting.settled', { count: counts.due })} trailing={<MoreActions name={name} actions={more} />} />
      <CardPart>
        <ActionRow>
          <Action
            mode={counts.due > 0 ? 'contained' : 'outlined'}
            icon='file-export-outline'
            label={t('exporting.action')}
            aria-label={t('exporting.spoken', { name })}
            style={{ flexGrow: 1 }}
            onPress={() => open()}
          />
        </ActionRow>
        {last && <Note icon='tray-arrow-up'>{last}</Note>}
        <Note>{t(`services.${kind}.setUp`)}</Note>
      </CardPart>
    </Card>
  )
}
