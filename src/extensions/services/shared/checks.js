// Why a contact cannot go to a service yet.

export function missingBandOrMode ({ band, mode }) {
  if (!band) return { key: 'services.needsBand' }
  if (!mode) return { key: 'services.needsMode' }
}

export const needsBandAndMode = () => missingBandOrMode
