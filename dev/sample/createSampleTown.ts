import type { Dataset, WikiPage } from '../providers/dataset';
import { createEntity } from './createEntity';
import { createOsmElements } from './createOsmElements';
import { createSampleTour } from './createSampleTour';
import { projectPoint } from './plan/projection';
import { createTownPlan } from './plan/townPlan';
import { SIGHTS } from './sights/sights';
import type { Subject, WikiLanguage } from './subject';
import { CUSTOMS_HOUSE, GREAT_FLOOD } from './subjects/nonPlaces';
import { OLD_TOWN } from './subjects/oldTown';
import { PEOPLE } from './subjects/people';
import { ROMAN_QUARTER } from './subjects/romanQuarter';
import { TOWN } from './subjects/town';
import { CLASSES, TERMS } from './subjects/vocabulary';
import { TRAVEL_GUIDES } from './travelGuides/travelGuides';

const SUBJECTS: Subject[] = [
  ...SIGHTS,
  TOWN,
  OLD_TOWN,
  ROMAN_QUARTER,
  GREAT_FLOOD,
  CUSTOMS_HOUSE,
  ...Object.values(PEOPLE),
  ...Object.values(CLASSES),
  ...Object.values(TERMS),
];

function createArticlePages(subject: Subject): WikiPage[] {
  return Object.entries(subject.articles ?? {}).map(([language, text]) => ({
    site: 'wikipedia',
    language,
    title: subject.names[language as WikiLanguage],
    // Like real articles, a translation is also reachable by its local name.
    redirectTitles:
      subject.names[language as WikiLanguage] === subject.names.de
        ? []
        : [subject.names.de],
    extract: text.replaceAll('\n\n==', '\n\n\n=='),
    position: subject.site && projectPoint(subject.site.center),
    coordinateType: subject.coordinateType ?? 'landmark',
    wikidataId: subject.wikidataId,
    imageName: subject.photo?.name,
  }));
}

/** Builds Lindenfurt. Every call returns equal data. */
export function createSampleTown(): Dataset {
  const plan = createTownPlan();
  const osmElements = createOsmElements(plan);
  const wikiPages = [...SUBJECTS.flatMap(createArticlePages), ...TRAVEL_GUIDES];
  return {
    osmElements,
    wikiPages,
    wikidataEntities: SUBJECTS.map((subject) =>
      createEntity(subject, wikiPages),
    ),
    imageFiles: SUBJECTS.flatMap(({ photo }) => photo ?? []),
    tour: createSampleTour(plan, osmElements),
  };
}
