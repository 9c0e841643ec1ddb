// Logging Services: a card for each service that is in use, then a line for each that is not.

import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStation } from '../../store/hooks'
import { useAccountsQuery } from '../../store/sync'
import { useStyles } from '../../styles/useStyles'
import { Note } from '../../ui/Note'
import { QueryPlacard } from '../../ui/Placard'
import { RowHeading } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { HeldRow } from '../components/HeldRow'
import { isLive } from '../components/syncWords'
import { Tip } from '../components/Tip'
import { useMinute } from '../components/useMinute'

import { ActivationRow } from './components/ActivationRow'
import { ExportCard } from './components/ExportCard'
import { LiveCard } from './components/LiveCard'
import { SyncAllBar } from './components/SyncAllBar'
import { UnusedService } from './components/UnusedService'

const NOTICEABLE_MS = 700

export function ServicesScreen () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { services } = useStation().sync
  const query = useAccountsQuery()
  const isCatchingUp = useHasLasted(query.isFetching)
  const accounts = query.data
  const scrollRef = useRef()
  // Back to the top, where a new account's card appears.
  useEffect(() => { scrollRef.current?.scrollTo({ y: 0, animated: false }) }, [accounts?.length])
  // The cards tell how long ago things happened.
  useMinute()
  const title = t('serviceCards.title')
  if (!accounts) return <Screen title={title}><QueryPlacard query={query} /></Screen>

  const accountOf = ({ kind }) => accounts.find(account => account.kind === kind)
  const unused = type => services.filter(service => service.type === type && !accountOf(service))

  return (
    <Screen scrollRef={scrollRef} title={title} footer={accounts.some(isLive) && <SyncAllBar accounts={accounts} />}>
      <HeldRow />
      <ActivationRow />
      {isCatchingUp && <Note icon='timer-sand' style={styles.margin}>{t('serviceCards.checking')}</Note>}
      {accounts.length === 0 && (
        <View style={styles.margin}>
          <Text role='heading' variant='titleLarge'>{t('serviceCards.intro.title')}</Text>
          <Text variant='bodyMedium' style={styles.quiet}>{t('serviceCards.intro.text')}</Text>
        </View>
      )}
      {services.filter(accountOf).map(service => service.type === 'live'
        ? <LiveCard key={service.kind} service={service} accounts={accounts} />
        : <ExportCard key={service.kind} service={service} account={accountOf(service)} />)}
      {['live', 'export'].map(type => unused(type).length > 0 && (
        <View key={type} style={styles.unused}>
          <RowHeading>{t(`serviceCards.headings.${type}`)}</RowHeading>
          {unused(type).map(service => <UnusedService key={service.kind} service={service} />)}
        </View>
      ))}
      <Tip screen='Services' />
    </Screen>
  )
}

/** A new account on a long log is compared with all of it, which can take some seconds. */
function useHasLasted (isGoingOn) {
  const [hasLasted, setHasLasted] = useState(false)
  useEffect(() => {
    const timer = isGoingOn && setTimeout(() => setHasLasted(true), NOTICEABLE_MS)
    return () => {
      clearTimeout(timer)
      setHasLasted(false)
    }
  }, [isGoingOn])
  return hasLasted
}

const stylesFor = ({ colors, space }) => ({
  margin: { paddingHorizontal: space(2), paddingTop: space(2), gap: space(1) },
  quiet: { color: colors.onSurfaceVariant },
  unused: { paddingVertical: space(0.5) }
})
