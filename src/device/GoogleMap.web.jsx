// The preview never has a maps key, so it always draws the outline.

export const GoogleMap = undefined
