// The contacts that share a reason, each a tap away from being corrected.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { useContactsWithStatusQuery } from '../../store/sync'
import { useStyles } from '../../styles/useStyles'
import { groupedBy } from '../../tools/lists'
import { Action } from '../../ui/Action'
import { Note } from '../../ui/Note'
import { usePrompts } from '../../ui/Prompts'
import { Row } from '../../ui/Row'
import { useTask } from '../../ui/useTask'
import { PAGE_SIZE, Pager, usePages } from '../components/Pager'
import { QsoRow } from '../components/QsoRow'

const RESTING = ['refused', 'skipped']

export function ReasonGroup ({ accountId, status, reasonKey, count }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()
  const { sync } = useStation()
  const { notify } = usePrompts()
  const pages = usePages()
  const { data: rows = [] } = useContactsWithStatusQuery({ accountId, status, reasonKey, ...pages.paging })
  const [retry] = useTask(async () => {
    await sync.retry(accountId, { status, reasonKey })
    notify(t('serviceCards.contacts.queued'))
  })

  // One reason may have several wordings, as when the service gives its own.
  const wordings = Array.from(groupedBy(rows.slice(0, PAGE_SIZE), ({ message }) => message ? inWords(message) : ''))
  const reason = wordings.length > 1 ? t('serviceCards.contacts.variousReasons') : wordings[0]?.[0]
  const contacts = t('common.contacts', { count })
  const correct = ({ id, deletedAt }) => deletedAt ? navigate('Qso', { id }) : navigate('QsoForm', { id, thenBack: true })

  return (
    <View role='group' aria-label={reason || contacts}>
      <View style={styles.heading}>
        <Row
          title={reason || contacts}
          value={reason && contacts}
          trailing={RESTING.includes(status) && <Action mode='outlined' label={t(`serviceCards.contacts.retry.${status}`)} onPress={retry} />}
        />
      </View>
      {wordings.map(([wording, group]) => (
        <View key={wording}>
          {wordings.length > 1 && <Note tone='caution' style={styles.wording}>{wording}</Note>}
          {group.map(({ qso }) => <QsoRow key={qso.id} withDay qso={qso} onPress={correct} />)}
        </View>
      ))}
      <Pager pages={pages} rows={rows} placeOf={({ qso }) => qso.seq} />
    </View>
  )
}

const stylesFor = ({ colors, space }) => ({
  heading: { backgroundColor: colors.elevation.level2 },
  wording: { marginHorizontal: space(2), marginTop: space(1.5) }
})
