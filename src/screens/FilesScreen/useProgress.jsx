// Shows how far long work has come, with a way to cancel it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ProgressDialog } from '../../ui/ProgressDialog'

/** `track (title, work)` calls `work ({ signal, onProgress })`, and shows `dialog` until it settles. */
export function useProgress () {
  const { t } = useTranslation()
  const [shown, setShown] = useState()

  async function track (title, work) {
    const controller = new AbortController()
    const onProgress = progress => setShown({ title, controller, ...progress })
    onProgress({})
    try {
      return await work({ signal: controller.signal, onProgress })
    } finally {
      setShown(undefined)
    }
  }

  const dialog = shown && (
    <ProgressDialog
      title={shown.title}
      text={shown.count ? t('common.contacts', { count: shown.count }) : t('files.progress.starting')}
      fraction={shown.fraction}
      onCancel={() => shown.controller.abort()}
    />
  )
  return { track, dialog }
}
