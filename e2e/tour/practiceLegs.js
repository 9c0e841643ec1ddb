// The tour of the practice log. A leg needs no other before it.

import { logRow } from '../logList'

const goOffline = page => page.evaluate(`
  Object.defineProperty(navigator, 'onLine', { value: false })
  navigator.connection.dispatchEvent(new Event('change'))
`)

export const PRACTICE_LEGS = {
  async log ({ page, press, stop }) {
    await stop('log', /^\d+ contacts$/)
    await press('Band')
    await stop('log-band', 'All bands')
    await press('20m', 'radio')
    await press('Dates')
    await stop('log-dates', 'Dates, in UTC')
    await press('Apply')
    await stop('log-filtered', /\d+ found/)
    await press('Select contacts')
    await press('Select all')
    await stop('log-picking')
    await press('Edit')
    await press('My Grid', 'checkbox')
    await stop('log-bulk-edit')
    await press('Cancel')
    await press('Export')
    await stop('log-export', 'For a spreadsheet')
    await press('Cancel')
    await press('Stop selecting')
    await page.locator('input[aria-label=Search]').fill('QQQQ')
    await stop('log-no-match', 'No contacts match')
  },

  async contact ({ page, press, stop }) {
    await logRow(page).click()
    await stop('contact', 'In this log')
    await press('Export QSL card')
    await stop('qsl-card', /^The card prints/)
    await press('Back')
    await press('Edit')
    await stop('form-edit', 'Edit QSO')
    await press('Back')
    await press('Delete')
    await stop('contact-delete', 'Delete this contact?')
    await press('Delete')
    await stop('log-undo', 'Moved to the trash')
    await page.reload()
    await press('Settings')
    await press(/^Trash/)
    await stop('trash', 'Empty trash')
  },

  async entry ({ page, press, type, stop }) {
    await press('New QSO')
    await type('Callsign', 'ZL2AB')
    await page.getByRole('img', { name: 'Photo of ZL2AB' }).first().waitFor()
    await stop('form')
    await press('Save & next')
    await type('Callsign', 'ZL2AB')
    await press('Save & next')
    await stop('form-duplicate', 'Possible duplicate')
    await press('Cancel')
    for (const section of ['POTA/SOTA/WWFF', 'Contest', 'Propagation', 'Satellite']) await press(section)
    await stop('form-sections')
    await press(/Choose a satellite/)
    await stop('form-satellites')
    await press('Cancel')
    await press('Back')
    await stop('form-leave', 'Leave without saving?')
    await press('Discard')
  },

  async rover ({ press, type, stop }) {
    await press('Rover Mode')
    await type('Callsign', 'K1ZZ')
    await stop('rover')
    await press(/^Mode,/)
    await stop('rover-mode')
  },

  async explore ({ page, press, stop }) {
    await press('Map', 'tab')
    await press('Gray line', 'checkbox')
    await stop('map')
    await press('Aurora', 'checkbox')
    await stop('map-aurora', /^Chance of visible aurora/)
    await press('Aurora', 'checkbox')
    await press('Statistics', 'tab')
    await stop('statistics', 'By band')
    await press('Propagation', 'tab')
    await stop('muf', /^Estimated MUF/)
    for (const [segment, text] of [['Solar', 'DX potential'], ['Heatmap', 'Open paths'], ['Path', 'Short path']]) {
      await press(segment, 'tab')
      await stop(segment.toLowerCase(), text)
    }
    await press('Spots', 'tab')
    await stop('spots', /de \w/)
    await press('POTA', 'tab')
    await stop('spots-pota')
    await press('Contests', 'tab')
    await stop('contests-choice', 'Choose a contest calendar')
    await press('Use WA7BNM')
    await stop('contests', /^Starts /)
    await goOffline(page)
    await press('DX cluster', 'tab')
    await stop('spots-offline', /^You are offline/)
  },

  async services ({ page, press, stop }) {
    await press(/^Logging Services/)
    await stop('services', 'Sync all')
    await press(/pending, Wavelog$/)
    await stop('service-contacts', 'These go with the next upload.')
    await press('Back')
    await press('More, Wavelog')
    await stop('service-more')
    await press('Edit account')
    await stop('account', 'This account')
    await press('Back')
    await press('Export for QLog')
    await stop('export', 'Share 1 file')
    await press('Back')
    await press('Sync TO, LoTW')
    await stop('lotw-first-upload', 'First upload to LoTW')
    await press('Cancel')
    await press('Sync FROM, eQSL')
    await stop('services-downloaded', /held for review/)
    await press(/^Review \d/)
    await stop('review', /^These came with a download/)
    await press('Back')
    await press('More, DxQSO')
    await press('Edit account')
    await page.getByLabel('Station token', { exact: true }).fill('mistyped')
    await press('Test')
    await stop('account-refused')
  },

  async settings ({ press, stop }) {
    await press('Settings')
    await stop('settings', 'Appearance')
    for (const [row, name] of [[/^My station/, 'my-station'], [/^Theme/, 'theme']]) {
      await press(row)
      await stop(name)
      await press('Cancel')
    }
    for (const [row, name] of [[/^Callsign lookup/, 'lookup'], [/^N1MM/, 'bridge'], [/^About/, 'about']]) {
      await press(row)
      await stop(name)
      await press('Back')
    }
    await press(/^Rig/)
    await press('Discover radios')
    await stop('rig-nearby', 'Radios nearby')
    await press('ICOM BT(IC-705)')
    await stop('rig-connected', '14.285 MHz')
  }
}
