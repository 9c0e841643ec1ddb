// The state of an account's form, and the questions that come before testing, saving, removing and leaving it.

import { useRef, useState } from 'react'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { isPlainHttp } from '../../extensions/services/shared/address'
import { useStation } from '../../store/hooks'
import { cleanValues } from '../../sync/accountValues'
import { callsAfterReport } from '../../sync/routing'
import { cleanCallsign, isCallsign } from '../../tools/callsigns'
import { distinct } from '../../tools/lists'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

const callsIn = text => distinct(text.split(/[\s,;]+/).filter(Boolean).map(cleanCallsign))

export function useAccountForm (service, account, savedValues) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { sync } = useStation()
  const { ask, confirm } = usePrompts()
  const [saved] = useState({ values: savedValues, calls: account?.calls.join(', ') ?? '', forwardsTo: account?.forwardsTo ?? [], enabled: account?.enabled ?? true })
  const [draft, setDraft] = useState(saved)
  const [tested, setTested] = useState()
  const [choices, setChoices] = useState({})
  const [showsProblems, setShowsProblems] = useState(false)
  const agreedAddress = useRef(savedValues.address)
  const isDone = useRef(false)

  const change = changes => setDraft(current => ({ ...current, ...changes }))
  const question = (name, values) => Object.fromEntries(
    Object.entries({ title: 'Title', text: 'Text', label: 'Confirm' }).map(([part, suffix]) => [part, t(`serviceCards.form.${name}${suffix}`, values)])
  )
  const problems = {
    ...sync.accounts.problems(service.kind, draft.values),
    ...(!callsIn(draft.calls).every(isCallsign) && { calls: { key: 'common.badCallsign' } })
  }
  // A result speaks only of the credentials that it was got with.
  const credentials = JSON.stringify(service.accountFields.filter(({ kind }) => kind !== 'switch' && kind !== 'choice').map(({ key }) => draft.values[key]))
  const found = tested?.credentials === credentials ? tested.found : undefined

  usePreventRemove(JSON.stringify(draft) !== JSON.stringify(saved), async ({ data }) => {
    if (isDone.current || await confirm(question('leave'))) navigation.dispatch(data.action)
  })

  function leave () {
    isDone.current = true
    if (navigation.isFocused()) navigation.goBack()
  }

  async function isReady () {
    setShowsProblems(true)
    if (Object.keys(problems).length > 0) return false
    const { address } = cleanValues(service, draft.values)
    if (address && isPlainHttp(address) && address !== agreedAddress.current && !await confirm(question('plain', { address }))) return false
    agreedAddress.current = address
    return true
  }

  const [test, isTesting] = useTask(async () => {
    if (!await isReady()) return
    setTested(undefined)
    const result = await sync.tryValues(service.kind, draft.values)
    setTested({ credentials, found: result })
    setChoices(result.choices ?? {})
    setDraft(current => withFindings(current, result, tested?.found.calls ?? account?.reportedCalls))
  })

  async function askIfSameLogbook () {
    const { title, text } = question('same')
    return ask({ title, text, choices: [{ value: false, label: t('serviceCards.form.another') }, { value: true, label: t('serviceCards.form.same') }] })
  }

  const [save, isSaving] = useTask(async () => {
    if (!await isReady()) return
    const { values, forwardsTo, enabled } = draft
    // Callsigns that were not touched are left to follow the service's.
    const options = { forwardsTo, enabled, ...found?.accountChanges, ...(draft.calls !== saved.calls && { calls: callsIn(draft.calls) }) }
    if (account) {
      const sameLogbook = !await sync.accounts.changesIdentity(account.id, values) || await askIfSameLogbook()
      if (sameLogbook === undefined) return
      await sync.accounts.update(account.id, { values, sameLogbook, ...options })
    } else {
      await sync.accounts.create(service.kind, values, { ...options, memory: found?.memory ?? {} })
    }
    leave()
  })

  const [remove] = useTask(async () => {
    if (!await confirm(question('remove', { name: service.name }))) return
    await sync.accounts.remove(account.id)
    leave()
  })

  return {
    ...draft,
    choices,
    found,
    problems: showsProblems ? problems : {},
    setValue: ({ key }, value) => setDraft(current => ({ ...current, values: { ...current.values, [key]: value } })),
    setCalls: calls => change({ calls }),
    setForwardsTo: forwardsTo => change({ forwardsTo }),
    setEnabled: enabled => change({ enabled }),
    test,
    isTesting,
    save,
    isSaving,
    remove
  }
}

/** What Test found fills the empty fields, and never replaces what the operator typed. */
function withFindings (draft, { values = {}, calls, forwardsTo = draft.forwardsTo }, reportedCalls) {
  const learned = Object.fromEntries(Object.entries(values).filter(([key]) => !draft.values[key]))
  const followed = callsAfterReport({ calls: callsIn(draft.calls), reportedCalls }, calls)
  return { ...draft, values: { ...draft.values, ...learned }, calls: followed?.calls?.join(', ') ?? draft.calls, forwardsTo }
}
