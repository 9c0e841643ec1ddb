// The rotating tips, under the screen that each helps with.

export const tips = {
  Settings: [
    'New contacts take their own callsign and grid from My station.',
    'Text size scales every screen and dialog, from 80% to 200%.',
    'The dark theme is easier on the eyes in a night contest.'
  ]
}
