// Why a file was not imported. It stays until it is read, as a snackbar would not.

import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { Note } from '../../../ui/Note'

export function RefusalDialog ({ fileName, message, onClose }) {
  const { t } = useTranslation()
  return (
    <Modal title={t('files.refused.title')} actions={<Action label={t('common.close')} onPress={onClose} />} onDismiss={onClose}>
      <Text variant='titleSmall'>{fileName}</Text>
      <Note tone='error'>{inWords(message)}</Note>
    </Modal>
  )
}
