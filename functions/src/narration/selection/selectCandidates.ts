import { EPISODE_WORD_RANGE } from '@hereabouts/contracts';
import {
  countSentenceWords,
  isContinuation,
  isInIntroduction,
  type Candidate,
} from './candidate';
import {
  createExtension,
  isStandaloneExcerpt,
  isWorthAdding,
  type Extension,
} from './extension';
import { orderCandidates } from './orderCandidates';
import { isSameFact } from './terms';

const CONTINUED_EXCERPT_WORD_COUNT = 135;

export interface SelectionOptions {
  /** Spoken first. It must be in the pool and have no dependencies. */
  opening?: Candidate;
  maxWordCount: number;
  /** The score that a sentence needs while the episode is still too short. */
  minScore: number;
  isMajorSight?: boolean;
}

export function repeatsFact(
  candidate: Candidate,
  selection: readonly Candidate[],
): boolean {
  return selection.some(
    (member) =>
      member.text === candidate.text ||
      (member.isDefinition && candidate.isDefinition) ||
      // An author does not repeat a fact in the next sentence.
      (!isContinuation(member, candidate) && isSameFact(member, candidate)),
  );
}

/** A short episode may run over rather than stop in the middle of a paragraph. */
function getWordLimit(
  [first]: readonly Candidate[],
  selection: readonly Candidate[],
  maxWordCount: number,
): number {
  const continuesExcerpt =
    !isInIntroduction(first) &&
    selection.some((member) => isContinuation(member, first));
  return continuesExcerpt
    ? Math.max(maxWordCount, CONTINUED_EXCERPT_WORD_COUNT)
    : maxWordCount;
}

/** The extensions that fit in the episode and repeat no fact, best first. */
function listExtensions(
  pool: ReadonlySet<Candidate>,
  selection: readonly Candidate[],
  minScore: number,
  maxWordCount: number,
): Extension[] {
  const wordCount = countSentenceWords(selection);
  return (
    [...pool]
      .filter((candidate) => !selection.includes(candidate))
      .filter(
        (candidate) =>
          !candidate.isLeadIn ||
          selection.some((member) => isContinuation(candidate, member)),
      )
      // Bonuses rank the sentences, but do not make up for a dull one.
      .filter(({ score }) => score >= minScore)
      .map((candidate) => createExtension(candidate, selection))
      .filter(
        ({ candidates }) =>
          wordCount + countSentenceWords(candidates) <=
            getWordLimit(candidates, selection, maxWordCount) &&
          candidates.every(
            (member) => pool.has(member) && !repeatsFact(member, selection),
          ),
      )
      .sort((first, second) => second.score - first.score)
  );
}

function findBestExtension(
  pool: ReadonlySet<Candidate>,
  selection: readonly Candidate[],
  { maxWordCount, minScore, isMajorSight = false }: SelectionOptions,
): Extension | undefined {
  const wordCount = countSentenceWords(selection);
  if (wordCount < EPISODE_WORD_RANGE.min) {
    return listExtensions(
      pool,
      selection,
      Math.min(0, minScore),
      maxWordCount,
    ).find(({ score }) => score >= minScore);
  }
  const extensions = listExtensions(pool, selection, 0, maxWordCount);
  return (
    extensions.find((extension) =>
      isWorthAdding(extension, selection, maxWordCount - wordCount),
    ) ??
    extensions.find(
      (extension) => isMajorSight && isStandaloneExcerpt(extension, selection),
    )
  );
}

/** Greedily selects the best of `pool`, and returns it in speaking order. */
export function selectCandidates(
  pool: readonly Candidate[],
  options: SelectionOptions,
): Candidate[] {
  const { opening } = options;
  const poolSet = new Set(pool);
  const selection = opening ? [opening] : [];
  let extension = findBestExtension(poolSet, selection, options);
  while (extension) {
    selection.push(...extension.candidates);
    extension = findBestExtension(poolSet, selection, options);
  }
  const body = pool.filter(
    (candidate) => candidate !== opening && selection.includes(candidate),
  );
  return orderCandidates(opening ? [opening, ...body] : body);
}
