// What the export targets share: the LogService interface, plain ASCII, and file names that any phone can store.

const LONGEST_NAME = 100
const UNPRINTABLE = /[^ -~]/

/**
 * A profile is a service's data with `filesOf (qsos, { now })`, which sorts contacts, oldest first, into files.
 * Each is `{ name, qsos, recordsOf (qso), warnings }`, named without its extension.
 */
export function exportTarget ({ filesOf, ...data }) {
  return {
    type: 'export',
    accountFields: [],
    abilities: { edit: 'update', remove: false, download: false },
    ...data,
    connect: ({ clock }) => ({
      test: async () => ({ access: 'full' }),

      async export (qsos) {
        const { default: anyAscii } = await import('any-ascii')
        // Readers disagree on what a length counts beyond ASCII, and a line break can end DXKeeper's import.
        const fold = text => UNPRINTABLE.test(text) ? anyAscii(text).replace(/[^ -~]+/g, ' ') : text
        const uniqueName = createNamer()

        return filesOf(qsos, { now: clock.now() }).map(({ name, recordsOf, warnings = [], ...file }) => ({
          ...file,
          name: `${uniqueName(safeName(fold(name)))}.adi`,
          warnings,
          recordsOf: qso => recordsOf(qso).map(record => folded(record, fold))
        }))
      }
    })
  }
}

function folded (record, fold) {
  const result = {}
  for (const name in record) {
    if (record[name]) result[name] = fold(record[name])
  }
  return result
}

function safeName (name) {
  return name.replace(/[^\w@ -]/g, '-').slice(0, LONGEST_NAME)
}

/** Two visits on one day would otherwise overwrite each other. */
function createNamer () {
  const uses = new Map()
  return name => {
    const use = (uses.get(name) ?? 0) + 1
    uses.set(name, use)
    return use === 1 ? name : `${name}_${use}`
  }
}
