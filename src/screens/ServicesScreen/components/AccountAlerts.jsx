// What stands in an account's way: its last fault, and the questions that wait for an answer.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStyles } from '../../../styles/useStyles'
import { isStopped } from '../../../sync/runner'
import { Action } from '../../../ui/Action'
import { utcMoment } from '../../../ui/formats'
import { openQuestions } from '../../components/syncWords'

export function AccountAlerts ({ account, name, onEdit, onDecide }) {
  const { t } = useTranslation()
  const { fault, questions, autoDirections } = account
  const action = (key, onPress) => <Action label={t(key)} aria-label={t('serviceCards.for', { action: t(key), name })} onPress={onPress} />

  const advice = {
    outage: () => account.counts.due > 0 && t(autoDirections.up ? 'serviceCards.retry.outageAuto' : 'serviceCards.retry.outage'),
    rateLimit: () => t('serviceCards.retry.rateLimit', { time: utcMoment(fault.until) })
  }[fault?.type]?.()

  return (
    <>
      {fault && (
        <Alert isGrave={isStopped(account)} text={[inWords(fault.message), advice].filter(Boolean).join(' ')}>
          {isStopped(account) && action('serviceCards.editAccount', onEdit)}
        </Alert>
      )}
      {openQuestions(account).map(question => (
        <Alert key={question} text={t(`serviceCards.questions.${question}.summary`, { count: questions[question] })}>
          {action('serviceCards.questions.decide', () => onDecide(question))}
        </Alert>
      ))}
    </>
  )
}

function Alert ({ isGrave, text, children }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={[styles.alert, isGrave && styles.grave]}>
      <Text role='alert' variant='bodyMedium' style={styles.text}>{text}</Text>
      {children}
    </View>
  )
}

const stylesFor = ({ colors, fonts, space }) => ({
  alert: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: space(0.5),
    borderLeftWidth: space(0.5),
    borderColor: colors.caution,
    backgroundColor: colors.background
  },
  grave: { borderColor: colors.error },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: fonts.bodyMedium.fontSize * 12, paddingHorizontal: space(1.5), paddingVertical: space(1) }
})
