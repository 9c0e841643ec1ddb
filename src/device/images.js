// Pictures of views.

import { captureRef } from 'react-native-view-shot'

import { createFile } from './files'

/** Resolves to a PNG file for `shareFiles`, at the screen's own density. */
export async function captureImage (view, name) {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' })
  const file = await createFile(name)
  await file.append(base64, 'base64')
  return file
}
