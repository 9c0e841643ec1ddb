// The operator's own grid, with a button that takes it from the phone's position.

import { useTranslation } from 'react-i18next'
import { TextInput } from 'react-native-paper'

import { readPosition } from '../device/position'
import { gridAt } from '../tools/grids'

import { Field } from './Field'
import { useTask } from './useTask'

/** Takes a Field's props. */
export function MyGridField (props) {
  const { t } = useTranslation()
  const [locate, locating] = useTask(async () => props.onChange(gridAt(await readPosition())))
  const button = <TextInput.Icon icon='crosshairs-gps' aria-label={t('entry.position.use')} loading={locating} forceTextInputFocus={false} onPress={locate} />
  return <Field kind='grid' right={button} {...props} />
}
