// Long work: how far it has come, and a way to stop it.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar, Text } from 'react-native-paper'

import { Action } from './Action'
import { Modal } from './Modal'

/** `fraction` runs from 0 to 1, and is left out when the total is unknown. */
export function ProgressDialog ({ title, text, fraction, onCancel }) {
  const { t } = useTranslation()
  return (
    <Modal title={title} actions={<Action label={t('common.cancel')} onPress={onCancel} />}>
      <View><ProgressBar aria-label={title} progress={fraction} indeterminate={fraction === undefined} /></View>
      <Text variant='bodyMedium'>{text}</Text>
    </Modal>
  )
}
