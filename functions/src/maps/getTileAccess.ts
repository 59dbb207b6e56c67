import type { ColorScheme, TileAccess } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { createTileToken } from './tileToken';

export async function getTileAccess({
  config,
}: Dependencies): Promise<TileAccess> {
  const { token, expiresAtMs } = createTileToken(config, Date.now());
  const formatTemplate = (colorScheme: ColorScheme): string =>
    `${config.functionsBaseUrl}/getTile/${colorScheme}/{z}/{x}/{y}.png?token=${token}`;
  return {
    urlTemplates: {
      light: formatTemplate('light'),
      dark: formatTemplate('dark'),
    },
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}
