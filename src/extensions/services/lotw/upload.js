// Signs a batch of contacts, and uploads one gzipped .tq8 file for each certificate that it needs.

import { chunked, groupedBy } from '../../../tools/lists'
import { messageOf, stopIfCancelled } from '../../../tools/problem'
import { adifDate, adifTime, MINUTE, utcText } from '../../../tools/time'
import { accountFault, outage } from '../../serviceFault'
import { added, unclear, waiting } from '../shared/outcomes'
import { withoutMarkup } from '../shared/replies'

import { signedFile, textToSign } from './signedFile'
import { createPlanner } from './signingPlan'
import { askSite } from './site'

const SIGNATURES_BETWEEN_BREATHS = 4
const TIMEOUT = 3 * MINUTE

export async function upload ({ http, memory, secrets, clock, signal, progress }, qsos) {
  const plans = qsos.map(await createPlanner({ memory, clock }))
  const outcomeOf = new Map()
  let signedCount = 0

  async function signFile ({ secureRef }, entries) {
    const { createSigner } = await import('./signer')
    const { privateKey, certificate } = JSON.parse(await secrets.get(secureRef))
    const sign = createSigner(privateKey)
    const signed = []
    for (const step of chunked(entries, SIGNATURES_BETWEEN_BREATHS)) {
      stopIfCancelled(signal)
      signed.push(...step.map(entry => ({ ...entry, signature: sign(textToSign(entry)) })))
      progress(signedCount += step.length)
      await clock.breathe()
    }
    return signedFile(certificate, signed)
  }

  for (const [certificate, entries] of groupedBy(plans.filter(plan => plan.certificate), plan => plan.certificate)) {
    try {
      await post(http, fileName(certificate, clock), await signFile(certificate, entries))
      outcomeOf.set(certificate, added())
    } catch (error) {
      // Throwing would lose the news that an earlier file was accepted. The engine sends the rest again, and meets the fault then.
      if (outcomeOf.size === 0) throw error
      outcomeOf.set(certificate, unclear(messageOf(error)))
    }
  }
  return plans.map(({ certificate, reason }) => reason ? waiting(reason) : outcomeOf.get(certificate))
}

/** The name shows on the operator's activity page at LoTW. */
function fileName ({ callsign }, clock) {
  const now = utcText(clock.now())
  return `${callsign.replace(/\W/g, '_')}-${adifDate(now)}-${adifTime(now)}.tq8`
}

async function post (http, fileName, bytes) {
  const page = await askSite(http, 'lotw/upload', { multipart: { upfile: { fileName, bytes } }, timeoutMs: TIMEOUT })
  const [, verdict] = page.match(/<!--\s*\.UPL\.\s*(accepted|rejected)\s*-->/) ?? []
  if (!verdict) throw outage()
  if (verdict === 'accepted') return
  const [, said = ''] = page.match(/<!--\s*\.UPLMESSAGE\.([^]*?)-->/) ?? []
  throw accountFault({ key: 'lotw.rejected', values: { text: withoutMarkup(said) } })
}
