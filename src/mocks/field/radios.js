// Simulated radios, as the bytes on their serial line. Each has a dial that a test can turn, and keeps what it was sent.

import { HM10_PORT, IC705_PORT, NORDIC_UART_PORT } from '../../extensions/rig/serialPorts'

const bcd = hertz => String(hertz).padStart(10, '0').match(/../g).reverse().join('')
const canTune = hertz => hertz >= 30e3 && hertz <= 470e6

/** A CI-V radio behind an HM-10 bridge, on a one-wire bus that echoes. `mode` and `dataFlag` are CI-V's codes. */
export function civRadio (options) {
  const radio = { id: 'civ', name: 'HMSoft', port: HM10_PORT, address: '94', hertz: 14285000, mode: '01', dataFlag: '00', received: [], ...options }

  function bodyFor (command) {
    if (command === '03') return `03${bcd(radio.hertz)}`
    if (command === '04') return `04${radio.mode}01`
    if (command === '2600' && radio.dataFlag) return `2600${radio.mode}${radio.dataFlag}01`
    const hertz = command.startsWith('05') && Number(command.slice(2).match(/../g).reverse().join(''))
    if (!canTune(hertz)) return 'fa'
    radio.hertz = hertz
    return 'fb'
  }

  radio.answer = bytes => {
    const sent = bytes.toString('hex')
    radio.received.push(sent)
    const [, command] = sent.match(`^fefe${radio.address}e0(.+)fd$`) ?? []
    return Buffer.from(sent + (command ? `fefee0${radio.address}${bodyFor(command)}fd` : ''), 'hex')
  }
  return radio
}

/** Takes CI-V only after the introduction, and a new phone only in Pairing Reception. */
export function ic705 (options) {
  const radio = civRadio({ id: 'ic705', name: 'ICOM BT(IC-705)', port: IC705_PORT, address: 'a4', pairingReception: true, paired: [], ...options })
  const answerCiv = radio.answer
  let introduction = ''
  let granted = false

  radio.onConnect = () => { [introduction, granted] = ['', false] }
  radio.answer = bytes => {
    if (granted) return answerCiv(bytes)
    introduction += bytes.toString('hex')
    const [, phone] = introduction.match(/^fef10061(.{72}fdfef10062.{32})fdfef10063ee390910fd$/) ?? []
    const isKnown = radio.paired.includes(phone)
    granted = Boolean(phone) && (isKnown || radio.pairingReception)
    if (granted && !isKnown) radio.paired.push(phone)
    return Buffer.from(granted ? `fef10062fdfef10063${isKnown ? '00' : '01'}fdfef10064fd` : '', 'hex')
  }
  return radio
}

/** A Kenwood or an Elecraft behind a Nordic UART bridge. `mode` is CAT's digit. */
export function catRadio (options) {
  const radio = { id: 'cat', name: 'KX2 bridge', port: NORDIC_UART_PORT, hertz: 7030500, mode: 3, received: [], ...options }

  function replyTo (command) {
    if (command === 'FA;') return `FA${String(radio.hertz).padStart(11, '0')};`
    if (command === 'MD;') return `MD${radio.mode};`
    const hertz = Number(command.match(/^FA(\d{11});$/)?.[1])
    if (!canTune(hertz)) return '?;'
    radio.hertz = hertz
    return ''
  }

  radio.answer = bytes => {
    radio.received.push(bytes.toString())
    return Buffer.from(replyTo(bytes.toString()))
  }
  return radio
}
