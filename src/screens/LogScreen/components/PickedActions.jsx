// What can be done with the ticked contacts.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Action } from '../../../ui/Action'
import { ActionBar } from '../../../ui/ActionBar'
import { useTask } from '../../../ui/useTask'
import { useTrash } from '../../components/useTrash'

import { BulkEditDialog } from './BulkEditDialog'

export function PickedActions ({ picks: { selection, count, stop }, onExport }) {
  const { t } = useTranslation()
  const trash = useTrash(stop)
  const [trashPicked, trashing] = useTask(() => trash(selection))
  const [editing, setEditing] = useState(false)
  const disabled = count === 0
  return (
    <ActionBar>
      <Action icon='trash-can-outline' label={t('common.delete')} disabled={disabled} loading={trashing} onPress={trashPicked} />
      <Action icon='export-variant' label={t('log.picking.export')} disabled={disabled} onPress={onExport} />
      <Action mode='contained' icon='pencil-outline' label={t('common.edit')} disabled={disabled} onPress={() => setEditing(true)} />
      {editing && <BulkEditDialog selection={selection} count={count} onDone={stop} onCancel={() => setEditing(false)} />}
    </ActionBar>
  )
}
