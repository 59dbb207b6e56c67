import type { Dependencies } from '../core/dependencies';
import { fetchBytes, ProviderError } from './httpClient';

/** Refuses a `url` outside the configured image origins. */
export async function downloadImage(
  dependencies: Dependencies,
  url: string,
): Promise<Buffer> {
  const { imageOrigins } = dependencies.config.providerUrls;
  if (!URL.canParse(url) || !imageOrigins.includes(new URL(url).origin)) {
    throw new ProviderError('images', 'url is outside imageOrigins');
  }
  return fetchBytes(dependencies, { provider: 'images', url });
}
