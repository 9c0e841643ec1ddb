// Rover Mode, the N1MM bridge and rig control.

export const field = {}
