// What a certificate covers, and the location that it signs with when a contact has none.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Text, useTheme } from 'react-native-paper'

import { REGIONS } from '../../../extensions/services/lotw/regions'
import { inWords } from '../../../i18n'
import { useStation } from '../../../store/hooks'
import { messageOf } from '../../../tools/problem'
import { Action } from '../../../ui/Action'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { shortDay } from '../../../ui/formats'
import { Modal } from '../../../ui/Modal'
import { MyGridField } from '../../../ui/MyGridField'
import { Note } from '../../../ui/Note'
import { usePrompts } from '../../../ui/Prompts'
import { Row } from '../../../ui/Row'
import { useTask } from '../../../ui/useTask'

/** With a `secret`, saving imports the certificate. `children` are further buttons. */
export function CertificateDialog ({ accountId, certificate, secret, onClose, children }) {
  const { t } = useTranslation()
  const { lotw } = useStation()
  const { notify } = usePrompts()
  const [defaultGrid, setDefaultGrid] = useState(certificate.defaultGrid)
  const [region, setRegion] = useState(certificate.region)
  const [problem, setProblem] = useState()
  const { callsign, country, dxcc, firstQsoDate, lastQsoDate, validTo } = certificate

  const [save, saving] = useTask(async () => {
    try {
      await lotw.keep({ certificate: { ...certificate, defaultGrid, region }, secret }, accountId)
    } catch (error) {
      return setProblem(inWords(messageOf(error)))
    }
    onClose()
    if (secret) notify(t('lotw.imported', { callsign }))
  })

  const actions = (
    <>
      {children}
      <Action label={t('common.cancel')} onPress={onClose} />
      <Action mode='contained' label={t('common.save')} loading={saving} onPress={save} />
    </>
  )

  return (
    <Modal title={callsign} actions={actions}>
      <Text variant='bodyMedium'>{t('lotw.certificate.covers', { country, from: shortDay(firstQsoDate), to: shortDay(lastQsoDate), day: shortDay(validTo) })}</Text>
      <MyGridField
        label={t('lotw.location.grid')}
        hint={t('lotw.location.gridHint')}
        error={problem}
        value={defaultGrid}
        onChange={text => {
          setDefaultGrid(text)
          setProblem(undefined)
        }}
      />
      {REGIONS[dxcc] && <RegionPicker {...REGIONS[dxcc]} region={region} onChange={setRegion} />}
    </Modal>
  )
}

function RegionPicker ({ field, names, region, onChange }) {
  const { t } = useTranslation()
  const { colors, iconSize, space } = useTheme()
  const [isOpen, setOpen] = useState(false)
  const [title, none] = [t(`lotw.location.regions.${field}`), t('lotw.location.noRegion')]
  const choices = Object.entries(names).map(([value, label]) => ({ value, label })).sort((one, other) => one.label.localeCompare(other.label))

  return (
    <>
      <Row
        title={title}
        value={names[region] ?? none}
        trailing={<Icon source='menu-down' size={iconSize} color={colors.onSurfaceVariant} />}
        style={{ borderWidth: 1, borderColor: colors.outline, borderRadius: space(0.5) }}
        onPress={() => setOpen(true)}
      />
      <Note>{t('lotw.location.regionHint')}</Note>
      {isOpen && <ChoiceDialog title={title} choices={[{ label: none }, ...choices]} chosen={region} onChoose={onChange} onDismiss={() => setOpen(false)} />}
    </>
  )
}
