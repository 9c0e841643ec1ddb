// The address of a server that the operator runs. React Native's URL class is partial, so this reads the text itself.

const ADDRESS = /^(https?):\/\/(\[[0-9a-f:]+\]|[a-z0-9_-]+(?:\.[a-z0-9_-]+)*)(:\d{1,5})?(\/[^\s?#\\]*)?$/
const IPV4 = /^((0|[1-9]\d{0,2})\.){3}(0|[1-9]\d{0,2})$/
// 100.64/10 is the shared range that private overlay networks hand out.
const PRIVATE_IPV4 = /^(127\.|10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.)/
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][0-9a-f]{2}:)/
const PRIVATE_NAME = /^[a-z][^.]*$|\.(local|localhost|lan|internal|home\.arpa)$/

/** The base address of a pasted one: with a scheme and any sub-folder, but without the page or API path. */
export function cleanAddress (text) {
  const [, scheme = 'https://', host, path] = text.match(/^([a-z]+:\/\/)?([^/?#]*)([^?#]*)/i)
  return (scheme + host).toLowerCase() + path.replace(/\/(index\.php|api|dashboard)(\/.*)?$/, '').replace(/\/+$/, '')
}

/** Whether requests to it travel unencrypted, which the operator must agree to. */
export const isPlainHttp = address => address.startsWith('http://')

function isPrivateHost (host) {
  return IPV4.test(host) ? PRIVATE_IPV4.test(host) : PRIVATE_IPV6.test(host) || PRIVATE_NAME.test(host)
}

/** Returns the message for an address that may not be called. */
export function checkAddress (address) {
  const [, , host] = address.match(ADDRESS) ?? []
  if (!host) return { key: 'services.badAddress' }
  if (isPlainHttp(address) && !isPrivateHost(host)) return { key: 'services.needsHttps' }
}
