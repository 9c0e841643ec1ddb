// A simulator of each feed's provider, in its wire format. The readings and callsigns are made up, and follow the clock.

import moment from 'moment'

import { HF_BANDS } from '../../data/hfBands'
import { systemClock } from '../../tools/clock'
import { DAY, HOUR, MINUTE, SECOND, utcText } from '../../tools/time'
import { createRandom } from '../random'
import { sampleContacts } from '../sampleLog'

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const stations = (count, seed) => sampleContacts({ count, seed })

export function createFeedSimulators (clock = systemClock) {
  const provider = (host, routes) => ({ hosts: [host], answer: request => routes[request.path]?.(clock.now(), request) ?? { status: 404, body: 'Not found' } })
  return [
    provider('services.swpc.noaa.gov', {
      '/text/wwv.txt': geophysicalAlert,
      '/text/daily-solar-indices.txt': dailyIndices,
      '/json/goes/primary/xray-flares-latest.json': now => ({ json: [{ time_tag: utcText(now), current_class: 'C1.2', max_class: null }] }),
      '/json/ovation_aurora_latest.json': ovation
    }),
    provider('retrieve.pskreporter.info', { '/query': receptionReports }),
    provider('db1.wspr.live', { '/': wsprCounts }),
    provider('spothole.app', { '/api/v3/spots': clusterSpots }),
    provider('api.pota.app', { '/spot/activator': parkSpots }),
    provider('www.contestcalendar.com', { '/fivewkcal.ics': calendar })
  ]
}

function geophysicalAlert (now) {
  const day = moment.utc(now).format('D MMMM')
  return {
    body: [
      `:Issued: ${moment.utc(now).format('YYYY MMM DD HHmm')} UTC`,
      'Solar flux 150 and estimated planetary A-index 8.',
      `The estimated planetary K-index at 0000 UTC on ${day} was 2.33.`,
      ''
    ].join('\n')
  }
}

function dailyIndices (now) {
  const days = times(30, day => `${moment.utc(now - (30 - day) * DAY).format('YYYY MM DD')}  ${day % 2 ? 150 : 140}    ${83 + day}   660   1  -999   *  4  0  0\n`)
  return { body: `:Product: Daily Solar Data            DSD.txt\n#  Date     10.7cm Number\n${days.join('')}` }
}

/** An oval round each pole, and the model's false values along the equator. */
function ovation (now) {
  const chanceAt = (longitude, latitude) => {
    const fromOval = Math.abs(latitude) - 66 + 7 * Math.cos((longitude - (latitude > 0 ? 280 : 110)) * Math.PI / 180)
    return latitude === 0 ? 3 : Math.round((28 + 18 * Math.sin(longitude * Math.PI / 180 + 3)) * Math.exp(-(fromOval ** 2) / 12))
  }
  const coordinates = times(360, longitude => times(181, row => [longitude, row - 90, chanceAt(longitude, row - 90)])).flat()
  return { json: { 'Observation Time': utcText(now), 'Forecast Time': utcText(now + HOUR), coordinates } }
}

function receptionReports (now, { query }) {
  const reports = stations(900, 3).map(({ call, gridsquare, freqMHz }) => (
    `<receptionReport receiverCallsign="${call}" receiverLocator="${gridsquare}" senderCallsign="N0CALL" senderLocator="${query.senderCallsign}"
      frequency="${Math.round(freqMHz * 1e6)}" flowStartSeconds="${Math.floor(now / SECOND)}" mode="FT8" sNR="-12" />`
  ))
  return { body: `<?xml version="1.0"?>\n<receptionReports>\n${reports.join('\n')}\n</receptionReports>\n` }
}

/** Low bands peak at night and high bands by day. ClickHouse writes its 64-bit counts as strings. */
function wsprCounts () {
  const { below } = createRandom(4)
  const peaks = { FN: 220, JO: 130, GG: 20, KG: 8, PM: 10, QF: 14 }
  const data = Object.entries(peaks).flatMap(([field, peak]) => HF_BANDS.flatMap(({ freqMHz }) => times(24, hour => {
    const openness = Math.max(0, Math.cos((hour - Math.min(freqMHz, 15)) * Math.PI / 12)) ** 3 / (1 + Math.abs(freqMHz - 12) / 4)
    return { band: Math.floor(freqMHz), hour, field, spots: String(Math.floor(peak * openness * (0.7 + below(60) / 100))) }
  }))).filter(({ spots }) => spots > 0)
  return { json: { data, rows: data.length } }
}

function clusterSpots (now) {
  const spotters = stations(30, 6)
  return {
    json: stations(30, 5).map(({ call, freqMHz, mode, submode }, index) => ({
      dx_call: call,
      de_call: spotters[index].call,
      freq: Math.round(freqMHz * 1e6),
      mode: submode ?? mode,
      comment: ['up 1', null, 'loud here', 'CQ DX'][index % 4],
      time: (now - (index + 1) * 2 * MINUTE) / SECOND
    }))
  }
}

function parkSpots (now) {
  const parks = ['Pine Ridge State Forest', 'Heron Lake Wildlife Area', 'Old Mill Historic Site', 'Granite Falls State Park']
  return {
    json: stations(60, 7).filter(({ extraAdif }) => extraAdif.DXCC === '291').map(({ call, freqMHz, mode, submode, gridsquare }, index) => ({
      activator: call,
      frequency: String(Math.round(freqMHz * 1000)),
      mode: mode === 'MFSK' ? submode : mode,
      reference: `US-${9000 + index}`,
      name: parks[index % parks.length],
      spotTime: utcText(now - (index + 1) * MINUTE).replace('Z', ''),
      spotter: call,
      comments: index === 3 ? 'QRT, thanks all' : '',
      grid4: gridsquare.slice(0, 4),
      grid6: gridsquare
    }))
  }
}

function calendar (now) {
  const stamp = time => moment.utc(time).startOf('hour').format('YYYYMMDD[T]HHmmss[Z]')
  const events = [['Practice Sprint\\, CW', -1, 4], ['Practice QSO Party', 30, 12], ['Practice DX Contest\\, SSB', 80, 48]].flatMap(([name, inHours, hours]) => [
    'BEGIN:VEVENT',
    `UID:${inHours}@example.invalid`,
    `SUMMARY:${name}`,
    `DTSTART:${stamp(now + inHours * HOUR)}`,
    `DTEND:${stamp(now + (inHours + hours) * HOUR)}`,
    'END:VEVENT'
  ])
  return { body: ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR', ''].join('\r\n') }
}
