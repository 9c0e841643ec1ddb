// The states and provinces that LoTW knows, under its own codes, as ARRL's TrustedQSL configuration lists them.

import regionNames from './regionNames.json'

/** By DXCC entity: the station field that holds its region, and each region's name by code. */
export const REGIONS = {
  1: { field: 'CA_PROVINCE', names: regionNames.canadianProvinces },
  6: { field: 'US_STATE', names: { AK: 'Alaska' } },
  15: { field: 'RU_OBLAST', names: regionNames.asiaticOblasts },
  54: { field: 'RU_OBLAST', names: regionNames.europeanOblasts },
  61: { field: 'RU_OBLAST', names: { AR: regionNames.europeanOblasts.AR } },
  110: { field: 'US_STATE', names: { HI: 'Hawaii' } },
  126: { field: 'RU_OBLAST', names: { KA: 'Kaliningrad Oblast' } },
  150: { field: 'AU_STATE', names: regionNames.australianStates },
  291: { field: 'US_STATE', names: regionNames.usStates },
  318: { field: 'CN_PROVINCE', names: regionNames.chineseProvinces },
  339: { field: 'JA_PREFECTURE', names: regionNames.japanesePrefectures }
}
