// The steps of a history. Each changes the app or a remote log, and the model with it.

import { MINUTE, utcText } from '../../tools/time'
import { adiOf, backupOf, exportOf, importInto } from '../testFiles'
import { contact } from '../testStation'

import { twinsOf } from './promises'

// Few enough that contacts keep landing in the same minute, and either side of one.
const CALLS = ['K1AB', 'W2CD', 'N3EF', 'G4GH', 'F5IJ']
const TIMES = ['11:00:05', '11:00:50', '11:01:10', '11:20:00', '13:00:00', '15:00:00'].map(time => `2026-06-10T${time}Z`)
const CHANGES = {
  call: random => random.pick(CALLS),
  qsoDateTimeUtc: random => random.pick(TIMES),
  band: random => random.pick(['20m', '40m']),
  mode: random => random.pick(['FT8', 'CW']),
  qth: random => `Town ${random.below(1000)}`
}

function invent (world, fields) {
  const name = `c${world.contacts.size}`
  const qso = contact({ name, comment: 'v1', call: `X${world.contacts.size}X`, extraAdif: {}, ...fields })
  world.contacts.set(name, { versions: [qso], isLive: true, returns: 0 })
  world.story.push(`  ${name} ${qso.call} ${qso.qsoDateTimeUtc}`)
  return qso
}

/** Plays on one stored contact, if there is any. */
const onOne = (selection, play) => async world => {
  const qso = world.random.pick((await world.station.logbook.page(selection)).filter(({ heldReason }) => !heldReason))
  if (!qso) return
  world.story.push(`  ${qso.name}`)
  await play(world, qso, world.contacts.get(qso.name))
}

const anyBackupOf = world => backupOf(world, world.random.pick(['json', 'csv']))

async function isSentTo ({ station }, log, name) {
  const qso = (await station.logbook.page({})).find(qso => qso.name === name && !qso.heldReason)
  return qso && (await station.sync.statusOf(qso.id)).some(({ kind, status }) => kind === log.kind && status === 'sent')
}

async function syncOne ({ random, station: { sync } }) {
  const account = random.pick(await sync.overview())
  await (account.canDownload && random.chance(0.4) ? sync.download(account.id, { full: random.chance(0.3) }) : sync.upload(account.id))
}

export const STEPS = {
  add: {
    weight: 6,
    play: world => world.station.logbook.add(invent(world, { call: world.random.pick(CALLS), qsoDateTimeUtc: world.random.pick(TIMES) }))
  },
  edit: {
    weight: 6,
    play: onOne({}, async (world, qso, model) => {
      const field = world.random.pick(Object.keys(CHANGES))
      const edit = { [field]: CHANGES[field](world.random), comment: `v${model.versions.length + 1}` }
      world.story.push(`  ${JSON.stringify(edit)}`)
      model.versions.push({ ...qso, ...edit })
      await world.station.logbook.edit(qso.id, edit)
    })
  },
  delete: {
    weight: 3,
    play: onOne({}, (world, { id }, model) => Object.assign(model, { isLive: false }) && world.station.logbook.trash({ ids: [id] }))
  },
  restore: {
    weight: 2,
    play: onOne({ inTrash: true }, (world, { id }, model) => (
      Object.assign(model, { isLive: true, returns: model.returns + 1, leftQuietly: false }) && world.station.logbook.untrash({ ids: [id] })
    ))
  },
  emptyTrash: { weight: 1, play: ({ station }) => station.logbook.emptyTrash() },
  look: { weight: 2, play: ({ station }) => station.sync.overview() },

  import: {
    weight: 1,
    async play (world) {
      const qsos = [invent(world), invent(world)]
      await importInto(world, adiOf(qsos))
      world.lastImport = qsos
    }
  },
  importOwnExport: {
    weight: 1,
    async play (world) {
      if (await world.station.logbook.count() > 0) await importInto(world, await exportOf(world))
    }
  },
  undoImport: {
    weight: 1,
    async play (world) {
      const imported = world.lastImport?.map(({ name }) => world.contacts.get(name))
      if (!imported) return
      const [{ id }] = (await world.station.files.pastImports()).filter(({ added }) => added > 0)
      await world.station.files.undoImport(id, { trashAll: true })
      for (const model of imported) Object.assign(model, { isLive: false, leftQuietly: model.leftQuietly || model.isLive, mayLinger: true })
      world.lastImport = undefined
    }
  },
  backUp: { weight: 1, play: async world => { world.backup = await anyBackupOf(world) } },
  restoreOlderBackup: { weight: 1, play: world => world.backup && importInto(world, world.backup) },
  /** The old phone may still upload after the backup was made, so the new one cannot know what went. */
  moveToNewPhone: {
    weight: 1,
    async play (world) {
      const backup = await anyBackupOf(world)
      const [acknowledged, accounts] = [new Set(world.acknowledged), await world.station.sync.overview()]
      const account = world.random.pick(accounts)
      if (account.counts.deleting === 0 && account.abilities.dropsDuplicates) await world.station.sync.upload(account.id)
      world.acknowledged = acknowledged
      await world.newPhone()
      await importInto(world, backup)
      // A restore sends no deletion, not even one that was still due.
      for (const model of world.contacts.values()) model.mayLinger ||= !model.isLive || model.versions.length > 1
    }
  },

  syncOne: { weight: 8, play: syncOne },
  syncAll: { weight: 3, play: ({ station }) => station.sync.all() },
  killedWhileSyncing: { weight: 4, play: world => world.killDuring(world.random.below(70), () => syncOne(world)) },

  addedAtService: {
    weight: 2,
    play (world) {
      const log = world.random.pick(world.logs.filter(({ abilities }) => abilities.download))
      log?.store(invent(world))
    }
  },
  /** Another program logs a contact ten minutes from one of ours, which a download may hold for review. */
  addedNearAtService: {
    weight: 1,
    play: onOne({}, (world, { call, band, mode }) => {
      const log = world.random.pick(world.logs.filter(({ abilities }) => abilities.download))
      log?.store(invent(world, { call, band, mode, qsoDateTimeUtc: utcText(Date.parse(TIMES[3]) + (2 + world.contacts.size * 2) * MINUTE) }))
    })
  },
  changedAtService: {
    weight: 2,
    async play (world) {
      const log = world.logs.find(({ abilities }) => abilities.bringsEdits)
      const record = log && world.random.pick(log.records)
      const model = record && world.contacts.get(record.qso.name)
      // Only where the outcome is not a matter of who came first: the contact is here, sent and unique.
      if (!model?.isLive || twinsOf(world, model).length > 0 || model.alsoKnownAs || !await isSentTo(world, log, record.qso.name)) return

      if (world.random.chance(0.5)) {
        model.versions.push(log.overwrite(record, { ...record.qso, comment: `v${model.versions.length + 1}` }).qso)
      } else {
        log.drop(record)
        Object.assign(model, { isLive: false, leftQuietly: true })
      }
      world.story.push(`  ${record.qso.name} ${model.isLive ? 'edited' : 'deleted'}`)
      const { id } = (await world.station.sync.overview()).find(({ kind }) => kind === log.kind)
      while ((await world.station.sync.download(id)).fault) world.clock.advance(MINUTE)
    }
  },
  review: {
    weight: 1,
    async play ({ station: { sync: { review } }, random, contacts, story }) {
      for (let first; ([first] = await review.list()).length > 0;) {
        const { held, near } = first
        const decision = random.pick(['keep', 'discard', near ? 'merge' : 'keep'])
        story.push(`  ${decision} ${held.name} ${near?.name}`)
        await review[decision]([held.id])
        if (decision !== 'keep') Object.assign(contacts.get(held.name), { isLive: false, leftQuietly: decision === 'discard', mayLinger: true })
        // The merged record stands for the near contact at its service, under its own time.
        if (decision === 'merge') contacts.get(near.name).alsoKnownAs = [...contacts.get(near.name).alsoKnownAs ?? [], held]
      }
    }
  }
}
