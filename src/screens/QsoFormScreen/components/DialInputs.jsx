// Frequency, band and mode.

import { useTranslation } from 'react-i18next'

import { BANDS } from '../../../data/bands'
import { bandAt } from '../../../tools/bands'
import { megahertz, readFrequency } from '../../../tools/frequencies'
import { useForm } from '../formContext'

import { ChoiceInput } from './ChoiceInput'
import { Input, InputRow } from './Input'

const BAND_CHOICES = BANDS.map(({ band, lowMHz, highMHz }) => ({ value: band, label: band, detail: `${lowMHz}–${highMHz} MHz` }))

/** `storedBand` shows until the frequency or the band is changed. */
export function DialInputs ({ storedBand }) {
  const { t } = useTranslation()
  const { text, fields, controls } = useForm()
  const { freqMHz, band = storedBand } = fields
  const wasConverted = freqMHz && freqMHz !== Number(text.freqMHz)

  const chooseBand = chosen => controls.set({ band: chosen, ...(bandAt(readFrequency(text.freqMHz ?? '')) !== chosen && { freqMHz: '' }) })

  return (
    <InputRow>
      <Input name='freqMHz' kind='decimal' characters={8} placeholder='MHz' hint={wasConverted ? t('entry.readAs', { frequency: megahertz(freqMHz) }) : undefined} />
      <ChoiceInput name='band' value={band} choices={BAND_CHOICES} characters={7} onChoose={chooseBand} />
      <Input name='mode' kind='code' characters={6} selectTextOnFocus />
    </InputRow>
  )
}
