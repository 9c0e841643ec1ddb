// The first run: asks for a callsign and a grid, and can be skipped.

import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { PRODUCT } from '../../data/product'
import { useStyles } from '../../styles/useStyles'
import { Action } from '../../ui/Action'
import { ActionBar } from '../../ui/ActionBar'
import { AppIcon } from '../../ui/AppIcon'
import { Note } from '../../ui/Note'
import { Screen } from '../../ui/Screen'
import { MyStationFields, useMyStation } from '../components/MyStationFields'

export function WelcomeScreen ({ onDone }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { form, save } = useMyStation(onDone)
  const footer = (
    <SafeAreaView edges={['bottom']} style={styles.footer}>
      <ActionBar>
        <Action label={t('settings.welcome.skip')} onPress={onDone} />
        <Action mode='contained' label={t('settings.welcome.start')} onPress={save} />
      </ActionBar>
    </SafeAreaView>
  )

  return (
    <Screen home padded title={PRODUCT.name} footer={footer}>
      <AppIcon />
      <Text role='heading' variant='headlineSmall' style={styles.centred}>{t('settings.welcome.title')}</Text>
      <Text variant='bodyLarge' style={styles.centred}>{t('settings.welcome.text')}</Text>
      <MyStationFields form={form} />
      <Note icon='lock-outline'>{t('settings.privacy')}</Note>
    </Screen>
  )
}

const stylesFor = ({ colors }) => ({
  centred: { textAlign: 'center' },
  footer: { backgroundColor: colors.elevation.level1 }
})
