// Serves the page, and takes its calls on a WebSocket. Only this machine's browser, holding this run's token, gets in.

import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { readdirSync, readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { extname } from 'node:path'

import { WebSocketServer } from 'ws'

import { serveCalls } from './calls'

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css', '.ttf': 'font/ttf', '.png': 'image/png' }
const NORMAL_CLOSURE = 1000
const CONTENT_POLICY = "default-src 'self' data: blob:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'"

/** Resolves to the address to open. */
export async function startHost ({ port, pageFolder, ...options }) {
  const token = randomBytes(16).toString('hex')
  const files = new Map([['/', 'index.html'], ...readdirSync(new URL('assets', pageFolder)).map(name => [`/assets/${name}`, `assets/${name}`])]
    .map(([path, name]) => [path, { type: CONTENT_TYPES[extname(name)], bytes: readFileSync(new URL(name, pageFolder)) }]))

  const server = createServer((request, response) => {
    const [path] = request.url.split('?')
    const file = files.get(path)
    if (request.headers.host !== host) return response.writeHead(403).end()
    if (path === '/' && !hasToken(request)) return response.writeHead(403).end('Open the whole address that ham-logbook printed.')
    if (!file) return response.writeHead(404).end()
    response.writeHead(200, { 'Content-Type': file.type, 'Content-Security-Policy': CONTENT_POLICY }).end(file.bytes)
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')

  const host = `127.0.0.1:${server.address().port}`
  const hasToken = request => request.url === `/?token=${token}`
  const verifyClient = ({ req, origin }) => req.headers.host === host && origin === `http://${host}` && hasToken(req)
  const sockets = new WebSocketServer({ server, verifyClient, maxPayload: 0 })
  sockets.on('connection', socket => {
    // Two pages would be two apps on one log, each sending the same contacts.
    for (const other of sockets.clients) {
      if (other !== socket) other.close(NORMAL_CLOSURE, 'common.previewMoved')
    }
    serveCalls(socket, options)
  })

  return `http://${host}/?token=${token}`
}
