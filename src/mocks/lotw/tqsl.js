// Runs ARRL's own signer, TQSL, in a throwaway home with no network. It is never asked to upload.

import { execFile, spawnSync } from 'node:child_process'
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { promisify } from 'node:util'

import { scratchFolder } from '../testStation'

export const hasTqsl = ['tqsl', 'xvfb-run'].every(program => spawnSync('which', [program]).status === 0)

// The import never exits by itself, and is done once the certificate is stored. Signing exits with 9 if it skipped a contact.
const SCRIPT = `
  timeout 60 tqsl -x -i ~/c.p12 & importing=$!
  while [ ! -s ~/.tqsl/certs/user ] && kill -0 $importing; do sleep 0.2; done
  sleep 2; kill $importing; wait
  timeout 60 tqsl -x -d -a compliant -f update -l home ~/log.adi || [ $? = 9 ]`

/** Resolves to the .tq8 that TQSL makes of an ADI log, for N0CALL's sample certificate. Each contact needs its MY_GRIDSQUARE. */
export async function signWithTqsl (adi) {
  const home = scratchFolder()
  mkdirSync(`${home}/.tqsl`)
  copyFileSync(`${__dirname}/samples/n0call-aes-nopass.p12`, `${home}/c.p12`)
  writeFileSync(`${home}/log.adi`, adi)
  writeFileSync(`${home}/.tqslapp`, 'AutoUpdateCheck=0\nAutoBackup=0\nCertCheckURL=http://127.0.0.1:9/\n')
  writeFileSync(`${home}/.tqsl/station_data`, '<StationDataFile><StationData name="home"><CALL>N0CALL</CALL><DXCC>291</DXCC><GRIDSQUARE>EN34</GRIDSQUARE></StationData></StationDataFile>')
  await promisify(execFile)('unshare', ['-rn', 'xvfb-run', '-a', '-s', '-noreset', 'sh', '-c', SCRIPT], { env: { ...process.env, HOME: home } })
  return readFileSync(`${home}/log.tq8`)
}
