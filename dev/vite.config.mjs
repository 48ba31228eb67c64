import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { readPorts } from '../scripts/environment.mjs';

const ports = readPorts();

// These libraries publish untransformed JSX or worklets, which Metro transforms on a phone.
const UNTRANSFORMED_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller|qrcode-svg)|@gorhom\/bottom-sheet)\//;

// `.web.js` selects the libraries' own web builds.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const babelPlugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    const isLibrary = filename.includes('/node_modules/');
    if (id.startsWith('\0') || !filename.endsWith('.js')) {
      return null;
    }
    if (isLibrary && !UNTRANSFORMED_LIBRARIES.test(filename)) {
      return null;
    }
    const { code, map } = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return { code, map };
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  // Concurrent servers would overwrite each other's optimised dependencies in a shared directory.
  cacheDir: `../node_modules/.vite/${ports.preview}`,
  plugins: [babelPlugin, react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${ports.api}`),
    'import.meta.env.CONTROL_URL': JSON.stringify(`http://127.0.0.1:${ports.control}`),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // With Vite's default `jsnext:main`, moment and its locales load two different copies.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [babelPlugin],
    },
  },
  server: { host: '127.0.0.1', port: ports.preview, strictPort: true },
}));
