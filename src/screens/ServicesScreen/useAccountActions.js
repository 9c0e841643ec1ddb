// What the buttons of an account's card do, with the questions that come before each.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { serviceFor } from '../../sync/serviceData'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'
import { openQuestions } from '../components/syncWords'

import { useFirstUploadQuestion } from './useFirstUploadQuestion'
import { useQuestions } from './useQuestions'

/** `tally` is what the last run started here did. A fault is not part of it: the account keeps that. */
export function useAccountActions (account, name) {
  const { t } = useTranslation()
  const { sync } = useStation()
  const { confirm } = usePrompts()
  const mayUpload = useFirstUploadQuestion()
  const questions = useQuestions(account, name)
  const [tally, setTally] = useState()

  async function show (running) {
    setTally(undefined)
    const result = await running
    if (!result.fault || result.sent > 0 || result.total > 0) setTally(result)
  }

  const [upload] = useTask(async () => {
    // An unanswered question holds back only its own contacts, but Cancel means that nothing should happen.
    for (const question of openQuestions(account).filter(question => question !== 'remoteDeletes')) {
      if (!await questions.decide(question)) return
    }
    if (await mayUpload(account)) await show(sync.upload(account.id))
  })

  const [download] = useTask(async ({ full = false } = {}) => {
    const warning = full && serviceFor(sync.services, account).manualDownloadWarning
    const question = warning && { title: t('serviceCards.questions.download.title', { name }), text: t(warning), label: t('serviceCards.questions.download.go') }
    if (!question || await confirm(question)) await show(sync.download(account.id, { full }))
  })

  const [test] = useTask(async () => {
    setTally(undefined)
    await sync.test(account.id)
  })
  const [decide] = useTask(questions.decide)
  const [set] = useTask(switches => sync.accounts.set(account.id, switches))

  return { upload, download, test, decide, set, cancel: () => sync.cancel(account.id), tally, dialog: questions.dialog }
}
