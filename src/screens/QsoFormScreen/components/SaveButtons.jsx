// Save, and for a new contact Save & next.

import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'

import { Action } from '../../../ui/Action'

export function SaveButtons ({ isSaving, onSave, onSaveAndNext }) {
  const { t } = useTranslation()
  // In large text a second line of buttons would leave no room between the bar and the keyboard.
  const isRoomy = useTheme().fontScale <= 1.1
  return (
    <>
      {onSaveAndNext && (
        <Action
          mode='outlined'
          icon={isRoomy ? 'keyboard-return' : undefined}
          label={t(isRoomy ? 'entry.saveAndNext' : 'entry.next')}
          aria-label={t('entry.saveAndNext')}
          onPress={onSaveAndNext}
        />
      )}
      <Action mode='contained' icon={isRoomy ? 'check' : undefined} label={t('common.save')} loading={isSaving} onPress={onSave} />
    </>
  )
}
