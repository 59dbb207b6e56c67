import type { AccountContext } from '../account/accountStores';
import { EpisodeStore } from './EpisodeStore';
import { ManifestStore } from './ManifestStore';
import { MediaFileStore } from './MediaFileStore';
import { PlaceStore } from './PlaceStore';
import { TileStore } from './TileStore';

export interface ContentStores {
  manifests: ManifestStore;
  places: PlaceStore;
  episodes: EpisodeStore;
  media: MediaFileStore;
  tiles: TileStore;
}

export type ContentContext = AccountContext & ContentStores;

export function createContentStores(context: AccountContext): ContentStores {
  const manifests = new ManifestStore(context);
  const manifestContext = { ...context, manifests };
  const media = new MediaFileStore(manifestContext);
  return {
    manifests,
    places: new PlaceStore(manifestContext),
    episodes: new EpisodeStore({ ...manifestContext, media }),
    media,
    tiles: new TileStore(manifestContext),
  };
}
