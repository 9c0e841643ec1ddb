// Every string that the operator reads, one file an area.

import i18next from 'i18next'

import { common } from './en/common'
import { entry } from './en/entry'
import { explore } from './en/explore'
import { exporting, exportTargets } from './en/exporting'
import { field } from './en/field'
import { files } from './en/files'
import { log } from './en/log'
import { lookup } from './en/lookup'
import { lotw } from './en/lotw'
import { serviceCards } from './en/serviceCards'
import { services } from './en/services'
import { settings } from './en/settings'
import { sync } from './en/sync'
import { tips } from './en/tips'

const en = {
  common,
  entry,
  explore,
  exporting,
  field,
  files,
  log,
  lookup,
  lotw,
  serviceCards,
  settings,
  sync,
  tips,
  services: { ...services, ...exportTargets }
}

export const i18n = i18next.createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false
})
i18n.init()

/** Puts a `{ key, values }` from the station into words. */
export function inWords ({ key, values }) {
  return i18n.t(key, { count: values?.count, replace: values })
}
