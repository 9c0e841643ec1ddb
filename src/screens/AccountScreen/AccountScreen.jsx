// An account's form. Its fields, their words and their rules all come from the service's data.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { useServiceOf } from '../../store/sync'
import { useStyles } from '../../styles/useStyles'
import { messageOf } from '../../tools/problem'
import { Action } from '../../ui/Action'
import { ActionBar } from '../../ui/ActionBar'
import { Field } from '../../ui/Field'
import { Note } from '../../ui/Note'
import { QueryPlacard } from '../../ui/Placard'
import { Screen } from '../../ui/Screen'
import { TestResult } from '../components/TestResult'

import { AccountField } from './components/AccountField'
import { Forwarding } from './components/Forwarding'
import { ManageAccount } from './components/ManageAccount'
import { useAccountForm } from './useAccountForm'

export function AccountScreen ({ route: { params: { kind, accountId } } }) {
  const service = useServiceOf()(kind)
  const saved = useSavedAccount(accountId)
  if (!saved.values) return <Screen title={service.name}><QueryPlacard query={saved} /></Screen>
  return <AccountForm service={service} account={saved.account} savedValues={saved.values} />
}

/** Read here rather than through the store, whose cache must never hold a secret. */
function useSavedAccount (id) {
  const { accounts } = useStation().sync
  const [attempt, setAttempt] = useState(0)
  const [saved, setSaved] = useState(id ? {} : { values: {} })
  useEffect(() => {
    if (!id) return
    Promise.all([accounts.get(id), accounts.values(id)])
      .then(([account, values]) => setSaved({ account, values }), error => setSaved({ error: messageOf(error) }))
  }, [accounts, id, attempt])
  return { ...saved, refetch: () => setAttempt(attempt + 1) }
}

function AccountForm ({ service, account, savedValues }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const form = useAccountForm(service, account, savedValues)
  const { found, problems } = form
  const fault = Object.keys(problems).length > 0 ? { key: 'serviceCards.form.hasProblems' } : found?.fault?.message

  // Above the buttons, where the keyboard cannot hide it.
  const footer = (
    <>
      {(fault || found) && <View style={styles.result}>{fault ? <Note tone='error'>{inWords(fault)}</Note> : <TestResult {...found} />}</View>}
      <ActionBar>
        <Action mode='outlined' label={t('serviceCards.test.action')} loading={form.isTesting} onPress={form.test} />
        <Action mode='contained' label={t('common.save')} loading={form.isSaving} onPress={form.save} />
      </ActionBar>
    </>
  )

  return (
    <Screen title={service.name} footer={footer}>
      <View style={styles.fields}>
        <Text variant='bodyLarge'>{t(`services.${service.kind}.setUp`, '')}</Text>
        {service.accountFields.map(field => (
          <AccountField
            key={field.key}
            service={service}
            field={field}
            value={form.values[field.key]}
            choices={form.choices[field.key]}
            problem={problems[field.key]}
            onChange={value => form.setValue(field, value)}
          />
        ))}
        <Field
          kind='code'
          label={t('serviceCards.form.calls')}
          hint={t(service.callsOf ? 'serviceCards.form.callsHintWithLogin' : 'serviceCards.form.callsHint')}
          error={problems.calls && inWords(problems.calls)}
          value={form.calls}
          onChange={form.setCalls}
        />
        <Note icon='lock-outline'>{t('serviceCards.form.secretsNote')}</Note>
      </View>
      <Forwarding service={service} kinds={form.forwardsTo} onChange={form.setForwardsTo} />
      {account && <ManageAccount enabled={form.enabled} onEnable={form.setEnabled} onRemove={form.remove} />}
    </Screen>
  )
}

const stylesFor = ({ colors, space }) => ({
  fields: { padding: space(2), gap: space(1.5) },
  result: { paddingHorizontal: space(2), paddingTop: space(1.5), backgroundColor: colors.elevation.level1 }
})
