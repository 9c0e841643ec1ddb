// The values that LoTW takes. The names are those of ARRL's TrustedQSL configuration 11.20, with later ones added.

const words = text => text.trim().split(/\s+/)
const numbered = (stem, count) => Array.from({ length: count }, (_, index) => `${stem}${index + 1}`)

export const MODES = new Set(words(`
  AM AMTOR ARDOP ATV C4FM CHIP CLOVER CONTESTI CW DATA DIGITALVOICE DOMINO DSTAR FAX FM FSK31 FSK441 FST4 FT4 FT8 GTOR HELL HFSK
  IMAGE ISCAT JT4 JT65 JT6M JT9 MFSK16 MFSK8 MINIRTTY MSK144 MT63 OLIVIA OPERA PACKET PACTOR PAX PHONE PSK10 PSK125 PSK2K PSK31
  PSK63 PSK63F PSKAM PSKFEC31 Q15 Q65 QRA64 ROS RTTY RTTYM SSB SSTV T10 THOR THROB VOI WINMOR WSPR
`))

/** LoTW's names for the modes that ADIF spells differently. */
export const MODE_OF_ADIF_MODE = new Map([['CLO', 'CLOVER'], ['PAC', 'PACTOR'], ['PKT', 'PACKET'], ['THRB', 'THROB'], ['TOR', 'AMTOR']])

/** Variants that LoTW files under another name, and data modes that it knows only as their group. */
export const MODE_OF_VARIANT = new Map([
  ...['31', '63', '125'].flatMap(baud => [[`BPSK${baud}`, `PSK${baud}`], [`QPSK${baud}`, `PSK${baud}`]]),
  ...['10', '31', '50'].map(baud => [`PSKAM${baud}`, 'PSKAM']),
  ...['DYNAMIC', 'FSK', 'JT44', 'MFSK', 'MTONE', 'OFDM', 'PSK', 'V4', 'VARA'].map(mode => [mode, 'DATA'])
])

/** Each band's lowest and highest MHz. TQSL starts 30, 17 and 12 metres at the whole megahertz. */
export const BAND_EDGES = new Map(Object.entries({
  '2190M': [0.135, 0.138],
  '630M': [0.472, 0.479],
  '160M': [1.8, 2],
  '80M': [3.5, 4],
  '60M': [5.25, 5.45],
  '40M': [7, 7.3],
  '30M': [10, 10.15],
  '20M': [14, 14.35],
  '17M': [18, 18.168],
  '15M': [21, 21.45],
  '12M': [24, 24.99],
  '10M': [28, 29.7],
  '8M': [40, 41],
  '6M': [50, 54],
  '4M': [70, 71],
  '2M': [144, 148],
  '1.25M': [220, 225],
  '70CM': [420, 450],
  '33CM': [902, 928],
  '23CM': [1240, 1300],
  '13CM': [2300, 2450],
  '9CM': [3300, 3500],
  '6CM': [5650, 5925],
  '3CM': [10000, 10500],
  '1.25CM': [24000, 24250],
  '6MM': [47000, 47200],
  '4MM': [75500, 81000],
  '2.5MM': [122250, 123000],
  '2MM': [142000, 149000],
  '1MM': [241000, 250000],
  SUBMM: [300000, 2000000000]
}))

export const PROPAGATION_MODES = new Set(['AS', 'AUE', 'AUR', 'BS', 'ECH', 'EME', 'ES', 'F2', 'FAI', 'ION', 'IRL', 'MS', 'RS', 'SAT', 'TEP', 'TR'])

const SATELLITES_OF_11_20 = words(`
  AISAT1 AO-10 AO-109 AO-13 AO-16 AO-21 AO-27 AO-3 AO-4 AO-40 AO-51 AO-6 AO-7 AO-73 AO-8 AO-85 AO-91 AO-92 ARISS ARSENE BO-102
  BY70-1 CAS-2T CAS-3H CAS-4A CAS-4B DO-64 EO-79 EO-88 FO-12 FO-20 FO-29 FO-99 FS-3 HO-107 HO-113 HO-68 IO-86 JO-97 KEDR LO-19
  LO-78 LO-87 LO-90 MAYA-3 MAYA-4 MIREX MO-112 NO-103 NO-104 NO-44 NO-83 NO-84 PO-101 QO-100 RS-1 RS-10 RS-11 RS-12 RS-13 RS-15
  RS-2 RS-44 RS-5 RS-6 RS-7 RS-8 SAREX SO-35 SO-41 SO-50 SO-67 TAURUS TO-108 UKUBE1 UO-14 UVSQ VO-52 XW-2A XW-2B XW-2C XW-2D XW-2E
  XW-2F
`)
const LATER_SATELLITES = words('AO-123 FO-118 HO-119 INSPR7 IO-117 LEDSAT MO-122 RS95S SO-121 SO-124 SO-125 SONATE')

export const SATELLITES = new Set([...SATELLITES_OF_11_20, ...LATER_SATELLITES, ...numbered('TEVEL', 8), ...numbered('TEV2-', 9)])

/** Names that operators and other loggers use, with LoTW's for each. */
export const SATELLITE_OF_ALIAS = new Map([
  ['ISS', 'ARISS'],
  ['GREENCUBE', 'IO-117'],
  ['LILACSAT-2', 'CAS-3H'],
  ['CAS-6', 'TO-108'],
  ['ASRTU-1', 'AO-123'],
  ['SONATE-2', 'SONATE'],
  ...numbered('TEVEL-', 8).map(alias => [alias, alias.replace('-', '')]),
  ...numbered('TEVEL2-', 9).map(alias => [alias, alias.replace('EL', '')])
])
