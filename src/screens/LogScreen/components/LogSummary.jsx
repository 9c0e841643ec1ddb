// How many contacts the list holds, and what can be done with them all.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, Text } from 'react-native-paper'

import { useQsoCountQuery } from '../../../store/log'
import { useStyles } from '../../../styles/useStyles'

export function LogSummary ({ filter: { selection, narrows, clear }, onSelect, onExport }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { data: listed } = useQsoCountQuery(selection)
  const { data: held = 0 } = useQsoCountQuery({ held: true })
  const button = (icon, label, onPress) => <IconButton icon={icon} aria-label={label} style={styles.button} onPress={onPress} />

  return (
    <View style={styles.summary}>
      <Text variant='titleSmall' style={styles.count}>
        {listed !== undefined && (narrows ? t('log.found', { count: listed }) : t('common.contacts', { count: listed - held }))}
      </Text>
      {narrows && button('filter-off-outline', t('log.filter.clear'), clear)}
      {button('checkbox-multiple-marked-outline', t('log.picking.start'), onSelect)}
      {button('export-variant', t('log.exportListed'), onExport)}
    </View>
  )
}

const stylesFor = ({ space, touchSize }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: space(2), paddingRight: space(0.5) },
  count: { flex: 1 },
  button: { width: touchSize, height: touchSize, margin: 0 }
})
