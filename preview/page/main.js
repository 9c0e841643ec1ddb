// Runs the phone app's own entry point in a browser.

import roboto from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'
import robotoMedium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'
import robotoMono from '@expo-google-fonts/roboto-mono/400Regular/RobotoMono_400Regular.ttf'
import robotoMonoBold from '@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf'
import robotoSlab from '@expo-google-fonts/roboto-slab/600SemiBold/RobotoSlab_600SemiBold.ttf'
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { AppRegistry } from 'react-native'

import { name } from '../../app.json'
import '../../index'
import { callHost } from '../../src/device/host.web'
import { i18n } from '../../src/i18n'
import { FONTS } from '../../src/styles/fonts'

const FONT_FILES = {
  [FONTS.text]: roboto,
  [FONTS.strong]: robotoMedium,
  [FONTS.title]: robotoSlab,
  [FONTS.mono]: robotoMono,
  [FONTS.monoStrong]: robotoMonoBold,
  MaterialDesignIcons: icons
}

await Promise.all(Object.entries(FONT_FILES).map(async ([family, url]) => document.fonts.add(await new FontFace(family, `url(${url})`).load())))
AppRegistry.runApplication(name, { rootTag: document.getElementById('app') })

if (await callHost('build.isPractice')) document.getElementById('practice').textContent = i18n.t('common.practice')
