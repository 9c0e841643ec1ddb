import { openTestPreview } from './testPreview'

it('hands the log to a second tab, so that two never sync it at once', async () => {
  const { page, address, press } = await openTestPreview()
  await press(/^Logging Services/)
  await page.getByRole('button', { name: 'Sync TO, Wavelog' }).waitFor()

  const second = await page.context().browser().newPage()
  await second.goto(address)
  await second.getByText('150 contacts').waitFor()
  await press('Sync TO, Wavelog')

  await page.getByText(/^The log is now open in another tab/).first().waitFor()
  await second.getByRole('button', { name: /^Logging Services/ }).click()
  expect(await second.getByRole('button', { name: /pending, Wavelog/ }).getAttribute('aria-label')).toBe('150 pending, Wavelog')
})
