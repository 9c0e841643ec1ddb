// Dictation through @react-native-voice/voice. Our patch of it recognises on the phone only: no audio is kept or sent.

import Voice from '@react-native-voice/voice'
import { PermissionsAndroid, Platform } from 'react-native'

import { Problem } from '../tools/problem'
import { SECOND } from '../tools/time'

// The phonetic alphabet is English everywhere.
const LOCALE = 'en-US'
const FIRST_WORD_WAIT_MS = 8 * SECOND
// iOS listens until it is stopped.
const CLOSING_PAUSE_MS = 2 * SECOND

const DENIED = 'field.rover.microphoneDenied'
const NOT_ON_DEVICE = 'field.rover.notOnDevice'
const FAILED = 'field.rover.speechFailed'

// An error's message begins with the system's number for it: SpeechRecognizer's on Android, and kAFAssistantErrorDomain's or kLSRErrorDomain's on iOS.
const SILENCE = /^(6|7|203|1110)\//
const KEYS_OF_ERRORS = [[/^9\/|denied|restricted/, DENIED], [/^(12|13|102|201)\/|on-device/, NOT_ON_DEVICE]]

const problemOf = ({ message }) => new Problem(KEYS_OF_ERRORS.find(([pattern]) => pattern.test(message))?.[1] ?? FAILED)

/** Asks for the microphone, and rejects with the reason if this phone cannot take dictation. */
export async function prepareSpeech () {
  if (!await Voice.isAvailable().catch(error => { throw problemOf(error) })) throw new Problem(NOT_ON_DEVICE)
  if (Platform.OS !== 'android') return
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO)
  if (answer !== PermissionsAndroid.RESULTS.GRANTED) throw new Problem(DENIED)
}

/** Listens until a pause, or until the signal aborts. Resolves to the engine's transcripts, best first: none if nothing was said. */
export async function listenForSpeech (signal) {
  let transcripts = []
  let timer
  try {
    await new Promise((resolve, reject) => {
      function hear ({ value = [] }) {
        const heard = value.filter(Boolean)
        if (heard.length === 0) return
        if (heard[0] !== transcripts[0]) {
          clearTimeout(timer)
          timer = setTimeout(resolve, CLOSING_PAUSE_MS)
        }
        transcripts = heard
      }
      const fail = error => transcripts.length > 0 || SILENCE.test(error.message) ? resolve() : reject(problemOf(error))

      // Android reports the end of speech before its final results. iOS reports results all along, and then the end.
      Voice.onSpeechPartialResults = hear
      Voice.onSpeechResults = event => {
        hear(event)
        if (Platform.OS === 'android') resolve()
      }
      Voice.onSpeechEnd = () => Platform.OS === 'ios' && resolve()
      Voice.onSpeechError = ({ error }) => fail(error)

      timer = setTimeout(resolve, FIRST_WORD_WAIT_MS)
      signal.addEventListener('abort', resolve)
      Voice.start(LOCALE).catch(fail)
    })
    return transcripts
  } finally {
    clearTimeout(timer)
    // This frees the microphone, and is what lets the library take new handlers next time.
    await Voice.destroy()
  }
}
