// One account on its service's card: where it stands, and everything that can be done with it.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useRunningQuery } from '../../../store/sync'
import { Action, ActionRow } from '../../../ui/Action'
import { Note } from '../../../ui/Note'
import { usePrompts } from '../../../ui/Prompts'
import { CardPart } from '../../components/Card'
import { accountLabel, tallyInWords } from '../../components/syncWords'
import { PANELS } from '../panels'
import { standingOf } from '../standing'
import { useAccountActions } from '../useAccountActions'

import { AccountAlerts } from './AccountAlerts'
import { AccountFacts } from './AccountFacts'
import { AutoSyncRow } from './AutoSyncRow'
import { Counts } from './Counts'
import { MoreActions } from './MoreActions'
import { RunProgress } from './RunProgress'
import { ServiceHeading } from './ServiceHeading'

export function AccountPart ({ service, account, name }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { notify } = usePrompts()
  const { run } = useRunningQuery(undefined, { selectFromResult: ({ data }) => ({ run: data?.[account.id] }) })
  const actions = useAccountActions(account, name)
  const { Panel } = PANELS[service.kind] ?? {}
  const { kind, id: accountId, enabled, canDownload } = account
  const { name: standing, count, ...look } = standingOf(account)

  const edit = () => navigate('Account', { kind, accountId })
  function download () {
    if (canDownload) return actions.download()
    notify(t('serviceCards.downloadNeedsLogin'))
    edit()
  }
  const button = (key, props) => {
    const action = t(`serviceCards.${key}`)
    return <Action compact label={action} aria-label={t('serviceCards.for', { action, name })} style={{ flexGrow: 1 }} {...props} />
  }
  const more = [
    { icon: 'pencil-outline', title: t('serviceCards.editAccount'), onPress: edit },
    enabled && canDownload && { icon: 'download-multiple', title: t('serviceCards.fullDownload'), onPress: () => actions.download({ full: true }) },
    { icon: 'file-export-outline', title: t('serviceCards.exportDue'), onPress: () => navigate('Export', { kinds: [kind], accountId }) },
    { icon: 'plus', title: t('serviceCards.addAnother'), onPress: () => navigate('Account', { kind }) }
  ]

  return (
    <>
      <ServiceHeading isInUse service={service} label={accountLabel(account)} trailing={<MoreActions name={name} actions={more} />}>
        <Note {...look}>{t(`serviceCards.standing.${standing}`, { count })}</Note>
      </ServiceHeading>
      <CardPart>
        {enabled
          ? (
              <>
                <AccountAlerts account={account} name={name} onEdit={edit} onDecide={actions.decide} />
                <Counts account={account} name={name} />
                {Panel && <Panel account={account} />}
                {run && <RunProgress run={run} name={name} onCancel={actions.cancel} />}
                {!run && (
                  <ActionRow>
                    {button('syncTo', { mode: 'contained', icon: 'upload', disabled: account.accessLevel === 'readOnly', onPress: actions.upload })}
                    {account.abilities.download && button('syncFrom', { mode: 'contained-tonal', icon: 'download', onPress: download })}
                    {button('test.action', { mode: 'outlined', onPress: actions.test })}
                  </ActionRow>
                )}
                {!run && actions.tally && <Note icon='flag-checkered'>{tallyInWords(actions.tally)}</Note>}
                <AccountFacts service={service} account={account} />
              </>
            )
          : <ActionRow>{button('switchOn', { mode: 'outlined', onPress: () => actions.set({ enabled: true }) })}</ActionRow>}
      </CardPart>
      {enabled && <AutoSyncRow service={service} account={account} name={name} run={run} onChange={autoSync => actions.set({ autoSync })} />}
      {actions.dialog}
    </>
  )
}
