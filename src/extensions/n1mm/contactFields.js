// A contact's fields, from the elements of an N1MM packet.

import { BANDS } from '../../data/bands'
import { bandAt } from '../../tools/bands'
import { cleanCallsign } from '../../tools/callsigns'
import { cleanGrid, isGrid } from '../../tools/grids'
import { splitMode } from '../../tools/modes'

const TENS_OF_HERTZ_IN_MHZ = 1e5
const GENERAL_LOG = 'DX'
const EXCHANGE = ['exchange1', 'prec', 'ck', 'zone', 'power', 'section', 'exch1', 'exch2', 'exch3', 'exch4']
// N1MM fills in a zone for every contact, but only here was it copied on the air.
const ZONE_CONTESTS = /^(CQWW|IARU)/

// Any other contest keeps N1MM's name for it, which ADIF allows.
const ADIF_CONTEST_IDS = new Map(Object.entries({
  ARRLDXCW: 'ARRL-DX-CW',
  ARRLDXSSB: 'ARRL-DX-SSB',
  CQ160CW: 'CQ-160-CW',
  CQ160SSB: 'CQ-160-SSB',
  CQWPXCW: 'CQ-WPX-CW',
  CQWPXRTTY: 'CQ-WPX-RTTY',
  CQWPXSSB: 'CQ-WPX-SSB',
  CQWWCW: 'CQ-WW-CW',
  CQWWRTTY: 'CQ-WW-RTTY',
  CQWWSSB: 'CQ-WW-SSB',
  FD: 'ARRL-FIELD-DAY',
  IARU: 'IARU-HF',
  NAQPCW: 'NAQP-CW',
  NAQPRTTY: 'NAQP-RTTY',
  NAQPSSB: 'NAQP-SSB',
  SSCW: 'ARRL-SS-CW',
  SSSSB: 'ARRL-SS-SSB'
}))

const positive = number => number > 0 && Number.isFinite(number) ? number : null
const serial = text => /^\d{1,9}$/.test(text) ? positive(Number(text)) : null

/**
 * `texts` are the elements that are not empty, by their names in lower case. A blank field is null where N1MM has the last word,
 * and left out where the operator may have added to the contact on the phone.
 */
export function contactFields (texts) {
  const additions = {
    myCall: texts.mycall && cleanCallsign(texts.mycall),
    name: texts.name,
    qth: texts.qth,
    gridsquare: isGrid(texts.gridsquare) && cleanGrid(texts.gridsquare),
    comment: texts.comment,
    propMode: texts.prop_mode,
    satName: texts.sat_name
  }
  return {
    ...frequencyFields(texts),
    ...splitMode(texts.mode?.toUpperCase() ?? null),
    rstSent: texts.snt ?? null,
    rstRcvd: texts.rcv ?? null,
    ...contestFields(texts),
    ...Object.fromEntries(Object.entries(additions).filter(([, value]) => value)),
    extraAdif: texts.operator ? { OPERATOR: cleanCallsign(texts.operator) } : {}
  }
}

function frequencyFields (texts) {
  const [sent, received] = [texts.txfreq, texts.rxfreq].map(text => positive(Number(text) / TENS_OF_HERTZ_IN_MHZ))
  const freqMHz = sent ?? received
  const freqRxMHz = received === freqMHz ? null : received
  return {
    freqMHz,
    band: (freqMHz ? bandAt(freqMHz) : namedBand(texts)) ?? null,
    freqRxMHz,
    bandRx: bandAt(freqRxMHz) ?? null
  }
}

/** N1MM names a band by about its lowest megahertz, with the PC's decimal sign. QARTest names it in metres. */
function namedBand ({ band: text = '', logger = '' }) {
  const number = positive(Number(text.replace(',', '.')))
  const isNamed = /qartest/i.test(logger)
    ? ({ band }) => band === `${number}m`
    : ({ lowMHz, highMHz }) => number && number >= Math.floor(lowMHz) && number <= highMHz
  return BANDS.find(isNamed)?.band
}

function contestFields (texts) {
  const { contestname: contest = GENERAL_LOG } = texts
  if (contest === GENERAL_LOG) return { contestId: null, stx: null, srx: null, stxString: null, srxString: null }

  const exchange = EXCHANGE.filter(name => name !== 'zone' || ZONE_CONTESTS.test(contest)).map(name => texts[name])
  return {
    contestId: ADIF_CONTEST_IDS.get(contest) ?? contest,
    stx: serial(texts.sntnr ?? texts.nr),
    srx: serial(texts.rcvnr),
    stxString: texts.sentexchange ?? null,
    srxString: exchange.filter(text => text && text !== '0').join(' ') || null
  }
}
