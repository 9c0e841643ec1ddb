import { contact, openTestApp } from '../mocks/testStation'

it('keeps a saved contact, extra fields and all, across a restart', async () => {
  const app = await openTestApp()
  const fields = contact({ name: "José O'Neil", srx: 0, extraAdif: { TX_PWR: '5' } })
  const { id } = await app.station.logbook.add(fields)

  await app.restart()

  expect(await app.station.logbook.get(id)).toMatchObject(fields)
})

it('pages newest first, without losing contacts of the same second', async () => {
  const { station: { logbook } } = await openTestApp()
  await logbook.add(contact({ call: 'W1NEW', qsoDateTimeUtc: '2026-06-11T00:00:00Z' }))
  for (const call of ['K1A', 'K1B', 'K1C']) await logbook.add(contact({ call }))

  const first = await logbook.page({}, { limit: 2 })
  const second = await logbook.page({}, { limit: 2, after: first[1] })

  expect([...first, ...second].map(({ call }) => call)).toEqual(['W1NEW', 'K1C', 'K1B', 'K1A'])
})

it('moves a deleted contact to the trash, and back', async () => {
  const { station: { logbook } } = await openTestApp()
  const { id } = await logbook.add(contact())

  expect(await logbook.trash({ ids: [id] })).toBe(1)
  expect([await logbook.count(), await logbook.count({ inTrash: true })]).toEqual([0, 1])

  await logbook.untrash({ ids: [id] })
  expect([await logbook.count(), await logbook.count({ inTrash: true })]).toEqual([1, 0])
})

it('keeps only the key of a contact once the trash is emptied', async () => {
  const { station: { logbook } } = await openTestApp()
  const { id } = await logbook.add(contact({ notes: 'private', extraAdif: { EMAIL: 'a@example.org' } }))
  await logbook.trash({ ids: [id] })

  await logbook.emptyTrash()

  expect(await logbook.count({ inTrash: true })).toBe(0)
  expect(await logbook.get(id)).toMatchObject({ call: 'K1AB', band: '20m', notes: null })
  expect((await logbook.get(id)).extraAdif).toEqual({})
})
