import { act, screen } from '@testing-library/react-native'

import { expectFormClosed, fill, input } from '../../mocks/qsoForm'
import { press, renderApp } from '../../mocks/renderApp'
import { contact } from '../../mocks/testStation'

const ODD_IMPORT = { freqMHz: 14074.1234567, mode: 'PHONE', rstRcvd: '5nn', gridsquare: 'jo6', potaRef: 'park', notes: 'a\r\nb ', extraAdif: { TX_PWR: '5' } }

async function openEdit (fields, others = []) {
  let qso
  const { station: { logbook } } = await renderApp({
    async prepare ({ station }) {
      qso = await station.logbook.add(contact(fields), 'import')
      for (const other of others) await station.logbook.add(contact(other))
    }
  })
  await press(/^K1AB,/)
  await press('Edit')
  await screen.findByLabelText('Callsign')
  return { qso, logbook, stored: () => logbook.get(qso.id) }
}

it('changes only what the operator changed, whatever else is odd or has changed meanwhile', async () => {
  const { qso, logbook, stored } = await openEdit(ODD_IMPORT)
  const meanwhile = { name: 'Al', extraAdif: { TX_PWR: '5', LOTW_QSL_RCVD: 'Y' } }
  await act(() => logbook.edit(qso.id, meanwhile, 'download'))
  await fill({ Comment: 'Nice sig' })
  await press('Save')
  await expectFormClosed()

  const { revision, changeCause, asImported, ...before } = qso
  expect(await stored()).toMatchObject({ ...before, ...meanwhile, comment: 'Nice sig' })
})

it('writes nothing when nothing changed', async () => {
  const { qso, stored } = await openEdit(ODD_IMPORT)
  await press('Save')
  await expectFormClosed()

  expect(await stored()).toEqual(qso)
})

it('asks when a change makes it a duplicate', async () => {
  await openEdit({}, [{ call: 'K1AC' }])
  await fill({ Callsign: 'K1AC' })
  await press('Save')

  expect(await screen.findByText('Possible duplicate')).toBeTruthy()
})

it('asks before dropping changes', async () => {
  const { qso, stored } = await openEdit()
  await fill({ Comment: 'Nice sig' })
  await press('Back')
  await press('Cancel')
  expect(input('Comment')).toHaveDisplayValue('Nice sig')

  await press('Back')
  await press('Discard')
  await expectFormClosed()
  expect(await stored()).toEqual(qso)
})

it('deletes after a question', async () => {
  const { stored } = await openEdit()
  await press('Delete')
  await press('Cancel')
  expect((await stored()).deletedAt).toBeNull()

  await press('Delete')
  await screen.findByText('Delete this contact?')
  await press('Delete')
  await expectFormClosed()
  expect((await stored()).deletedAt).not.toBeNull()
})
