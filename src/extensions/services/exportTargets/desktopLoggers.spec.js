import { openExportedApp } from '../../../mocks/exportedApp'

import { DESKTOP_LOGGERS } from './desktopLoggers'

describe.each(DESKTOP_LOGGERS.map(({ kind }) => kind))('%s', kind => {
  it('gets every field in ASCII, but no Notes', async () => {
    const app = await openExportedApp()
    await app.add({
      mode: 'MFSK',
      submode: 'FT4',
      name: 'José Ørsted',
      comment: 'two\r\nlines <eor>',
      notes: 'private',
      potaRef: 'US-1001@US-MI,US-1002',
      mySotaRef: 'W1/HA-001',
      extraAdif: { NOTES_INTL: 'private', TX_PWR: '5', LOTW_QSL_RCVD: 'Y', OPERATOR: 'N0OP' }
    })

    const [{ text, records }, ...others] = await app.exportTo(kind)

    expect(others).toEqual([])
    expect(text).toMatch(/^[A-Z][ -~\n]+$/)
    expect(records).toEqual([{
      call: 'K1AB',
      qso_date: '20260610',
      time_on: '110015',
      freq: '14.074',
      band: '20m',
      mode: 'MFSK',
      submode: 'FT4',
      rst_sent: '-10',
      rst_rcvd: '-12',
      name: 'Jose Orsted',
      comment: 'two lines <eor>',
      station_callsign: 'N0CALL',
      my_gridsquare: 'FN31pr',
      pota_ref: 'US-1001@US-MI,US-1002',
      sig: 'POTA',
      sig_info: 'US-1001',
      my_sota_ref: 'W1/HA-001',
      my_sig: 'SOTA',
      my_sig_info: 'W1/HA-001',
      tx_pwr: '5',
      lotw_qsl_rcvd: 'Y',
      operator: kind === 'macloggerdx' ? undefined : 'N0OP'
    }])
  })

  it('gets nothing twice, and one contact after one edit', async () => {
    const app = await openExportedApp()
    const { id } = await app.add({ myPotaRef: 'US-0001' })
    await app.add({ call: 'K2AB', myPotaRef: 'US-0001' })

    expect((await app.exportTo(kind))[0].records).toHaveLength(2)
    expect(await app.exportTo(kind)).toEqual([])
    await app.station.logbook.edit(id, { comment: 'edited' })
    expect(await app.exportTo(kind)).toMatchObject([{ records: [{ call: 'K1AB', comment: 'edited' }] }])
  })
})

it('gives N1MM a file for each contest, without what came over its bridge', async () => {
  const app = await openExportedApp()
  await app.add({ contestId: 'CQ-WW-CW', stx: 7, srxString: '599 14', extraAdif: { APP_N1MM_EXCHANGE1: '2A' } })
  await app.add({ call: 'K2AB' })
  await app.add({ call: 'K3AB', contestId: 'CQ-WW-CW', cause: 'bridge' })

  expect(await app.exportTo('n1mm')).toMatchObject([
    { name: 'N1MMLogger-CQ-WW-CW-20260610-120000.adi', records: [{ call: 'K1AB', stx: '7', srx_string: '599 14', app_n1mm_exchange1: '2A' }] },
    { name: 'N1MMLogger-DX-20260610-120000.adi', records: [{ call: 'K2AB' }] }
  ])
  expect((await app.exportTo('qlog'))[0].records).toHaveLength(3)
})

it('keeps another activity in the SIG pair, and replaces a reference that was corrected since its import', async () => {
  const app = await openExportedApp()
  await app.add({ potaRef: 'US-0002', myPotaRef: 'US-0004', extraAdif: { SIG: 'WCA', SIG_INFO: 'G-001', MY_SIG: 'POTA', MY_SIG_INFO: 'US-0003' } })

  expect((await app.exportTo('log4om'))[0].records).toMatchObject([{ sig: 'WCA', sig_info: 'G-001', pota_ref: 'US-0002', my_sig_info: 'US-0004' }])
})
