import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

const apiUrl = process.env.VITE_API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;

// Libraries publish their react-native-web variants as .web files, and some publish JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

// Without Reanimated's Babel plugin, animated styles never update.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.tsx?$/, code: /react-native-(reanimated|gesture-handler|worklets)/ },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev/preview'),
  plugins: [workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: mode !== 'production',
    'import.meta.env.API_URL': JSON.stringify(apiUrl),
  },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@domain': resolvePath('src/domain'),
      '@data': resolvePath('src/data'),
      '@ui': resolvePath('src/ui'),
    },
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173) },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: resolvePath('build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
