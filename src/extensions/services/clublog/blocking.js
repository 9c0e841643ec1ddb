// Club Log blocks a network address for about an hour after a few 403 replies, so no 403 is ever followed by another try.

import { MINUTE } from '../../../tools/time'
import { rateLimited } from '../../serviceFault'

const LONGER_THAN_A_BLOCK = 75 * MINUTE

export const blocked = (message = { key: 'services.clublog.blocked' }) => rateLimited(LONGER_THAN_A_BLOCK, message)
