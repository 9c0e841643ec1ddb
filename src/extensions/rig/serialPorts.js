// The Bluetooth LE services that carry a radio's serial line.

export const IC705_PORT = {
  service: '14cf8001-1ec2-d408-1b04-2eb270f14203',
  writeTo: '14cf8002-1ec2-d408-1b04-2eb270f14203',
  listenTo: '14cf8002-1ec2-d408-1b04-2eb270f14203'
}

export const NORDIC_UART_PORT = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  writeTo: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  listenTo: '6e400003-b5a3-f393-e0a9-e50e24dcca9e'
}

export const HM10_PORT = {
  service: '0000ffe0-0000-1000-8000-00805f9b34fb',
  writeTo: '0000ffe1-0000-1000-8000-00805f9b34fb',
  listenTo: '0000ffe1-0000-1000-8000-00805f9b34fb'
}

export function serialPortAmong (services) {
  return [IC705_PORT, NORDIC_UART_PORT, HM10_PORT].find(({ service }) => services.includes(service))
}
