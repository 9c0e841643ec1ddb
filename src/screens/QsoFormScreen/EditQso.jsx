// Changing or deleting a contact.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { draftOf, hasTyping, textOf } from '../../tools/qsoDraft'
import { readChanges } from '../../tools/qsoForm'
import { BarAction } from '../../ui/BarAction'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'
import { useSaveContact } from '../components/useSaveContact'
import { useTrash } from '../components/useTrash'

import { Panel } from './components/Panel'
import { QsoForm } from './components/QsoForm'
import { SaveButtons } from './components/SaveButtons'
import { StationCard } from './components/StationCard'
import { formOf } from './formContext'
import { useDesk } from './useDesk'
import { useFormControls } from './useFormControls'
import { useLeaving } from './useLeaving'
import { useLookup } from './useLookup'

export function EditQso ({ qso }) {
  const { t } = useTranslation()
  const { clock } = useStation()
  const { confirm } = usePrompts()
  const saveContact = useSaveContact()
  // Changes are measured from the contact as it was opened, so that what a sync alters meanwhile is not written back.
  const [original] = useState(qso)
  const [{ draft }, desk] = useDesk(() => ({ draft: draftOf(original) }))
  const station = useLookup(textOf(draft).call, original.id)
  const read = typed => readChanges(original, textOf(typed), clock.now())

  const returnToLog = useLeaving(hasTyping(draft), () => confirm({
    title: t('entry.leave.title'),
    text: t('entry.leave.editText', { call: original.call }),
    label: t('entry.leave.discard')
  }))

  const [save, isSaving] = useTask(async () => {
    const { fields, errors } = read(desk.current().draft)
    if (!inputs.controls.accepts(errors)) return
    if (Object.keys(fields).length === 0 || await saveContact(fields, original)) returnToLog()
  })
  const inputs = useFormControls(desk, save)

  const trash = useTrash(returnToLog)

  return (
    <QsoForm
      title={t('entry.editTitle')}
      form={formOf(textOf(draft), read(draft), inputs)}
      original={original}
      actions={<BarAction icon='trash-can-outline' label={t('common.delete')} onPress={() => trash({ ids: [original.id] })} />}
      underCall={station.call ? <StationCard {...station} /> : <Panel />}
      buttons={<SaveButtons isSaving={isSaving} onSave={save} />}
    />
  )
}
