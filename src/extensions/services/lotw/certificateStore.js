// `station.lotw`: importing, listing and removing callsign certificates. Details go with the account, keys into the secure store.

import { countWithoutMyGrid } from '../../../logbook/gridlessLinks'
import { cleanGrid, isGrid } from '../../../tools/grids'
import { Problem } from '../../../tools/problem'

import { certificatesIn, daysLeft, isOlder, placeOf } from './certificates'
import { loadEntityGrids } from './entityGrids'
import { lotw } from './lotw'
import { REGIONS } from './regions'

// A certificate file is about 5 KB. Anything much larger is not read at all.
const LARGEST_FILE = 64 * 1024

/** Without an `accountId` these act on the first LoTW account, which the first import creates. */
export function createCertificateStore ({ db, secrets, settings, clock, accounts }) {
  const accountOf = async accountId => (await accounts.list()).find(({ id, kind }) => accountId ? id === accountId : kind === lotw.kind)

  // This stops a running upload, which would go on signing with the old certificate or location.
  const changeMemory = ({ id, memory }, changes) => accounts.update(id, { memory: { ...memory, ...changes } })

  /** Takes a picked file, and leaves no copy of it behind. */
  async function read (file) {
    try {
      if (file.size === 0 || file.size > LARGEST_FILE) throw new Problem('lotw.file.otherKind')
      return await file.read(0, file.size)
    } finally {
      await file.discard()
    }
  }

  /** Resolves to `{ certificate, secret }` for `keep`, with the likeliest location filled in. Stores nothing. */
  async function open (bytes, password, accountId) {
    const { openCertificateFile } = await import('./certificateFile')
    const { details, secret } = openCertificateFile(bytes, password)
    const { callsign, validTo } = details
    if (daysLeft(details, clock.now()) < 0) throw new Problem('lotw.file.expired', { callsign, day: validTo.slice(0, 10) })
    const present = (await accountOf(accountId))?.memory[placeOf(details)]
    if (present && isOlder(details, present)) throw new Problem('lotw.file.older', { callsign })

    const { defaultGrid, region } = present ?? await likelyLocation(details)
    const secureRef = `lotw.${placeOf(details).replace(/\W/g, '.')}.${details.serial}`
    return { certificate: { ...details, country: await countryOf(details), defaultGrid, region, secureRef }, secret }
  }

  async function likelyLocation ({ dxcc }) {
    const { myGrid } = settings.get()
    const regions = Object.keys(REGIONS[dxcc]?.names ?? {})
    return { defaultGrid: await gridProblem(dxcc, myGrid) ? undefined : myGrid, region: regions.length === 1 ? regions[0] : undefined }
  }

  /** Stores a certificate that was opened, or a new location for one that is listed, which needs no `secret`. */
  async function keep ({ certificate, secret }, accountId) {
    const defaultGrid = cleanGrid(certificate.defaultGrid ?? '') || undefined
    const problem = await gridProblem(certificate.dxcc, defaultGrid)
    if (problem) throw new Problem(problem)

    if (secret) await secrets.set(certificate.secureRef, JSON.stringify(secret))
    const account = await accountOf(accountId)
    const memory = { [placeOf(certificate)]: { ...certificate, defaultGrid } }
    await (account ? changeMemory(account, memory) : accounts.create(lotw.kind, {}, { memory }))

    const replaced = account?.memory[placeOf(certificate)]
    if (replaced && replaced.secureRef !== certificate.secureRef) await secrets.remove(replaced.secureRef)
  }

  async function remove (certificate, accountId) {
    await changeMemory(await accountOf(accountId), { [placeOf(certificate)]: undefined })
    await secrets.remove(certificate.secureRef)
  }

  /** Each `{ certificate, daysLeft, hasKey }`. A backup holds no key, so a restored certificate has none. */
  async function list (accountId) {
    const certificates = certificatesIn((await accountOf(accountId))?.memory ?? {})
    return Promise.all(certificates.map(async certificate => (
      { certificate, daysLeft: daysLeft(certificate, clock.now()), hasKey: Boolean(await secrets.get(certificate.secureRef)) }
    )))
  }

  return { read, open, keep, remove, list, countTakingDefaultGrid: account => countWithoutMyGrid(db.sql, account.seq) }
}

async function gridProblem (dxcc, grid) {
  if (!grid) return undefined
  if (!isGrid(grid)) return 'common.badGrid'
  const canLieIn = await loadEntityGrids()
  return canLieIn(dxcc, grid) ? undefined : 'lotw.location.outsideCountry'
}

async function countryOf ({ dxcc }) {
  const { DXCC_BY_CODE } = await import('@ham2k/lib-dxcc-data')
  return DXCC_BY_CODE[dxcc]?.name ?? `DXCC ${dxcc}`
}
