// PSK Reporter: where stations in the operator's square were heard in the last hour.

import { bandAt } from '../../tools/bands'
import { continentOfField } from '../../tools/continents'
import { chunked, groupedBy } from '../../tools/lists'
import { Problem } from '../../tools/problem'
import { HOUR, MINUTE, SECOND } from '../../tools/time'

import { numberIn } from './values'

const HOST = 'retrieve.pskreporter.info'
const MOST_REPORTS = 3000
const REPORTS_AT_A_TIME = 50

/** Its subject is a four-character square. Stores `{ band, continent, count }` rows. */
export const pskReporter = {
  host: HOST,
  paceMs: 5 * MINUTE,
  credit: () => ({ name: 'PSK Reporter', url: 'https://pskreporter.info' }),
  request: ({ subject }) => ({
    url: `https://${HOST}/query`,
    query: { senderCallsign: subject, modify: 'grid', flowStartSeconds: -HOUR / SECOND, rronly: 1, rptlimit: MOST_REPORTS }
  }),

  async read (text, clock) {
    if (text.includes('too many queries')) throw new Problem('explore.feeds.tooBusy')
    if (!/<\/receptionReports>|<receptionReports[^>]*\/>/.test(text)) throw new Error('Not a whole list of reports')

    const { XMLParser } = await import('fast-xml-parser')
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', isArray: name => name === 'receptionReport' })
    // The server does not always obey the limit, and a busy hour parsed in one go would freeze the screen.
    const elements = (text.match(/<receptionReport\s[^<]*\/>/g) ?? []).slice(0, MOST_REPORTS)
    const reports = []
    for (const chunk of chunked(elements, REPORTS_AT_A_TIME)) {
      reports.push(...parser.parse(chunk.join('')).receptionReport.map(placeOfReport))
      await clock.breathe()
    }

    const groups = groupedBy(reports.filter(({ band, continent }) => band && continent), ({ band, continent }) => band + continent)
    return Array.from(groups.values(), group => ({ ...group[0], count: group.length }))
  }
}

function placeOfReport ({ frequency, receiverLocator = '' }) {
  return { band: bandAt(numberIn(frequency) / 1e6), continent: continentOfField(receiverLocator) }
}
