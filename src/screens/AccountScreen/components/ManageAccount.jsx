// Switching an account off, and removing it.

import { useTranslation } from 'react-i18next'

import { Row, RowHeading, SwitchRow } from '../../../ui/Row'

export function ManageAccount ({ enabled, onEnable, onRemove }) {
  const { t } = useTranslation()
  return (
    <>
      <RowHeading>{t('serviceCards.form.manage')}</RowHeading>
      <SwitchRow icon='power' title={t('serviceCards.form.enabled')} value={t('serviceCards.form.enabledHint')} on={enabled} onChange={onEnable} />
      <Row icon='trash-can-outline' title={t('serviceCards.form.remove')} onPress={onRemove} />
    </>
  )
}
