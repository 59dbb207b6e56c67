import type { InlineConfig } from 'vite';
import { getProjectPath } from '../../scripts/projectPaths';
import { HOST, PORT_OFFSET, PORTS } from '../addresses';

/** Libraries ship their browser code as `.web.js` files. */
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const DEFINITIONS = { global: 'globalThis', __DEV__: 'true' };

export const viteConfig: InlineConfig = {
  configFile: false,
  root: __dirname,
  cacheDir: getProjectPath('.dev', `vite-${PORT_OFFSET}`),
  logLevel: 'warn',
  define: {
    ...DEFINITIONS,
    'process.env.HEREABOUTS_PORT_OFFSET': String(PORT_OFFSET),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      transform: { define: DEFINITIONS },
    },
  },
  server: { host: HOST, port: PORTS.preview, strictPort: true },
};
