// Saves a contact, asking first if it looks like one that is already in the log.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { modeLabel } from '../../tools/modes'
import { utcClock } from '../../ui/formats'
import { usePrompts } from '../../ui/Prompts'

const TOLD_APART_BY = ['call', 'qsoDateTimeUtc', 'band', 'mode', 'submode']

/** Returns `save (fields)` for a new contact, or `save (changes, original)`. It resolves to false if the operator backs out. */
export function useSaveContact () {
  const { t } = useTranslation()
  const { entry, logbook } = useStation()
  const { confirm } = usePrompts()

  const confirmRepeat = twin => confirm({
    title: t('entry.duplicate.title'),
    text: t('entry.duplicate.text', { call: twin.call, dial: [twin.band, modeLabel(twin)].filter(Boolean).join(' '), time: utcClock(twin.qsoDateTimeUtc) }),
    label: t('entry.duplicate.confirm')
  })

  return async function save (fields, original) {
    const twin = TOLD_APART_BY.some(name => name in fields) && await entry.duplicateOf({ ...original, ...fields })
    if (twin && !await confirmRepeat(twin)) return false
    await (original ? logbook.edit(original.id, fields) : entry.save(fields))
    return true
  }
}
