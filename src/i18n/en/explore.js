// The map, propagation, spots, statistics and QSL cards.

export const explore = {}
