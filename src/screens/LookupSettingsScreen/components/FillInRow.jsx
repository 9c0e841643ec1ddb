// Fills in recent contacts from QRZ, on request.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FILL_IN_DAYS } from '../../../extensions/lookup/fillIn'
import { useStation } from '../../../store/hooks'
import { ProgressDialog } from '../../../ui/ProgressDialog'
import { usePrompts } from '../../../ui/Prompts'
import { Row } from '../../../ui/Row'
import { useTask } from '../../../ui/useTask'

export function FillInRow () {
  const { t } = useTranslation()
  const { lookup } = useStation()
  const { notify } = usePrompts()
  const [progress, setProgress] = useState()

  const [fillIn] = useTask(async () => {
    const controller = new AbortController()
    const onProgress = counts => setProgress({ ...counts, cancel: () => controller.abort() })
    const { incomplete, filled } = await lookup.fillIn({ signal: controller.signal, onProgress }).finally(() => setProgress(undefined))
    notify(t('lookup.fillIn.done', { count: incomplete, filled }))
  })

  return (
    <>
      <Row icon='account-edit-outline' title={t('lookup.fillIn.title')} value={t('lookup.fillIn.detail', { days: FILL_IN_DAYS })} onPress={fillIn} />
      {progress && (
        <ProgressDialog title={t('lookup.fillIn.title')} text={t('lookup.fillIn.progress', progress)} fraction={progress.done / progress.total} onCancel={progress.cancel} />
      )}
    </>
  )
}
