import {
  getBounds,
  getBoundsCenter,
  type Position,
} from '@hereabouts/contracts';
import type {
  Dataset,
  OsmElement,
  WikidataEntity,
  WikiPage,
  WikiSite,
} from '../providers/dataset';
import { getElementKey, listElementPaths } from '../providers/osmElements';
import { createSitelinks, getLabelLanguage } from '../providers/sitelinks';
import { convertToExtract } from './convertToExtract';
import {
  readArticles,
  readExtracts,
  readPointElements,
  readTravelGuides,
  readWikidataEntities,
  type CorpusArticle,
} from './corpusFiles';
import { createCorpusTour } from './createCorpusTour';

function getArticlePosition(
  { lat, lon }: CorpusArticle,
  linkedElements: OsmElement[],
): Position | undefined {
  if (lat !== undefined && lon !== undefined) {
    return { lat, lon };
  }
  const vertices = linkedElements.flatMap(listElementPaths).flat();
  return vertices.length > 0 ? getBoundsCenter(getBounds(vertices)) : undefined;
}

function createPage(
  site: WikiSite,
  article: CorpusArticle,
  elementsByKey: Map<string, OsmElement>,
): WikiPage {
  const linkedElements = Object.values(article.osmElements ?? {})
    .flat()
    .flatMap((key) => elementsByKey.get(key) ?? []);
  return {
    site,
    language: article.language,
    title: article.title,
    revisionId: article.revisionId ? Number(article.revisionId) : undefined,
    extract: convertToExtract(article),
    wikitext: article.format === 'wikitext' ? article.text : undefined,
    // Wikipedia geotags neither generic topics nor disambiguation pages.
    position: article.note
      ? undefined
      : getArticlePosition(article, linkedElements),
    wikidataId:
      article.wikidataId ??
      linkedElements.find(({ tags }) => tags?.wikidata)?.tags?.wikidata,
    isDisambiguation: article.note === 'disambiguation_page',
  };
}

/** The entity has sitelinks and labels only, so that it states no fact. */
function deriveEntity(id: string, allPages: WikiPage[]): WikidataEntity {
  const pages = allPages.filter(({ wikidataId }) => wikidataId === id);
  const labels = pages.map((page) => {
    const language = getLabelLanguage(page.language);
    return [language, { language, value: page.title.replace(/ \(.+\)$/, '') }];
  });
  return {
    type: 'item',
    id,
    labels: Object.fromEntries(labels),
    sitelinks: createSitelinks(pages),
  };
}

function deriveMissingEntities(
  entities: WikidataEntity[],
  pages: WikiPage[],
): WikidataEntity[] {
  const linkedIds = new Set(
    pages.flatMap(({ wikidataId }) => wikidataId ?? []),
  );
  return [...linkedIds]
    .filter((id) => !entities.some((entity) => entity.id === id))
    .map((id) => deriveEntity(id, pages));
}

export function loadCorpus(directory: string): Dataset {
  const extracts = readExtracts(directory);
  // An extract's element has an outline, so it replaces the point of the same key.
  const elementsByKey = new Map(
    [
      ...readPointElements(directory),
      ...extracts.flatMap(({ elements }) => elements),
    ].map((element) => [getElementKey(element), element]),
  );
  const wikiPages = [
    ...readArticles(directory).map((article) =>
      createPage('wikipedia', article, elementsByKey),
    ),
    ...readTravelGuides(directory).map((guide) =>
      createPage('wikivoyage', guide, elementsByKey),
    ),
  ];
  const entities = readWikidataEntities(directory);
  return {
    osmElements: [...elementsByKey.values()],
    wikiPages,
    wikidataEntities: [
      ...entities,
      ...deriveMissingEntities(entities, wikiPages),
    ],
    imageFiles: [],
    tour: createCorpusTour(extracts[0], wikiPages),
  };
}
