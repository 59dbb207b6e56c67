import { EPISODE_WORD_RANGE } from '@hereabouts/contracts';
import type { PlaceSources } from '../../places/placeSources';
import { LEXICONS } from '../languages/lexicons';
import type { ArticleSentence } from '../text/parseArticle';
import {
  countSentenceWords,
  type Candidate,
  type MaskedSentence,
} from './candidate';
import { isSelfContained } from './isSelfContained';
import { listAntecedents } from './listAntecedents';
import { listPresupposedNouns } from './listPresupposedNouns';
import { mapSurnameIntroductions } from './surnames';

/**
 * Lists the `candidates` that must be spoken before the sentence at `index`.
 * Returns undefined when it needs a sentence that is not a candidate.
 */
type DependencyFinder = (
  index: number,
  candidates: ReadonlyMap<ArticleSentence, Candidate>,
) => Candidate[] | undefined;

function resolveDependencies(
  antecedents: readonly (Candidate | undefined)[],
): Candidate[] | undefined {
  if (!antecedents.every((antecedent) => antecedent !== undefined)) {
    return undefined;
  }
  const dependencies = new Set(
    antecedents.flatMap((antecedent) => [
      ...antecedent.dependencies,
      antecedent,
    ]),
  );
  return countSentenceWords([...dependencies]) < EPISODE_WORD_RANGE.max
    ? [...dependencies]
    : undefined;
}

export function createDependencyFinder(
  sentences: readonly MaskedSentence[],
  { place, language }: PlaceSources,
): DependencyFinder {
  const lexicon = LEXICONS[language];
  const fullNames = mapSurnameIntroductions(sentences, lexicon);
  return (index, candidates) => {
    const sentence = sentences[index];
    const antecedent = listAntecedents(sentences, index, lexicon)
      .map((other) => candidates.get(other))
      .find((candidate) => candidate !== undefined);
    const nameIntroductions = (fullNames.get(sentence) ?? []).map((fullName) =>
      // Shortening may have cut the name.
      fullName.sentence.text.includes(fullName.word)
        ? candidates.get(fullName.sentence)
        : undefined,
    );
    const nounIntroductions = listPresupposedNouns(
      sentence.maskedText,
      language,
    ).map(
      (noun) =>
        [...candidates.values()].find(({ text }) =>
          text.toLowerCase().includes(noun),
        ) ?? antecedent,
    );
    return resolveDependencies([
      ...nameIntroductions,
      ...nounIntroductions,
      ...(isSelfContained(sentences, index, place, lexicon)
        ? []
        : [antecedent]),
    ]);
  };
}
