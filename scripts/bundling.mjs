// How Vite bundles the app's sources: for the browser, and for Node.

import { fileURLToPath } from 'node:url'

import { build } from 'vite'

// Under jest's own value Vite would compile JSX for development, which the production React lacks.
process.env.NODE_ENV = 'production'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

const WEB_EXTENSIONS = ['.web.jsx', '.web.js', '.mjs', '.js', '.jsx', '.json']
const COMMON = { configFile: false, logLevel: 'error' }

export function bundlePage (outDir) {
  return build({
    ...COMMON,
    root: `${ROOT}preview/page`,
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: WEB_EXTENSIONS },
    build: { outDir, emptyOutDir: true, reportCompressedSize: false, rolldownOptions: { moduleTypes: { '.js': 'jsx' } } }
  })
}

/** Node cannot import the sources as they are: like Metro's, their imports have no extensions. */
export function bundleForNode (entry, outDir, external = []) {
  return build({
    ...COMMON,
    root: ROOT,
    define: { 'process.env.NODE_ENV': '"production"' },
    ssr: { noExternal: true, external: ['better-sqlite3', ...external] },
    build: { ssr: entry, outDir, emptyOutDir: true, rolldownOptions: { output: { entryFileNames: 'main.mjs', chunkFileNames: '[name]-[hash].mjs' } } }
  })
}
