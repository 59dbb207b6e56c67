import { countWords, EPISODE_WORD_RANGE } from '@hereabouts/contracts';
import type { PlaceSources } from '../places/placeSources';
import { appendFacts, countOwnWords, listNewFacts } from './appendFacts';
import { createScript } from './createScript';
import {
  appendEnding,
  applyPronouns,
  isLongEnough,
  type DraftSentence,
} from './draft';
import type { FactSentence } from './facts/factSentence';
import { listPaddingSentences } from './facts/listClosingSentences';
import { listFactSentences } from './facts/listFactSentences';
import type { Script } from './script';
import { countSentenceWords, type Candidate } from './selection/candidate';
import { listCandidates } from './selection/listCandidates';
import { selectCandidates } from './selection/selectCandidates';

/** With less to say, an episode would be mostly about the surroundings. */
const MIN_OWN_WORD_COUNT = 30;
const MINOR_PLACE_WORD_COUNT = 100;
/** From this importance or article length on, a place is a major sight. */
const MAJOR_IMPORTANCE = 0.7;
const MAJOR_ARTICLE_WORD_COUNT = 1500;

/** From 0 to 1, which is a major sight. */
function getSignificance({ place, article }: PlaceSources): number {
  return Math.min(
    1,
    Math.max(
      place.importance / MAJOR_IMPORTANCE,
      countWords(article?.extract ?? '') / MAJOR_ARTICLE_WORD_COUNT,
    ),
  );
}

function getMaxWordCount(significance: number): number {
  return (
    MINOR_PLACE_WORD_COUNT +
    significance ** 2 * (EPISODE_WORD_RANGE.max - MINOR_PLACE_WORD_COUNT)
  );
}

function hasEnoughContent(
  facts: readonly FactSentence[],
  sources: PlaceSources,
): boolean {
  const { article, guide, foreignSources } = sources;
  const hasProse = Boolean(article ?? guide ?? foreignSources[0]);
  return (
    facts.length > 0 &&
    (hasProse || countOwnWords(facts, sources) >= MIN_OWN_WORD_COUNT)
  );
}

function composeSentences(
  candidates: readonly Candidate[],
  [identity, ...otherFacts]: readonly FactSentence[],
  minScore: number,
  sources: PlaceSources,
): DraftSentence[] {
  const opening = candidates.find(({ isDefinition }) => isDefinition);
  const introduction = opening ? [] : [identity];
  const significance = getSignificance(sources);
  const maxWordCount = getMaxWordCount(significance);
  const prose = selectCandidates(candidates, {
    opening,
    minScore,
    isMajorSight: significance === 1,
    maxWordCount: maxWordCount - countSentenceWords(introduction),
  });
  const sentences = [...introduction, ...prose];
  return isLongEnough(sentences)
    ? sentences
    : appendFacts(
        sentences,
        listNewFacts(otherFacts, prose, sources),
        maxWordCount,
        sources,
      );
}

/**
 * Uses the article and the travel guide. Where those fall short, it adds facts,
 * then dull prose, and at last closing sentences.
 */
export function composePlaceScript(sources: PlaceSources): Script | undefined {
  const facts = listFactSentences(sources);
  if (!hasEnoughContent(facts, sources)) {
    return undefined;
  }
  const candidates = listCandidates(sources);
  let sentences = composeSentences(candidates, facts, 0, sources);
  if (!isLongEnough(sentences)) {
    sentences = appendEnding(
      composeSentences(candidates, facts, -Infinity, sources),
      listPaddingSentences(sources),
    );
  }
  return isLongEnough(sentences)
    ? createScript(sources, applyPronouns(sentences))
    : undefined;
}
