// The introduction that an IC-705 wants after every connection, before it takes CI-V.

import { fromHex, toHex } from '@exodus/bytes/hex.js'

import { Problem } from '../../tools/problem'
import { bytesOfText } from '../../tools/text'
import { SECOND } from '../../tools/time'

import { createFramer } from './frames'
import { nextEvent } from './waiting'

export const IC705_ADDRESS = 'A4'

// The radio knows a paired phone by its identity and this name together, so the name never changes.
const OWN_NAME = 'Ham Logbook'.padEnd(16)
const ACCESS_GRANTED = 'fef10064'
const GRANT_WAIT_MS = 5 * SECOND
const BETWEEN_STEPS_MS = 30
const SETTLING_MS = 300

const hexOf = text => toHex(bytesOfText(text))

export async function introduceToIc705 (identity, { bluetooth, clock, signal }) {
  const framesIn = createFramer(0xfd)
  const isGrant = ({ bytes = [] }) => framesIn(bytes).some(frame => toHex(frame).endsWith(ACCESS_GRANTED))
  const grant = nextEvent(bluetooth.events, isGrant, { millis: GRANT_WAIT_MS, clock, signal })

  for (const step of [`61${hexOf(identity)}`, `62${hexOf(OWN_NAME)}`, '63ee390910']) {
    await bluetooth.write(fromHex(`fef100${step}fd`))
    await clock.sleep(BETWEEN_STEPS_MS, signal)
  }
  if (!await grant) throw new Problem('field.rig.notPaired')
  await clock.sleep(SETTLING_MS, signal)
}
