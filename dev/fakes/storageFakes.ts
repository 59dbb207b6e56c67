import type {
  FileStorage,
  KeyValueStorage,
  StoredFile,
} from '../../src/services/storage';
import type { FakeConnectivity } from './systemFakes';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.items.get(key) ?? null);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.items.delete(key));
  }

  async listKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Blob>();
  documentsUri = 'file:///documents';
  freeBytes = 10_000_000_000;
  /** Replace it to download without a server, slowly or with failures. */
  fetchBlob = fetchBlob;

  constructor(private readonly connectivity: FakeConnectivity) {}

  async downloadFile(url: string, path: string): Promise<number> {
    if (!this.connectivity.state.isOnline) {
      throw new Error(`cannot download ${path} while offline`);
    }
    const blob = await this.fetchBlob(url);
    await this.writeFile(path, blob);
    return blob.size;
  }

  async writeFile(path: string, blob: Blob): Promise<void> {
    if (blob.size > this.freeBytes) {
      throw new Error(`ENOSPC: no space left for ${path}`);
    }
    this.files.set(path, blob);
  }

  async listFiles(directory: string): Promise<StoredFile[]> {
    return [...this.files]
      .filter(([path]) => `${path}/`.startsWith(`${directory}/`))
      .map(([path, blob]) => ({ path, sizeBytes: blob.size }));
  }

  async deletePath(path: string): Promise<void> {
    for (const file of await this.listFiles(path)) {
      this.files.delete(file.path);
    }
  }

  getUri(path: string): string {
    return `${this.documentsUri}/${path}`;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
