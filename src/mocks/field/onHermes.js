// The field's parsers, as an entry for the Hermes VM.

import { readPacket } from '../../extensions/n1mm/packets'
import { createCiv } from '../../extensions/rig/civ'
import { callsignInSpeech } from '../../tools/phonetics'
import { bytesOfText } from '../../tools/text'

export function run ({ packets, speech = [], civBytes = [] }) {
  const datagrams = packets.map(packet => bytesOfText(packet))
  const start = Date.now()
  const read = datagrams.map(readPacket)
  const readingMs = Date.now() - start
  return { packets: read, readingMs, heard: callsignInSpeech(speech), answers: createCiv('A4').answersIn(Uint8Array.from(civBytes)) }
}
