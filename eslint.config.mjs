import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import imports from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

// A folder imports only from the folders after it.
const LAYERS = [
  ['mocks'],
  ['App.jsx'],
  ['screens'],
  ['ui', 'styles'],
  ['i18n'],
  ['store'],
  ['station.js'],
  ['sync'],
  ['extensions'],
  ['logbook'],
  ['device'],
  ['tools', 'data']
].map(names => names.map(name => `./src/${name}`))
const PORTABLE = ['station.js', 'sync/**', 'extensions/**', 'logbook/**', 'tools/**', 'data/**'].map(name => `src/${name}`)
const TESTS = ['**/*.spec.{js,jsx}', '**/*.corpus.js', 'src/mocks/**', 'e2e/**']

// Hermes lacks these, though Node and Chromium have them, so no test would notice.
const MISSING_METHODS = ['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'fromAsync', 'withResolvers', 'throwIfAborted', 'isWellFormed']
const PHONE_GLOBALS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame', 'AbortController', 'Intl']

const readonly = names => Object.fromEntries(names.map(name => [name, 'readonly']))

export default [
  { ignores: ['dist', 'android', 'ios', 'coverage'] },
  js.configs.recommended,
  stylistic.configs.customize({ braceStyle: '1tbs', commaDangle: 'never', quoteProps: 'as-needed', jsx: true }),
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: imports, react, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } }, globals: readonly(PHONE_GLOBALS) },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } }, 'import/extensions': ['.js', '.jsx'], 'import/ignore': ['node_modules'] },
    rules: {
      '@stylistic/arrow-parens': ['error', 'as-needed'],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/jsx-quotes': ['error', 'prefer-single'],
      '@stylistic/max-len': ['error', { code: 160, ignoreStrings: true, ignoreTemplateLiterals: true }],
      '@stylistic/max-statements-per-line': ['error', { max: 2 }],
      '@stylistic/operator-linebreak': ['error', 'after', { overrides: { '?': 'before', ':': 'before' } }],
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
      '@stylistic/space-before-function-paren': ['error', 'always'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': ['error', {
        groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
        pathGroups: [{ pattern: 'react', group: 'external', position: 'before' }],
        pathGroupsExcludedImportTypes: ['builtin'],
        distinctGroup: false,
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'always'
      }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': ['error', { destructuring: 'all' }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', {
        zones: [
          ...LAYERS.slice(1).map((target, index) => ({ target, from: [...LAYERS.slice(0, index + 1).flat(), './preview'] })),
          { target: ['./src/station.js', './src/sync', './src/extensions', './src/logbook'], from: './src/device' },
          { target: './src/sync', from: './src/extensions/services' }
        ]
      }],
      'no-restricted-properties': ['error', ...MISSING_METHODS.map(property => ({ property, message: 'Hermes lacks it.' }))]
    }
  },
  {
    files: PORTABLE,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', {
        patterns: [{ regex: '^@?(react|redux|i18next)(?!-native-uuid)', message: 'This code also runs without React, Redux or a phone.' }]
      }]
    }
  },
  { files: ['src/device/**'], languageOptions: { globals: readonly(['fetch']) } },
  { files: ['**/*.web.{js,jsx}', 'preview/page/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['*.{js,mjs}', 'preview/**', 'scripts/**', 'bench/**', ...TESTS], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } }
]
