// My station: the callsign and grid that new contacts are logged under.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSetting } from '../../../store/hooks'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { Row } from '../../../ui/Row'
import { MyStationFields, useMyStation } from '../../components/MyStationFields'

export function MyStationRow () {
  const { t } = useTranslation()
  const [myCall] = useSetting('myCall')
  const [myGrid] = useSetting('myGrid')
  const [editing, setEditing] = useState(false)
  const value = [myCall, myGrid].filter(Boolean).join(' · ') || t('settings.notSet')
  return (
    <>
      <Row icon='radio-tower' title={t('settings.myStation')} value={value} onPress={() => setEditing(true)} />
      {editing && <MyStationDialog onClose={() => setEditing(false)} />}
    </>
  )
}

function MyStationDialog ({ onClose }) {
  const { t } = useTranslation()
  const { form, save } = useMyStation(onClose)
  const actions = (
    <>
      <Action label={t('common.cancel')} onPress={onClose} />
      <Action label={t('common.save')} onPress={save} />
    </>
  )
  return <Modal title={t('settings.myStation')} actions={actions}><MyStationFields form={form} /></Modal>
}
