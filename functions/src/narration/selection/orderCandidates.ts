import { isContinuation, type Candidate } from './candidate';

/** Consecutive sentences that cannot be separated. */
interface Passage {
  candidates: Candidate[];
  year: number | undefined;
}

/** A passage ends where no later sentence depends on one of its sentences. */
function listPassages(candidates: readonly Candidate[]): Passage[] {
  const passages: Passage[] = [];
  candidates.forEach((candidate, index) => {
    const passage = passages.at(-1);
    const { year } = candidate;
    const movableCandidates = candidates.slice(1, index);
    const continuesExcerpt =
      index > 0 &&
      candidate.section !== '' &&
      isContinuation(candidates[index - 1], candidate);
    const isAttached =
      candidate.dependencies.length > 0 ||
      continuesExcerpt ||
      candidates
        .slice(index)
        .flatMap(({ dependencies }) => dependencies)
        .some((dependency) => movableCandidates.includes(dependency));
    if (passage && isAttached) {
      passage.candidates.push(candidate);
      passage.year ??= year;
    } else {
      passages.push({ candidates: [candidate], year });
    }
  });
  return passages;
}

/**
 * An introduction runs up to the present, and the history section starts over.
 * This moves each dated passage of a section before the first passage from
 * elsewhere with a later year. The first passage stays first, and
 * what there is to see stays after the story.
 */
export function orderCandidates(candidates: readonly Candidate[]): Candidate[] {
  const orderedPassages: Passage[] = [];
  for (const passage of listPassages(candidates)) {
    const {
      year = Infinity,
      candidates: [{ section, headings, roles }],
    } = passage;
    const laterIndex = orderedPassages.findIndex(
      (other, index) =>
        index > 0 &&
        section !== '' &&
        !roles.includes('sight') &&
        other.candidates[0].headings !== headings &&
        (other.year ?? -Infinity) > year,
    );
    orderedPassages.splice(
      laterIndex === -1 ? orderedPassages.length : laterIndex,
      0,
      passage,
    );
  }
  return orderedPassages.flatMap((passage) => passage.candidates);
}
