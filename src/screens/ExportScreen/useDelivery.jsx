// Writes planned files, hands them to the share sheet, and counts their contacts as sent only if that was not cancelled.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { createFile, shareFiles } from '../../device/files'
import { useStation } from '../../store/hooks'
import { useServiceOf } from '../../store/sync'
import { ProgressDialog } from '../../ui/ProgressDialog'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

export function useDelivery (onChanged) {
  const { t } = useTranslation()
  const { exports } = useStation().sync
  const serviceOf = useServiceOf()
  const { confirm, notify } = usePrompts()
  const [progress, setProgress] = useState()

  const agrees = (question, { kind }) => {
    const words = part => t(`exporting.${question}${part}`, { name: serviceOf(kind).name })
    return confirm({ title: words('Title'), text: words('Text'), label: words('Confirm') })
  }

  function write (plans) {
    const controller = new AbortController()
    const total = plans.flatMap(({ files }) => files).reduce((sum, { count }) => sum + count, 0)
    const onProgress = done => setProgress({ text: t('exporting.written', { done, total }), fraction: done / total, onCancel: () => controller.abort() })
    onProgress(0)
    return exports.write(plans, { createFile, signal: controller.signal, onProgress }).finally(() => setProgress(undefined))
  }

  const [share, isSharing] = useTask(async plans => {
    const { files, deliveries } = await write(plans)
    if (files.length === 0) return onChanged()
    if (!await shareFiles(files)) return notify(t('exporting.notShared'))
    for (const delivery of deliveries) {
      // A live service's file may be meant for anything, so sharing it proves nothing.
      if (!delivery.accountId || await agrees('mark', delivery)) await exports.markDelivered(delivery)
    }
    notify(t('exporting.shared', { count: files.length }))
    onChanged()
  })

  const [markAlreadyThere, isMarking] = useTask(async plan => {
    if (!await agrees('alreadyThere', plan)) return
    await exports.markAlreadyThere(plan)
    onChanged()
  })

  const dialog = progress && <ProgressDialog title={t('exporting.writing')} {...progress} />
  return { share, markAlreadyThere, isBusy: isSharing || isMarking, dialog }
}
