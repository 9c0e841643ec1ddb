// One HTTP exchange, with no cookies. The body is text or bytes, both of which React Native's fetch sends as they are.

export async function send ({ url, ...request }) {
  const response = await fetch(url, { ...request, credentials: 'omit' })
  const headers = {}
  response.headers.forEach((value, name) => { headers[name.toLowerCase()] = value })
  return { status: response.status, headers, bytes: new Uint8Array(await response.arrayBuffer()) }
}
