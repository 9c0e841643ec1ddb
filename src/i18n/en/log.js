// The log list, a contact's detail and the trash.

export const log = {
  atTime: '{{time}} UTC',
  held: 'Held',
  heldSpoken: 'held for review',
  confirmedBy: 'confirmed by {{channel}}',
  channels: { lotw: 'LoTW', eqsl: 'eQSL', qrz: 'QRZ', clublog: 'Club Log', paper: 'Card' }
}
