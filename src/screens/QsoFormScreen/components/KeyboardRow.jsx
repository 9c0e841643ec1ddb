// The row above the keyboard: modes while the mode is being typed, and digits otherwise.

import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { distinct } from '../../../tools/lists'
import { modesStartingWith } from '../../../tools/qsoInputs'
import { Action } from '../../../ui/Action'
import { DigitRow } from '../../../ui/DigitRow'
import { useForm } from '../formContext'

const COMMON_MODES = ['SSB', 'CW', 'FT8', 'FT4', 'FM', 'AM', 'RTTY', 'PSK31', 'JS8', 'DMR']
const MOST_MODES = 10

export function KeyboardRow () {
  const styles = useStyles(stylesFor)
  const { text, focused, controls } = useForm()
  if (focused !== 'mode') return <DigitRow onKey={key => controls.insert(focused, key, text[focused])} />

  const matches = text.mode ? modesStartingWith(text.mode) : []
  const offered = matches.length === 0 || matches.includes(text.mode)
    ? COMMON_MODES
    : distinct([...COMMON_MODES.filter(mode => matches.includes(mode)), ...matches]).slice(0, MOST_MODES)

  function choose (mode) {
    controls.set({ mode })
    controls.focus.moveTo('call')
  }

  return (
    <ScrollView horizontal keyboardShouldPersistTaps='always' showsHorizontalScrollIndicator={false} style={styles.row}>
      {offered.map(mode => <Action key={mode} label={mode} onPress={() => choose(mode)} />)}
    </ScrollView>
  )
}

const stylesFor = ({ colors }) => ({
  row: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.secondaryContainer }
})
