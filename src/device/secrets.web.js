// Secrets, in a file of the preview's that only its owner can read.

import { callHost } from './host.web'

export const secrets = {
  get: name => callHost('secrets.get', name),
  set: (name, text) => callHost('secrets.set', name, text),
  remove: name => callHost('secrets.remove', name)
}
