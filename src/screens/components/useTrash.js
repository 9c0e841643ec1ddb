// Deleting contacts: a question first, and a way to undo it afterwards.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

/** Returns `trash (selection)`. `onTrashed` is called unless the operator backs out. */
export function useTrash (onTrashed) {
  const { t } = useTranslation()
  const { logbook } = useStation()
  const { confirm, notify } = usePrompts()
  const [undo] = useTask(logbook.untrash)

  const [trash] = useTask(async selection => {
    const count = await logbook.count(selection)
    if (!await confirm({ title: t('log.deleting.title', { count }), text: t('log.deleting.text', { count }), label: t('common.delete') })) return

    const cause = count > 1 ? 'bulk' : 'operator'
    const { changed, ...trashed } = await logbook.trashUndoably(selection, cause)
    notify(t('log.deleting.done', trashed), { label: t('log.deleting.undo'), onPress: () => undo(changed, cause) })
    onTrashed()
  })
  return trash
}
