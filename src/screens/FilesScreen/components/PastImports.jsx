// The imports so far. Each opens its report, from where it can be undone.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { usePastImportsQuery } from '../../../store/files'
import { utcMoment } from '../../../ui/formats'
import { Row, RowHeading } from '../../../ui/Row'

import { ReportDialog } from './ReportDialog'

export function PastImports () {
  const { t } = useTranslation()
  const { data: imports = [] } = usePastImportsQuery()
  const [opened, setOpened] = useState()
  const outcomeOf = ({ undoneAt, added, revived }) => undoneAt ? t('files.undo.undone') : t('common.contacts', { count: added + revived })

  return imports.length > 0 && (
    <>
      <RowHeading>{t('files.headings.imports')}</RowHeading>
      {imports.map(report => (
        <Row
          key={report.id}
          icon={report.undoneAt ? 'undo' : 'file-check-outline'}
          title={report.fileName}
          value={`${outcomeOf(report)} · ${utcMoment(report.importedAt)}`}
          onPress={() => setOpened(report)}
        />
      ))}
      {opened && <ReportDialog report={opened} onClose={() => setOpened(undefined)} />}
    </>
  )
}
