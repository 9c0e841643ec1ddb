import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { badCredentials, outage, serviceSaid } from '../../extensions/serviceFault'
import { afterThisTest } from '../../mocks/cleanUp'
import { createFakeService } from '../../mocks/fakeService'
import { press, type } from '../../mocks/renderApp'
import { sampleContacts } from '../../mocks/sampleLog'
import { cardOf, flip, renderServices } from '../../mocks/servicesScreen'
import { contact } from '../../mocks/testStation'
import { MINUTE } from '../../tools/time'

import { PANELS } from './panels'

/** The screen with an account at each stand-in, and the contacts in the log before it. */
async function renderCards ({ qsos = [contact()], services = [createFakeService()], prepare } = {}) {
  const accounts = []
  const app = await renderServices({
    services,
    async prepare (app) {
      for (const qso of qsos) await app.station.logbook.add(qso)
      for (const { kind } of services) accounts.push(await app.station.sync.accounts.create(kind, { token: 'hunter2' }))
      await prepare?.(app, accounts[0])
    }
  })
  return { ...app, account: accounts[0], remote: services[0].remote }
}

it('shows 10 live and 11 export services, and calls none of them', async () => {
  const { station, network } = await renderServices()

  expect(await screen.findAllByRole('button', { name: /^Set up / })).toHaveLength(10)
  expect(screen.getAllByRole('button', { name: /^Export for / })).toHaveLength(11)
  expect(screen.queryByText(/^services\./)).toBeNull()
  expect(await station.sync.accounts.list()).toEqual([])
  expect(network.requests).toEqual([])
})

it('acceptance check 3: Sync TO again uploads 0 contacts', async () => {
  const { remote } = await renderCards()
  await press('Sync TO, Stand-in')
  await screen.findByText('1 contact uploaded')

  await press('Sync TO, Stand-in')

  await screen.findByText('0 contacts uploaded')
  expect(remote.uploads).toHaveLength(1)
})

it('acceptance check 4: after a comment is edited, Sync TO uploads exactly 1 contact', async () => {
  const { remote } = await renderCards({ qsos: [contact(), contact({ call: 'K2AB' })] })
  await press('Sync TO, Stand-in')
  await screen.findByText('2 contacts uploaded')
  await press('Back')
  await press(/^K1AB/)
  await screen.findByText(/^Sent 10 Jun 2026/)
  await press('Edit')
  await type('Comment', 'Nice sig')
  await press('Save')

  await press('Logging Services, 1 unsent')
  await press('Sync TO, Stand-in')

  await screen.findByText('1 contact uploaded')
  expect(remote.uploads.slice(2)).toMatchObject([{ call: 'K1AB', comment: 'Nice sig' }])
})

it('shows a green tick after Test, and none where the service cannot verify', async () => {
  const { remote } = await renderCards()
  await press('Test, Stand-in')
  await screen.findByLabelText('Green tick: Test passed')

  remote.access = 'unknown'
  await press('Test, Stand-in')

  await screen.findByText(/^Not verified/)
  expect(screen.queryByLabelText(/tick/)).toBeNull()
})

it('shows a retry message after an outage, and "Check credentials" after a refusal', async () => {
  const { remote } = await renderCards()
  remote.before = () => { throw outage() }
  await press('Sync TO, Stand-in')
  await screen.findByText(/The next sync retries what is queued/)
  expect(screen.getByRole('button', { name: '1 pending, Stand-in' })).toBeTruthy()

  remote.before = () => { throw badCredentials() }
  await press('Sync TO, Stand-in')

  await screen.findByText('Check credentials')
  await press('Edit account, Stand-in')
  expect(await screen.findByDisplayValue('hunter2')).toBeTruthy()
})

it('opens refused contacts with their reasons, to retry or correct them', async () => {
  const { remote } = await renderCards({ qsos: [contact(), contact({ call: 'K2AB' })] })
  remote.outcomeOf = ({ call }) => ({ status: 'refused', message: serviceSaid(`No entity for ${call}`) })
  await press('Sync TO, Stand-in')
  await press('2 refused, Stand-in')
  await screen.findByText('No entity for K1AB')
  await screen.findByText('No entity for K2AB')

  await press(/^K2AB/)
  expect(await screen.findByDisplayValue('K2AB')).toBeTruthy()
  await press('Back')
  await press('Retry')

  await screen.findByText('No contacts are left here.')
  await press('Back')
  await screen.findByRole('button', { name: '2 pending, Stand-in' })
})

it('shows progress, and keeps what was sent before Cancel', async () => {
  const { remote } = await renderCards({ qsos: sampleContacts({ count: 3 }), services: [createFakeService({ batchSize: 1 })] })
  let answer
  remote.before = () => remote.uploads.length === 1 && new Promise(resolve => { answer = resolve })
  await press('Sync TO, Stand-in')
  await screen.findByText('Uploading 1 of 3')

  await press('Cancel, Stand-in')
  answer()

  await screen.findByText('Stopped: 2 contacts uploaded')
  await screen.findByRole('button', { name: '1 pending, Stand-in' })
})

it('gives the last download as total and new', async () => {
  const { remote } = await renderCards()
  remote.downloads = [contact(), contact({ call: 'K2AB' })].map(qso => ({ qso: { ...qso, extraAdif: {} } }))

  await press('Sync FROM, Stand-in')

  expect(await screen.findByText(/^Last download .*: 2 total, 1 new$/)).toBeTruthy()
})

it('lets the age of the last download grow while the screen is open', async () => {
  const { clock } = await renderCards({ prepare: ({ station }, { id }) => station.sync.download(id) })
  await screen.findByText(/^Last download a few seconds ago/)

  await act(async () => clock.advance(5 * MINUTE))

  await screen.findByText(/^Last download 5 minutes ago/)
})

it('asks before a full download that its service warns of', async () => {
  const { remote } = await renderCards({ services: [createFakeService({ manualDownloadWarning: 'sync.fault.outage' })] })
  await press('More, Stand-in')
  await press('Download everything again')
  await screen.findByText('Download everything from Stand-in?')
  expect(remote.calls).toEqual([])

  await press('Download')

  await screen.findByText('0 downloaded')
})

it('asks about a backlog, sends from a date, and can send the rest later', async () => {
  const qsos = sampleContacts({ count: 201 })
  const from = qsos.at(-1).qsoDateTimeUtc.slice(0, 10)
  const recent = qsos.filter(({ qsoDateTimeUtc }) => qsoDateTimeUtc >= from).length
  const { remote } = await renderCards({ qsos })
  await screen.findByText('201 earlier contacts wait for your answer.')
  await press('Sync TO, Stand-in')
  await press('Cancel')
  expect(remote.uploads).toEqual([])

  await press('Sync TO, Stand-in')
  await press(/^Send from a date/, 'radio')
  await type('First day to send (UTC)', from)
  await press('Continue')

  await screen.findByText(`${recent} contacts uploaded`)
  await press(`${201 - recent} left out, Stand-in`)
  await press('Send these')
  await screen.findByText('No contacts are left here.')
})

it.each([['Delete there', 21], ['Leave them there', 0]])('asks before many deletes: %s', async (answer, removed) => {
  const { remote } = await renderCards({
    qsos: sampleContacts({ count: 21 }),
    async prepare ({ station }, account) {
      await station.sync.upload(account.id)
      await station.logbook.trash({})
    }
  })
  await press('Sync TO, Stand-in')
  await screen.findByText('Delete 21 contacts at Stand-in?')

  await press(answer)

  await screen.findByText(/^0 contacts uploaded/)
  expect(remote.removed).toHaveLength(removed)
})

it.each([['Move to trash', 0], ['Keep them', 21]])('asks before many contacts deleted at the service leave the log: %s', async (answer, kept) => {
  const service = createFakeService({ abilities: { bringsEdits: true } })
  const records = sampleContacts({ count: 21 }).map((qso, index) => ({ qso, remoteId: `r${index}` }))
  service.remote.downloads = records
  const { station, remote } = await renderCards({ qsos: [], services: [service], prepare: ({ station }, { id }) => station.sync.download(id) })
  remote.downloads = records.map(({ remoteId }) => ({ remoteId, deleted: true }))
  await press('Sync FROM, Stand-in')
  await screen.findByText('21 contacts were deleted there.')
  expect(await station.logbook.count()).toBe(21)

  await press('Decide, Stand-in')
  await press(answer)

  await screen.findByText('Up to date')
  expect(await station.logbook.count()).toBe(kept)
})

it('pages through a long list of contacts, forwards and back', async () => {
  const calls = Array.from({ length: 30 }, (_, index) => `N${index}X`)
  await renderCards({ qsos: calls.map(call => contact({ call })) })
  const listed = () => screen.getAllByText(/^N\d+X$/).map(({ props }) => props.children)
  await press('30 pending, Stand-in')
  await waitFor(() => expect(listed()).toEqual(calls.slice(0, 25)))

  await press('Next')
  await waitFor(() => expect(listed()).toEqual(calls.slice(25)))
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled()

  await press('Previous')
  await waitFor(() => expect(listed()).toEqual(calls.slice(0, 25)))
})

it('says on the far end\'s card that its contacts are forwarded', async () => {
  const services = [createFakeService(), createFakeService({ kind: 'far', name: 'Far End' })]
  services[0].remote.forwardsTo = ['far']
  await renderCards({ services })

  await press('Test, Stand-in')

  const card = await cardOf('Far End')
  expect(await card.findByText(/^Stand-in passes your contacts on to Far End/)).toBeTruthy()
  expect(card.getByRole('button', { name: '1 forwarded, Far End' })).toBeTruthy()
})

describe('Sync all', () => {
  const twoServices = () => [createFakeService(), createFakeService({ kind: 'far', name: 'Far End' })]

  it('gives one summary, in which one failure stops no other service', async () => {
    const services = twoServices()
    services[1].remote.before = () => { throw badCredentials(serviceSaid('Key revoked')) }
    await renderCards({ services })

    await press('Sync all')

    await screen.findByText('Sync finished, with problems')
    expect(screen.getByText('1 contact uploaded\n0 downloaded')).toBeTruthy()
    await waitFor(() => expect(screen.getAllByText('Key revoked', { includeHiddenElements: true })).toHaveLength(2))
  })

  it('uploads nothing once it is stopped, even where the download had ended', async () => {
    const services = twoServices()
    let answer
    services[1].remote.before = () => new Promise(resolve => { answer = resolve })
    await renderCards({ services })
    await press('Sync all')
    await screen.findByText(/^Last download/)

    await press('Stop')
    answer()

    await screen.findByText('Sync finished')
    expect(services.flatMap(({ remote }) => remote.uploads)).toEqual([])
  })

  it('keeps its Stop button and its summary when an account is added meanwhile', async () => {
    const { station, remote } = await renderCards({ qsos: [] })
    let answer
    remote.before = () => new Promise(resolve => { answer = resolve })
    await press('Sync all')
    await screen.findByText('Downloading…')

    await act(() => station.sync.accounts.create('fake', { token: 'other' }, { calls: ['N0CALL/P'] }))
    await screen.findByText('N0CALL/P')
    expect(screen.getByRole('button', { name: 'Stop' })).toBeTruthy()
    answer()

    await screen.findByText('Sync finished')
  })

  it('holds back a first upload whose question is declined', async () => {
    const replaced = jest.replaceProperty(PANELS, 'lotw', { firstUploadQuestion: () => ({ title: 'Sign as N0CALL?', label: 'Sign' }) })
    afterThisTest(() => replaced.restore())
    const services = [createFakeService(), createFakeService({ kind: 'lotw', name: 'Signer' })]
    await renderCards({ services })
    await press('Sync all')
    await screen.findByText('Sign as N0CALL?')

    await press('Cancel')

    await screen.findByText('Sync finished')
    expect(services.map(({ remote }) => remote.uploads.length)).toEqual([1, 0])
  })
})

it('shows an icon while Auto Sync is on, which tells its direction on a long press', async () => {
  const { remote } = await renderCards()
  await screen.findByText('Auto Sync')
  expect(screen.queryByLabelText('Auto Sync direction, Stand-in')).toBeNull()

  await flip('Auto Sync, Stand-in', true)
  await screen.findByText('Up to date')
  await screen.findByRole('button', { name: 'Test, Stand-in' })
  await act(async () => { fireEvent(screen.getByRole('button', { name: 'Auto Sync direction, Stand-in' }), 'longPress') })

  await screen.findByText('Auto Sync uploads to and downloads from Stand-in.')
  expect(remote.calls).toEqual(['download', 'upload'])
})
