// The tour of a new install, in order. Nothing here is simulated, so it opens no feed and syncs nothing.

const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })

export const EMPTY_LEGS = {
  async firstRun ({ press, type, stop }) {
    await stop('welcome', 'Who is on the air?')
    await type('My Grid', 'X1')
    await press('Start logging')
    await stop('welcome-error', /^A grid has/)
    await press('Skip')
    await stop('log-empty', 'No contacts yet')
    await press('Map', 'tab')
    await stop('map-empty', /^Log or import a contact/)
    await press('Statistics', 'tab')
    await stop('statistics-empty', 'Nothing to count yet')
    await press('Add a contact')
    await stop('form-empty', 'New QSO')
    await press('Save')
    await stop('form-errors', /^Enter the other station/)
  },

  async unusedSettings ({ press, stop }) {
    await press('Settings')
    await press(/^Trash/)
    await stop('trash-empty', 'The trash is empty')
    await press('Back')
    await press(/^Callsign lookup/)
    await stop('lookup-no-account', 'QRZ.com account')
    await press('Back')
    await press(/^Rig control/)
    await stop('rig-unavailable')
  },

  async firstService ({ press, stop, pickFile }) {
    await press(/^Logging Services/)
    await stop('services-empty', 'One log, everywhere')
    await press('Set up Wavelog')
    await stop('account-new')
    await press('Save')
    await stop('account-errors', 'This is needed.')
    await press('Back')
    await press('Export for POTA')
    await stop('export-empty')
    await press('Back')
    await press('Set up LoTW')
    await stop('lotw-intro')
    await pickFile('Import certificate', 'src/mocks/lotw/samples/n0call-renewed-aes-nopass.p12')
    await stop('lotw-certificate', 'Default grid')
  },

  async firstImport ({ press, stop, pickFile }) {
    await pickFile('Import', textFile('letter.txt', 'Dear OM'))
    await stop('import-refused', 'Nothing was imported')
    await press('Close')
    await pickFile('Import', textFile('log.csv', 'Call,Date,Time,Band,Mode\nK1AB,03/04/2025,1200,20m,CW\n,03/04/2025,1201,20m,CW\n'))
    await stop('import-date-order', 'Day or month first?')
    await press('Day first')
    await stop('import-report', 'Import finished')
    await press('Done')
    await press('Settings')
    await press(/^Import and export/)
    await stop('files', 'Past imports')
    await press(/^log\.csv/)
    await press('Undo import')
    await stop('import-undo', 'Undo this import?')
    await press('Cancel')
    await press('Done')
    await press(/^Back up everything/)
    await stop('backup-format', 'Full backup')
    await press('Cancel')
    await press(/^Erase the log/)
    await stop('erase', 'Erase the whole log?')
  }
}
