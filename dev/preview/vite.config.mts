import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** These libraries ship worklets that Metro's Babel pass would otherwise compile. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return result?.code;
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
    root: resolvePath('.'),
    cacheDir: resolvePath('../../node_modules/.vite'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: resolvePath('../../dist/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
        input: [resolvePath('index.html'), resolvePath('stories.html')],
      },
    },
    server: { port: 5173, strictPort: true, proxy: { '/packs': serverUrl, '/places': serverUrl } },
  };
});
