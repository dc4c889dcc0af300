import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** The .web extensions select the libraries' own browser builds. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_SOURCE_PATTERN =
  /(mobile\/src|react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)|@gorhom)\/.*\.[jt]sx?$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: WORKLET_SOURCE_PATTERN,
      code: /worklet|reanimated|gesture-handler/i,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root: import.meta.dirname,
    cacheDir: '../../.cache/vite',
    logLevel: 'warn',
    define,
    plugins: [workletsPlugin],
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../../.cache/preview',
      emptyOutDir: true,
      // React Navigation's development checks warn about minified component names.
      minify: mode === 'production',
    },
  };
});
