// Asks what to do with many contacts that became due at once.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

import { isDay } from '../../../tools/time'
import { Action } from '../../../ui/Action'
import { DayField } from '../../../ui/DayField'
import { Modal } from '../../../ui/Modal'
import { Row } from '../../../ui/Row'

const CHOICES = ['all', 'from', 'alreadyThere']

/** Nothing is chosen at first, since either mistake is costly. `onAnswer` gets nothing for Cancel. */
export function BacklogDialog ({ count, name, onAnswer }) {
  const { t } = useTranslation()
  const { space } = useTheme()
  const [choice, setChoice] = useState()
  const [from, setFrom] = useState('')
  const words = (part, options) => t(`serviceCards.questions.backlog.${part}`, { count, name, ...options })
  const actions = (
    <>
      <Action label={t('common.cancel')} onPress={() => onAnswer()} />
      <Action label={words('go')} disabled={!choice || (choice === 'from' && !isDay(from))} onPress={() => onAnswer({ choice, from })} />
    </>
  )

  return (
    <Modal title={words('title')} actions={actions} onDismiss={() => onAnswer()}>
      <Text variant='bodyMedium'>{words('text')}</Text>
      <View role='radiogroup' aria-label={words('title')} style={{ marginHorizontal: -space(2) }}>
        {CHOICES.map(each => (
          <Row
            key={each}
            role='radio'
            aria-checked={each === choice}
            icon={each === choice ? 'radiobox-marked' : 'radiobox-blank'}
            title={words(each)}
            value={words(`${each}Detail`, { defaultValue: '' })}
            onPress={() => setChoice(each)}
          />
        ))}
      </View>
      {choice === 'from' && <DayField autoFocus label={words('day')} value={from} onChange={setFrom} />}
    </Modal>
  )
}
