// A satellite contact's details, typed or filled from the list.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { SATELLITES } from '../../../data/satellites'
import { inputsOf } from '../../../tools/qsoForm'
import { Action, ActionRow } from '../../../ui/Action'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { useForm } from '../formContext'

import { Input, InputRow } from './Input'

export const NO_SATELLITE = { satName: '', satMode: '', freqRxMHz: '' }

const LINKS = [...SATELLITES.filter(({ reentered }) => !reentered), ...SATELLITES.filter(({ reentered }) => reentered)]
  .flatMap(({ links, ...satellite }) => links.map(link => ({ ...satellite, ...link })))

export function SatelliteInputs () {
  const { t } = useTranslation()
  const { text, controls } = useForm()
  const [choosing, setChoosing] = useState(false)

  function choose (index) {
    const { name, satMode, uplinkMHz, uplinkMode, downlinkMHz } = LINKS[index]
    controls.set(inputsOf({ satName: name, satMode, propMode: 'SAT', freqMHz: uplinkMHz, freqRxMHz: downlinkMHz, mode: uplinkMode }))
  }

  function open () {
    Keyboard.dismiss()
    setChoosing(true)
  }

  const choiceOf = (link, index) => ({
    value: index,
    label: link.aliases.length > 0 ? `${link.name} (${link.aliases[0]})` : link.name,
    detail: t(link.reentered ? 'entry.satellite.formerLink' : 'entry.satellite.link', link)
  })

  return (
    <>
      <ActionRow>
        <Action mode='outlined' icon='satellite-variant' label={t('entry.satellite.choose')} onPress={open} />
        {Boolean(text.satName) && <Action label={t('entry.satellite.remove')} onPress={() => controls.set({ ...NO_SATELLITE, propMode: '' })} />}
      </ActionRow>
      <InputRow>
        <Input name='satName' kind='code' characters={24} />
        <Input name='satMode' kind='code' characters={8} placeholder='V/U' />
        <Input name='freqRxMHz' kind='decimal' placeholder='MHz' />
      </InputRow>
      {choosing && (
        <ChoiceDialog
          title={t('entry.satellite.choose')}
          choices={LINKS.map(choiceOf)}
          chosen={LINKS.findIndex(({ name, satMode }) => name === text.satName && satMode === text.satMode)}
          onChoose={choose}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </>
  )
}
