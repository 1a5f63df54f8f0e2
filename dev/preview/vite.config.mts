import { realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import babel from '@rolldown/plugin-babel';
import sirv from 'sirv';
import { defineConfig, type Plugin } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const resolveProjectPath = (relativePath: string): string =>
  path.join(projectDirectory, relativePath);

// Rendering libraries ship their browser builds as .web.* files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

function createWorkletsPlugin(): Promise<Plugin> {
  const preset = {
    plugins: [createRequire(import.meta.url).resolve('react-native-worklets/plugin')],
  };
  return babel({
    exclude: [
      /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/|@gorhom\/)/,
      /\/build\/vite\//,
    ],
    presets: [{ preset, rolldown: { filter: { code: /worklet|reanimated|gesture-handler/ } } }],
  }) as Promise<Plugin>;
}

const documentWorkerPlugin: Plugin = {
  name: 'serve-document-worker',
  configureServer: server =>
    void server.middlewares.use(
      '/document-worker',
      sirv(resolveProjectPath('build/document-worker'), { dev: true }),
    ),
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: resolveProjectPath('build/vite'),
  plugins: [createWorkletsPlugin(), documentWorkerPlugin],
  define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{}' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: `${resolveProjectPath('src')}/` },
      { find: /^@(contracts|dev)\//, replacement: `${projectDirectory}/$1/` },
    ],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [createWorkletsPlugin()] },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    fs: { allow: [projectDirectory, realpathSync(resolveProjectPath('node_modules'))] },
  },
  build: {
    outDir: resolveProjectPath('build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(name => path.join(import.meta.dirname, name)),
      moduleTypes,
    },
  },
});
