// The conversation with a connected radio. It reads the dial and the mode, and sets the dial: nothing here can transmit.

import { createEmitter } from '../../tools/emitter'
import { splitMode } from '../../tools/modes'
import { Problem } from '../../tools/problem'
import { createQueue } from '../../tools/queue'
import { SECOND } from '../../tools/time'

import { nextEvent } from './waiting'

const POLL_MS = SECOND
const ANSWER_WAIT_MS = 700
const SILENT_POLLS_ALLOWED = 3
const RETUNING_MS = 150
// Radios round to their own finest step.
const TUNING_TOLERANCE_HERTZ = 100

/**
 * `protocol` is CI-V or CAT. Its answers are `{ hertz }`, `{ refused }` or `{ modeName }`, which is null for a data mode.
 * `onReading` gets `{ freqMHz, mode, submode }`, or undefined while the radio is silent.
 */
export function talkToRadio (protocol, onReading, { bluetooth, clock, signal }) {
  const answers = createEmitter()
  const inTurn = createQueue()
  let known = {}

  function hear ({ bytes = [] }) {
    for (const answer of protocol.answersIn(bytes)) {
      known = { ...known, ...answer }
      answers.emit(answer)
      // Half a reading would put the new frequency beside the last contact's mode.
      if (known.hertz && 'modeName' in known) onReading(readingOf(known))
    }
  }

  const ask = (question, subject) => inTurn(async () => {
    const answer = nextEvent(answers, heard => subject in heard || heard.refused, { millis: ANSWER_WAIT_MS, clock, signal })
    await bluetooth.write(question)
    return answer
  })
  const askFrequency = async () => (await ask(protocol.frequencyQuestion, 'hertz'))?.hertz

  async function poll () {
    if (!await askFrequency()) return false
    for (const question of protocol.modeQuestions()) await ask(question, 'modeName')
    known = { modeName: null, ...known }
    onReading(readingOf(known))
    return true
  }

  return {
    /** Polls until the signal aborts, since a radio reports its dial unasked only if it is set to. */
    async follow () {
      const unsubscribe = bluetooth.events.subscribe(hear)
      signal.addEventListener('abort', unsubscribe)
      for (let silentPolls = 0; !signal.aborted;) {
        silentPolls = await poll() ? 0 : silentPolls + 1
        if (silentPolls >= SILENT_POLLS_ALLOWED) {
          known = {}
          onReading(undefined)
        }
        await nextEvent(answers, () => false, { millis: POLL_MS, clock, signal })
      }
    },

    /** CAT does not acknowledge a command, so the dial is read back. */
    async tune (freqMHz) {
      const hertz = Math.round(freqMHz * 1e6)
      await inTurn(() => bluetooth.write(protocol.tuning(hertz)).then(() => clock.sleep(RETUNING_MS, signal)))
      if (!(Math.abs(await askFrequency() - hertz) < TUNING_TOLERANCE_HERTZ)) throw new Problem('field.rig.notTuned')
    }
  }
}

function readingOf ({ hertz, modeName }) {
  return { freqMHz: hertz / 1e6, ...(modeName && splitMode(modeName)) }
}
