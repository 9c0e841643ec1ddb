// Cached profile photos, in the preview's data folder.

import { callHost } from './host.web'

export const photos = {
  write: (name, base64) => callHost('photos.write', name, base64),
  uriOf: name => callHost('photos.uriOf', name),
  list: () => callHost('photos.list'),
  remove: name => callHost('photos.remove', name)
}
