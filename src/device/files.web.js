// The browser's file chooser and downloads, in place of the picker and the share sheet.

export function pickFile () {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('cancel', () => resolve(undefined))
    input.addEventListener('change', () => {
      const [file] = input.files
      resolve({
        name: file.name,
        size: file.size,
        read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        discard: async () => {}
      })
    })
    input.click()
  })
}

export async function createFile (name) {
  const parts = []
  return { name, parts, append: async text => { parts.push(new Blob([text])) } }
}

export async function shareFiles (files) {
  for (const { name, parts } of files) {
    Object.assign(document.createElement('a'), { download: name, href: URL.createObjectURL(new Blob(parts)) }).click()
  }
  return true
}
