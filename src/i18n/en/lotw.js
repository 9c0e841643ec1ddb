// Logbook of the World.

export const lotw = {}
