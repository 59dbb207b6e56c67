import type { Language } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue } from '../core/sharedCache';
import { isVisitable } from './candidates/classifyCandidate';
import { getDirectKind } from './candidates/itemKinds';
import { getPlace } from './getPlaces';
import { loadCompleteCell } from './loadCell';
import { localizePlace } from './localizePlace';
import { getPlaceRecord } from './placeRecords';
import type { PlaceSources } from './placeSources';
import { loadLinkedSubjects } from './sources/linkedSubjects';
import { buildMapFacts } from './sources/mapFacts';
import { loadWikidataFacts } from './sources/wikidataFacts';
import {
  listForeignSources,
  loadArticle,
  loadGuideEntry,
} from './sources/wikiSources';
import { CONTENT_LIFETIME_MS, getItems } from './wikimediaCache';

async function buildPlaceSources(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<PlaceSources> {
  // Loading the cell adds the map element and this language's listing to the record.
  const cell = await loadCompleteCell(
    dependencies,
    await getPlace(dependencies, placeId, language),
    language,
  );
  const storedRecord = await getPlaceRecord(dependencies, placeId);
  const { wikidataId } = storedRecord;
  const item = wikidataId
    ? (await getItems(dependencies, [wikidataId])).get(wikidataId)
    : undefined;
  const record = {
    ...storedRecord,
    item,
    itemKind: storedRecord.itemKind ?? (item && getDirectKind(item)),
  };
  const place = await localizePlace(dependencies, storedRecord, language);
  // A partial result can list an event that only its item reveals as one.
  if (!isVisitable(record)) {
    return { place, language, subjects: [], foreignSources: [] };
  }
  const [article, guide, wikidata] = await Promise.all([
    loadArticle(dependencies, record, language),
    loadGuideEntry(dependencies, record, language),
    item && loadWikidataFacts(dependencies, item, language),
  ]);
  return {
    place,
    language,
    article,
    guide,
    wikidata,
    map: buildMapFacts(place, record.feature, cell),
    // After the facts, whose request has cached the subjects' labels.
    subjects: await loadLinkedSubjects(dependencies, record, language),
    foreignSources: listForeignSources(record, language, article !== undefined),
  };
}

/**
 * A page or item that does not exist is left out. A provider that fails causes
 * `sourcesUnavailable`, so that no episode is built from incomplete sources.
 */
export function loadPlaceSources(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<PlaceSources> {
  return getCachedValue(dependencies, {
    key: `placeSources/${language}/${placeId}`,
    lifetimeMs: CONTENT_LIFETIME_MS,
    loadValue: () => buildPlaceSources(dependencies, placeId, language),
  });
}
