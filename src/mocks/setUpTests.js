// Runs before every test file.

import { cleanUp } from './cleanUp'

afterEach(cleanUp)
