/**
 * Serves debug builds as `react-native start` does. That command downloads the
 * desktop DevTools app when it starts; here, DevTools opens in the browser.
 */
import { createDevMiddleware } from '@react-native/dev-middleware';
import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { loadConfig, runServer } from 'metro';
import { getProjectPath } from '../../scripts/projectPaths';
import { getLocalUrl, HOST, PORTS } from '../addresses';

async function main(): Promise<void> {
  const config = await loadConfig({ cwd: getProjectPath(), port: PORTS.metro });
  const appServer = createDevServerMiddleware({
    host: HOST,
    port: PORTS.metro,
    watchFolders: config.watchFolders,
  });
  const debugServer = createDevMiddleware({
    serverBaseUrl: getLocalUrl('metro'),
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  await runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [appServer.middleware, debugServer.middleware],
    websocketEndpoints: {
      ...appServer.websocketEndpoints,
      ...debugServer.websocketEndpoints,
    },
  });
}

main();
