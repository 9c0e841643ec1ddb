// The search field, and a chip for each filter.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Searchbar, useTheme } from 'react-native-paper'

import { useBandsAndModesQuery } from '../../../store/log'
import { useStyles } from '../../../styles/useStyles'
import { Chip } from '../../../ui/Chip'
import { ChoiceDialog } from '../../../ui/ChoiceDialog'
import { DatesDialog, datesInWords } from '../../components/DatesDialog'

export function FilterBar ({ filter: { typed, type, selection, change } }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { dark, fontScale } = useTheme()
  const { data: { bands = [], modes = [] } = {} } = useBandsAndModesQuery()
  const [opened, setOpened] = useState()
  const close = () => setOpened(undefined)

  function chip (name, value) {
    const title = t(`log.filter.${name}`)
    return <Chip icon='menu-down' label={value || title} aria-label={value ? `${title}, ${value}` : title} chosen={Boolean(value)} onPress={() => setOpened(name)} />
  }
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
          placeholder={t(fontScale > 1.3 ? 'log.filter.search' : 'log.filter.searchHint')}
          searchAccessibilityLabel={t('log.filter.search')}
          clearAccessibilityLabel={t('log.filter.clearSearch')}
          icon='magnify'
          clearIcon='close'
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

const stylesFor = ({ colors, space, touchSize }) => ({
  searchStrip: { paddingHorizontal: space(2), paddingBottom: space(1), backgroundColor: colors.bar },
  search: { borderRadius: space(1), backgroundColor: colors.background },
  searchText: { minHeight: touchSize, minWidth: 0, paddingLeft: 0 },
  chips: { gap: space(1), paddingHorizontal: space(2) }
})
