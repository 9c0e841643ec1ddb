// The fields that only some contacts need, each group behind a chip.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { useForm } from '../formContext'

import { ChoiceInput } from './ChoiceInput'
import { Input, InputRow } from './Input'
import { NO_SATELLITE, SatelliteInputs } from './SatelliteInputs'

const REFERENCE_EXAMPLES = { potaRef: 'US-1234', myPotaRef: 'US-1234', sotaRef: 'W1/HA-001', mySotaRef: 'W1/HA-001', wwffRef: 'KFF-1234', myWwffRef: 'KFF-1234' }

const SECTIONS = [
  { name: 'references', icon: 'pine-tree', inputs: Object.keys(REFERENCE_EXAMPLES), Inputs: ReferenceInputs },
  { name: 'contest', icon: 'trophy-outline', inputs: ['contestId', 'stx', 'srx', 'stxString', 'srxString'], Inputs: ContestInputs },
  { name: 'propagation', icon: 'waves', inputs: ['propMode'], Inputs: PropagationInput },
  { name: 'satellite', icon: 'satellite-variant', inputs: Object.keys(NO_SATELLITE), Inputs: SatelliteInputs }
]

/** A section starts open if it holds something, and opens by itself to show an error. */
export function Sections () {
  const styles = useStyles(stylesFor)
  const { text, errorOf } = useForm()
  const isFilled = section => section.inputs.some(name => text[name])
  const [opened, setOpened] = useState(() => SECTIONS.filter(isFilled))

  const hiddenErrors = SECTIONS.filter(section => !opened.includes(section) && section.inputs.some(errorOf))
  if (hiddenErrors.length > 0) setOpened([...opened, ...hiddenErrors])

  const toggle = section => setOpened(opened.includes(section) ? opened.filter(other => other !== section) : [...opened, section])

  return (
    <>
      <View style={styles.chips}>
        {SECTIONS.map(section => (
          <SectionChip key={section.name} section={section} isOpen={opened.includes(section)} isFilled={isFilled(section)} onPress={() => toggle(section)} />
        ))}
      </View>
      {SECTIONS.filter(section => opened.includes(section)).map(({ name, Inputs }) => <View key={name} style={styles.section}><Inputs /></View>)}
    </>
  )
}

function SectionChip ({ section, isOpen, isFilled, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, iconSize } = useTheme()
  const label = t(`entry.sections.${section.name}`)
  return (
    <TouchableRipple role='button' aria-label={label} aria-expanded={isOpen} borderless style={[styles.chip, isOpen && styles.openChip]} onPress={onPress}>
      <>
        <Icon source={isFilled ? 'check-circle' : section.icon} size={iconSize} color={isFilled ? colors.good : colors.primary} />
        <Text variant='labelMedium'>{label}</Text>
      </>
    </TouchableRipple>
  )
}

function ReferenceInputs () {
  return (
    <InputRow>
      {Object.entries(REFERENCE_EXAMPLES).map(([name, example]) => <Input key={name} name={name} kind='code' characters={10} placeholder={example} />)}
    </InputRow>
  )
}

function ContestInputs () {
  return (
    <InputRow>
      <Input name='stx' kind='integer' characters={10} />
      <Input name='srx' kind='integer' characters={10} />
      <Input name='stxString' kind='code' characters={10} />
      <Input name='srxString' kind='code' characters={10} />
      <Input name='contestId' kind='code' characters={24} placeholder='CQ-WW-SSB' />
    </InputRow>
  )
}

function PropagationInput () {
  const { t } = useTranslation()
  const { text, controls } = useForm()
  const choices = [['', t('entry.none')], ...Object.entries(t('entry.propagationModes', { returnObjects: true }))].map(([value, label]) => ({ value, label }))
  const choose = propMode => controls.set({ propMode, ...(propMode !== 'SAT' && text.satName && NO_SATELLITE) })
  return <InputRow><ChoiceInput name='propMode' value={text.propMode ?? ''} choices={choices} onChoose={choose} /></InputRow>
}

const stylesFor = ({ colors, space, touchSize }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space(0.75), marginTop: space(0.5) },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchSize,
    paddingHorizontal: space(0.75),
    paddingVertical: space(0.5),
    borderRadius: space(1),
    backgroundColor: colors.elevation.level2
  },
  openChip: { backgroundColor: colors.primaryContainer },
  section: { gap: space(1), paddingLeft: space(1.25), paddingBottom: space(0.5), borderLeftWidth: space(0.375), borderColor: colors.primaryContainer }
})
