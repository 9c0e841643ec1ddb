// Tells an edit from a deletion. N1MM sends an edit as a delete and a replace, and UDP may swap or repeat the two.

import { SECOND } from '../../tools/time'

export const DELETE_HOLD_MS = 3 * SECOND

/**
 * A delete is held, in memory only, while its replace may still come. So neither a sync nor a restart between the two can see half an edit.
 * `onHeldLongEnough (packet)` is then given it back as an 'expiry', to be sifted after whatever has arrived meanwhile.
 */
export function createEditSieve ({ clock, onHeldLongEnough }) {
  const heldDeletes = new Map()
  const replacements = new Map()

  function release (id) {
    heldDeletes.get(id)?.cancelTimer()
    heldDeletes.delete(id)
  }

  const rules = {
    // After a replace it can only be a late copy of the original.
    new: ({ id }) => !replacements.has(id),

    replace ({ formerId, formerKey }) {
      release(formerId)
      replacements.set(formerId, { formerKey, at: clock.now() })
      return true
    },

    delete (packet) {
      const replacement = replacements.get(packet.id)
      const trailsItsReplace = replacement?.formerKey === packet.key && clock.now() - replacement.at < DELETE_HOLD_MS
      if (trailsItsReplace || heldDeletes.has(packet.id)) return false

      const expiry = { ...packet, kind: 'expiry' }
      heldDeletes.set(packet.id, { expiry, cancelTimer: clock.after(DELETE_HOLD_MS, () => onHeldLongEnough(expiry)) })
      return false
    },

    expiry (packet) {
      if (heldDeletes.get(packet.id)?.expiry !== packet) return false
      release(packet.id)
      replacements.delete(packet.id)
      return true
    }
  }

  return {
    /** Whether the packet should change the log now. */
    passes: packet => rules[packet.kind](packet),
    /** Once nobody listens for the replace, a held delete cannot be trusted. */
    forgetDeletes: () => Array.from(heldDeletes.keys()).forEach(release)
  }
}
