import { getLocalUrl } from '../addresses';
import type { RunningServer } from '../stack/httpServer';
import { viteConfig } from './viteConfig';

export async function startPreviewServer(): Promise<RunningServer> {
  const { createServer } = await import('vite');
  const server = await (await createServer(viteConfig)).listen();
  return { url: getLocalUrl('preview'), close: () => server.close() };
}
