// Cuts a stream of bytes into frames. A notification can hold part of a frame, or several.

const LONGEST_FRAME = 64

/** Returns a function of the next bytes, which gives the frames that they complete, without their terminator. */
export function createFramer (terminator) {
  let unfinished = []
  return function framesIn (bytes) {
    const frames = []
    for (const byte of bytes) {
      if (byte === terminator) frames.push(Uint8Array.from(unfinished))
      // At a wrong baud rate the terminator may never come.
      unfinished = byte === terminator ? [] : [...unfinished, byte].slice(-LONGEST_FRAME)
    }
    return frames
  }
}
