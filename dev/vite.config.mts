import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

/** React Native libraries ship their browser code in `.web.*` files. */
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS];

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list)|@gorhom\/bottom-sheet)\/.*\.js$/;
const WORKLET_SOURCE_PATTERN = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

/** Compiles worklets in modules whose id matches. The code must be JavaScript. */
function createWorkletsPlugin(...idPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: idPatterns,
        code: /worklet|reanimated|gesture/i,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: `${mode === 'development'}`};
  return {
    root: resolvePath('.'),
    plugins: [
      react(),
      createWorkletsPlugin(WORKLET_PACKAGE_PATTERN, WORKLET_SOURCE_PATTERN),
    ],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web', '@': resolvePath('../src')},
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        // The dependency scan passes `src` to these plugins as TypeScript.
        plugins: [createWorkletsPlugin(WORKLET_PACKAGE_PATTERN)],
        resolve: {extensions},
        transform: {define},
      },
    },
    server: {host: '127.0.0.1'},
    build: {
      outDir: resolvePath('../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
    },
  };
});
