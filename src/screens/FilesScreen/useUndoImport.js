// Undoes an import, after asking what becomes of the contacts that have been edited or synced since.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

/** Returns `[undo, busy]`. */
export function useUndoImport ({ id, fileName }, onUndone) {
  const { t } = useTranslation()
  const { files } = useStation()
  const { ask, notify } = usePrompts()

  return useTask(async () => {
    const { withHistory: count } = await files.standingOfImport(id)
    const answer = await ask({
      title: t('files.undo.title'),
      text: [t('files.undo.text', { fileName }), ...(count > 0 ? [t('files.undo.withHistory', { count })] : [])].join('\n\n'),
      choices: (count > 0 ? ['trashAll', 'keep'] : ['action']).map(value => ({ value, label: t(`files.undo.${value}`) }))
    })
    if (!answer) return
    const { removed } = await files.undoImport(id, { trashAll: answer === 'trashAll' })
    onUndone()
    notify(t('files.undo.removed', { count: removed }))
  })
}
