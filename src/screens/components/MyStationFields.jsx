// My station's callsign and grid, as the first run and Settings both ask for them.

import { useTranslation } from 'react-i18next'

import { useSetting, useStation } from '../../store/hooks'
import { Field } from '../../ui/Field'
import { MyGridField } from '../../ui/MyGridField'
import { usePrompts } from '../../ui/Prompts'
import { useTask } from '../../ui/useTask'

import { useStationFields } from './useStationFields'

const WITHOUT_MY_CALL = { withoutMyCall: true }

/** Returns `{ form, save }`: `form` is for `MyStationFields`. Saving offers to fill in the contacts that have no own callsign. */
export function useMyStation (onSaved) {
  const { t } = useTranslation()
  const { logbook } = useStation()
  const { confirm, notify } = usePrompts()
  const [myCall, setMyCall] = useSetting('myCall')
  const [myGrid, setMyGrid] = useSetting('myGrid')
  const form = useStationFields({ myCall, myGrid })

  async function offerToFill (call) {
    const count = await logbook.count(WITHOUT_MY_CALL)
    const question = { title: t('settings.station.fillTitle'), text: t('settings.station.fillText', { count, call }), label: t('settings.station.fill') }
    if (count > 0 && await confirm(question)) notify(t('log.bulk.done', { count: await logbook.editAll(WITHOUT_MY_CALL, { myCall: call }) }))
  }

  const [save] = useTask(async () => {
    const station = form.read(['myCall', 'myGrid'])
    if (!station) return
    setMyCall(station.myCall ?? '')
    setMyGrid(station.myGrid ?? '')
    onSaved()
    if (station.myCall) await offerToFill(station.myCall)
  })
  return { form, save }
}

export function MyStationFields ({ form: { fieldProps } }) {
  const { t } = useTranslation()
  return (
    <>
      <Field hint={t('settings.station.callHint')} {...fieldProps('myCall')} />
      <MyGridField hint={t('settings.station.gridHint')} {...fieldProps('myGrid')} />
    </>
  )
}
