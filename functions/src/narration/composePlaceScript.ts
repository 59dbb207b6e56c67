import { countWords, EPISODE_WORD_RANGE } from '@hereabouts/contracts';
import type { PlaceSources } from '../places/placeSources';
import { createScript } from './createScript';
import type { FactSentence, FactTopic } from './facts/factSentence';
import { findSubjectDefinition } from './facts/findSubjectDefinition';
import { listClosingSentences } from './facts/listClosingSentences';
import { listFactSentences } from './facts/listFactSentences';
import type { Script, SourcedSentence } from './script';
import { countSentenceWords, type Candidate } from './selection/candidate';
import { listCandidates } from './selection/listCandidates';
import { selectCandidates } from './selection/selectCandidates';
import { findYear, listTerms } from './selection/terms';

/** With less to say, an episode would be mostly about the surroundings. */
const MIN_OWN_WORD_COUNT = 30;
const MINOR_PLACE_WORD_COUNT = 100;
/** From this importance or article length on, a place is a major sight. */
const MAJOR_IMPORTANCE = 0.7;
const MAJOR_ARTICLE_WORD_COUNT = 1500;

const CONTEXT_TOPICS: FactTopic[] = ['location', 'neighbors'];
/** Facts that are spoken only to reach the minimum length. */
const OPTIONAL_TOPICS: FactTopic[] = [
  'admission',
  'accessibility',
  'operator',
  ...CONTEXT_TOPICS,
];

type Sentence = SourcedSentence & Pick<FactSentence, 'pronounText'>;

function getMaxWordCount({ place, article }: PlaceSources): number {
  const significance = Math.max(
    place.importance / MAJOR_IMPORTANCE,
    countWords(article?.extract ?? '') / MAJOR_ARTICLE_WORD_COUNT,
  );
  return (
    MINOR_PLACE_WORD_COUNT +
    Math.min(1, significance) ** 2 *
      (EPISODE_WORD_RANGE.max - MINOR_PLACE_WORD_COUNT)
  );
}

/** Omits a fact that `prose` may already state, or contradict with a year. */
function listNewFacts(
  facts: readonly FactSentence[],
  prose: readonly Candidate[],
  { language }: PlaceSources,
): FactSentence[] {
  const proseTerms = new Set(prose.flatMap(({ terms }) => [...terms]));
  return facts.filter(({ topic, text, pronounText = text }) => {
    if (topic === 'date' && prose.some((sentence) => findYear(sentence.text))) {
      return false;
    }
    return (
      topic === 'neighbors' ||
      !listTerms(pronounText, language).some((term) => proseTerms.has(term))
    );
  });
}

/** Appends each addition that fits, until there are `targetWordCount` words. */
function appendSentences(
  sentences: readonly Sentence[],
  additions: readonly Sentence[][],
  targetWordCount: number,
): Sentence[] {
  const result = [...sentences];
  for (const addition of additions) {
    const wordCount = countSentenceWords(result);
    if (
      wordCount < targetWordCount &&
      wordCount + countSentenceWords(addition) <= EPISODE_WORD_RANGE.max
    ) {
      result.push(...addition);
    }
  }
  return result;
}

/** Says `it` after `the church`, but at most twice in a row. */
function applyPronouns(sentences: readonly Sentence[]): SourcedSentence[] {
  let runIndex = -1;
  return sentences.map(({ text, pronounText, source }) => {
    runIndex = pronounText ? runIndex + 1 : -1;
    return {
      text: pronounText && runIndex % 3 > 0 ? pronounText : text,
      source,
    };
  });
}

/** Each fact, followed by who or what it names. */
function listFactPassages(
  facts: readonly FactSentence[],
  sources: PlaceSources,
): Sentence[][] {
  const definitions = facts.map((fact) => findSubjectDefinition(fact, sources));
  const texts = definitions.map((definition) => definition?.text);
  return facts.map((fact, index) => {
    const definition = definitions[index];
    return definition && texts.indexOf(definition.text) === index
      ? [fact, definition]
      : [fact];
  });
}

function hasEnoughContent(
  facts: readonly FactSentence[],
  sources: PlaceSources,
): boolean {
  const { article, guide, foreignSources } = sources;
  if (article || guide || foreignSources.length > 0) {
    return true;
  }
  const ownSentences = facts
    .filter(({ topic }) => !CONTEXT_TOPICS.includes(topic))
    // The person on the pedestal is what a statue is about; its sculptor is not.
    .flatMap((fact) => [
      fact,
      fact.topic === 'subject'
        ? findSubjectDefinition(fact, sources)
        : undefined,
    ])
    .filter((sentence) => sentence !== undefined);
  return countSentenceWords(ownSentences) >= MIN_OWN_WORD_COUNT;
}

/** Appends the main facts, then only what the minimum length still needs. */
function appendFacts(
  sentences: readonly Sentence[],
  facts: readonly FactSentence[],
  sources: PlaceSources,
): Sentence[] {
  const isOptional = ({ topic }: FactSentence): boolean =>
    OPTIONAL_TOPICS.includes(topic);
  const mainPassages = listFactPassages(
    facts.filter((fact) => !isOptional(fact)),
    sources,
  );
  const optionalSentences = [
    ...facts.filter(isOptional),
    ...listClosingSentences(sources),
  ];
  return appendSentences(
    appendSentences(sentences, mainPassages, getMaxWordCount(sources)),
    optionalSentences.map((sentence) => [sentence]),
    EPISODE_WORD_RANGE.min,
  );
}

/** Uses the article and the travel guide, and facts where those fall short. */
export function composePlaceScript(sources: PlaceSources): Script | undefined {
  const facts = listFactSentences(sources);
  if (!hasEnoughContent(facts, sources)) {
    return undefined;
  }
  const [identity, ...otherFacts] = facts;
  const candidates = listCandidates(sources);
  const opening = candidates.find(({ isDefinition }) => isDefinition);
  const introduction = opening ? [] : [identity];
  const prose = selectCandidates(candidates, {
    opening,
    maxWordCount: getMaxWordCount(sources) - countSentenceWords(introduction),
  });
  let sentences: Sentence[] = [...introduction, ...prose];
  if (countSentenceWords(sentences) < EPISODE_WORD_RANGE.min) {
    sentences = appendFacts(
      sentences,
      listNewFacts(otherFacts, prose, sources),
      sources,
    );
  }
  return createScript(sources, applyPronouns(sentences));
}
