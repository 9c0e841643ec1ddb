const { readdirSync } = require('node:fs')

const ES_MODULES = [
  '(jest-)?@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@sayem314',
  '@ham2k',
  '@exodus',
  '@reduxjs',
  'react-redux',
  'immer',
  'react-error-boundary',
  'ensure-string',
  'any-ascii',
  'debounce',
  'd3-',
  'internmap',
  '@rapideditor'
]

// Each file in src/mocks/native stands in for the package that it is named after.
const NATIVE_STAND_INS = Object.fromEntries(
  readdirSync(`${__dirname}/src/mocks/native`, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .map(file => [`^${file.replace(/\.jsx?$/, '')}$`, `<rootDir>/src/mocks/native/${file}`])
)

const project = (displayName, pattern, settings) => ({
  displayName,
  testMatch: [`<rootDir>/${pattern}`],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  moduleNameMapper: {
    ...NATIVE_STAND_INS,
    '\\.ttf$': '<rootDir>/src/mocks/font.js',
    // It offers `require` no entry point.
    '^@ham2k/lib-dxcc-data$': '<rootDir>/node_modules/@ham2k/lib-dxcc-data/dist/index.js'
  },
  setupFilesAfterEnv: ['<rootDir>/src/mocks/setUpTests.js'],
  ...settings
})

module.exports = {
  testTimeout: 300000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    project('core', '**/*.spec.js'),
    project('screens', '**/*.spec.jsx', {
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/src/mocks/setUpTests.js', '<rootDir>/src/mocks/setUpScreenTests.js']
    }),
    project('browser', 'e2e/**/*.browser.js', { globalSetup: '<rootDir>/e2e/buildFirst.js' }),
    project('package', 'e2e/*.package.js'),
    project('corpus', '**/*.corpus.js')
  ]
}
