// Importing a certificate: pick the file, give its password if it has one, then say where the station is.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { pickFile } from '../../../device/files'
import { inWords } from '../../../i18n'
import { useStation } from '../../../store/hooks'
import { messageOf } from '../../../tools/problem'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { useTask } from '../../../ui/useTask'

import { CertificateDialog } from './CertificateDialog'
import { PasswordDialog } from './PasswordDialog'

/** Returns `{ start, busy, dialog }`. */
export function useCertificateImport (accountId) {
  const { t } = useTranslation()
  const { lotw } = useStation()
  const [{ locked, opened, error }, setStep] = useState({})
  const close = () => setStep({})

  async function open (readBytes, password) {
    let bytes
    try {
      bytes = await readBytes()
      setStep({ opened: await lotw.open(bytes, password, accountId) })
    } catch (failure) {
      const text = inWords(messageOf(failure))
      setStep(failure.key === 'lotw.file.wrongPassword' ? { locked: bytes, error: password && text } : { error: text })
    }
  }

  const [start, busy] = useTask(async () => {
    const file = await pickFile()
    if (file) await open(() => lotw.read(file), '')
  })
  const [unlock, unlocking] = useTask(password => open(() => locked, password))

  function dialog () {
    if (opened) return <CertificateDialog accountId={accountId} {...opened} onClose={close} />
    if (locked) return <PasswordDialog error={error || undefined} busy={unlocking} onSubmit={unlock} onClose={close} />
    return error && (
      <Modal title={t('lotw.file.title')} onDismiss={close} actions={<Action label={t('common.close')} onPress={close} />}>
        <Text variant='bodyLarge'>{error}</Text>
      </Modal>
    )
  }

  return { start, busy, dialog: dialog() }
}
