// The commonly worked satellites, by the names that LoTW requires. Frequencies are the centre of each passband, without Doppler shift.
// Names follow the TrustedQSL configuration; frequencies follow JE9PEL's list and Cloudlog's table.

const link = (satMode, uplinkMHz, uplinkMode, downlinkMHz, downlinkMode) => ({ satMode, uplinkMHz, uplinkMode, downlinkMHz, downlinkMode })

export const SATELLITES = [
  { name: 'AO-7', aliases: ['OSCAR 7'], links: [link('U/V', 432.15, 'LSB', 145.95, 'USB'), link('V/A', 145.9, 'USB', 29.45, 'USB')] },
  { name: 'AO-27', aliases: [], links: [link('V/U', 145.85, 'FM', 436.795, 'FM')] },
  { name: 'AO-73', aliases: ['FUNcube-1'], links: [link('U/V', 435.14, 'LSB', 145.96, 'USB')] },
  { name: 'AO-91', aliases: ['Fox-1B', 'RadFxSat'], links: [link('U/V', 435.25, 'FM', 145.96, 'FM')] },
  { name: 'AO-92', aliases: ['Fox-1D'], links: [link('U/V', 435.35, 'FM', 145.88, 'FM'), link('L/V', 1267.35, 'FM', 145.88, 'FM')], reentered: true },
  { name: 'AO-123', aliases: ['ASRTU-1'], links: [link('V/U', 145.85, 'FM', 435.4, 'FM')] },
  { name: 'ARISS', aliases: ['ISS'], links: [link('V/U', 145.99, 'FM', 437.8, 'FM'), link('V/V', 145.825, 'PKT', 145.825, 'PKT')] },
  { name: 'CAS-4A', aliases: [], links: [link('U/V', 435.22, 'LSB', 145.87, 'USB')], reentered: true },
  { name: 'CAS-4B', aliases: [], links: [link('U/V', 435.28, 'LSB', 145.925, 'USB')], reentered: true },
  { name: 'FO-29', aliases: ['JAS-2'], links: [link('V/U', 145.95, 'LSB', 435.85, 'USB')] },
  { name: 'FO-118', aliases: ['CAS-5A'], links: [link('V/U', 145.925, 'FM', 435.6, 'FM')] },
  { name: 'HO-113', aliases: ['XW-3'], links: [link('V/U', 145.87, 'LSB', 435.18, 'USB')] },
  { name: 'IO-86', aliases: ['LAPAN-A2'], links: [link('V/U', 145.88, 'FM', 435.88, 'FM')] },
  { name: 'IO-117', aliases: ['GreenCube'], links: [link('U/U', 435.31, 'PKT', 435.31, 'PKT')] },
  { name: 'JO-97', aliases: ['JY1Sat'], links: [link('U/V', 435.11, 'LSB', 145.865, 'USB')] },
  { name: 'MO-122', aliases: ['MESAT-1'], links: [link('V/U', 145.925, 'LSB', 435.825, 'USB')] },
  { name: 'NO-44', aliases: ['PCSAT-1'], links: [link('V/V', 145.825, 'PKT', 145.825, 'PKT')] },
  { name: 'PO-101', aliases: ['Diwata-2'], links: [link('U/V', 437.5, 'FM', 145.9, 'FM')] },
  { name: 'QO-100', aliases: ["Es'hail-2"], links: [link('S/X', 2400.175, 'USB', 10489.675, 'USB')] },
  { name: 'RS-44', aliases: ['DOSAAF-85'], links: [link('V/U', 145.965, 'LSB', 435.64, 'USB')] },
  { name: 'SO-50', aliases: ['SaudiSat-1C'], links: [link('V/U', 145.85, 'FM', 436.795, 'FM')] },
  { name: 'SONATE', aliases: ['SONATE-2'], links: [link('V/V', 145.825, 'PKT', 145.825, 'PKT')] },
  { name: 'TO-108', aliases: ['CAS-6'], links: [link('U/V', 435.28, 'LSB', 145.925, 'USB')] },
  { name: 'TEV2-1', aliases: ['TEVEL2-1'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-2', aliases: ['TEVEL2-2'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-3', aliases: ['TEVEL2-3'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-4', aliases: ['TEVEL2-4'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-5', aliases: ['TEVEL2-5'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-6', aliases: ['TEVEL2-6'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-7', aliases: ['TEVEL2-7'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-8', aliases: ['TEVEL2-8'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] },
  { name: 'TEV2-9', aliases: ['TEVEL2-9'], links: [link('V/U', 145.97, 'FM', 436.4, 'FM')] }
]
