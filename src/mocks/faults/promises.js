// What sync promises, checked against the model and the remote logs alone, never against the engine's own state.

const isNear = (one, other) => one.call === other.call && Math.abs(Date.parse(one.qsoDateTimeUtc) - Date.parse(other.qsoDateTimeUtc)) <= 60000

const isSameContact = (one, other) => isNear(one, other) && one.band === other.band && one.mode === other.mode

/** The other contacts that a service could, at some time, have taken for this one. */
export function twinsOf ({ contacts }, contact) {
  return [...contacts.values()].filter(other => other !== contact && other.versions.some(one => contact.versions.some(two => isNear(one, two))))
}

const current = ({ versions }) => versions.at(-1)

export function watchUpload (world, { log, argument: qsos, isAnswered }) {
  for (const { name, comment } of qsos) {
    const contact = world.contacts.get(name)
    const version = `${log.kind} ${name} ${comment} ${contact.returns}`
    // The survivor of twins is sent again when the other is deleted or moved.
    const isSurvivor = twinsOf(world, contact).some(twin => twin.versions.length > 1 || twin.returns > 0 || !twin.isLive)
    if (world.acknowledged.has(version) && !isSurvivor) world.broken.push(`sent again: ${version}`)
    if (isAnswered) world.acknowledged.add(version)
  }
}

export function watchRemoval (world, log, { qso }) {
  const contact = world.contacts.get(qso.name)
  if (contact.isLive && current(contact).comment === qso.comment && twinsOf(world, contact).length === 0 && contact.returns === 0) {
    world.broken.push(`needed record deleted: ${log.kind} ${qso.name}`)
  }
  if (contact.leftQuietly && twinsOf(world, contact).length === 0 && current(contact).comment === qso.comment) {
    world.broken.push(`deleted without being asked: ${log.kind} ${qso.name}`)
  }
}

/** Call once the faults have stopped and sync has settled. */
export async function checkSettled (world) {
  const stored = await world.station.logbook.page({}, { limit: 1000 })
  for (const [name, contact] of world.contacts) {
    const here = stored.filter(qso => qso.name === name)
    if (here.length !== Number(contact.isLive)) world.broken.push(`${contact.isLive && here.length === 0 ? 'lost' : 'came back or doubled'}: ${name}`)
    else if (contact.isLive && here[0].comment !== current(contact).comment) world.broken.push(`old version came back: ${name}`)
    for (const log of world.logs) checkAtService(world, log, name, contact)
  }
}

function checkAtService (world, { kind, abilities, alike, records }, name, contact) {
  const hasTwins = twinsOf(world, contact).length > 0
  const own = records.filter(({ qso }) => qso.name === name)
  const fail = what => world.broken.push(`${what}: ${kind} ${name}`)

  if (contact.isLive && !records.some(({ qso }) => [current(contact), ...contact.alsoKnownAs ?? []].some(key => alike(qso, key) || isSameContact(qso, key)))) fail('missing at the service')
  if (abilities.dropsDuplicates && records.some(one => records.some(other => one !== other && one.qso.name === name && alike(one.qso, other.qso)))) fail('stored twice')
  if (abilities.lookUp && own.some(one => own.some(other => one !== other && alike(one.qso, other.qso))) && !hasTwins) fail('stored twice')
  if (hasTwins || contact.mayLinger || contact.alsoKnownAs) return
  if (contact.isLive && abilities.edit === 'update' && !own.some(({ qso }) => qso.comment === current(contact).comment)) fail('edit not applied')
  if (abilities.remove && own.length > Number(contact.isLive) && !contact.leftQuietly) fail('left at the service')
}
