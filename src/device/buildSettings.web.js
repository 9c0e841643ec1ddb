// The publisher's keys, from the environment of the preview's host.

import { callHost } from './host.web'

export const readBuildSettings = () => callHost('build.read')
