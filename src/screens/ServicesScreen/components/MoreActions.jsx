// A card's rarer actions, behind one button.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, useTheme } from 'react-native-paper'

import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { Row } from '../../../ui/Row'

/** Each action is `{ icon, title, onPress }`, or false where it does not apply. */
export function MoreActions ({ name, actions }) {
  const { t } = useTranslation()
  const { space, touchSize } = useTheme()
  const [isOpen, setOpen] = useState(false)
  const close = () => setOpen(false)

  return (
    <>
      <IconButton
        icon='dots-vertical'
        aria-label={t('serviceCards.for', { action: t('serviceCards.more'), name })}
        style={{ width: touchSize, height: touchSize, margin: 0 }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Modal title={name} onDismiss={close} actions={<Action label={t('common.close')} onPress={close} />}>
          <View style={{ marginHorizontal: -space(2) }}>
            {actions.filter(Boolean).map(({ onPress, ...row }) => <Row key={row.title} {...row} onPress={() => { close(); onPress() }} />)}
          </View>
        </Modal>
      )}
    </>
  )
}
