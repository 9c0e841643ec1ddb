// The services that an account passes contacts on to, which then do not get them directly.

import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'

import { useServiceOf } from '../../../store/sync'
import { Note } from '../../../ui/Note'
import { RowHeading, SwitchRow } from '../../../ui/Row'

export function Forwarding ({ service, kinds, onChange }) {
  const { t } = useTranslation()
  const { space } = useTheme()
  const targets = (service.canForwardTo ?? []).map(useServiceOf()).filter(Boolean)

  return targets.length > 0 && (
    <>
      <RowHeading>{t('serviceCards.form.forwarding')}</RowHeading>
      <Note icon='arrow-right-top' style={{ marginHorizontal: space(2) }}>{t('serviceCards.form.forwardingHint', { name: service.name })}</Note>
      {targets.map(({ kind, name }) => (
        <SwitchRow
          key={kind}
          title={t('serviceCards.form.forwardTo', { name })}
          on={kinds.includes(kind)}
          onChange={on => onChange(on ? [...kinds, kind] : kinds.filter(other => other !== kind))}
        />
      ))}
    </>
  )
}
