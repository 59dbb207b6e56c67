import {
  estimateRouteGeometry,
  type Episode,
  type Language,
} from '@hereabouts/contracts';
import type { FakeHandlers } from '../../dev/fakes/FakeApi';
import { buildEpisode, buildPlace } from './builders';
import { createTestServices, launchStores, TEST_USER } from './stores';

export const WALK_PAGE_SIZE = 2;
export const MEASURED_DISTANCE_M = 777;
export const SIGHT_ID = 'node/5';
export const AREA_ID = 'relation/1';
const AREA_PART_COUNT = 3;

/** The number in `id` sets the position: each step is 111 m to the north. */
export function buildNumberedPlace(id: string, language: Language = 'en') {
  return buildPlace({
    id,
    name: `${id} in ${language}`,
    lat: 50 + Number(id.split('/')[1]) / 1000,
    photoUrl: `http://127.0.0.1/photos/${id}.jpg`,
  });
}

export function buildStops(stopCount: number) {
  return Array.from({ length: stopCount }, (_, index) =>
    buildNumberedPlace(`way/${index + 1}`),
  );
}

/** One account's server state in memory, for tests of sync and downloads. */
export class FakeBackend {
  user = { ...TEST_USER };
  readonly savedPlaces = new Map();
  readonly routes = new Map();
  readonly walks = new Map();
  readonly reports = new Map();
  readonly appliedChangeIds = new Set<string>();
  private readonly episodes: Episode[] = [];
  private readonly replacements = new Map<string, Episode | null>();

  createServices() {
    return createTestServices({
      ...this.createContentHandlers(),
      ...this.createListHandlers(),
      ...this.createChangeHandlers(),
    });
  }

  launchPhone() {
    return launchStores(this.createServices());
  }

  /** Publishes the first version when it does not exist yet. */
  getEpisode(placeId: string, language: Language = 'en', partIndex = 0) {
    let episode = this.episodes.find(
      (known) =>
        known.placeId === placeId &&
        known.language === language &&
        known.partIndex === partIndex,
    );
    if (!episode) {
      episode = buildEpisode({ placeId, language, partIndex });
      this.episodes.push(episode);
    }
    return this.getEpisodeById(episode.id);
  }

  correctEpisode(placeId: string) {
    const correction = buildEpisode({
      placeId,
      status: 'corrected',
      version: 2,
    });
    this.replacements.set(this.getEpisode(placeId).id, correction);
    return correction;
  }

  removeEpisode(placeId: string) {
    this.replacements.set(this.getEpisode(placeId).id, null);
  }

  private getEpisodeById(episodeId: string) {
    return this.replacements.has(episodeId)
      ? this.replacements.get(episodeId)
      : (this.episodes.find(({ id }) => id === episodeId) ?? null);
  }

  private createContentHandlers(): FakeHandlers {
    return {
      getPlaces: ({ placeIds, language }) => ({
        places: placeIds.map((id) => buildNumberedPlace(id, language)),
      }),
      getEpisode: ({ placeId, language, partIndex }) => ({
        episode: this.getEpisode(placeId, language, partIndex),
        partCount: placeId === AREA_ID ? AREA_PART_COUNT : 1,
        facts: [],
      }),
      getEpisodesById: ({ episodeIds }) => ({
        results: episodeIds.map((requestedId) => ({
          requestedId,
          episode: this.getEpisodeById(requestedId),
        })),
      }),
      listWithdrawnEpisodes: ({ episodeIds }) => ({
        withdrawnEpisodeIds: episodeIds.filter((id) =>
          this.replacements.has(id),
        ),
      }),
      measureRoute: ({ stopPlaceIds }) => ({
        ...estimateRouteGeometry(
          stopPlaceIds.map((id) => buildNumberedPlace(id)),
        ),
        distanceM: MEASURED_DISTANCE_M,
        isApproximate: false,
      }),
      listRouteSights: ({ language }) => ({
        sights: [buildNumberedPlace(SIGHT_ID, language)],
        areas: [{ ...buildNumberedPlace(AREA_ID, language), category: 'area' }],
      }),
      getTileAccess: () => ({
        urlTemplates: {
          light: 'http://127.0.0.1/tiles/light/{z}/{x}/{y}',
          dark: 'http://127.0.0.1/tiles/dark/{z}/{x}/{y}',
        },
        expiresAt: '2027-01-02T12:00:00.000Z',
      }),
    };
  }

  private createListHandlers(): FakeHandlers {
    return {
      verifyLoginCode: () => ({ customToken: 'token', user: this.user }),
      getProfile: () => ({ user: this.user }),
      listSavedPlaces: () => ({ savedPlaces: [...this.savedPlaces.values()] }),
      listRoutes: () => ({ routes: [...this.routes.values()] }),
      listReports: () => ({ reports: [...this.reports.values()] }),
      listWalks: ({ cursor }) => {
        const olderWalks = [...this.walks.values()]
          .filter(({ startedAt }) => !cursor || startedAt < cursor)
          .sort((left, right) => right.startedAt.localeCompare(left.startedAt));
        const walks = olderWalks.slice(0, WALK_PAGE_SIZE);
        const hasMore = olderWalks.length > walks.length;
        return {
          walks,
          nextCursor: hasMore ? walks.at(-1).startedAt : undefined,
        };
      },
    };
  }

  private createChangeHandlers(): FakeHandlers {
    const applyOnce = (applyChange) => (request) => {
      if (!this.appliedChangeIds.has(request.changeId)) {
        this.appliedChangeIds.add(request.changeId);
        applyChange(request);
      }
      return {};
    };
    return {
      updatePreferences: applyOnce(({ preferences }) => {
        this.user = { ...this.user, ...preferences };
      }),
      savePlace: applyOnce(({ savedPlace }) =>
        this.savedPlaces.set(savedPlace.placeId, savedPlace),
      ),
      deleteSavedPlace: applyOnce(({ placeId }) =>
        this.savedPlaces.delete(placeId),
      ),
      saveRoute: applyOnce(({ route }) => this.routes.set(route.id, route)),
      deleteRoute: applyOnce(({ routeId }) => this.routes.delete(routeId)),
      saveWalk: applyOnce(({ walk }) => this.walks.set(walk.id, walk)),
      deleteWalk: applyOnce(({ walkId }) => this.walks.delete(walkId)),
      submitReport: applyOnce(({ report }) =>
        this.reports.set(report.id, {
          ...report,
          episodeTitle: 'Old Mill',
          state: 'open',
          createdAt: '2027-01-01T12:00:00.000Z',
        }),
      ),
    };
  }
}
