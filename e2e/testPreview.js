// The preview for one test: closed afterwards, and failed by any error that its page throws.

import { afterThisTest } from '../src/mocks/cleanUp'

import { openPreview } from './preview'

export async function openTestPreview (options) {
  const preview = await openPreview(options)
  afterThisTest(async () => {
    await preview.close()
    expect(preview.pageErrors).toEqual([])
  })
  return preview
}
