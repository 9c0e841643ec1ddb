import { checkAddress, cleanAddress, isPlainHttp } from './address'

it.each([
  ['log.example.org', 'https://log.example.org'],
  ['HTTPS://Log.Example.org/', 'https://log.example.org'],
  ['https://example.org/Wavelog/index.php/api/qso?x=1', 'https://example.org/Wavelog'],
  ['https://example.org/log/api/auth/secret', 'https://example.org/log'],
  ['https://api.example.org/apiary/dashboard#top', 'https://api.example.org/apiary'],
  ['http://192.168.1.20:8086', 'http://192.168.1.20:8086']
])('reads %s as %s', (pasted, address) => {
  expect(cleanAddress(pasted)).toBe(address)
})

it.each(['localhost:8086', '127.0.0.1', '10.0.0.5/log', '172.31.0.1', '192.168.1.20', '100.100.1.1', '[::1]', '[fd00::5]:80', 'shack', 'pi.local'])(
  'allows plain http to %s',
  host => {
    expect([isPlainHttp(`http://${host}`), checkAddress(`http://${host}`)]).toEqual([true, undefined])
  }
)

it.each(['log.example.org', '192.0.2.1', '172.32.0.1', '10.0.0.1.example.org', 'localhost.example.org', '010.0.0.1', '3221225985', '[2001:db8::1]'])(
  'wants https for %s',
  host => {
    expect([checkAddress(`http://${host}`), checkAddress(`https://${host}`)]).toEqual([{ key: 'services.needsHttps' }, undefined])
  }
)

it.each(['ftp://example.org', 'http://10.0.0.1@example.org', 'https://my log', 'https://'])('refuses %s', text => {
  expect(checkAddress(cleanAddress(text))).toEqual({ key: 'services.badAddress' })
})
