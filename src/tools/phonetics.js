// Turns a dictated callsign into its characters: "kilo one alpha bravo" is K1AB.

import { SOUND_ALIKES, SPELLING_WORDS } from '../data/spokenSymbols'

import { isCallsign } from './callsigns'

const PREFIX_DIGIT_SUFFIX = /^\d?[A-Z]{1,2}\d{1,4}[A-Z][A-Z0-9]{0,4}$/
const LONGEST_JOINED_LETTERS = 3
const REPEATS = new Map([['double', 2], ['triple', 3]])

/** An engine offers several transcripts, best first. Returns `{ call, words }` for the one that needs least guessing, or undefined. */
export function callsignInSpeech (transcripts) {
  const readings = transcripts.map(words => ({ words, ...spell(words) })).filter(({ call }) => isWholeCallsign(call))
  const fewestGuesses = Math.min(...readings.map(({ guesses }) => guesses))
  const best = readings.find(({ guesses }) => guesses === fewestGuesses)
  return best && { call: best.call, words: best.words }
}

function isWholeCallsign (call) {
  return isCallsign(call) && call.split('/').some(part => PREFIX_DIGIT_SUFFIX.test(part))
}

function spell (transcript) {
  // An engine may write a lone digit as a time of day.
  const words = transcript.replace(/:00\b/g, '').replace(/é/gi, 'e').replace(/['’]s\b/g, '').match(/[a-z]+|\d+|\//gi) ?? []
  let [text, guesses, repeats] = ['', 0, 1]

  for (let index = 0; index < words.length; index++) {
    const phrase = SPELLING_WORDS.get(`${words[index]} ${words[index + 1]}`.toLowerCase())
    const word = words[phrase === undefined ? index : ++index]
    if (phrase === undefined && REPEATS.has(word.toLowerCase())) {
      repeats = REPEATS.get(word.toLowerCase())
      continue
    }
    const symbol = phrase ?? symbolOf(word)
    // Operators make up their own phonetics, and each stands for its first letter.
    if (symbol === undefined) guesses++
    text += (symbol ?? word[0].toUpperCase()).repeat(repeats)
    repeats = 1
  }
  return { call: tidied(text, transcript), guesses }
}

function symbolOf (word) {
  const isCapitals = word === word.toUpperCase()
  const known = SPELLING_WORDS.get(word.toLowerCase()) ?? (isCapitals ? undefined : SOUND_ALIKES.get(word.toLowerCase()))
  return known ?? (isCapitals || word.length <= LONGEST_JOINED_LETTERS ? word.toUpperCase() : undefined)
}

function tidied (text, transcript) {
  // "Stroke portable" is one stroke, and "portable four" is /4.
  const call = text.replace(/\/+/g, '/').replace(/\/P(\d)$/, '/$1')
  // A callsign has a digit, so where none was said, an "oh" after the first letter was a zero.
  const saidOhForZero = !/\d/.test(call) && /\boh?\b/i.test(transcript)
  return saidOhForZero ? call.replace(/^([A-Z]{1,2}?)O/, (_, prefix) => `${prefix}0`) : call
}
