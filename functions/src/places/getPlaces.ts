import type {
  ApiResponse,
  Language,
  ParsedRequest,
  Place,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { localizePlace, localizePlaces } from './localizePlace';
import { getPlaceRecord, readPlaceRecords } from './placeRecords';

export async function getPlaces(
  dependencies: Dependencies,
  { placeIds, language }: ParsedRequest<'getPlaces'>,
): Promise<ApiResponse<'getPlaces'>> {
  const records = await readPlaceRecords(dependencies, placeIds);
  return { places: await localizePlaces(dependencies, records, language) };
}

/** Throws `notFound` for an id that no call has returned. */
export async function getPlace(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<Place> {
  return localizePlace(
    dependencies,
    await getPlaceRecord(dependencies, placeId),
    language,
  );
}
