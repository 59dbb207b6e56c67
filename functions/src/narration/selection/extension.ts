import { getSum } from '@hereabouts/contracts';
import {
  isAdjacent,
  isContinuation,
  isInIntroduction,
  type Candidate,
} from './candidate';

/** An episode should have a story, something to look at and a surprise. */
const NEW_ROLE_BONUS = 1.5;
/** A travel guide is written for visitors, so it gets a say beside the article. */
const NEW_SOURCE_BONUS = 1;
/** Consecutive sentences of the source sound more coherent than excerpts. */
const CONTINUATION_BONUS = 1;
const REPEATED_PHRASE_PENALTY = 2;
/** Once an episode is long enough, a sentence below this score is padding. */
const MIN_OPTIONAL_SCORE = 0.75;
/** A nearly full episode takes an excerpt for its mean score, not because it fits. */
const MIN_EXCERPT_SCORE = 1;
const NEARLY_FULL_WORD_COUNT = 35;
/** With more jumps inside its sources, an episode sounds like a list. */
const MAX_EXCERPT_COUNT = 4;

/** A candidate with those of its dependencies that are not selected yet. */
export interface Extension {
  candidates: Candidate[];
  score: number;
}

function sumScores(candidates: readonly Candidate[]): number {
  return getSum(candidates.map(({ score }) => score));
}

/** A sentence may take up a phrase of the one that it continues. */
function countRepeatedPhrases(
  candidate: Candidate,
  selection: readonly Candidate[],
): number {
  return selection
    .filter(
      (member) =>
        !isAdjacent(member, candidate) && !isAdjacent(candidate, member),
    )
    .flatMap(({ termPairs }) => termPairs)
    .filter((pair) => candidate.termPairs.includes(pair)).length;
}

function addsRole(
  candidate: Candidate,
  selection: readonly Candidate[],
): boolean {
  return candidate.roles.some((role) =>
    selection.every(
      ({ roles, isDefinition }) => isDefinition || !roles.includes(role),
    ),
  );
}

export function createExtension(
  candidate: Candidate,
  selection: readonly Candidate[],
): Extension {
  const candidates = [...candidate.dependencies, candidate].filter(
    (member) => !selection.includes(member),
  );
  const hasNewSource = selection.every(
    ({ source }) => source !== candidate.source,
  );
  const continuesSelection =
    candidate.score >= 0 &&
    selection.some((member) => isContinuation(member, candidates[0]));
  const totalScore =
    sumScores(candidates) +
    (addsRole(candidate, selection) ? NEW_ROLE_BONUS : 0) +
    (hasNewSource ? NEW_SOURCE_BONUS : 0) +
    (continuesSelection ? CONTINUATION_BONUS : 0) -
    countRepeatedPhrases(candidate, selection) * REPEATED_PHRASE_PENALTY;
  return { candidates, score: totalScore / candidates.length };
}

/** Counts the runs of consecutive sentences outside the introduction. */
function countExcerpts(selection: readonly Candidate[]): number {
  return selection.filter(
    (candidate) =>
      !isInIntroduction(candidate) &&
      !selection.some((member) => isAdjacent(member, candidate)),
  ).length;
}

/** Whether an episode that is long enough gains by `extension`. */
export function isWorthAdding(
  { candidates, score }: Extension,
  selection: readonly Candidate[],
  remainingWordCount: number,
): boolean {
  const lastCandidate = candidates[candidates.length - 1];
  const hasRole = lastCandidate.roles.length > 0;
  const excerptCount = countExcerpts([...selection, ...candidates]);
  if (excerptCount <= countExcerpts(selection)) {
    return (
      score >= MIN_OPTIONAL_SCORE &&
      (hasRole || candidates.every((candidate) => candidate.score >= 0))
    );
  }
  const isNearlyFull = remainingWordCount < NEARLY_FULL_WORD_COUNT;
  return (
    hasRole &&
    countRepeatedPhrases(lastCandidate, selection) === 0 &&
    excerptCount <= MAX_EXCERPT_COUNT &&
    sumScores(candidates) / candidates.length >=
      (isNearlyFull ? MIN_EXCERPT_SCORE : 0)
  );
}

/** One good sentence, which needs no role if a major sight has words to spare. */
export function isStandaloneExcerpt(
  { candidates }: Extension,
  selection: readonly Candidate[],
): boolean {
  const [candidate] = candidates;
  return (
    candidates.length === 1 &&
    candidate.score >= MIN_EXCERPT_SCORE &&
    countRepeatedPhrases(candidate, selection) === 0 &&
    countExcerpts([...selection, candidate]) <= MAX_EXCERPT_COUNT
  );
}
