// Import, export and backup.

export const files = {}
