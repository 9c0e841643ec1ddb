// The operator's settings, persisted to AsyncStorage. No secret is ever kept here.

import { createSlice } from '@reduxjs/toolkit'

export const operatorSettings = createSlice({
  name: 'settings',
  initialState: {
    welcomed: false,
    myCall: '',
    myGrid: '',
    theme: 'system',
    fontScale: 1,
    tipsOn: true,
    tipProgress: {},
    mapLayers: [],
    pathTo: '',
    contestCalendar: '',
    qslTheme: 'sunrise',
    n1mmOn: false,
    n1mmPort: 12060,
    rigName: '',
    rigProtocol: 'civ',
    rigAddress: '94',
    rigIdentity: ''
  },
  reducers: {
    settingsChanged: (settings, { payload }) => ({ ...settings, ...payload })
  }
})

export const { settingsChanged } = operatorSettings.actions
