import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

// `.web.*` selects the libraries' own web builds; the app has no such file.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);

// Metro reads the same source through the package's `react-native` export.
const domainSourcePlugin: Plugin = {
  name: 'domain-source',
  enforce: 'pre',
  resolveId: id =>
    id === '@naqous/domain' ? resolvePath('domain/src/index.ts') : null,
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev/preview'),
  publicDir: resolvePath('assets'),
  cacheDir: resolvePath('node_modules/.vite'),
  appType: 'mpa',
  plugins: [react(), domainSourcePlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    exclude: ['@naqous/domain'],
    rolldownOptions: { resolve: { extensions } },
  },
  server: { watch: { ignored: ['**/geodata/**'] } },
  build: {
    copyPublicDir: false,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: resolvePath('dev/preview/app.html') },
  },
}));
