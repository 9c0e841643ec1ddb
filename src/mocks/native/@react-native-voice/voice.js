// @react-native-voice/voice: the library's own JavaScript, over a stand-in for its native module as our patch leaves it.

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

const emit = (name, body) => DeviceEventEmitter.emit(name, body)

export const speechEngine = {
  /** The events of one utterance, in each platform's order. iOS never ends one by itself. */
  hear (...transcripts) {
    if (Platform.OS === 'android') {
      emit('onSpeechPartialResults', { value: [''] })
      emit('onSpeechPartialResults', { value: [transcripts[0].split(' ')[0]] })
      emit('onSpeechEnd', { error: false })
      emit('onSpeechResults', { value: transcripts })
    } else {
      emit('onSpeechResults', { value: transcripts.slice(0, 1) })
      emit('onSpeechPartialResults', { value: transcripts })
      emit('onSpeechRecognized', { isFinal: false })
    }
  },
  fail: message => emit('onSpeechError', { error: { message } })
}

beforeEach(() => { Object.assign(speechEngine, { isAllowed: true, worksOnDevice: true, isListening: false }) })

NativeModules.Voice = {
  addListener () {},
  removeListeners () {},
  isSpeechAvailable: answer => Platform.OS === 'ios' && !speechEngine.isAllowed ? answer(false, 'Microphone denied') : answer(speechEngine.worksOnDevice, false),
  startSpeech (...args) {
    speechEngine.isListening = true
    args.at(-1)(false)
  },
  destroySpeech (done) {
    speechEngine.isListening = false
    done(false)
  }
}

export default require('@react-native-voice/voice/dist').default
