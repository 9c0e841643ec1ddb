// Where DXCC entities differ from the regions of country-coder. Any other entity owns the region that its centre lies in.

/** Regions that hold no entity's centre, or a wrong one, with the entities that they belong to. */
export const ENTITIES_OF_REGION = {
  Akrotiri: [283],
  Alderney: [106],
  'Alhucemas Islands': [32],
  'Ashmore and Cartier Islands': [150],
  'British Virgin Islands': [65],
  'Chafarinas Islands': [32],
  Crimea: [288, 54],
  Dhekelia: [283],
  'Egmont Islands': [33],
  'Great Chagos Bank': [33],
  'Howland Island': [20],
  'Jarvis Island': [197],
  Kalimantan: [327],
  'Kingman Reef': [197],
  'Lesser Sunda Islands': [327],
  'Maluku Islands': [327],
  Melilla: [32],
  'Northern Cyprus': [215],
  'Peros Banhos': [33],
  'Peñón de Vélez de la Gomera': [32],
  Saba: [519],
  'Salomon Atoll': [33],
  Sark: [106],
  'Solander Islands': [170],
  'South Island': [170],
  'Stewart Island': [170],
  Sulawesi: [327],
  Sumatra: [327],
  Tasmania: [150],
  'Three Kings Islands': [170],
  'West Bank': [510],
  'Western New Guinea': [327],
  'Western Sahara': [302, 446]
}

/** Entities that are only a part of a region, each with the reach of its land from its centre, in km. */
export const REACH_OF_ENTITY = {
  4: 900, // Agalega and Saint Brandon
  17: 0, // Aves
  31: 600, // Central Kiribati
  37: 50, // Cocos
  40: 150, // Crete
  43: 0, // Desecheo
  45: 190, // Dodecanese
  47: 500, // Easter Island
  48: 1700, // Eastern Kiribati
  56: 200, // Fernando de Noronha
  61: 350, // Franz Josef Land
  65: 0, // British Virgin Islands
  99: 50, // Glorioso
  105: 0, // Guantanamo Bay
  117: 0, // ITU Headquarters
  125: 250, // Juan Fernández
  126: 170, // Kaliningrad
  138: 0, // Kure
  147: 50, // Lord Howe
  152: 0, // Macao
  153: 50, // Macquarie
  161: 0, // Malpelo
  167: 0, // Märket Reef
  171: 0, // Mellish Reef
  177: 50, // Minami Torishima
  180: 0, // Mount Athos
  191: 800, // North Cook
  192: 450, // Ogasawara
  195: 50, // Annobón
  199: 50, // Peter I
  201: 50, // Prince Edward and Marion
  204: 450, // Revillagigedo
  207: 50, // Rodrigues
  211: 50, // Sable
  214: 125, // Corsica
  216: 500, // San Andrés and Providencia
  217: 50, // San Félix
  225: 160, // Sardinia
  238: 100, // South Orkney
  240: 300, // South Sandwich
  241: 300, // South Shetland
  246: 0, // Sovereign Military Order of Malta
  247: 400, // Spratly
  252: 0, // Saint Paul
  253: 0, // Saint Peter and Saint Paul
  260: 0, // Monaco
  273: 80, // Trindade and Martim Vaz
  276: 50, // Tromelin
  283: 0, // UK bases on Cyprus
  289: 0, // UN Headquarters
  295: 0, // Vatican
  302: 0, // Western Sahara
  460: 50, // Rotuma
  489: 0, // Conway Reef
  490: 50, // Banaba
  505: 0, // Pratas
  506: 0, // Scarborough Reef
  507: 450, // Temotu
  508: 800, // Austral
  509: 300, // Marquesas
  512: 150, // Chesterfield
  513: 50, // Ducie
  515: 50, // Swains
  518: 0 // Sint Maarten
}

/** Squares of islets and coasts that the packaged geography lacks. */
export const MORE_SQUARES = {
  339: ['PL54', 'PL80', 'QL09'] // Japan: Okidaitō, Okinotorishima, Sōfugan
}

/** DXCC divides Russia by oblast, not along the Urals, so Asiatic Russia may lie anywhere east of this longitude. */
export const ASIATIC_RUSSIA = { dxcc: 15, reachesInto: 'European Russia', eastOf: 51 }
