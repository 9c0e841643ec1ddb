// A run of new contacts. The form is free for the next one at once, and each is kept as a draft until the log has it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { messageOf } from '../../tools/problem'
import { draftAfter, draftFromSpot, draftOf, hasTyping, pinnedAt } from '../../tools/qsoDraft'
import { createQueue } from '../../tools/queue'
import { usePrompts } from '../../ui/Prompts'
import { useSaveContact } from '../components/useSaveContact'

import { useDesk } from './useDesk'

const without = (drafts, unwanted) => drafts.filter(draft => draft !== unwanted)

/** A draft whose dial is settled, since the radio will have moved on by the time it is taken up again. */
const shelved = draft => hasTyping(draft) ? [{ ...draft, keepsDial: true }] : []

function firstState ({ carried, drafts, prefill }) {
  if (prefill) return { draft: draftFromSpot(carried, prefill), saving: [], setAside: drafts }
  const [unfinished, ...setAside] = drafts
  return { draft: unfinished ? { ...unfinished, wasResumed: true } : draftOf(carried), saving: [], setAside }
}

export function useNewContacts (start) {
  const { t } = useTranslation()
  const { entry } = useStation()
  const { notify } = usePrompts()
  const saveContact = useSaveContact()
  const [inTurn] = useState(createQueue)
  const [state, desk] = useDesk(() => firstState(start), ({ draft, saving, setAside }) => {
    entry.keepDrafts([...shelved(draft), ...saving, ...setAside]).catch(error => notify(inWords(messageOf(error))))
  })

  const trySaving = fields => saveContact(fields).catch(error => {
    notify(t('entry.notSaved', { call: fields.call, cause: inWords(messageOf(error)) }))
    return false
  })

  /** Resolves to whether it was saved. If not, it returns to the form, or is set aside if the next is already being typed. */
  function submit (fields) {
    const { draft: submitted } = desk.current()
    const waiting = pinnedAt(submitted, fields.qsoDateTimeUtc)
    const next = draftAfter(fields)
    desk.change(({ saving }) => ({ draft: next, saving: [...saving, waiting] }))

    return inTurn(async () => {
      const saved = await trySaving(fields)
      desk.change(({ draft, saving, setAside }) => {
        const rest = { saving: without(saving, waiting) }
        if (saved) return { ...rest, hasLogged: true }
        return hasTyping(draft) || rest.saving.length > 0 ? { ...rest, setAside: [...setAside, waiting] } : { ...rest, draft: submitted }
      })
      return saved
    })
  }

  async function clear () {
    const carried = await entry.carriedOver()
    desk.changeDraft(() => draftOf(carried))
  }

  const resume = chosen => desk.change(({ draft, setAside }) => ({
    draft: { ...chosen, wasResumed: true },
    setAside: [...without(setAside, chosen), ...shelved(draft)]
  }))

  return { ...state, desk, submit, clear, resume }
}
