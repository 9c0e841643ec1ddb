// Logging new contacts, one after another.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../store/hooks'
import { hasTyping, textOf, withGiven, withoutTyped } from '../../tools/qsoDraft'
import { inputsOf, readNewContact } from '../../tools/qsoForm'
import { detailsFor } from '../../tools/stationDetails'
import { utcText } from '../../tools/time'
import { Action } from '../../ui/Action'
import { BarAction } from '../../ui/BarAction'
import { utcClock } from '../../ui/formats'
import { Note } from '../../ui/Note'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'
import { RigLink } from '../components/RigLink'
import { useRadioDial } from '../components/useRadioDial'

import { LastLogged } from './components/LastLogged'
import { QsoForm } from './components/QsoForm'
import { SaveButtons } from './components/SaveButtons'
import { StationCard } from './components/StationCard'
import { formOf } from './formContext'
import { useFormControls } from './useFormControls'
import { useLeaving } from './useLeaving'
import { useLookup } from './useLookup'
import { useNewContacts } from './useNewContacts'
import { useNow } from './useNow'

export function NewQso ({ start }) {
  const { t } = useTranslation()
  const { clock } = useStation()
  const { ask, confirm, notify } = usePrompts()
  const { draft, setAside, desk, submit, clear, resume } = useNewContacts(start)
  const inputs = useFormControls(desk, saveAndNext)
  const { controls } = inputs
  const now = useNow()
  const reading = readNewContact(textOf(draft), now)

  const station = useLookup(textOf(draft).call)
  useRadioDial({
    // Through a satellite the radio shows the downlink, and the log wants the uplink.
    follows: !draft.keepsDial && !textOf(draft).satName,
    currentMode: draft.given.mode,
    take: dial => desk.changeDraft(current => withGiven(current, inputsOf(dial)))
  })

  const returnToLog = useLeaving(hasTyping(draft), async () => {
    const choices = ['discard', 'keep'].map(value => ({ value, label: t(`entry.leave.${value}`) }))
    const choice = await ask({ title: t('entry.leave.title'), text: t('entry.leave.newText'), choices })
    if (choice === 'discard') desk.changeDraft(left => ({ ...left, typed: {} }))
    return Boolean(choice)
  })

  /** What the form holds this instant, or undefined if it has errors, which then show. */
  function checked () {
    const { fields, errors } = readNewContact(textOf(desk.current().draft), clock.now())
    return controls.accepts(errors) ? fields : undefined
  }

  // True just after a save, so that the second tap of a double tap finds nothing to do.
  const isBetweenContacts = ({ draft, saving, hasLogged }) => (hasLogged || saving.length > 0) && !hasTyping(draft)

  function saveAndNext () {
    if (!isBetweenContacts(desk.current())) {
      const fields = checked()
      if (!fields) return
      submit(fields)
    }
    controls.focus.moveTo('call')
  }

  const [save, isSaving] = useTask(async () => {
    if (isBetweenContacts(desk.current())) return returnToLog()
    const fields = checked()
    if (!fields || !await submit(fields)) return
    if (!fields.band) notify(t('entry.savedWithoutBand', fields))
    returnToLog()
  })

  const [clearAfterAsking] = useTask(async () => {
    if (hasTyping(draft) && !await confirm({ title: t('entry.clearing.title'), text: t('entry.clearing.text'), label: t('entry.leave.discard') })) return
    await clear()
    controls.accepts({})
    controls.focus.moveTo('call')
  })

  const followClock = () => desk.changeDraft(current => withoutTyped(current, ['date', 'time']))
  const followRadio = () => desk.changeDraft(current => withoutTyped(withGiven(current, { freqMHz: textOf(current).freqMHz }), ['freqMHz']))

  const { qsoDateTimeUtc = utcText(now), rstSent, rstRcvd } = reading.fields
  // These only show what saving will supply. They are never part of the draft, so they cannot overwrite it.
  const supplied = { date: qsoDateTimeUtc.slice(0, 10), time: utcClock(qsoDateTimeUtc), rstSent, rstRcvd, ...detailsFor(textOf(draft), station.known ?? {}) }

  return (
    <QsoForm
      title={t('entry.newTitle')}
      form={formOf({ ...supplied, ...textOf(draft) }, reading, inputs)}
      actions={<BarAction icon='eraser' label={t('entry.clear')} onPress={clearAfterAsking} />}
      underCall={(
        <>
          {station.call ? <StationCard {...station} hintsNovelty /> : <LastLogged />}
          {draft.wasResumed && <Note tone='caution'>{t('entry.unfinished')}</Note>}
          {setAside.map((other, index) => (
            <Action key={index} icon='restore' label={t('entry.resume', { call: textOf(other).call || t('entry.unnamed') })} onPress={() => resume(other)} />
          ))}
        </>
      )}
      underDial={<RigLink freqMHz={reading.fields.freqMHz} onTuned={followRadio} />}
      underTime={('date' in draft.typed || 'time' in draft.typed) && <Action icon='clock-outline' label={t('entry.useNow')} onPress={followClock} />}
      buttons={<SaveButtons isSaving={isSaving} onSave={save} onSaveAndNext={saveAndNext} />}
    />
  )
}
