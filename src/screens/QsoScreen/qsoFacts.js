// A contact's fields as titled groups of `{ label, value }`. Empty fields are left out.

import { megahertz, utcMoment, utcSecond } from '../../ui/formats'

const GROUPS = {
  contact: ['qsoDateTimeUtc', 'freqMHz', 'band', 'mode', 'submode', 'rstSent', 'rstRcvd', 'comment', 'notes'],
  theirs: ['name', 'qth', 'gridsquare', 'potaRef', 'sotaRef', 'wwffRef'],
  mine: ['myCall', 'myGrid', 'myPotaRef', 'mySotaRef', 'myWwffRef'],
  contest: ['contestId', 'stx', 'stxString', 'srx', 'srxString'],
  propagation: ['propMode', 'satName', 'satMode', 'freqRxMHz', 'bandRx']
}
const WORDS = ['name', 'qth', 'comment', 'notes']

const frequency = freqMHz => `${megahertz(freqMHz)} MHz`
const FORMATS = { qsoDateTimeUtc: utcSecond, freqMHz: frequency, freqRxMHz: frequency }

export function fieldFacts (qso, t) {
  return Object.entries(GROUPS).map(([group, fields]) => ({
    title: t(`log.detail.groups.${group}`),
    facts: fields.filter(field => qso[field] !== null).map(field => ({
      label: t([`log.fields.${field}`, `entry.inputs.${field}`]),
      value: (FORMATS[field] ?? String)(qso[field]),
      mono: !WORDS.includes(field)
    }))
  }))
}

export function adifFacts ({ extraAdif }, t) {
  return {
    title: t('log.detail.groups.adif'),
    facts: Object.keys(extraAdif).sort().map(name => ({ label: name, value: extraAdif[name] }))
  }
}

export function recordFacts ({ source, createdAt, updatedAt }, t) {
  return {
    title: t('log.detail.groups.record'),
    facts: [
      { label: t([`log.detail.sources.${source}`, 'log.detail.sources.other']), value: utcMoment(createdAt) },
      updatedAt !== createdAt && { label: t('log.detail.changed'), value: utcMoment(updatedAt) }
    ].filter(Boolean)
  }
}
