import {
  MAX_TITLE_LENGTH,
  type Language,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getWikiCode } from '../providers/mediaWiki';
import { findGeometry, getArticleTitles } from './candidates/candidate';
import { findSpeakableName } from './candidates/candidateNames';
import { getPlaceType } from './candidates/classifyCandidate';
import { computeImportance } from './candidates/importance';
import { getPhotoUrl } from './photos/photoUrls';
import type { PlaceRecord } from './placeRecords';
import { capitalizeText, getCategory, getLocalizedType } from './placeTypes';

async function getCountry(
  { lat, lon }: Position,
  language: Language,
): Promise<Pick<Place, 'countryCode' | 'localizedCountry'>> {
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  const countryCode = iso1A2Code([lon, lat]);
  if (!countryCode) {
    return {};
  }
  return {
    countryCode,
    localizedCountry: new Intl.DisplayNames(language, { type: 'region' }).of(
      countryCode,
    ),
  };
}

export async function localizePlace(
  { config }: Dependencies,
  record: PlaceRecord,
  language: Language,
): Promise<Place> {
  const { id, wikidataId, item, listings, photo } = record;
  const geometry = findGeometry(record);
  if (!geometry) {
    throw new Error('a stored place record has no position');
  }
  const wikiCode = getWikiCode(language);
  const type = getPlaceType(record);
  const localizedType = getLocalizedType(type, language);
  const name = (await findSpeakableName(record, language)) ?? localizedType;
  return {
    id,
    name: capitalizeText(name).slice(0, MAX_TITLE_LENGTH),
    category: getCategory(type),
    localizedType,
    ...geometry,
    ...(await getCountry(geometry, language)),
    importance: computeImportance(record),
    photoUrl: photo && getPhotoUrl(config, photo.fileName, 'photo'),
    thumbnailUrl: photo && getPhotoUrl(config, photo.fileName, 'thumbnail'),
    photoCredit: photo?.credit,
    wikidataId,
    wikiTitle: getArticleTitles(record)[wikiCode],
    voyageTitle:
      listings[wikiCode]?.source.title ?? item?.guideTitles[wikiCode],
  };
}

export function localizePlaces(
  dependencies: Dependencies,
  records: PlaceRecord[],
  language: Language,
): Promise<Place[]> {
  return Promise.all(
    records.map((record) => localizePlace(dependencies, record, language)),
  );
}
