// Asks for a format, writes an export or a backup, and hands it to the share sheet.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createFile, shareFiles } from '../../device/files'
import { useStation } from '../../store/hooks'
import { utcText } from '../../tools/time'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

import { FormatDialog } from './components/FormatDialog'
import { useProgress } from './useProgress'

const EXTENSIONS = { adif: 'adi', csv: 'csv', json: 'json' }
const JOBS = {
  export: { formats: ['adif', 'csv'], method: 'exportLog', fileName: 'ham-logbook' },
  backUp: { formats: ['json', 'csv'], method: 'backUp', fileName: 'ham-logbook-backup' }
}

/** `start (selection)` exports those contacts, and `backUp ()` everything that is stored. */
export function useExport () {
  const { t } = useTranslation()
  const { files, logbook, clock } = useStation()
  const { notify } = usePrompts()
  const progress = useProgress()
  const [asked, setAsked] = useState()

  const [start] = useTask(async selection => {
    const count = await logbook.count(selection)
    if (count === 0) notify(t('files.nothingToExport'))
    else setAsked({ job: 'export', selection, count })
  })

  const [save] = useTask(async format => {
    const { job, selection } = asked
    setAsked(undefined)
    const file = await createFile(`${JOBS[job].fileName}-${utcText(clock.now()).slice(0, 10)}.${EXTENSIONS[format]}`)
    await progress.track(t(`files.progress.${job}`), watchers => files[JOBS[job].method]({ format, selection, append: file.append, ...watchers }))
    await shareFiles([file])
  })

  const dialogs = (
    <>
      {progress.dialog}
      {asked && <FormatDialog job={asked.job} count={asked.count} formats={JOBS[asked.job].formats} onChoose={save} onCancel={() => setAsked(undefined)} />}
    </>
  )
  return { start, backUp: () => setAsked({ job: 'backUp' }), dialogs }
}
