// Brings contacts back from the trash.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

/** Returns `[restore (selection), busy]`. */
export function useRestore () {
  const { t } = useTranslation()
  const { logbook } = useStation()
  const { notify } = usePrompts()
  return useTask(async selection => {
    const count = await logbook.untrash(selection, selection.ids?.length === 1 ? 'operator' : 'bulk')
    notify(t('log.trash.restored', { count }))
  })
}
