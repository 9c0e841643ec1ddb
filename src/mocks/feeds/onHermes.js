// Reads feeds and lays out the map on the Hermes VM.

import { FEEDS } from '../../extensions/feeds'
import { grayLineShapes } from '../../screens/MapScreen/mapShapes'
import { outlineOf } from '../../tools/mercator'
import { loadWorldOutline } from '../../tools/worldOutline'

export async function run ({ now, replies }) {
  const clock = { now: () => now, breathe: async () => {} }
  return {
    read: await Promise.all(replies.map(({ feed, text }) => FEEDS[feed].read(text, clock))),
    coasts: outlineOf((await loadWorldOutline()).land).split('M').length,
    nightSlices: grayLineShapes(now).areas.length
  }
}
