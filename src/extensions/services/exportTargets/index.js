// The services that take a file rather than a request.

import { DESKTOP_LOGGERS } from './desktopLoggers'
import { pota } from './pota'
import { sota } from './sota'
import { wwff } from './wwff'

export const EXPORT_TARGETS = [pota, sota, wwff, ...DESKTOP_LOGGERS]
