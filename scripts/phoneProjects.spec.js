import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { XMLParser, XMLValidator } from 'fast-xml-parser'

import { version } from '../package.json'
import { PRODUCT } from '../src/data/product'
import { scratchFolder } from '../src/mocks/testStation'
import { FONTS } from '../src/styles/fonts'

const INFO_PLIST = 'ios/HamLogbook/Info.plist'
const MANIFEST = 'android/app/src/main/AndroidManifest.xml'

const text = path => readFileSync(path, 'utf8')
const filesUnder = (folder, pattern) => readdirSync(folder, { recursive: true }).filter(name => pattern.test(name)).map(name => join(folder, name))

it('gives both phones each typeface under the name that it has inside', () => {
  const folder = scratchFolder()
  execFileSync(process.execPath, ['scripts/copyFonts.mjs', folder])

  for (const name of Object.values(FONTS)) {
    const asInNameTable = Buffer.from(name, 'utf16le').swap16()
    expect([name, readFileSync(join(folder, `${name}.ttf`)).includes(asInNameTable)]).toEqual([name, true])
    expect(text(INFO_PLIST)).toContain(`<string>${name}.ttf</string>`)
  }
})

it('declares each Android permission that the app asks for', () => {
  const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(text(MANIFEST))
  const declared = manifest['uses-permission'].filter(entry => !entry['tools:node']).map(entry => entry['android:name'].split('.').at(-1))
  const asked = filesUnder('src/device', /\.js$/).flatMap(file => text(file).match(/\b(BLUETOOTH_[A-Z]+|ACCESS_[A-Z]+_LOCATION|RECORD_AUDIO)\b/g) ?? [])

  expect(asked).toContain('RECORD_AUDIO')
  expect(declared).toEqual(expect.arrayContaining(asked))
})

it('has well-formed XML throughout both projects', () => {
  const files = [...filesUnder('android/app/src', /\.xml$/), ...filesUnder('ios/HamLogbook', /\.(plist|xcprivacy|svg)$/)]

  expect(files).toEqual(expect.arrayContaining([MANIFEST, INFO_PLIST]))
  expect(files.filter(file => XMLValidator.validate(text(file)) !== true)).toEqual([])
})

it('gives the same version everywhere', () => {
  const onIos = text('ios/HamLogbook.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = )[\d.]+/g)

  expect([PRODUCT.version, ...onIos]).toEqual([version, version, version])
})
