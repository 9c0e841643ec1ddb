// One certificate on the card, with a warning if it needs attention. It opens its location for change, or for removal.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { useStation } from '../../../store/hooks'
import { Action } from '../../../ui/Action'
import { shortDay } from '../../../ui/formats'
import { Note } from '../../../ui/Note'
import { usePrompts } from '../../../ui/Prompts'
import { Row } from '../../../ui/Row'
import { useTask } from '../../../ui/useTask'

import { CertificateDialog } from './CertificateDialog'

const WARNING_DAYS = 60

export function CertificateRow ({ accountId, certificate, daysLeft, hasKey }) {
  const { t } = useTranslation()
  const { colors, iconSize, space } = useTheme()
  const { lotw } = useStation()
  const { confirm } = usePrompts()
  const [isOpen, setOpen] = useState(false)
  const { callsign, country, defaultGrid, region, lastQsoDate } = certificate

  const [remove] = useTask(async () => {
    setOpen(false)
    const question = { title: t('lotw.certificate.removeTitle', { callsign }), text: t('lotw.certificate.removeText'), label: t('lotw.certificate.remove') }
    if (await confirm(question)) await lotw.remove(certificate, accountId)
  })

  const location = [defaultGrid ?? t('lotw.certificate.noGrid'), region].filter(Boolean).join(', ')
  const warning = (daysLeft < 0 && 'expired') || (!hasKey && 'lostKey') || (daysLeft <= WARNING_DAYS && 'expiring')

  return (
    <>
      <Row
        icon='certificate-outline'
        title={`${callsign} · ${country}`}
        value={`${location} · ${t('lotw.certificate.until', { day: shortDay(lastQsoDate) })}`}
        trailing={<Icon source='pencil-outline' size={iconSize} color={colors.onSurfaceVariant} />}
        onPress={() => setOpen(true)}
      />
      {warning && <Note tone='caution' style={{ marginHorizontal: space(2), marginBottom: space(1) }}>{t(`lotw.certificate.${warning}`, { count: daysLeft })}</Note>}
      {isOpen && (
        <CertificateDialog accountId={accountId} certificate={certificate} onClose={() => setOpen(false)}>
          <Action label={t('lotw.certificate.remove')} textColor={colors.error} onPress={remove} />
        </CertificateDialog>
      )}
    </>
  )
}
