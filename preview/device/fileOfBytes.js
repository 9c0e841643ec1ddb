// Bytes in memory, as a file to import.

export function fileOfBytes (name, bytes) {
  return { name, size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length), discard: async () => {} }
}
