// The question that a service's panel may want asked before anything is first sent to it.

import { useStation } from '../../store/hooks'
import { usePrompts } from '../../ui/Prompts'

import { PANELS } from './panels'

/** Returns `account => Promise<boolean>`: whether the upload may go ahead. */
export function useFirstUploadQuestion () {
  const station = useStation()
  const { confirm } = usePrompts()
  return async account => {
    const isFirst = !account.firstManualUploadDone && account.counts.due > 0
    const question = isFirst && await PANELS[account.kind]?.firstUploadQuestion?.(account, station)
    return !question || confirm(question)
  }
}
