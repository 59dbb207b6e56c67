import type { AccountContext } from '../account/accountStores';
import type { ManifestStore } from './ManifestStore';

export type ManifestContext = AccountContext & { manifests: ManifestStore };
