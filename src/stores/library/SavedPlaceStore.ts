import {
  savedPlaceSchema,
  type Place,
  type SavedPlace,
} from '@hereabouts/contracts';
import { computed, makeObservable } from 'mobx';
import { runInBackground } from '../backgroundTask';
import type { ContentContext } from '../content/contentStores';
import { SyncedRecords, type FirstLoad } from './SyncedRecords';
import { getTimestamp, sortNewestFirst } from './timestamps';

export class SavedPlaceStore {
  private readonly records: SyncedRecords<SavedPlace>;

  constructor(private readonly context: ContentContext) {
    this.records = new SyncedRecords(context, {
      name: 'savedPlaces',
      schema: savedPlaceSchema,
      getId: ({ placeId }) => placeId,
    });
    makeObservable(this, { items: computed, placeIds: computed });
    context.places.references.addSource(() => this.placeIds);
  }

  /** Newest first. `places.getPlace` has the place of each. */
  get items(): SavedPlace[] {
    return sortNewestFirst(this.records.values, ({ savedAt }) => savedAt);
  }

  get placeIds(): string[] {
    return this.items.map(({ placeId }) => placeId);
  }

  get firstLoad(): FirstLoad {
    return this.records.firstLoad;
  }

  isSaved(placeId: string): boolean {
    return this.records.getRecord(placeId) !== undefined;
  }

  start(): Promise<void> {
    return this.records.start();
  }

  /** Never rejects: a failure shows in `firstLoad`. */
  refreshFromServer(): Promise<void> {
    const { services } = this.context;
    const refresh = this.records.refreshRecords(async () => {
      const response = await services.api.callFunction('listSavedPlaces', {});
      return { values: response.savedPlaces };
    });
    return runInBackground(refresh, services);
  }

  async savePlace(place: Place): Promise<void> {
    const { places, services } = this.context;
    if (!this.isSaved(place.id)) {
      places.addMissingPlaces([place]);
      await this.restoreSavedPlace({
        placeId: place.id,
        savedAt: getTimestamp(services.clock),
      });
    }
  }

  deleteSavedPlace(placeId: string): Promise<void> {
    return this.records.deleteRecord(placeId, 'deleteSavedPlace', { placeId });
  }

  /** Undoes a deletion. The item returns to its former index in `items`. */
  restoreSavedPlace(savedPlace: SavedPlace): Promise<void> {
    return this.records.saveRecord(savedPlace, 'savePlace', { savedPlace });
  }
}
