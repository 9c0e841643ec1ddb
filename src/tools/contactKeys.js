// A contact's key: the fields by which one is told from another.

import { modesAgree } from './modes'
import { KEY_FIELDS } from './qsoFields'

export function keyOf ({ myCall, call, qsoDateTimeUtc, band, mode, submode }) {
  return { myCall: myCall || null, call, qsoDateTimeUtc, band: band || null, mode: mode || null, submode: submode || null }
}

export function sameKey (one, other) {
  return KEY_FIELDS.every(field => (one[field] || null) === (other[field] || null))
}

/** Whether two keys of the same call, close in time, can be one contact. */
export function keysAgree (one, other) {
  return one.band === other.band && modesAgree(one, other) && (!one.myCall || !other.myCall || one.myCall === other.myCall)
}

export function secondsApart (one, other) {
  return Math.abs(Date.parse(one.qsoDateTimeUtc) - Date.parse(other.qsoDateTimeUtc)) / 1000
}
