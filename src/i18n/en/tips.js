// The rotating tips, under the screen that each helps with.

export const tips = {
  Settings: [
    'New contacts take their own callsign and grid from My station.'
  ]
}
