// Settings, in the preview's data folder, so that the command sees them too.

import { callHost } from './host.web'

export const storage = {
  getItem: name => callHost('storage.getItem', name),
  setItem: (name, text) => callHost('storage.setItem', name, text),
  removeItem: name => callHost('storage.removeItem', name)
}
