import { readdirSync } from 'node:fs'

import { screen, waitFor } from '@testing-library/react-native'

import { importCertificate, issueCertificate } from '../../../mocks/lotw/issueCertificate'
import { sample } from '../../../mocks/lotw/lotwApp'
import { createLotwSimulator } from '../../../mocks/lotw/lotwSimulator'
import { willPick } from '../../../mocks/native/@react-native-documents/picker'
import RNFS from '../../../mocks/native/react-native-fs'
import { press, renderApp, type } from '../../../mocks/renderApp'
import { contact } from '../../../mocks/testStation'

async function openCard ({ contacts = [], file, prepare } = {}) {
  const site = createLotwSimulator()
  const app = await renderApp({
    simulators: [site],
    async prepare (app) {
      for (const fields of contacts) await app.station.logbook.add(contact(fields))
      if (file) await importCertificate(app.station, file)
      await prepare?.(app)
    }
  })
  await press(/^Logging Services/)
  if (!file) await press('Set up LoTW')
  return { ...app, site }
}

async function pick (name, contents = sample(name)) {
  willPick(name, contents)
  await press('Import certificate')
}

it('acceptance check 5: a grid in another country waits with its reason and no error, until it is corrected', async () => {
  const { site } = await openCard({ contacts: [{ call: 'DL1AB', myGrid: 'JO62' }, { call: 'K1AB' }] })
  await pick('n0call-aes-nopass.p12')
  await press('Save')

  expect(await screen.findByText('1 waiting: grid outside certificate country')).toBeOnTheScreen()
  expect(screen.getByText('1 can be signed now')).toBeOnTheScreen()

  await press('Sync TO, LoTW')
  await press('Sign and upload')
  await screen.findByLabelText('1 sent, LoTW')

  expect(site.contacts.map(({ CALL }) => CALL)).toEqual(['K1AB'])
  expect(screen.queryByRole('alert')).toBeNull()

  await press(/^1 waiting: grid outside certificate country/)
  await press(/DL1AB/)
  await type('My Grid', 'FN42')
  await press('Save')
  await press('Back')

  expect(await screen.findByText('1 can be signed now')).toBeOnTheScreen()
  expect(screen.queryByText(/waiting/)).toBeNull()
})

it('asks for the password and the location, says what is wrong with each, and leaves no copy of the file', async () => {
  const { station } = await openCard()
  await pick('n0call-legacy-pass.p12')
  await type('Password', 'guess')
  await press('Open')
  await screen.findByText('That is not the password of this file.')
  await type('Password', 'test1234')
  await press('Open')

  expect(await screen.findByLabelText('Default grid')).toHaveDisplayValue('FN31pr')

  await type('Default grid', 'JO62')
  await press('Save')
  await screen.findByText("This grid is outside the certificate's country.")
  await type('Default grid', 'en34JX')
  await press('State, None')
  await press('Minnesota', 'radio')
  await press('Save')

  expect(await screen.findByText('EN34jx, MN · contacts until 30 Jun 2026')).toBeOnTheScreen()
  expect(await station.sync.accounts.list()).toHaveLength(1)
  expect(readdirSync(RNFS.CachesDirectoryPath, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile())).toEqual([])
})

it('explains a file that is no certificate, and adds no account', async () => {
  const { station } = await openCard()
  await pick('de.adi')

  expect(await screen.findByText(/^This is not a certificate file/)).toBeOnTheScreen()
  expect(await station.sync.accounts.list()).toEqual([])
})

it('says before the first upload how many contacts take the default grid, and sends nothing on Cancel', async () => {
  const { network } = await openCard({ file: issueCertificate(), contacts: [{ call: 'K1AB', myGrid: null }, { call: 'K2AB', myGrid: null }, { call: 'K3AB' }] })
  await press('Sync TO, LoTW')

  expect(await screen.findByText(/^3 contacts can be signed\. 2 have no My Grid.*N0CALL: FN31pr.*cannot delete/)).toBeOnTheScreen()

  await press('Cancel')

  expect(network.requests).toEqual([])
})

it('opens only the contacts of the reason that was pressed', async () => {
  await openCard({ file: issueCertificate(), contacts: [{ call: 'DL1AB', myGrid: 'JO62' }, { call: 'G0XYZ', myCall: 'N0CALL/P' }] })
  await press(/^1 waiting: no certificate/)

  expect(await screen.findByRole('button', { name: /G0XYZ/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /DL1AB/ })).toBeNull()
})

it('warns from 60 days before a certificate expires', async () => {
  await openCard({
    file: issueCertificate({ validTo: '2026-08-09T00:00:00Z' }),
    prepare: ({ station }) => importCertificate(station, issueCertificate({ callsign: 'N0CALL/P', validTo: '2026-08-10T00:00:00Z' }))
  })

  expect(await screen.findByText(/^Expires in/)).toHaveTextContent(/60 days/)
})

it('asks for the file again when its key is not on this phone', async () => {
  const file = issueCertificate()
  await openCard({
    file,
    async prepare ({ station, device }) {
      await device.secrets.remove((await station.lotw.list())[0].certificate.secureRef)
      await station.logbook.add(contact())
    }
  })
  await screen.findByText('1 waiting: certificate key not on this phone')
  await screen.findByText(/^Its key is not on this phone/)

  await pick('again.p12', file)
  await press('Save')

  expect(await screen.findByText('1 can be signed now')).toBeOnTheScreen()
  await waitFor(() => expect(screen.queryByText(/not on this phone/)).toBeNull())
})

it('removes a certificate after asking, and its contacts wait', async () => {
  await openCard({ file: issueCertificate(), contacts: [{}] })
  await press(/^N0CALL · United States/)
  await press('Remove')
  await screen.findByText('Remove the certificate for N0CALL?')
  await press('Remove')

  expect(await screen.findByText('1 waiting: no certificate')).toBeOnTheScreen()
})
