// Deleted contacts, until they are restored or the trash is emptied.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { useQsoCountQuery } from '../../store/log'
import { Action } from '../../ui/Action'
import { ActionBar } from '../../ui/ActionBar'
import { ScrollingPlacard } from '../../ui/Placard'
import { usePrompts } from '../../ui/Prompts'
import { Screen } from '../../ui/Screen'
import { useTask } from '../../ui/useTask'
import { pickingBar } from '../components/pickingBar'
import { QsoList } from '../components/QsoList'
import { Tip } from '../components/Tip'
import { usePicks } from '../components/usePicks'
import { useQsoWindow } from '../components/useQsoWindow'
import { useRestore } from '../components/useRestore'

const IN_TRASH = { inTrash: true }

export function TrashScreen () {
  const { t } = useTranslation()
  const { logbook } = useStation()
  const { confirm } = usePrompts()
  const shown = useQsoWindow(IN_TRASH)
  const picks = usePicks(IN_TRASH)
  const [restore, restoring] = useRestore()
  const { data: count } = useQsoCountQuery(IN_TRASH)

  const [empty, emptying] = useTask(async () => {
    if (await confirm({ title: t('log.trash.emptyTitle'), text: t('log.trash.emptyText', { count }), label: t('log.trash.emptyForGood') })) await logbook.emptyTrash()
  })
  const actions = picks.picking
    ? <Action mode='contained' label={t('log.trash.restore')} disabled={picks.count === 0} onPress={() => restore(picks.selection).then(picks.stop)} />
    : (
        <>
          <Action label={t('log.trash.empty')} loading={emptying} onPress={empty} />
          <Action mode='contained' label={t('log.trash.restoreAll')} loading={restoring} onPress={() => restore(IN_TRASH)} />
        </>
      )

  return (
    <Screen title={t('settings.trash')} scrolls={false} footer={count > 0 && <ActionBar>{actions}</ActionBar>} {...pickingBar(picks, t)}>
      <QsoList
        shown={shown}
        picks={picks}
        header={<Tip screen='Trash' />}
        empty={<ScrollingPlacard icon='trash-can-outline' title={t('log.trash.none')} text={t('log.trash.noneText')} />}
      />
    </Screen>
  )
}
