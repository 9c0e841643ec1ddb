// Kenwood's text CAT, which Elecraft speaks too.

import { bytesOfText, textOfBytes } from '../../tools/text'

import { createFramer } from './frames'

// On an Elecraft 6 and 9 mean any data mode.
export const ELECRAFT_MODES = { 1: 'LSB', 2: 'USB', 3: 'CW', 4: 'FM', 5: 'AM', 7: 'CW' }
export const KENWOOD_MODES = { ...ELECRAFT_MODES, 6: 'RTTY', 9: 'RTTY' }

export function createCat (modes) {
  const framesIn = createFramer(';'.charCodeAt(0))

  function answerIn (bytes) {
    const [, frequency, mode, refusal] = textOfBytes(bytes).match(/FA(\d{11})$|MD(\w)$|^([?EO])$/) ?? []
    if (frequency) return { hertz: Number(frequency) }
    if (mode) return { modeName: modes[mode] ?? null }
    return refusal && { refused: true }
  }

  return {
    frequencyQuestion: bytesOfText('FA;'),
    modeQuestions: () => [bytesOfText('MD;')],
    tuning: hertz => bytesOfText(`FA${String(hertz).padStart(11, '0')};`),
    answersIn: bytes => framesIn(bytes).map(answerIn).filter(Boolean)
  }
}
