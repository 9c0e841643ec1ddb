// The export services.

export const exporting = {}
