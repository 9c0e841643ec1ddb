// Sets the operator's own callsign, grid or references on many contacts, which is how an activation is mended.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useStation } from '../../../store/hooks'
import { withToggled } from '../../../tools/lists'
import { Action, ActionRow } from '../../../ui/Action'
import { Chip } from '../../../ui/Chip'
import { Field } from '../../../ui/Field'
import { Modal } from '../../../ui/Modal'
import { usePrompts } from '../../../ui/Prompts'
import { useTask } from '../../../ui/useTask'
import { useStationFields } from '../../components/useStationFields'

const EDITABLE = ['myGrid', 'myCall', 'myPotaRef', 'mySotaRef', 'myWwffRef']

export function BulkEditDialog ({ selection, count, onDone, onCancel }) {
  const { t } = useTranslation()
  const { logbook } = useStation()
  const { confirm, notify } = usePrompts()
  const { fieldProps, read } = useStationFields({})
  const [chosen, setChosen] = useState([])
  const toggle = name => setChosen(withToggled(chosen, name))

  const [apply, busy] = useTask(async () => {
    const fields = read(chosen)
    if (!fields) return
    const changes = chosen.map(name => t(fields[name] ? 'log.bulk.sets' : 'log.bulk.removes', { label: fieldProps(name).label, value: fields[name] }))
    if (!await confirm({ title: t('log.bulk.sure', { count }), text: [...changes, t('log.bulk.final')].join('\n'), label: t('log.bulk.apply') })) return

    notify(t('log.bulk.done', { count: await logbook.editAll(selection, fields) }))
    onDone()
  })
  const actions = (
    <>
      <Action label={t('common.cancel')} onPress={onCancel} />
      <Action label={t('common.save')} disabled={chosen.length === 0} loading={busy} onPress={apply} />
    </>
  )

  return (
    <Modal title={t('log.bulk.title', { count })} actions={actions} onDismiss={chosen.length === 0 ? onCancel : undefined}>
      <Text variant='bodyMedium'>{t('log.bulk.text')}</Text>
      <ActionRow style={{ rowGap: 0 }}>
        {EDITABLE.map(name => {
          const isChosen = chosen.includes(name)
          return <Chip key={name} role='checkbox' aria-checked={isChosen} chosen={isChosen} icon='plus' label={fieldProps(name).label} onPress={() => toggle(name)} />
        })}
      </ActionRow>
      {chosen.map(name => <Field key={name} autoFocus hint={t('log.bulk.clears')} {...fieldProps(name)} />)}
    </Modal>
  )
}
