// Picks one of a list.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { Action } from './Action'
import { Modal } from './Modal'
import { Row } from './Row'

/** `choices` are `{ value, label, detail }`. `children`, such as a search field, go above them. */
export function ChoiceDialog ({ title, choices, chosen, onChoose, onDismiss, children }) {
  const { t } = useTranslation()
  const { colors, iconSize, space } = useTheme()
  return (
    <Modal title={title} onDismiss={onDismiss} actions={<Action label={t('common.cancel')} onPress={onDismiss} />}>
      {children}
      <View role='radiogroup' aria-label={title} style={{ marginHorizontal: -space(2) }}>
        {choices.map(({ value, label, detail }) => (
          <Row
            key={String(value)}
            role='radio'
            aria-checked={value === chosen}
            title={label}
            value={detail}
            trailing={value === chosen && <Icon source='check' size={iconSize} color={colors.primary} />}
            onPress={() => {
              onDismiss()
              onChoose(value)
            }}
          />
        ))}
      </View>
    </Modal>
  )
}
