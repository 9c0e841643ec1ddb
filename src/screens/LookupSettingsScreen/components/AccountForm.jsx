// The QRZ username and password, and what QRZ last said of them.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStation } from '../../../store/hooks'
import { useStyles } from '../../../styles/useStyles'
import { messageOf } from '../../../tools/problem'
import { Action, ActionRow } from '../../../ui/Action'
import { Field } from '../../../ui/Field'
import { Note } from '../../../ui/Note'
import { usePrompts } from '../../../ui/Prompts'
import { useTask } from '../../../ui/useTask'

const LOGBOOK_KEY = /^[\dA-F]{4}(-[\dA-F]{4}){3}$/i

export function AccountForm ({ account }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { lookup } = useStation()
  const { confirm, notify } = usePrompts()
  const [username, setUsername] = useState(account?.username ?? '')
  const [password, setPassword] = useState('')
  const [errors, setErrors] = useState({})
  const [failure, setFailure] = useState()
  const isEdited = !account || password !== '' || username !== account.username

  async function signIn () {
    const credentials = { username: username.trim(), password: password.trim() }
    const missing = Object.keys(credentials).filter(name => !credentials[name])
    setErrors(Object.fromEntries(missing.map(name => [name, t('common.required')])))
    if (missing.length > 0) return
    if (LOGBOOK_KEY.test(credentials.password)) return setErrors({ password: t('lookup.account.logbookKey') })

    try {
      await lookup.account.signIn(credentials)
    } catch (fault) {
      if (!fault.type) throw fault
      if (fault.type === 'credentials') return setErrors({ password: t('lookup.account.rejected') })
      setFailure(messageOf(fault))
    }
    setUsername(credentials.username)
    setPassword('')
  }

  const [test, isTesting] = useTask(async () => {
    setFailure(undefined)
    await (isEdited ? signIn() : lookup.account.test().then(() => notify(t('lookup.account.accepted')), fault => setFailure(messageOf(fault))))
  })

  const [remove] = useTask(async () => {
    if (!await confirm({ title: t('lookup.account.removeTitle'), text: t('lookup.account.removeText'), label: t('lookup.account.remove') })) return
    await lookup.account.remove()
    setUsername('')
    setFailure(undefined)
  })

  return (
    <View style={styles.form}>
      {account ? <Standing {...account} fault={failure ?? account.refusal} /> : <Text variant='bodyMedium'>{t('lookup.account.intro')}</Text>}
      <Field kind='verbatim' label={t('lookup.account.username')} value={username} error={errors.username} onChange={setUsername} />
      <Field
        kind='secret'
        label={t('lookup.account.password')}
        value={password}
        error={errors.password}
        hint={t(account ? 'lookup.account.passwordKept' : 'lookup.account.passwordHint')}
        onChange={setPassword}
        onSubmitEditing={test}
      />
      <ActionRow>
        <Action mode='contained' label={t(isEdited ? 'lookup.account.saveAndTest' : 'lookup.account.test')} loading={isTesting} onPress={test} />
        {account && <Action label={t('lookup.account.remove')} onPress={remove} />}
      </ActionRow>
    </View>
  )
}

function Standing ({ fault, subscribed }) {
  const { t } = useTranslation()
  if (fault) return <Note tone='error'>{inWords(fault)}</Note>
  if (subscribed === undefined) return <Note>{t('lookup.account.untested')}</Note>
  return subscribed ? <Note tone='good'>{t('lookup.account.subscriber')}</Note> : <Note tone='caution'>{t('lookup.account.free')}</Note>
}

const stylesFor = ({ space }) => ({
  form: { gap: space(1.5), paddingHorizontal: space(2), paddingVertical: space(1) }
})
