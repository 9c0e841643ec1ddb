// How the app names itself in files and to services.

export const PRODUCT = { name: 'Ham Logbook', programId: 'HamLogbook', version: '1.0.0' }
