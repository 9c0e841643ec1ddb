// `node scripts/copyFonts.mjs FOLDER`: both phone builds call this. Android finds a typeface by its file's name, so each takes its PostScript name.

import { copyFileSync, mkdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename, join } from 'node:path'

const FILES = [
  'roboto/400Regular/Roboto_400Regular.ttf',
  'roboto/500Medium/Roboto_500Medium.ttf',
  'roboto-mono/400Regular/RobotoMono_400Regular.ttf',
  'roboto-mono/700Bold/RobotoMono_700Bold.ttf',
  'roboto-slab/600SemiBold/RobotoSlab_600SemiBold.ttf'
]

const [folder] = process.argv.slice(2)
const { resolve } = createRequire(import.meta.url)

mkdirSync(folder, { recursive: true })
for (const file of FILES) copyFileSync(resolve(`@expo-google-fonts/${file}`), join(folder, basename(file).replace(/_\d+/, '-')))
