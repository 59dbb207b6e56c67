import { z } from 'zod';
import type { Services } from '../../services/services';

/** Raise it together with a migration in `parseRecord`; see docs/offline.md. */
const FORMAT_VERSION = 1;

/** Records of one type. Each has its own key, so a corrupt one affects no other. */
export interface Collection<Value> {
  listIds(): Promise<string[]>;
  /** An unreadable or invalid record counts as absent in every read. */
  readRecord(id: string): Promise<Value | undefined>;
  readRecords(ids: readonly string[]): Promise<Value[]>;
  readAllRecords(): Promise<Value[]>;
  /** Never rejects: a failure goes to the storage's `onWriteError`. */
  writeRecord(id: string, value: Value): Promise<void>;
  writeRecordOrThrow(id: string, value: Value): Promise<void>;
  deleteRecords(ids: readonly string[]): Promise<void>;
}

/** Versioned, validated JSON records under one key prefix. */
export class RecordStorage {
  private isClosed = false;

  constructor(
    private readonly services: Pick<
      Services,
      'crashReporter' | 'keyValueStorage'
    >,
    private readonly namespace: string,
    private readonly onWriteError: () => void,
  ) {}

  openCollection<Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): Collection<Value> {
    const { crashReporter } = this.services;
    const prefix = `${this.namespace}/${name}/`;
    const recordSchema = z.object({
      formatVersion: z.literal(FORMAT_VERSION),
      value: schema,
    });

    function parseRecord(json: string | null): Value[] {
      try {
        return json === null
          ? []
          : [recordSchema.parse(JSON.parse(json)).value];
      } catch {
        // The parser's own message could quote a position or an address.
        crashReporter.reportError(
          new Error(`collection ${name} has an invalid record`),
        );
        return [];
      }
    }

    const collection: Collection<Value> = {
      listIds: async () =>
        (await this.listKeys(prefix)).map((key) => key.slice(prefix.length)),
      readRecord: async (id) => (await collection.readRecords([id])).at(0),
      readRecords: async (ids) =>
        (await this.readItems(ids.map((id) => prefix + id))).flatMap(
          parseRecord,
        ),
      readAllRecords: async () =>
        collection.readRecords(await collection.listIds()),
      writeRecord: (id, value) =>
        collection.writeRecordOrThrow(id, value).catch(this.handleWriteError),
      writeRecordOrThrow: (id, value) =>
        this.writeItem(
          prefix + id,
          JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
        ),
      deleteRecords: (ids) =>
        this.removeItems(ids.map((id) => prefix + id)).catch(
          this.handleWriteError,
        ),
    };
    return collection;
  }

  /** Ignores later writes, such as that of a reply arriving after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  async hasRecords(): Promise<boolean> {
    return (await this.listKeys(`${this.namespace}/`)).length > 0;
  }

  async deleteAllRecords(): Promise<void> {
    await this.removeItems(await this.listKeys(`${this.namespace}/`));
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.services.keyValueStorage.listKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** On Android, one oversized row fails the whole batch that contains it. */
  private async readItems(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) {
      return [];
    }
    try {
      return await this.services.keyValueStorage.getItems(keys);
    } catch (error) {
      if (keys.length === 1) {
        this.services.crashReporter.reportError(error);
        return [null];
      }
      const items = await Promise.all(keys.map((key) => this.readItems([key])));
      return items.flat();
    }
  }

  private async writeItem(key: string, json: string): Promise<void> {
    if (!this.isClosed) {
      await this.services.keyValueStorage.setItem(key, json);
    }
  }

  private async removeItems(keys: string[]): Promise<void> {
    if (!this.isClosed && keys.length > 0) {
      await this.services.keyValueStorage.removeItems(keys);
    }
  }

  private readonly handleWriteError = (error: unknown): void => {
    this.services.crashReporter.reportError(error);
    this.onWriteError();
  };
}
