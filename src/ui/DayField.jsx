// A UTC date, typed as digits. The dashes put themselves in, so the plain number pad is enough.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isDay } from '../tools/time'

import { Field } from './Field'

const DAY_LENGTH = 'YYYY-MM-DD'.length

/** `value` is the text so far: check it with `isDay` before use. A bad date says so by itself. */
export function DayField ({ value = '', onChange, onFocus, error, ...props }) {
  const { t } = useTranslation()
  const [typing, setTyping] = useState(false)
  const finished = typing ? value.length === DAY_LENGTH : value !== ''
  return (
    <Field
      kind='integer'
      placeholder={t('common.dayPattern')}
      value={value}
      error={error ?? (finished && !isDay(value) ? t('common.badDay') : undefined)}
      onChange={text => onChange(dashed(text))}
      onFocus={() => {
        setTyping(true)
        onFocus?.()
      }}
      onBlur={() => setTyping(false)}
      {...props}
    />
  )
}

function dashed (text) {
  const digits = text.replace(/\D/g, '')
  return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)].filter(Boolean).join('-')
}
