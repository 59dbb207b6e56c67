import type { PlaceSources } from '../places/placeSources';
import { MATCHERS, type Matcher } from './languages/matchers';
import { applyReview, type Review } from './passages/applyReview';
import { listFactPassages } from './passages/listFactPassages';
import { listProsePassages } from './passages/listProsePassages';
import type { Passage } from './passages/passage';
import { createRanker, type Ranker } from './ranking/createRanker';

/** Everything that answers about one place can say in one language. */
export interface KnowledgeBase {
  sources: PlaceSources;
  matcher: Matcher;
  /** Corrections, then prose in source order, then facts. */
  passages: Passage[];
  rankPassages: Ranker<Passage>;
}

export function createKnowledgeBase(
  sources: PlaceSources,
  review: Review = { removedTexts: [], addedSentences: [] },
): KnowledgeBase {
  const passages = applyReview(
    [...listProsePassages(sources), ...listFactPassages(sources)],
    review,
    sources,
  );
  let ranker: Ranker<Passage> | undefined;
  return {
    sources,
    matcher: MATCHERS[sources.language],
    passages,
    rankPassages(question) {
      // Most questions have an intent and need no index.
      ranker ??= createRanker(passages, sources.language);
      return ranker(question);
    },
  };
}
