import { screen } from '@testing-library/react-native'

import { createFakeService } from '../../mocks/fakeService'
import { press } from '../../mocks/renderApp'
import { cardOf, renderServices } from '../../mocks/servicesScreen'
import { contact } from '../../mocks/testStation'

/** Two cards arrive: one ten minutes from a logged contact, and one from a station that was never worked. */
async function renderReview () {
  const service = createFakeService()
  service.remote.downloads = [{ qsoDateTimeUtc: '2026-06-10T11:10:15Z' }, { call: 'G4AAA' }]
    .map(fields => ({ claim: true, qso: contact({ ...fields, extraAdif: { EQSL_QSL_RCVD: 'Y' } }) }))
  const { station } = await renderServices({
    services: [service],
    async prepare ({ station }) {
      await station.logbook.add(contact())
      await station.sync.download((await station.sync.accounts.create('fake', { token: 'hunter2' })).id)
    }
  })
  await press('Review 2 held contacts')
  return async () => (await station.logbook.page({}, { oldestFirst: true })).map(qso => [qso.call, qso.heldReason, qso.extraAdif.EQSL_QSL_RCVD])
}

it('shows the near contact beside a held one, and decides each by itself', async () => {
  const log = await renderReview()
  expect((await cardOf('K1AB')).getByText('In your log, 10 minutes apart')).toBeTruthy()
  expect(screen.queryByRole('button', { name: 'Merge, G4AAA' })).toBeNull()

  await press('Merge, K1AB')
  await press('Discard, G4AAA')

  await screen.findByText('Nothing to review')
  expect(await log()).toEqual([['K1AB', null, 'Y']])
})

it.each([
  ['Merge all', '1 merged.', [['K1AB', null, 'Y'], ['G4AAA', 'claim', 'Y']]],
  ['Keep all', '2 kept.', [['K1AB', null, undefined], ['G4AAA', null, 'Y'], ['K1AB', null, 'Y']]],
  ['Discard all', '2 moved to the trash.', [['K1AB', null, undefined]]]
])('%s asks first', async (action, notice, expected) => {
  const log = await renderReview()
  await press(action)
  await screen.findByText(`${action}: 2 contacts`)
  expect(await log()).toHaveLength(3)

  await press(action)

  await screen.findByText(notice)
  expect(await log()).toEqual(expected)
})
