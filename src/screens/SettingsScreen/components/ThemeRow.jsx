// Light, dark, or as the phone has it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSetting } from '../../../store/hooks'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { Row } from '../../../ui/Row'

const THEMES = ['system', 'light', 'dark']

export function ThemeRow () {
  const { t } = useTranslation()
  const [theme, setTheme] = useSetting('theme')
  const [choosing, setChoosing] = useState(false)
  const title = t('settings.theme')
  const choices = THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))
  return (
    <>
      <Row icon='theme-light-dark' title={title} value={t(`settings.themes.${theme}`)} onPress={() => setChoosing(true)} />
      {choosing && <ChoiceDialog title={title} choices={choices} chosen={theme} onChoose={setTheme} onDismiss={() => setChoosing(false)} />}
    </>
  )
}
