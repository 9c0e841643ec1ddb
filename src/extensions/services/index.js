// Every logging service, in the order of their cards.

export const SERVICES = []
