// No dictation in the preview: a browser's speech recognition may send audio away.

import { Problem } from '../tools/problem'

const refuse = () => Promise.reject(new Problem('field.rover.needsPhone'))

export const prepareSpeech = refuse
export const listenForSpeech = refuse
