// Import, export, backup and restore.

import { useTranslation } from 'react-i18next'

import { Row, RowHeading } from '../../ui/Row'
import { Screen } from '../../ui/Screen'
import { Tip } from '../components/Tip'

import { EraseRow } from './components/EraseRow'
import { PastImports } from './components/PastImports'
import { useExport } from './useExport'
import { useImport } from './useImport'

export function FilesScreen () {
  const { t } = useTranslation()
  const importing = useImport()
  const exporting = useExport()
  const row = (name, icon, onPress) => <Row icon={icon} title={t(`files.rows.${name}.title`)} value={t(`files.rows.${name}.detail`)} onPress={onPress} />

  return (
    <Screen title={t('files.title')}>
      <Tip screen='Files' />
      <RowHeading>{t('files.headings.exchange')}</RowHeading>
      {row('import', 'file-import-outline', importing.start)}
      {row('export', 'file-export-outline', () => exporting.start({}))}

      <RowHeading>{t('files.headings.backup')}</RowHeading>
      {row('backUp', 'content-save-outline', exporting.backUp)}
      {row('restore', 'backup-restore', importing.start)}

      <PastImports />

      <RowHeading>{t('files.headings.erase')}</RowHeading>
      <EraseRow onBackUp={exporting.backUp} />
      {importing.dialogs}
      {exporting.dialogs}
    </Screen>
  )
}
