// What a service adds to its card, by kind: a `Panel` that is given `{ account }`, and a `firstUploadQuestion (account, station)`.

export const PANELS = {}
