// QRZ Logbook's replies: NAME=value pairs in any order, of which ADIF is not encoded and may itself hold "&RESULT=FAIL".

const ESCAPED_TAG = /&lt;(eor|\w+:\d+(?::\w)?)&gt;/gi
const END_OF_RECORD = '&lt;eor&gt;'

function pairsIn (text) {
  const pairs = text.split(/&(?=[A-Z_]+=)/).map(pair => pair.trim().replace(/^DATA=/, '').match(/^([A-Z_]+)=([^]*)$/)).filter(Boolean)
  return Object.fromEntries(pairs.map(([, name, value]) => [name, value]))
}

/** Returns the pairs by name. ADIF comes as ordinary ADI text, and RESULT is missing from a reply that was cut off. */
export function readReply (text) {
  const start = text.search(/(^|&)ADIF=\s*&lt;/)
  const lastEnd = text.lastIndexOf(END_OF_RECORD)
  if (start < 0) {
    const pairs = pairsIn(text)
    return { ...pairs, RESULT: pairs.RESULT ?? pairs.STATUS, ADIF: undefined }
  }
  const end = lastEnd + END_OF_RECORD.length
  const tail = text.slice(end)
  if (lastEnd < start || !/^\s*(&[A-Z_]+=|$)/.test(tail)) return {}
  return { ...pairsIn(text.slice(0, start) + tail), ADIF: text.slice(start, end).replace(ESCAPED_TAG, '<$1>') }
}
