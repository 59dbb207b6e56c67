import {
  ApiError,
  type ApiResponse,
  CANDIDATE_RADIUS_M,
  getDistanceM,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { mergePlaces } from '../../walk/candidates';
import { type GuideContext } from '../guide/guideStores';
import { listResponsePlaces, loadPlacesAround } from './loadPlacesAround';

/** Nearer to an earlier search, a new one would return mostly the same places. */
const COVERED_RADIUS_M = CANDIDATE_RADIUS_M / 2;

/** The places that "Search this area" has added to the map sheet. */
export class AreaSearchStore {
  places: readonly Place[] = [];
  private searchedCenters: readonly Position[] = [];

  constructor(private readonly context: GuideContext) {
    makeAutoObservable<this, 'context' | 'searchedCenters'>(this, {
      context: false,
      places: observableRef,
      searchedCenters: observableRef,
    });
  }

  /** Whether the map already has all places around `center`. */
  isCovered(center: Position): boolean {
    const { location, nearby } = this.context;
    const userCenters =
      location.position && !nearby.errorCode ? [location.position] : [];
    return [...userCenters, ...this.searchedCenters].some(
      (coveredCenter) => getDistanceM(coveredCenter, center) < COVERED_RADIUS_M,
    );
  }

  /** Rejects with an `ApiError`, also for a partial response without places. */
  async searchArea(center: Position): Promise<ApiResponse<'listNearbyPlaces'>> {
    const { network, preferences } = this.context;
    const response = await loadPlacesAround(
      this.context,
      center,
      preferences.values.language,
    );
    if (response.isPartial && response.places.length === 0) {
      throw new ApiError(
        'sourcesUnavailable',
        'listNearbyPlaces returned a partial response without places',
      );
    }
    runInAction(() => {
      this.places = mergePlaces([
        ...this.places,
        ...listResponsePlaces(response),
      ]);
      if (network.isOnline && !response.isPartial) {
        this.searchedCenters = [...this.searchedCenters, center];
      }
    });
    return response;
  }
}
