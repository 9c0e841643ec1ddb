// react-native-view-shot. Jest has no pixels, so a picture is the text in the view, a line for each piece.

import { screen } from '@testing-library/react-native'

const textsOf = node => typeof node === 'string' ? [node] : node.children.flatMap(textsOf)

export async function captureRef (view) {
  const pictured = screen.UNSAFE_root.find(node => node.instance === view)
  return Buffer.from(textsOf(pictured).join('\n')).toString('base64')
}
