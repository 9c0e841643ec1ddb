// The date filter: a common span with one tap, or any two UTC days.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { DAY, isDay, utcText } from '../../tools/time'
import { Action, ActionRow } from '../../ui/Action'
import { DayField } from '../../ui/DayField'
import { shortDay } from '../../ui/formats'
import { Modal } from '../../ui/Modal'

const ANY_DATE = { from: undefined, to: undefined }

export function datesInWords ({ from, to }, t) {
  if (from && to) return from === to ? shortDay(from) : `${shortDay(from)} – ${shortDay(to)}`
  if (from) return t('log.filter.since', { day: shortDay(from) })
  return to && t('log.filter.until', { day: shortDay(to) })
}

function commonSpans (now) {
  const daysAgo = days => utcText(now - days * DAY).slice(0, 10)
  return {
    today: { from: daysAgo(0), to: daysAgo(0) },
    yesterday: { from: daysAgo(1), to: daysAgo(1) },
    week: { from: daysAgo(6) },
    year: { from: `${daysAgo(0).slice(0, 4)}-01-01` }
  }
}

export function DatesDialog ({ dates, onChoose, onDismiss }) {
  const { t } = useTranslation()
  const { clock } = useStation()
  const [from, setFrom] = useState(dates.from)
  const [to, setTo] = useState(dates.to)
  const reversed = isDay(from) && isDay(to) && to < from
  const usable = !reversed && [from, to].every(day => !day || isDay(day))

  function choose (span) {
    onDismiss()
    onChoose({ ...ANY_DATE, ...span })
  }
  const actions = (
    <>
      <Action label={t('log.filter.any.dates')} onPress={() => choose(ANY_DATE)} />
      <Action label={t('log.filter.apply')} disabled={!usable} onPress={() => choose({ from, to })} />
    </>
  )

  return (
    <Modal title={t('log.filter.datesTitle')} actions={actions} onDismiss={onDismiss}>
      <ActionRow>
        {Object.entries(commonSpans(clock.now())).map(([name, span]) => (
          <Action key={name} mode='outlined' label={t(`log.filter.spans.${name}`)} onPress={() => choose(span)} />
        ))}
      </ActionRow>
      <DayField label={t('log.filter.from')} value={from} onChange={setFrom} />
      <DayField label={t('log.filter.to')} value={to} error={reversed ? t('log.filter.reversed') : undefined} onChange={setTo} />
    </Modal>
  )
}
