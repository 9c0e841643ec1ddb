// The continent that most stations of a Maidenhead field belong to.

export const CONTINENTS = ['NA', 'SA', 'EU', 'AF', 'AS', 'OC', 'AN']

// The world, north at the top and the date line at both sides, as indexes into CONTINENTS.
const FIELDS = [
  '000000002222444444',
  '000000000222444444',
  '000000022222444444',
  '000000022222444444',
  '000000022222444444',
  '500000022224444445',
  '550000033334444455',
  '550000033334444555',
  '555501133333444555',
  '555511113333355555',
  '555511113333355555',
  '555111113333355555',
  '555111113333355555',
  '555111113333355555',
  '555111111333355555',
  '666666666666666666',
  '666666666666666666',
  '666666666666666666'
]

/** Takes a field, such as FN, or any locator inside it. Anything else gives undefined. */
export function continentOfField (locator) {
  const [column, row] = [0, 1].map(position => parseInt(locator[position], 36) - 10)
  return CONTINENTS[FIELDS[FIELDS.length - 1 - row]?.[column]]
}
