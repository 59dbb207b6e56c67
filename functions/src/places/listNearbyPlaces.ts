import {
  getBoundsCenter,
  type ApiResponse,
  type ParsedRequest,
  type Place,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { fetchNearestArticles } from '../providers/wikipedia';
import { listWikiCodes } from './candidates/discoverCandidates';
import { getCellBounds, REGION_SIZE_M } from './cells';
import { convertArticlesToPlaces } from './convertArticlesToPlaces';
import { listPlacesInRange, loadCell, sortByDistance } from './loadCell';
import { listContainingAreas, listTopicAreas } from './map/areaLookup';
import { getCollectedResult } from './partialResults';

type NearbyRequest = ParsedRequest<'listNearbyPlaces'>;

/** The places of the articles nearest to the region around `position`. */
async function listRegionPlaces(
  dependencies: Dependencies,
  { position, language }: NearbyRequest,
  timeoutMs: number,
): Promise<Place[]> {
  const center = getBoundsCenter(getCellBounds(position, REGION_SIZE_M));
  const key = `regionPlaces/${language}/${JSON.stringify(center)}`;
  const { value } = await getCollectedResult(
    dependencies,
    key,
    timeoutMs,
    async (collector) => {
      const articleLists = await Promise.all(
        listWikiCodes(language).map((code) =>
          collector.collectResult(
            'articles',
            fetchNearestArticles(dependencies, code, center),
          ),
        ),
      );
      return convertArticlesToPlaces(
        dependencies,
        collector,
        articleLists.flatMap((articles) => articles ?? []),
        language,
      );
    },
  );
  return value;
}

export async function listNearbyPlaces(
  dependencies: Dependencies,
  request: NearbyRequest,
): Promise<ApiResponse<'listNearbyPlaces'>> {
  const { position, language } = request;
  const deadlineMs = Date.now() + dependencies.config.timeoutsMs.places;
  const { value: cell, missingSources } = await loadCell(
    dependencies,
    position,
    language,
  );
  const places = listPlacesInRange(cell, position).map(({ place }) => place);
  const response = {
    places,
    areas: listTopicAreas(cell.areas, position),
    containingAreas: listContainingAreas(cell.areas, [position]),
    isPartial: missingSources.length > 0,
  };
  if (places.length > 0 || response.isPartial) {
    return response;
  }
  const regionPlaces = await listRegionPlaces(
    dependencies,
    request,
    deadlineMs - Date.now(),
  );
  const sights = [...cell.places, ...regionPlaces].filter(
    ({ category }) => category !== 'area' && category !== 'street',
  );
  return {
    ...response,
    nearestSight: sortByDistance(sights, position).at(0)?.place,
  };
}
