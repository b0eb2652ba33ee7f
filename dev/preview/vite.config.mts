import {randomUUID} from 'node:crypto';
import {defineConfig} from 'vite';
import {createAgencyActionsPlugin} from './agencyActionsPlugin';

// React Native libraries ship their browser code as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  appType: 'mpa',
  clearScreen: false,
  envDir: false,
  plugins: [createAgencyActionsPlugin()],
  define: {
    __DEV__: 'true',
    __PREVIEW_RUN_ID__: JSON.stringify(randomUUID()),
    global: 'globalThis',
  },
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  server: {warmup: {clientFiles: ['./app/main.tsx']}},
});
