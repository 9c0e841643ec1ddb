// Puts an account's open questions to the operator: a large backlog, and many deletions in either direction.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { usePrompts } from '../../ui/Prompts'

import { BacklogDialog } from './components/BacklogDialog'

/** `decide (question)` resolves to false if it is left unanswered. `dialog` must be rendered. */
export function useQuestions (account, name) {
  const { t } = useTranslation()
  const { sync } = useStation()
  const { ask } = usePrompts()
  const [asking, setAsking] = useState()

  function askYesOrNo (question) {
    const words = part => t(`serviceCards.questions.${question}.${part}`, { count: account.questions[question], name })
    return ask({ title: words('title'), text: words('text'), choices: [{ value: false, label: words('no') }, { value: true, label: words('yes') }] })
  }

  async function decide (question) {
    const answer = await (question === 'backlog' ? new Promise(resolve => setAsking({ resolve })) : askYesOrNo(question))
    setAsking(undefined)
    if (answer === undefined) return false
    await { backlog: sync.answerBacklog, deletes: sync.answerDeletes, remoteDeletes: sync.answerRemoteDeletes }[question](account.id, answer)
    return true
  }

  return { decide, dialog: asking && <BacklogDialog count={account.questions.backlog} name={name} onAnswer={asking.resolve} /> }
}
