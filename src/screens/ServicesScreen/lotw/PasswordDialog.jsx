// Asks for the password of a certificate file.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Action } from '../../../ui/Action'
import { Field } from '../../../ui/Field'
import { Modal } from '../../../ui/Modal'

export function PasswordDialog ({ error, busy, onSubmit, onClose }) {
  const { t } = useTranslation()
  const [password, setPassword] = useState('')
  const submit = () => onSubmit(password)

  const actions = (
    <>
      <Action label={t('common.cancel')} onPress={onClose} />
      <Action mode='contained' label={t('lotw.password.open')} loading={busy} disabled={!password} onPress={submit} />
    </>
  )

  return (
    <Modal title={t('lotw.password.title')} actions={actions}>
      <Field autoFocus kind='secret' label={t('lotw.password.label')} hint={t('lotw.password.hint')} error={error} value={password} onChange={setPassword} onSubmitEditing={submit} />
    </Modal>
  )
}
