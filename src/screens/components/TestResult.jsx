// What Test found: a green tick, an amber one for read-only access, and none where the service cannot verify.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { inWords } from '../../i18n'
import { Note } from '../../ui/Note'

import { withMessage } from './syncWords'

const TICK_TONES = { full: 'good', readOnly: 'caution' }

export function TestResult ({ access, message }) {
  const { t } = useTranslation()
  if (!TICK_TONES[access]) return <Note icon='help-circle-outline'>{message ? inWords(message) : t('serviceCards.test.unknown')}</Note>

  const text = withMessage(t(`serviceCards.test.${access}`), message)
  return (
    <View accessible role='status' aria-label={`${t(`serviceCards.test.ticks.${access}`)}: ${text}`}>
      <Note tone={TICK_TONES[access]} icon='check-circle'>{text}</Note>
    </View>
  )
}
