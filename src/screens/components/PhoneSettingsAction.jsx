// The way to a permission that was refused.

import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { Action } from '../../ui/Action'
import { useTask } from '../../ui/useTask'

export function PhoneSettingsAction () {
  const { t } = useTranslation()
  const [open] = useTask(() => Linking.openSettings())
  return <Action mode='outlined' icon='cog-outline' label={t('field.openSettings')} onPress={open} />
}
