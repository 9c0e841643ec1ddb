// What counts as a callsign when an operator types one.

export function cleanCallsign (text) {
  return text.trim().toUpperCase().replace(/Ø/g, '0')
}

export function isCallsign (text) {
  return /^[A-Z0-9]+(\/[A-Z0-9]+)*$/.test(text)
}
