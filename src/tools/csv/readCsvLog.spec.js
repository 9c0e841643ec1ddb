import { openCsvLog } from './readCsvLog'

async function entriesOf (text, dateOrder) {
  const source = await openCsvLog(text, { dateOrder, pause: async () => {} })
  const entries = []
  for (let next = source.next(); next; next = source.next()) entries.push(...next)
  return entries
}

const recordsOf = async (...given) => (await entriesOf(...given)).map(({ record }) => record)
const column = async (name, heading, cells, dateOrder) => {
  const others = name === 'QSO_DATE' ? ['', ''] : [';Date', ';2024-06-22']
  return (await recordsOf([`Call;${heading}${others[0]}`, ...cells.map(cell => `K1AB;${cell}${others[1]}`)].join('\n'), dateOrder)).map(record => record[name])
}

it.each([
  ['commas', 'Call,Date,Name\nK1AB,2024-06-22,"Ruiz, Ana"\n'],
  ['semicolons and CRLF', 'Call;Date;Name\r\nK1AB;2024-06-22;Ruiz, Ana\r\n;;\r\n'],
  ['tabs and CR', 'Call\tDate\tName\rK1AB\t2024-06-22\tRuiz, Ana\r'],
  ['mixed line ends', 'Call,Date,Name\n\r\nK1AB,2024-06-22,"Ruiz, Ana"\r\n\n'],
  ['a title and a repeated heading', 'sep=;\nMy log, by date\n\nCall;Date;Name\nK1AB;2024-06-22;Ruiz, Ana\nCall;Date;Name'],
  ['everyday names and padding', ' CALL SIGN ; qso date (UTC) ;name\n k1ab ; 22.06.2024 ; Ruiz, Ana '],
  ['every cell quoted', '"Call","Date","Name"\n"K1AB","2024-06-22","Ruiz, Ana"']
])('reads a file with %s', async (_, text) => {
  expect(await recordsOf(text)).toEqual([{ CALL: 'K1AB', QSO_DATE: '20240622', NAME: 'Ruiz, Ana' }])
})

it('knows everyday column names, and keeps any other column under its own', async () => {
  const heading = 'Station,Callsign,Date,Time (local),UTC,RST (sent),Rcvd,Locator,Power (W),Club <nr>,,Name,Name'
  const [record] = await recordsOf(`${heading}\nHome,WØZ,20240622,5:05,905,59,57,EN34,"2,5",="0042",x,Al,Bo`)

  expect(record).toEqual({
    ...{ STATION: 'Home', CALL: 'W0Z', QSO_DATE: '20240622', TIME_LOCAL: '5:05', TIME_ON: '090500', RST_SENT: '59', RST_RCVD: '57' },
    ...{ GRIDSQUARE: 'EN34', TX_PWR: '2.5', CLUB_NR: '0042', COLUMN_11: 'x', NAME: 'Al', NAME_13: 'Bo' }
  })
})

describe('dates', () => {
  it.each([
    '2024-06-02',
    '2024/6/2',
    '20240602',
    '2.6.2024',
    '02.06.24',
    '2-Jun-24',
    'June 2, 2024',
    'Sun 2nd June 2024',
    '45445',
    '2024-06-02 09:05'
  ])('reads %s', async date => {
    expect(await column('QSO_DATE', 'Date', [date])).toEqual(['20240602'])
  })

  it('takes years from 30 for the last century', async () => {
    expect(await column('QSO_DATE', 'Date', ['1.2.30', '1.2.29'])).toEqual(['19300201', '20290201'])
  })

  it('lets one date settle the order of the column, however far down it is', async () => {
    const dates = await column('QSO_DATE', 'Date', [...Array(5000).fill('04/05/2024'), '05/25/2024'])

    expect([dates.length, dates[0], dates[5000]]).toEqual([5001, '20240405', '20240525'])
  })

  it('asks when nothing settles it, or when the column disagrees with itself', async () => {
    const question = { key: 'files.dateOrder.unknown', values: { date: '04/05/2024', row: 3 } }

    await expect(column('QSO_DATE', 'Date', ['05/05/2024', '04/05/2024'])).rejects.toMatchObject(question)
    await expect(column('QSO_DATE', 'Date', ['25/05/2024', '04/05/2024', '05/26/2024'])).rejects.toMatchObject(question)
  })

  it('takes the order from the answer or from the column’s name, and needs none for 05/05', async () => {
    expect(await column('QSO_DATE', 'Date', ['04/05/2024'], 'month-first')).toEqual(['20240405'])
    expect(await column('QSO_DATE', 'Date (DD/MM/YYYY)', ['04/05/2024'])).toEqual(['20240504'])
    expect(await column('QSO_DATE', 'Date', ['05/05/2024'])).toEqual(['20240505'])
  })
})

describe('times', () => {
  it.each([
    ['9:07', '090700'],
    ['21:15:30', '211530'],
    ['1:05 PM', '130500'],
    ['12:20 am', '002000'],
    ['16:40Z', '164000'],
    ['1640 UTC', '164000'],
    ['905', '090500'],
    ['7', '000700'],
    ['90530', '090530'],
    ['9.07', '090700'],
    ['0,37847222', '090500'],
    ['noon', 'noon']
  ])('reads %s', async (cell, time) => {
    expect(await column('TIME_ON', 'Time', [cell])).toEqual([time])
  })

  it.each(['2024-06-22T23:30:00Z', '22.06.2024 23:30', '6/22/2024 11:30 PM', '45465.979166667', '2024-06-23T01:30:00+02:00'])('finds both in %s', async cell => {
    expect(await recordsOf(`Call,Date\nK1AB,${cell}`)).toEqual([{ CALL: 'K1AB', QSO_DATE: '20240622', TIME_ON: '233000' }])
  })

  it('refuses a log that has only local times', async () => {
    await expect(column('TIME_ON', 'Local time', ['9:07'])).rejects.toMatchObject({ key: 'files.refused.localTime' })
  })
})

it.each([
  ['Freq', ['14,074', '14.074 MHz', '14074 kHz', '14.074.00']],
  ['Frequency (kHz)', ['14074', '14,074', '14.074,0', '14 074', '14074.0']],
  ['kHz', ['14074']],
  ['Freq', ['14074']],
  ['Freq [Hz]', ['14,074,000']]
])('reads the frequencies under %s: %j', async (heading, cells) => {
  expect((await column('FREQ', heading, cells)).map(Number)).toEqual(cells.map(() => 14.074))
})

it('undoes number formats in numeric columns, and leaves text alone', async () => {
  const [record] = await recordsOf('Call,Date,Time（UTC）,Freq,Sent,Rcvd,Power,Comment\nK1AB,20240622,"1,742",1.4074E+01,(10),５９９.0,"1,500",599.0')

  expect(record).toMatchObject({ TIME_ON: '174200', FREQ: '14.074000', RST_SENT: '-10', RST_RCVD: '599', TX_PWR: '1500', COMMENT: '599.0' })
})

it('reads bands without their unit', async () => {
  expect(await column('BAND', 'Band', ['20', '70 cm', '40 meters', 'HF'])).toEqual(['20m', '70cm', '40m', 'HF'])
})

it('skips a row whose cells have slipped, and refuses a quote that would swallow rows', async () => {
  expect(await entriesOf('Call,Date,Freq,Mode\nK1AB,2024-06-22,7,032,CW')).toMatchObject([{ number: 2, skipped: 'files.skipped.tooManyCells' }])
  await expect(entriesOf('Call,Date,Name\nK1AB,2024-06-22,Al\nK2CD,2024-06-22,"Bo\nK3EF,2024-06-22,Cy')).rejects.toMatchObject({ values: { row: 3 } })
})
