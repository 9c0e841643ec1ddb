import { loadEntityGrids } from './entityGrids'

it.each([
  ['the USA', 291, ['FN31pr', 'cm87', 'EL94', 'FN03'], ['BL11', 'BP51', 'JO62', 'FK68', 'DO33']],
  ['Canada', 1, ['FN03', 'GN37', 'CP20'], ['EM12', 'BP51']],
  ['England', 223, ['IO91', 'IN69', 'IO95'], ['IO77', 'IO52', 'JN18']],
  ['Italy', 248, ['JN61', 'JM77', 'JM65'], ['JM49', 'JO62']],
  ['Australia', 150, ['QE37', 'OF78'], ['RF73']],
  ['a deleted entity, which has no list', 229, ['JO62', 'FN31'], []]
])('knows the grids of %s', async (_, dxcc, inside, outside) => {
  const canLieIn = await loadEntityGrids()

  expect([...inside, ...outside].filter(grid => canLieIn(dxcc, grid))).toEqual(inside)
})
