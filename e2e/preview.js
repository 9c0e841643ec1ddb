// Starts the real ham-logbook command and opens its page in Chromium.

import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'

import { chromium } from 'playwright-core'

const QUIET_CHROMIUM = ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update']

export function launchChromium () {
  const executablePath = process.env.CHROMIUM ?? execFileSync('which', ['chromium']).toString().trim()
  return chromium.launch({ executablePath, args: QUIET_CHROMIUM })
}

async function startCommand (args, command = 'preview/bin.mjs', env = {}) {
  const child = spawn(process.execPath, [command, ...args], { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit'] })
  const exited = once(child, 'exit')
  const [output] = await Promise.race([once(child.stdout, 'data'), exited])
  const [address] = String(output).match(/http\S+/)
  return { address, stop: () => child.kill() && exited }
}

/** Resolves to `{ page, address, pageErrors, press (name), type (label, text), close () }`. Other options go to Playwright's page. */
export async function openPreview ({ args = ['--practice'], command, env, ...pageOptions } = {}) {
  const { address, stop } = await startCommand(args, command, env)
  const browser = await launchChromium()
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...pageOptions })
  const pageErrors = []
  page.on('pageerror', error => pageErrors.push(error.stack))
  await page.goto(address)

  return {
    page,
    address,
    pageErrors,
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    type: (label, text) => page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    close: () => browser.close().then(stop)
  }
}
