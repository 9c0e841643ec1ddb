// A large button that shows a value, and opens a page of large buttons to change it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'

import { BigButton } from './BigButton'

export function BigChoice ({ title, choices, chosen, onChoose, style }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [isOpen, setOpen] = useState(false)
  const close = () => setOpen(false)

  function choose (choice) {
    close()
    onChoose(choice)
  }

  return (
    <>
      <BigButton caption={title} label={chosen || t('field.rover.choose')} style={style} onPress={() => setOpen(true)} />
      {isOpen && (
        <Modal title={title} onDismiss={close} actions={<Action label={t('common.cancel')} onPress={close} />}>
          <View role='radiogroup' aria-label={title} style={styles.choices}>
            {choices.map(choice => (
              <BigButton
                key={choice}
                role='radio'
                aria-checked={choice === chosen}
                tone={choice === chosen ? 'strong' : 'plain'}
                label={choice}
                style={styles.choice}
                onPress={() => choose(choice)}
              />
            ))}
          </View>
        </Modal>
      )}
    </>
  )
}

const stylesFor = ({ space, fontScale }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space(1) },
  choice: { flexGrow: 1, flexBasis: 92 * fontScale }
})
