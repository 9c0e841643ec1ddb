import { readdirSync, readFileSync } from 'node:fs'

import { tips } from './tips'

it('has 100 tips, no two alike', () => {
  const all = Object.values(tips).flat()

  expect([all.length, new Set(all).size]).toEqual([100, 100])
})

it('has tips for exactly the screens that show one', () => {
  const sources = readdirSync('src/screens', { recursive: true }).filter(name => name.endsWith('.jsx')).map(name => readFileSync(`src/screens/${name}`, 'utf8'))
  const shownOn = new Set(sources.flatMap(source => source.match(/(?<=<Tip screen=')\w+/g) ?? []))

  expect(new Set(Object.keys(tips))).toEqual(shownOn)
})
