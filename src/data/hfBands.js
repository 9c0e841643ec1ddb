// The bands that propagation is worked out for, each at a frequency in everyday use.

export const HF_BANDS = [
  { band: '160m', freqMHz: 1.8, absorption: 'heavy' },
  { band: '80m', freqMHz: 3.6, absorption: 'heavy' },
  { band: '60m', freqMHz: 5.4, absorption: 'heavy' },
  { band: '40m', freqMHz: 7.1, absorption: 'some' },
  { band: '30m', freqMHz: 10.1, absorption: 'some' },
  { band: '20m', freqMHz: 14.1 },
  { band: '17m', freqMHz: 18.1 },
  { band: '15m', freqMHz: 21.1 },
  { band: '12m', freqMHz: 24.9 },
  { band: '10m', freqMHz: 28.2 }
]
