// Icom's CI-V. Frames are handled as hexadecimal text, in which their BCD digits read as they are.

import { fromHex, toHex } from '@exodus/bytes/hex.js'

import { createFramer } from './frames'

const OWN_ADDRESS = 'e0'
const COMMANDS = { readFrequency: '03', readMode: '04', readModeAndDataFlag: '2600', setFrequency: '05' }
const MODES = { '00': 'LSB', '01': 'USB', '02': 'AM', '03': 'CW', '04': 'RTTY', '05': 'FM', '06': 'FM', '07': 'CW', '08': 'RTTY', 17: 'DSTAR' }

const pairsReversed = digits => digits.match(/../g).reverse().join('')

/** 00 is everyone's address, and E0 upwards belong to controllers and to framing. */
export function isCivAddress (text) {
  return /^[0-9a-d][0-9a-f]$/i.test(text) && text !== '00'
}

export function createCiv (address) {
  const framesIn = createFramer(0xfd)
  const frame = body => fromHex(`fefe${address}${OWN_ADDRESS}${body}fd`)
  // Leaves out the echo of our own frames, and other radios on the same wire.
  const fromRadio = new RegExp(`^(?:..)*fefe(?:${OWN_ADDRESS}|00)${address}(.+)$`, 'i')
  let hasDataFlag = false

  function answerIn (bytes) {
    const [, body = ''] = toHex(bytes).match(fromRadio) ?? []
    if (body === 'fa') return { refused: true }

    const [, frequency] = body.match(/^0[03]((?:\d\d){4,6})$/) ?? []
    if (frequency) return { hertz: Number(pairsReversed(frequency)) }

    const [, flaggedMode, dataFlag] = body.match(/^2600(\d\d)(\d\d)(\d\d)?$/) ?? []
    if (flaggedMode) {
      hasDataFlag = true
      return { modeName: (dataFlag === '00' && MODES[flaggedMode]) || null }
    }

    // The plain answer calls USB-D "USB", so it counts only for radios that have no better one.
    const [, mode] = body.match(/^0[14](\d\d)(\d\d)?$/) ?? []
    return mode && !hasDataFlag ? { modeName: MODES[mode] ?? null } : undefined
  }

  return {
    frequencyQuestion: frame(COMMANDS.readFrequency),
    * modeQuestions () {
      yield frame(COMMANDS.readModeAndDataFlag)
      if (!hasDataFlag) yield frame(COMMANDS.readMode)
    },
    tuning: hertz => frame(COMMANDS.setFrequency + pairsReversed(String(hertz).padStart(hertz < 1e10 ? 10 : 12, '0'))),
    answersIn: bytes => framesIn(bytes).map(answerIn).filter(Boolean)
  }
}
