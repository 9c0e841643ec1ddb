// One held contact above the contact that it may be, with the three things that can be done about it.

import { useNavigation } from '@react-navigation/native'
import moment from 'moment'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useStation } from '../../store/hooks'
import { useServiceOf } from '../../store/sync'
import { useStyles } from '../../styles/useStyles'
import { Action, ActionRow } from '../../ui/Action'
import { useTask } from '../../ui/useTask'
import { Card } from '../components/Card'
import { QsoRow } from '../components/QsoRow'

export function HeldContact ({ held, near }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()
  const { review } = useStation().sync
  const source = useServiceOf()(held.sourceId)
  const [decide] = useTask(decision => review[decision]([held.id]))

  const open = ({ id }) => navigate('Qso', { id })
  const button = (decision, mode) => {
    const action = t(`serviceCards.review.${decision}`)
    return <Action mode={mode} label={action} aria-label={t('serviceCards.for', { action, name: held.call })} onPress={() => decide(decision)} />
  }
  const apart = near && moment(near.qsoDateTimeUtc).from(held.qsoDateTimeUtc, true)

  return (
    <Card name={held.call}>
      <Text variant='titleSmall' style={styles.reason}>{t(`serviceCards.review.reasons.${held.heldReason === 'claim' ? 'claim' : 'near'}`)}</Text>
      <Text variant='labelMedium' style={styles.caption}>{t(source ? 'serviceCards.review.downloadedFrom' : 'serviceCards.review.downloaded', { name: source?.name })}</Text>
      <QsoRow withDay qso={held} onPress={open} />
      <Text variant='labelMedium' style={styles.caption}>{near ? t('serviceCards.review.inLog', { apart }) : t('serviceCards.review.noneNear')}</Text>
      {near && <QsoRow withDay qso={near} onPress={open} />}
      <ActionRow style={styles.actions}>
        {button('discard')}
        {button('keep', 'outlined')}
        {near && button('merge', 'contained')}
      </ActionRow>
    </Card>
  )
}

const stylesFor = ({ colors, space }) => ({
  reason: { marginHorizontal: space(2), marginTop: space(1.5) },
  caption: { marginHorizontal: space(2), marginTop: space(1), color: colors.onSurfaceVariant },
  actions: { justifyContent: 'flex-end', padding: space(1.5) }
})
