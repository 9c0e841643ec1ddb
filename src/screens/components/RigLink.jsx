// What a form says about the radio: that it was lost, or that it can be tuned to the frequency that was typed.

import { useTranslation } from 'react-i18next'

import { inWords } from '../../i18n'
import { useStation } from '../../store/hooks'
import { useRigStatusQuery } from '../../store/rig'
import { bandAt } from '../../tools/bands'
import { Action } from '../../ui/Action'
import { megahertz } from '../../ui/formats'
import { Note } from '../../ui/Note'
import { useTask } from '../../ui/useTask'

// A search that failed belongs on the rig's own screen. These two mean that the form no longer follows the dial.
const INTERRUPTIONS = ['field.rig.lost', 'field.rig.silent']

export function RigLink ({ freqMHz, onTuned }) {
  const { t } = useTranslation()
  const { rig } = useStation()
  const { data: { reading, problem } = {} } = useRigStatusQuery()
  const [tune, isTuning] = useTask(() => rig.tune(freqMHz).then(onTuned))

  if (INTERRUPTIONS.includes(problem?.key)) return <Note tone='caution' icon='bluetooth-off'>{inWords(problem)}</Note>
  if (!reading || !bandAt(freqMHz) || freqMHz === reading.freqMHz) return null
  return <Action mode='outlined' icon='bluetooth' label={t('entry.tuneRadio', { frequency: megahertz(freqMHz) })} loading={isTuning} onPress={tune} />
}
