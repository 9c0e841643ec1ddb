// `npm run icons`: writes the phone projects' icons and launch colours from src/styles.

import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

import { launchChromium } from '../e2e/preview'
import { ICON_BACKGROUND, ICON_PATHS, ICON_STROKE_WIDTH, iconSvg } from '../src/styles/appIcon'
import { DARK_COLORS, LIGHT_COLORS } from '../src/styles/palettes'

const ANDROID = 'android/app/src/main/res'
const IOS = 'ios/HamLogbook/Images.xcassets'
const NOTICE = '<!-- Written by `npm run icons`. -->'
const STORE_ICON_SIZE = 1024

function write (path, content) {
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, content)
}

function writeAndroidColors (folder, colors) {
  const lines = Object.entries(colors).map(([name, color]) => `    <color name="${name}">${color}</color>`)
  write(`${ANDROID}/${folder}/colors.xml`, `${NOTICE}\n<resources>\n${lines.join('\n')}\n</resources>\n`)
}

function androidPath ({ d, fill, stroke }) {
  const paint = fill
    ? `android:fillColor="${fill}" android:fillType="evenOdd"`
    : `android:strokeColor="${stroke}" android:strokeWidth="${ICON_STROKE_WIDTH}" android:strokeLineCap="round"`
  return `    <path ${paint} android:pathData="${d}" />`
}

function writeIosAsset (name, contents) {
  write(`${IOS}/${name}/Contents.json`, `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`)
}

/** The App Store wants a square PNG with no alpha channel, which is what a screenshot is. */
async function storeIcon () {
  const browser = await launchChromium()
  const page = await browser.newPage({ viewport: { width: STORE_ICON_SIZE, height: STORE_ICON_SIZE } })
  await page.goto(`data:image/svg+xml,${encodeURIComponent(iconSvg({ cornerRadius: 0 }))}`)
  return page.screenshot().finally(() => browser.close())
}

writeAndroidColors('values', { icon_background: ICON_BACKGROUND, page: LIGHT_COLORS.background })
writeAndroidColors('values-night', { page: DARK_COLORS.background })
write(`${ANDROID}/drawable/icon_foreground.xml`, `${NOTICE}
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
${ICON_PATHS.map(androidPath).join('\n')}
</vector>
`)

write(`${IOS}/AppIcon.appiconset/icon.png`, await storeIcon())
writeIosAsset('AppIcon.appiconset', { images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: `${STORE_ICON_SIZE}x${STORE_ICON_SIZE}` }] })
write(`${IOS}/LaunchIcon.imageset/icon.svg`, `${iconSvg({ cornerRadius: 0 }).replace('<svg ', '<svg width="144" height="144" ')}\n`)
writeIosAsset('LaunchIcon.imageset', { images: [{ filename: 'icon.svg', idiom: 'universal' }] })

const [red, green, blue] = ICON_BACKGROUND.match(/\w\w/g).map(hex => `0x${hex.toUpperCase()}`)
writeIosAsset('LaunchBackground.colorset', { colors: [{ idiom: 'universal', color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } }] })
