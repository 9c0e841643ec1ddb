// A screen's frame: the coloured app bar, and a body that stays clear of the keyboard and the phone's edges.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { Appbar, Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles/useStyles'

import { BarAction } from './BarAction'

/**
 * The body scrolls unless `scrolls` is false, as for a list or a map. `footer` stays above the keyboard.
 * A `home` screen has no back arrow, and leaves the bottom edge to the tab bar.
 */
export function Screen ({ title, actions, home = false, scrolls = true, padded = false, scrollRef, footer, children }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()
  const { left, right, bottom } = useSafeAreaInsets()

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <Appbar.Header style={styles.bar}>
        {!home && <BarAction icon='arrow-left' label={t('common.back')} onPress={navigation.goBack} />}
        <Text role='heading' variant='titleLarge' numberOfLines={1} adjustsFontSizeToFit style={[styles.title, home && styles.homeTitle]}>{title}</Text>
        {actions}
      </Appbar.Header>
      <View style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom: home ? 0 : bottom }]}>
        {scrolls
          ? <ScrollView ref={scrollRef} keyboardShouldPersistTaps='handled' contentContainerStyle={[styles.page, padded && styles.padded]}>{children}</ScrollView>
          : children}
        {footer}
      </View>
    </KeyboardAvoidingView>
  )
}

const stylesFor = ({ colors, fonts, fontScale, space, readingWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { backgroundColor: colors.bar },
  // The bar cannot wrap, so its title does not grow with the text.
  title: { flex: 1, color: colors.onBar, fontSize: fonts.titleLarge.fontSize * Math.min(1, 1 / fontScale) },
  homeTitle: { marginLeft: space(1.5) },
  page: { flexGrow: 1, width: '100%', maxWidth: readingWidth, alignSelf: 'center' },
  padded: { padding: space(2), gap: space(2) }
})
