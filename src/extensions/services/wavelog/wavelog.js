// Wavelog, a logbook that the operator hosts.

import { SELF_HOSTED } from './server'
import { v1Api } from './v1Api'
import { v1Download } from './v1Download'

export const wavelog = {
  ...SELF_HOSTED,
  kind: 'wavelog',
  name: 'Wavelog',
  abilities: { edit: 'resend', download: true, dropsDuplicates: true },
  batchSize: 500,

  connect (context) {
    const api = v1Api(context)
    return { test: api.test, upload: api.upload, download: (since, options) => v1Download(api, context.values.key, since, options) }
  }
}
