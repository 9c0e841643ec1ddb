// Each live service's own words, under its kind.

export const services = {}
