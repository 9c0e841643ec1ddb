// The Logging Services screens.

export const serviceCards = {}
