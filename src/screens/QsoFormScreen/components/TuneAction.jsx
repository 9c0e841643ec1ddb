// Sends the form's frequency to the radio, when one is connected and is somewhere else.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../../store/hooks'
import { useRigReading } from '../../../store/rig'
import { Action } from '../../../ui/Action'
import { megahertz } from '../../../ui/formats'
import { useTask } from '../../../ui/useTask'
import { useForm } from '../formContext'

export function TuneAction ({ onTuned }) {
  const { t } = useTranslation()
  const { rig } = useStation()
  const { freqMHz, band } = useForm().fields
  const reading = useRigReading()
  const [tune] = useTask(async () => {
    await rig.tune(freqMHz)
    onTuned()
  })

  if (!reading || !freqMHz || !band || reading.freqMHz === freqMHz) return null
  return <Action mode='contained-tonal' icon='radio-handheld' label={t('entry.tuneRadio', { frequency: megahertz(freqMHz) })} onPress={tune} />
}
