// The log's database file, held by the preview's host.

import { callHost } from './host.web'

export function openDriver () {
  return {
    execute: (sql, params) => callHost('sqlite.execute', sql, params),
    close: () => callHost('sqlite.close')
  }
}
