// "Sync all", along the foot of the screen, and the one summary of what it did.

import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStation } from '../../../store/hooks'
import { useServiceOf } from '../../../store/sync'
import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'
import { ActionBar } from '../../../ui/ActionBar'
import { Modal } from '../../../ui/Modal'
import { Note } from '../../../ui/Note'
import { useTask } from '../../../ui/useTask'
import { accountName, isLive, openQuestions, tallyInWords, unsentCount } from '../../components/syncWords'
import { useFirstUploadQuestion } from '../useFirstUploadQuestion'

export function SyncAllBar ({ accounts }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { sync } = useStation()
  const mayUpload = useFirstUploadQuestion()
  const [results, setResults] = useState()
  const controller = useRef()
  const count = unsentCount(accounts)

  const [syncAll, isBusy] = useTask(async () => {
    controller.current = new AbortController()
    const downloadOnly = []
    for (const account of accounts.filter(isLive)) {
      if (!await mayUpload(account)) downloadOnly.push(account.id)
    }
    setResults(await sync.all({ downloadOnly, signal: controller.current.signal }))
  })

  return (
    <ActionBar>
      <Text variant='bodyMedium' style={styles.unsent}>{t(count > 0 ? 'serviceCards.all.unsent' : 'serviceCards.all.settled', { count })}</Text>
      {isBusy
        ? <Action mode='outlined' icon='stop' label={t('serviceCards.all.stop')} onPress={() => controller.current.abort()} />
        : <Action mode='contained' icon='sync' label={t('serviceCards.all.action')} onPress={syncAll} />}
      {results && <Summary results={results} accounts={accounts} onClose={() => setResults(undefined)} />}
    </ActionBar>
  )
}

function Summary ({ results, accounts, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const serviceOf = useServiceOf()
  const title = t(results.some(({ fault }) => fault) ? 'serviceCards.all.doneWithFaults' : 'serviceCards.all.done')

  return (
    <Modal title={title} onDismiss={onClose} actions={<Action label={t('common.close')} onPress={onClose} />}>
      {accounts.flatMap(account => results.filter(({ accountId }) => accountId === account.id).map(({ uploaded, downloaded, fault }) => {
        const lines = [uploaded, downloaded].filter(tally => tally && (!tally.fault || tally.sent > 0 || tally.total > 0)).map(tallyInWords)
        return (
          <View key={account.id} style={styles.result}>
            <Text variant='titleSmall'>{accountName(serviceOf(account.kind), account, accounts)}</Text>
            {(lines.length > 0 || !fault) && <Note icon='check'>{lines.join('\n') || t('serviceCards.all.nothing')}</Note>}
            {fault && <Note tone='error'>{inWords(fault.message)}</Note>}
            {openQuestions(account).length > 0 && <Note tone='caution'>{t('serviceCards.all.asks')}</Note>}
          </View>
        )
      }))}
    </Modal>
  )
}

const stylesFor = ({ colors, fonts, space }) => ({
  unsent: { flexGrow: 1, flexShrink: 1, flexBasis: fonts.bodyMedium.fontSize * 6, color: colors.onSurfaceVariant },
  result: { gap: space(0.25) }
})
