import { createFakeService } from '../mocks/fakeService'
import { openTestApp } from '../mocks/testStation'

import { callsAfterReport } from './routing'

async function accountsOf (data) {
  return (await openTestApp({ services: [createFakeService(data)] })).station.sync.accounts
}

it('asks for a field only when the rest of the form needs it', async () => {
  const accounts = await accountsOf({ accountFields: [{ key: 'email', optional: true }, { key: 'password', secret: true, optional: ({ email }) => !email }] })

  expect(accounts.problems('fake', {})).toEqual({})
  expect(accounts.problems('fake', { email: 'a@example.org' })).toEqual({ password: { key: 'common.required' } })
})

it('serves the callsign in the form, and follows a change of it', async () => {
  const accounts = await accountsOf({ accountFields: [{ key: 'callsign', kind: 'callsign' }], callsOf: ({ callsign }) => [callsign] })
  const { id, calls } = await accounts.create('fake', { callsign: 'n0call' })

  const changed = await accounts.update(id, { values: { callsign: 'K1AB' }, calls })

  expect([calls, changed.calls]).toEqual([['N0CALL'], ['K1AB']])
})

it('takes on a callsign that the service newly reports, and keeps the operator’s own changes', () => {
  const account = { reportedCalls: ['HOME', 'UNTICKED', 'GONE'], calls: ['HOME', 'GONE', 'TYPED'] }

  expect(callsAfterReport(account, ['HOME', 'UNTICKED', 'NEW']).calls).toEqual(['HOME', 'TYPED', 'NEW'])
})

it('forgets what a service learned about a code when the code changes', async () => {
  const accounts = await accountsOf({ accountFields: [{ key: 'code', secret: true, resetsMemory: true }, { key: 'label' }] })
  const { id } = await accounts.create('fake', { code: 'one', label: 'a' }, { memory: { codeWorks: true } })

  expect((await accounts.update(id, { values: { code: 'one', label: 'b' } })).memory).toEqual({ codeWorks: true })
  expect((await accounts.update(id, { values: { code: 'two', label: 'b' } })).memory).toEqual({})
})
