// The states and provinces that LoTW knows, under its own codes, as ARRL's TrustedQSL configuration lists them.

const US_STATES = {
  AL: 'Alabama', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado', CT: 'Connecticut', DE: 'Delaware',
  DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas',
  KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota',
  MS: 'Mississippi', MO: 'Missouri', MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey',
  NM: 'New Mexico', NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon',
  PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas', UT: 'Utah',
  VT: 'Vermont', VA: 'Virginia', WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming'
}

const CANADIAN_PROVINCES = {
  AB: 'Alberta', BC: 'British Columbia', MB: 'Manitoba', NB: 'New Brunswick', NF: 'Newfoundland and Labrador',
  NT: 'Northwest Territories', NS: 'Nova Scotia', NU: 'Nunavut', ON: 'Ontario', PE: 'Prince Edward Island', PQ: 'Quebec',
  SK: 'Saskatchewan', YT: 'Yukon Territory'
}

const AUSTRALIAN_STATES = {
  ACT: 'Australian Capital Territory', NSW: 'New South Wales', VIC: 'Victoria', QLD: 'Queensland', SA: 'South Australia',
  WA: 'Western Australia', TAS: 'Tasmania', NT: 'Northern Territory'
}

const CHINESE_PROVINCES = {
  AH: 'Anhui', BJ: 'Beijing', CQ: 'Chongqing', FJ: 'Fujian', GD: 'Guangdong', GS: 'Gansu', GX: 'Guangxi', GZ: 'Guizhou', HA: 'Henan',
  HB: 'Hubei', HE: 'Hebei', HI: 'Hainan', HL: 'Heilongjiang', HN: 'Hunan', JL: 'Jilin', JS: 'Jiangsu', JX: 'Jiangxi', LN: 'Liaoning',
  NM: 'Nei Mongol', NX: 'Ningxia', QH: 'Qinghai', SC: 'Sichuan', SD: 'Shandong', SH: 'Shanghai', SN: 'Shaanxi', SX: 'Shanxi',
  TJ: 'Tianjin', XJ: 'Xinjiang', XZ: 'Xizang', YN: 'Yunnan', ZJ: 'Zhejiang'
}

const JAPANESE_PREFECTURES = {
  '01': 'Hokkaido', '02': 'Aomori', '03': 'Iwate', '04': 'Akita', '05': 'Yamagata', '06': 'Miyagi', '07': 'Fukushima',
  '08': 'Niigata', '09': 'Nagano', 10: 'Tokyo', 11: 'Kanagawa', 12: 'Chiba', 13: 'Saitama', 14: 'Ibaraki', 15: 'Tochigi',
  16: 'Gunma', 17: 'Yamanashi', 18: 'Shizuoka', 19: 'Gifu', 20: 'Aichi', 21: 'Mie', 22: 'Kyoto', 23: 'Shiga', 24: 'Nara',
  25: 'Osaka', 26: 'Wakayama', 27: 'Hyogo', 28: 'Toyama', 29: 'Fukui', 30: 'Ishikawa', 31: 'Okayama', 32: 'Shimane', 33: 'Yamaguchi',
  34: 'Tottori', 35: 'Hiroshima', 36: 'Kagawa', 37: 'Tokushima', 38: 'Ehime', 39: 'Kochi', 40: 'Fukuoka', 41: 'Saga', 42: 'Nagasaki',
  43: 'Kumamoto', 44: 'Oita', 45: 'Miyazaki', 46: 'Kagoshima', 47: 'Okinawa'
}

const EUROPEAN_OBLASTS = {
  AD: 'Adygea Republic', AO: 'Astrakhan Oblast', AR: 'Arkhangelsk Oblast', BO: 'Belgorod Oblast', BR: 'Bryansk Oblast',
  CC: 'Chechnya', CU: 'Chuvashia Republic', DA: 'Dagestan Republic', IN: 'Republic of Ingushetia', IV: 'Ivanovo Oblast',
  JA: 'Yaroslavl Oblast', KB: 'Kabardino-Balkaria', KC: 'Karachay-Cherkess Republic', KG: 'Kaluga Oblast', KI: 'Kirov Oblast',
  KL: 'Karelia Republic', KM: 'Kalmykia Republic', KO: 'Komi Republic', KR: 'Krasnodar Krai', KS: 'Kostroma Oblast',
  KU: 'Kursk Oblast', LO: 'Leningrad Oblast', LP: 'Lipetsk Oblast', MA: 'Moscow', MD: 'Republic of Mordovia', MO: 'Moscow Oblast',
  MR: 'Mari El Republic', MU: 'Murmansk Oblast', NN: 'Nizhny Novgorod Oblast', NO: 'Nenets Autonomous Okrug', NV: 'Novgorod Oblast',
  OR: 'Oryol Oblast', PE: 'Penza Oblast', PM: 'Perm Krai', PS: 'Pskov Oblast', RA: 'Ryazan Oblast', RO: 'Rostov Oblast',
  SA: 'Saratov Oblast', SM: 'Smolensk Oblast', SO: 'North Ossetia-Alania', SP: 'Saint Petersburg', SR: 'Samara Oblast',
  ST: 'Stavropol Krai', TA: 'Tatarstan', TB: 'Tambov Oblast', TL: 'Tula Oblast', TV: 'Tver Oblast', UD: 'Udmurt Republic',
  UL: 'Ulyanovsk Oblast', VG: 'Volgograd Oblast', VL: 'Vladimir Oblast', VO: 'Vologda Oblast', VR: 'Voronezh Oblast'
}

const ASIATIC_OBLASTS = {
  AL: 'Altai Krai', AM: 'Amur Oblast', BA: 'Republic of Bashkortostan', BU: 'Republic of Buryatia', CB: 'Chelyabinsk Oblast',
  CK: 'Chukotka Autonomous Okrug', CT: 'Zabaykalsky Krai', EA: 'Jewish Autonomous Oblast', GA: 'Altai Republic',
  HA: 'Republic of Khakassia', HK: 'Khabarovsk Krai', HM: 'Khanty-Mansi Autonomous Okrug', IR: 'Irkutsk Oblast',
  JN: 'Yamalo-Nenets Autonomous Okrug', KE: 'Kemerovo Oblast', KK: 'Krasnoyarsk Krai', KN: 'Kurgan Oblast', KT: 'Kamchatka Krai',
  MG: 'Magadan Oblast', NS: 'Novosibirsk Oblast', OB: 'Orenburg Oblast', OM: 'Omsk Oblast', PK: 'Primorsky Krai',
  SL: 'Sakhalin Oblast', SV: 'Sverdlovsk Oblast', TN: 'Tyumen Oblast', TO: 'Tomsk Oblast', TU: 'Tyva Republic', YA: 'Yakutiya'
}

/** By DXCC entity: the station field that holds its region, and each region's name by code. */
export const REGIONS = {
  1: { field: 'CA_PROVINCE', names: CANADIAN_PROVINCES },
  6: { field: 'US_STATE', names: { AK: 'Alaska' } },
  15: { field: 'RU_OBLAST', names: ASIATIC_OBLASTS },
  54: { field: 'RU_OBLAST', names: EUROPEAN_OBLASTS },
  61: { field: 'RU_OBLAST', names: { AR: EUROPEAN_OBLASTS.AR } },
  110: { field: 'US_STATE', names: { HI: 'Hawaii' } },
  126: { field: 'RU_OBLAST', names: { KA: 'Kaliningrad Oblast' } },
  150: { field: 'AU_STATE', names: AUSTRALIAN_STATES },
  291: { field: 'US_STATE', names: US_STATES },
  318: { field: 'CN_PROVINCE', names: CHINESE_PROVINCES },
  339: { field: 'JA_PREFECTURE', names: JAPANESE_PREFECTURES }
}
