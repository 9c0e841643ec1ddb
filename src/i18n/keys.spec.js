import { readdirSync, readFileSync } from 'node:fs'

import { i18n } from './index'

const AREAS = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|')
const LITERAL_KEY = new RegExp(`'((?:${AREAS})\\.[\\w.-]+)'`, 'g')
const FILE_HOST_OR_PREFIX = /\.(json|adi|csv|txt|com|org|gov|)$/

function keysNamedIn (folder) {
  return readdirSync(folder, { recursive: true })
    .filter(file => /\.jsx?$/.test(file) && !/\.spec\.|^mocks|^device/.test(file))
    .flatMap(file => Array.from(readFileSync(`${folder}/${file}`, 'utf8').matchAll(LITERAL_KEY), ([, key]) => key))
    .filter(key => !FILE_HOST_OR_PREFIX.test(key))
}

it('has words for every message key that the code spells out', () => {
  const keys = keysNamedIn('src')

  expect(keys).toContain('common.cancel')
  expect(keys.filter(key => !i18n.exists(key) && !i18n.exists(key, { count: 2 }))).toEqual([])
})
