// Between a contact and the text of its inputs, with the rules that tie one input to another.

import { bandAt } from './bands'
import { frequencyText } from './frequencies'
import { modeGroup, splitMode } from './modes'
import { messageOf } from './problem'
import { INPUT_RULES } from './qsoInputs'
import { DAY, HOUR, utcText } from './time'

const RST_MODES = ['RTTY', 'RTTYM', 'PSK', 'OLIVIA', 'CONTESTI', 'DOMINO', 'HELL', 'MT63', 'PKT', 'THOR', 'THRB', 'TOR', 'PAC', 'MFSK']
const DECIBEL_SUBMODES = /^(FT\d|FST4|JS8|Q65)/
const REPORT_OF_GROUP = { PHONE: '59', CW: '599', IMAGE: '595' }

/** The customary report: 59 by voice, 599 in Morse and the keyboard modes, and decibels in the weak-signal modes. */
export function defaultReport ({ mode, submode }) {
  const takesRst = RST_MODES.includes(mode) && !DECIBEL_SUBMODES.test(submode)
  return REPORT_OF_GROUP[modeGroup(mode)] ?? (takesRst ? '599' : '-10')
}

/** The text of the inputs for whichever fields the contact has. A field that is null gives an empty input. */
export function inputsOf ({ qsoDateTimeUtc, submode, ...qso }) {
  const values = {
    ...qso,
    mode: submode ?? qso.mode,
    freqMHz: qso.freqMHz && frequencyText(qso.freqMHz),
    freqRxMHz: qso.freqRxMHz && frequencyText(qso.freqRxMHz),
    date: qsoDateTimeUtc?.slice(0, 10),
    time: qsoDateTimeUtc?.slice(11, 19)
  }
  return Object.fromEntries(Object.keys(INPUT_RULES).filter(name => values[name] !== undefined).map(name => [name, String(values[name] ?? '')]))
}

// Each tie is a set of inputs that are read together. It turns their values into fields, or refuses one of them.
const TIES = [
  {
    inputs: ['call'],
    read: ({ call }, { refuse }) => call ? { call } : refuse('call', 'entry.needsCall')
  },
  {
    inputs: ['freqMHz', 'band'],
    read ({ freqMHz, band }, { refuse, warn }) {
      if (!freqMHz) return band ? { freqMHz: null, band } : refuse('freqMHz', 'entry.needsFrequency')
      if (!bandAt(freqMHz)) warn('freqMHz', 'entry.outsideBands')
      return { freqMHz, band: bandAt(freqMHz) ?? null }
    }
  },
  {
    inputs: ['mode'],
    read: ({ mode }, { refuse }) => mode ? splitMode(mode) : refuse('mode', 'entry.needsMode')
  },
  {
    inputs: ['date', 'time'],
    read ({ date, time }, { refuse, warn, now }) {
      if (date === null) return refuse('date', 'common.badDay')
      if (time === null) return refuse('time', 'entry.badTime')
      const on = millis => `${date ?? utcText(millis).slice(0, 10)}T${time ?? utcText(now).slice(11, 19)}Z`
      const isAhead = Date.parse(on(now)) > now + HOUR
      if (isAhead && date) warn('date', 'entry.inTheFuture')
      // 23:58, typed a few minutes after midnight, is yesterday's.
      return { qsoDateTimeUtc: on(isAhead ? now - DAY : now) }
    }
  },
  {
    inputs: ['freqRxMHz'],
    read: ({ freqRxMHz }) => freqRxMHz !== undefined && { freqRxMHz, bandRx: bandAt(freqRxMHz) ?? null }
  },
  {
    // LoTW refuses either without the other.
    inputs: ['propMode', 'satName'],
    read ({ propMode, satName }, { refuse }) {
      if (propMode === 'SAT' && !satName) return refuse('satName', 'entry.needsSatellite')
      return { propMode: satName ? 'SAT' : propMode, satName }
    }
  }
]

const TIED = TIES.flatMap(({ inputs }) => inputs)
const READINGS = [
  ...TIES,
  ...Object.keys(INPUT_RULES).filter(name => !TIED.includes(name)).map(name => ({ inputs: [name], read: values => values }))
]

/**
 * Reads a new contact. Returns `{ fields, errors, warnings }`, the last two as a message for each input at fault.
 * Where `inputs` has no text at all, the date and time are `now` and the reports are the mode's.
 */
export function readNewContact (inputs, now) {
  const { fields, ...notes } = read(READINGS, inputs, { now })
  const report = fields.mode && defaultReport(fields)
  return { fields: { rstSent: report, rstRcvd: report, ...fields }, ...notes }
}

/** Like `readNewContact`, but `fields` holds only what differs from `qso`. Whatever the operator left alone is neither checked nor tidied. */
export function readChanges (qso, inputs, now) {
  const before = inputsOf(qso)
  const isUntouched = name => inputs[name] === before[name]
  const valueAsStored = name => name in qso ? qso[name] : before[name]
  const { fields, ...notes } = read(READINGS.filter(reading => !reading.inputs.every(isUntouched)), inputs, {
    now,
    kept: Object.fromEntries(Object.keys(before).filter(isUntouched).map(name => [name, valueAsStored(name)]))
  })
  return { fields: Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== qso[name])), ...notes }
}

function read (readings, inputs, { now, kept = {} }) {
  const [fields, errors, warnings] = [{}, {}, {}]
  const refuse = (name, key) => { errors[name] = { key } }
  const warn = (name, key) => { warnings[name] = { key } }

  function valueOf (name) {
    if (name in kept) return kept[name]
    const text = inputs[name]?.trim()
    if (!text) return text === '' ? null : undefined
    try {
      return INPUT_RULES[name](text)
    } catch (problem) {
      errors[name] = messageOf(problem)
    }
  }

  for (const reading of readings) {
    const values = Object.fromEntries(reading.inputs.map(name => [name, valueOf(name)]))
    if (!reading.inputs.some(name => errors[name])) Object.assign(fields, reading.read(values, { refuse, warn, now }))
  }
  return { fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)), errors, warnings }
}
