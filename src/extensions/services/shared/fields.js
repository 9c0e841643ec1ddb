// Account fields that several services have.

import { checkAddress, cleanAddress } from './address'

export const addressField = { key: 'address', kind: 'address', identity: true, clean: cleanAddress, check: checkAddress }

export const callsignField = { key: 'callsign', kind: 'callsign', identity: true }

export const passwordField = key => ({ key, kind: 'secret', secret: true })

/** A pasted key. Copying adds line breaks or the word "Bearer", and anything but ASCII cannot go in a header. */
export const tokenField = key => ({
  ...passwordField(key),
  identity: true,
  clean: text => text.replace(/^Bearer\s+/i, '').replace(/\s+/g, ''),
  check: text => /^[!-~]*$/.test(text) ? undefined : { key: 'services.badToken' }
})
