// The search field, and a chip for each filter.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Chip, Searchbar, useTheme } from 'react-native-paper'

import { useBandsAndModesQuery } from '../../../store/log'
import { useStyles } from '../../../styles/useStyles'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'

import { DatesDialog, datesInWords } from './DatesDialog'

export function FilterBar ({ filter: { typed, type, selection, change } }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { dark } = useTheme()
  const { data: { bands = [], modes = [] } = {} } = useBandsAndModesQuery()
  const [opened, setOpened] = useState()
  const close = () => setOpened(undefined)

  const chip = (name, value) => <FilterChip name={t(`log.filter.${name}`)} value={value} onPress={() => setOpened(name)} />
  const choiceDialog = (name, values) => opened === name && (
    <ChoiceDialog
      title={t(`log.filter.${name}`)}
      choices={[{ value: undefined, label: t(`log.filter.any.${name}`) }, ...values.map(value => ({ value, label: value }))]}
      chosen={selection[name]}
      onChoose={value => change({ [name]: value })}
      onDismiss={close}
    />
  )

  return (
    <View>
      <View style={styles.searchStrip}>
        <Searchbar
          aria-label={t('log.filter.search')}
          placeholder={t('log.filter.searchHint')}
          searchAccessibilityLabel={t('log.filter.search')}
          clearAccessibilityLabel={t('log.filter.clearSearch')}
          value={typed}
          onChangeText={type}
          autoCapitalize='characters'
          autoCorrect={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={styles.search}
          inputStyle={styles.searchText}
        />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.chips}>
        {chip('band', selection.band)}
        {chip('mode', selection.mode)}
        {chip('dates', datesInWords(selection, t))}
      </ScrollView>
      {choiceDialog('band', bands)}
      {choiceDialog('mode', modes)}
      {opened === 'dates' && <DatesDialog dates={selection} onChoose={change} onDismiss={close} />}
    </View>
  )
}

function FilterChip ({ name, value, onPress }) {
  const { space } = useTheme()
  return (
    <Chip mode={value ? 'flat' : 'outlined'} icon={value ? 'check' : 'menu-down'} accessibilityLabel={value ? `${name}, ${value}` : name} hitSlop={space(1)} onPress={onPress}>
      {value || name}
    </Chip>
  )
}

const stylesFor = ({ colors, space, touchSize }) => ({
  searchStrip: { paddingHorizontal: space(2), paddingBottom: space(1.5), backgroundColor: colors.bar },
  search: { borderRadius: space(1), backgroundColor: colors.background },
  searchText: { minHeight: touchSize, minWidth: 0, paddingLeft: 0 },
  chips: { gap: space(1), paddingHorizontal: space(2), paddingVertical: space(1) }
})
