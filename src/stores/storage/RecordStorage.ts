import { z } from 'zod';
import type { Services } from '../../services/services';

/** Raise it together with a migration in `parseRecord` and a test of it. */
const FORMAT_VERSION = 1;

/** Records of one type. Each has its own key, so a corrupt one affects no other. */
export interface Collection<Value> {
  readRecord(id: string): Promise<Value | undefined>;
  readAllRecords(): Promise<Value[]>;
  /** Never rejects: a failure goes to the storage's `onWriteError`. */
  writeRecord(id: string, value: Value): Promise<void>;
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
    const { crashReporter, keyValueStorage } = this.services;
    const prefix = `${this.namespace}/${name}/`;
    const recordSchema = z.object({
      formatVersion: z.literal(FORMAT_VERSION),
      value: schema,
    });

    function parseRecord(json: string | null): Value | undefined {
      try {
        return json === null
          ? undefined
          : recordSchema.parse(JSON.parse(json)).value;
      } catch {
        // The parser's own message could quote a position or an address.
        crashReporter.reportError(
          new Error(`collection ${name} has an invalid record`),
        );
        return undefined;
      }
    }

    return {
      readRecord: async (id) =>
        parseRecord((await keyValueStorage.getItems([prefix + id]))[0]),
      readAllRecords: async () => {
        const items = await keyValueStorage.getItems(
          await this.listKeys(prefix),
        );
        return items.map(parseRecord).filter((value) => value !== undefined);
      },
      writeRecord: (id, value) =>
        this.runWrite(() =>
          keyValueStorage.setItem(
            prefix + id,
            JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
          ),
        ),
      deleteRecords: (ids) =>
        this.runWrite(() =>
          keyValueStorage.removeItems(ids.map((id) => prefix + id)),
        ),
    };
  }

  /** Ignores later writes, such as that of a reply arriving after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  async deleteAllRecords(): Promise<void> {
    await this.services.keyValueStorage.removeItems(
      await this.listKeys(`${this.namespace}/`),
    );
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.services.keyValueStorage.listKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) {
      return;
    }
    try {
      await write();
    } catch (error) {
      this.services.crashReporter.reportError(error);
      this.onWriteError();
    }
  }
}
