import type { Place } from '@hereabouts/contracts';
import { observable, runInAction } from 'mobx';
import { z } from 'zod';
import type { AccountContext } from '../../account/accountStores';
import type { Collection } from '../../storage/RecordStorage';

/** Every part of at least 60 areas. Start-up reads all that are kept. */
const MAX_PART_COUNT = 500;

const heardPartSchema = z.object({ key: z.string(), heardAtMs: z.number() });

/** When the user last heard each area episode, across walks. */
export class HeardAreaParts {
  private readonly heardAtMsByKey = observable.map<string, number>();
  private readonly collection: Collection<z.infer<typeof heardPartSchema>>;

  constructor(private readonly context: AccountContext) {
    this.collection = context.storage.openCollection(
      'heardAreaParts',
      heardPartSchema,
    );
  }

  async start(): Promise<void> {
    const parts = await this.collection.readAllRecords();
    parts.sort((left, right) => right.heardAtMs - left.heardAtMs);
    runInAction(() =>
      parts
        .slice(0, MAX_PART_COUNT)
        .forEach(({ key, heardAtMs }) =>
          this.heardAtMsByKey.set(key, heardAtMs),
        ),
    );
    await this.collection.deleteRecords(
      parts.slice(MAX_PART_COUNT).map(({ key }) => key),
    );
  }

  /** Observable. Absent for a part that the user has not heard. */
  getHeardAtMs(area: Place, partIndex: number): number | undefined {
    return this.heardAtMsByKey.get(this.getPartKey(area, partIndex));
  }

  markPartHeard(area: Place, partIndex: number): void {
    const key = this.getPartKey(area, partIndex);
    const heardAtMs = this.context.services.clock.getTimeMs();
    runInAction(() => this.heardAtMsByKey.set(key, heardAtMs));
    this.collection.writeRecord(key, { key, heardAtMs });
  }

  /** Each language has its own article, and so its own parts. */
  private getPartKey(area: Place, partIndex: number): string {
    return `${this.context.preferences.values.language}/${partIndex}/${area.id}`;
  }
}
