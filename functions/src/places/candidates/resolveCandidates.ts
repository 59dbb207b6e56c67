import type { Dependencies } from '../../core/dependencies';
import { listImageNames } from '../photos/imageNames';
import { getArticlesByTitle, getItems, getPhotos } from '../wikimediaCache';
import type { Candidate } from './candidate';
import { isVisitable } from './classifyCandidate';
import { getDirectKind, resolveKinds } from './itemKinds';
import { mergeCandidates } from './mergeCandidates';
import type { SourceCollector, SourceName } from './SourceCollector';
import { removeUnrelatedLinks } from './verifyLinks';

type Stage = (
  dependencies: Dependencies,
  candidates: Candidate[],
) => Promise<Candidate[]>;

async function addItems(
  dependencies: Dependencies,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const items = await getItems(
    dependencies,
    candidates.flatMap(({ wikidataId }) => wikidataId ?? []),
  );
  return candidates.map((candidate) => {
    const item = items.get(candidate.wikidataId ?? '');
    if (!item) {
      return candidate;
    }
    // The item's sitelinks supersede a bare title from a tag or listing.
    const locatedArticles = Object.entries(candidate.articles).filter(
      ([, { position }]) => position,
    );
    return {
      ...candidate,
      item,
      wikidataId: item.id,
      itemKind: getDirectKind(item),
      articles: Object.fromEntries(locatedArticles),
    };
  });
}

/** Finds the position and item of articles that are known by title only. */
async function addLinkedArticles(
  dependencies: Dependencies,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const links = candidates
    .flatMap(({ articles }) => Object.values(articles))
    .filter(({ position }) => !position);
  let results = candidates;
  for (const code of new Set(links.map(({ wikiCode }) => wikiCode))) {
    const titles = links
      .filter(({ wikiCode }) => wikiCode === code)
      .map(({ title }) => title);
    const articles = await getArticlesByTitle(dependencies, code, titles);
    results = results.map((candidate) => {
      const article = articles.get(candidate.articles[code]?.title);
      return article
        ? {
            ...candidate,
            wikidataId: candidate.wikidataId ?? article.wikidataId,
            articles: { ...candidate.articles, [code]: article },
          }
        : candidate;
    });
  }
  return results;
}

/** Superclasses cost requests, so they are read only where the map is silent. */
async function addInheritedKinds(
  dependencies: Dependencies,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const items = candidates.flatMap(({ feature, item, itemKind }) =>
    item && !itemKind && !feature ? item : [],
  );
  const kinds = await resolveKinds(dependencies, items);
  return candidates.map((candidate) => ({
    ...candidate,
    itemKind: candidate.itemKind ?? kinds.get(candidate.wikidataId ?? ''),
  }));
}

async function addPhotos(
  dependencies: Dependencies,
  candidates: Candidate[],
): Promise<Candidate[]> {
  let results = candidates;
  // A lead image can be local to its wiki, so the second choice is tried too.
  for (const choiceIndex of [0, 1]) {
    const fileNames = results.map((candidate) =>
      candidate.photo ? undefined : listImageNames(candidate).at(choiceIndex),
    );
    const photos = await getPhotos(
      dependencies,
      fileNames.filter((fileName) => fileName !== undefined),
    );
    results = results.map((candidate, index) => ({
      ...candidate,
      photo: candidate.photo ?? photos.get(fileNames[index] ?? ''),
    }));
  }
  return results;
}

/**
 * Verifies links, merges duplicates, drops what cannot be visited and adds
 * photos, keeping the input order. A stage whose provider fails is skipped.
 */
export async function resolveCandidates(
  dependencies: Dependencies,
  collector: SourceCollector,
  discoveredCandidates: Candidate[],
): Promise<Candidate[]> {
  const runStage = async (
    source: SourceName,
    stage: Stage,
    input: Candidate[],
  ): Promise<Candidate[]> =>
    (await collector.collectResult(source, stage(dependencies, input))) ??
    input;

  let candidates = await runStage('details', addItems, discoveredCandidates);
  candidates = await runStage('details', addLinkedArticles, candidates);
  // The linked articles can name further items.
  candidates = await runStage('details', addItems, candidates);
  candidates = mergeCandidates(candidates.map(removeUnrelatedLinks));
  candidates = await runStage('details', addInheritedKinds, candidates);
  return runStage('photos', addPhotos, candidates.filter(isVisitable));
}
