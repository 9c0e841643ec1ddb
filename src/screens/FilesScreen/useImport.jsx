// Picks a file, imports or restores it, and shows what came of it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { pickFile } from '../../device/files'
import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { DATE_ORDERS } from '../../tools/csv/dates'
import { isCancellation, messageOf } from '../../tools/problem'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

import { RefusalDialog } from './components/RefusalDialog'
import { ReportDialog } from './components/ReportDialog'
import { useProgress } from './useProgress'

/** Render `dialogs` somewhere that outlives the import, since the log that it fills may replace an empty state. */
export function useImport () {
  const { t } = useTranslation()
  const { files } = useStation()
  const { ask, notify } = usePrompts()
  const progress = useProgress()
  const [{ report, refusal }, setOutcome] = useState({})

  async function bringIn (file, dateOrder) {
    try {
      setOutcome({ report: await progress.track(t('files.progress.import'), watchers => files.importFile(file, { dateOrder, ...watchers })) })
    } catch (error) {
      if (isCancellation(error)) return notify(t('files.importCancelled'))
      if (error.key !== 'files.dateOrder.unknown') return setOutcome({ refusal: { fileName: file.name, message: messageOf(error) } })

      const choices = DATE_ORDERS.map(value => ({ value, label: t(`files.dateOrder.${value}`) }))
      const chosen = await ask({ title: t('files.dateOrder.title'), text: inWords(error), choices })
      if (chosen) await bringIn(file, chosen)
    }
  }

  const [start] = useTask(async () => {
    const file = await pickFile()
    if (file) await bringIn(file).finally(file.discard)
  })

  const close = () => setOutcome({})
  const dialogs = (
    <>
      {progress.dialog}
      {report && <ReportDialog report={report} onClose={close} />}
      {refusal && <RefusalDialog {...refusal} onClose={close} />}
    </>
  )
  return { start, dialogs }
}
