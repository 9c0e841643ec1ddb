// The Log tab: the master log, newest first.

import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useQsoCountQuery } from '../../store/log'
import { Action } from '../../ui/Action'
import { ScrollingPlacard } from '../../ui/Placard'
import { HeldRow } from '../components/HeldRow'
import { pickingBar } from '../components/pickingBar'
import { QsoList } from '../components/QsoList'
import { TabScreen } from '../components/TabScreen'
import { Tip } from '../components/Tip'
import { usePicks } from '../components/usePicks'
import { useQsoWindow } from '../components/useQsoWindow'
import { useExport } from '../FilesScreen/useExport'
import { useImport } from '../FilesScreen/useImport'

import { FilterBar } from './components/FilterBar'
import { LogSummary } from './components/LogSummary'
import { NewQsoButton } from './components/NewQsoButton'
import { PickedActions } from './components/PickedActions'
import { useLogFilter } from './useLogFilter'

export function LogScreen ({ navigation }) {
  const { t } = useTranslation()
  const filter = useLogFilter()
  const shown = useQsoWindow(filter.selection)
  const picks = usePicks(filter.selection)
  const { data: total } = useQsoCountQuery({})
  const importing = useImport()
  const exporting = useExport()

  const { rewind } = shown
  useEffect(() => navigation.addListener('tabPress', rewind), [navigation, rewind])

  function addContact () {
    rewind()
    navigation.navigate('QsoForm', {})
  }

  const header = (
    <>
      {!filter.narrows && <Tip screen='Log' />}
      <HeldRow />
      <LogSummary filter={filter} onSelect={picks.start} onExport={() => exporting.start(filter.selection)} />
    </>
  )
  const empty = total === 0
    ? (
        <ScrollingPlacard icon='notebook-outline' title={t('log.empty.title')} text={t('log.empty.text')}>
          <Action mode='contained' icon='plus' label={t('log.empty.add')} onPress={addContact} />
          <Action mode='outlined' icon='tray-arrow-down' label={t('log.empty.import')} onPress={importing.start} />
        </ScrollingPlacard>
      )
    : filter.narrows && (
      <ScrollingPlacard icon='text-search' title={t('log.noMatch.title')} text={t('log.noMatch.text')}>
        <Action mode='outlined' label={t('log.filter.clear')} onPress={filter.clear} />
      </ScrollingPlacard>
    )

  return (
    <TabScreen title={t('common.screens.Log')} scrolls={false} {...pickingBar(picks, t)}>
      {total > 0 && <FilterBar filter={filter} />}
      <QsoList shown={shown} picks={picks} header={header} empty={empty} />
      {picks.picking && <PickedActions picks={picks} onExport={() => exporting.start(picks.selection)} />}
      {total > 0 && !picks.picking && <NewQsoButton onPress={addContact} />}
      {importing.dialogs}
      {exporting.dialogs}
    </TabScreen>
  )
}
