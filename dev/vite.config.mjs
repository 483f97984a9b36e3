import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { taxFormsPlugin } from './tax-forms-plugin.mjs';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

// Libraries ship their browser builds as .web.js files. The project itself has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-reorderable-list|react-native-gesture-handler\/lib\/module\/components)\/.*\.js$/;
const PROJECT_SOURCE_PATTERN = /^(?!.*node_modules|\0).*\.js$/;

/** Compiles JSX and worklets, as Metro does for the phone. */
function createBabelPlugin(idPattern) {
  return {
    name: 'babel',
    enforce: 'pre',
    transform: {
      filter: { id: idPattern },
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            'react-native-worklets/plugin',
          ],
        });
        return { code, map };
      },
    },
  };
}

/** Makes a library's require('image.png') yield a URL, which Image accepts as its source. */
const requiredImagePlugin = {
  name: 'required-image',
  load: {
    filter: { id: /\.png$/ },
    handler: path => ({
      code: `module.exports = 'data:image/png;base64,${readFileSync(path, 'base64')}';`,
      moduleType: 'js',
    }),
  },
  resolveId: {
    filter: { id: /\.png$/ },
    handler: (source, importer) => fileURLToPath(new URL(source, `file://${importer}`)),
  },
};

export default defineConfig({
  root: resolvePath('.'),
  publicDir: resolvePath('../assets'),
  appType: 'mpa',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: 'true' },
  plugins: [createBabelPlugin(PROJECT_SOURCE_PATTERN), taxFormsPlugin],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Babel adds this import after Vite has scanned the sources.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createBabelPlugin(WORKLET_LIBRARY_PATTERN), requiredImagePlugin],
    },
  },
});
