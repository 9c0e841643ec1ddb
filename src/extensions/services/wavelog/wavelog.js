// Wavelog, a logbook that the operator hosts. The key says which of its two APIs to use; only the second edits and deletes.

import { SELF_HOSTED } from './server'
import { v1Api } from './v1Api'
import { v1Download } from './v1Download'
import { v2Api } from './v2Api'
import { v2Download } from './v2Download'
import { v2Writes } from './v2Writes'

const variantOf = ({ key }) => key?.startsWith('wl2_') ? 'v2' : 'v1'

function connectV1 (context) {
  const api = v1Api(context)
  return { test: api.test, upload: api.upload, download: (since, options) => v1Download(api, context.values.key, since, options) }
}

function connectV2 (context) {
  const api = v2Api(context)
  return { test: api.test, ...v2Writes(api, context), download: v2Download(api, context) }
}

export const wavelog = {
  ...SELF_HOSTED,
  kind: 'wavelog',
  name: 'Wavelog',
  abilities: { edit: 'resend', download: true, dropsDuplicates: true },
  batchSize: 250,
  variantOf,
  variants: { v2: { abilities: { edit: 'update', remove: true, lookUp: true, needsIds: true, updatesInPlace: true } } },
  connect: context => variantOf(context.values) === 'v2' ? connectV2(context) : connectV1(context)
}
