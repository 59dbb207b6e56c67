import { OPEN_CATEGORIES } from '../narration/selection/placeMentions';
import { removeBracketedText } from '../narration/text/cleanParagraph';
import type { PlaceSources } from '../places/placeSources';
import { MATCHERS, MIN_HEAD_LENGTH } from './languages/matchers';

/** The endings of `word` that can be a noun: `Turm` in `Fernsehturm`. */
function listCompoundHeads(word: string): string[] {
  return [...word]
    .map((_letter, index) => word.slice(index))
    .slice(MIN_HEAD_LENGTH)
    .filter((ending) => ending.length >= MIN_HEAD_LENGTH);
}

/** `park` in `The Wood is a large public park in Paris`. */
function listDefiningNouns({ article, language }: PlaceSources): string[] {
  const matcher = MATCHERS[language];
  const [firstParagraph] = (article?.extract ?? '').split('\n', 1);
  const match = matcher.findPhrase(
    matcher.listWords(firstParagraph),
    matcher.vocabulary.definitionPhrases,
  );
  const words = matcher.listWords(
    match?.input.slice(match.index + match[0].length) ?? '',
  );
  const endIndex = words.findIndex((word) => matcher.isStopWord(word));
  const phrase = words.slice(0, Math.max(0, endIndex));
  // Only the lexicon can tell the noun of a longer phrase from its adjectives.
  return phrase.length === 1
    ? phrase
    : phrase.filter((word) => matcher.isPlaceNoun(word));
}

/** The words of the place's names, and the nouns that can stand for it. */
function listPlaceWords(sources: PlaceSources): string[] {
  const { place, language, article } = sources;
  const matcher = MATCHERS[language];
  const { placeNouns, structureNouns, categoryNouns, hasCompounds } =
    matcher.vocabulary;
  const names = [
    place.name,
    place.localizedType,
    article?.title,
    ...listDefiningNouns(sources),
    placeNouns,
    categoryNouns[place.category],
    OPEN_CATEGORIES.includes(place.category) ? '' : structureNouns,
  ];
  const heads = hasCompounds
    ? matcher.listWords(place.name).flatMap(listCompoundHeads)
    : [];
  return [...matcher.listWords(removeBracketedText(names.join(' '))), ...heads];
}

interface PlaceWords {
  words: Set<string>;
  stems: Set<string>;
}

const placeWordsBySources = new WeakMap<PlaceSources, PlaceWords>();

function createPlaceWords(sources: PlaceSources): PlaceWords {
  const { stemWord } = MATCHERS[sources.language].vocabulary;
  const words = listPlaceWords(sources);
  return { words: new Set(words), stems: new Set(words.map(stemWord)) };
}

/** Whether `word` can mean the place. A plural, `the statues`, means its parts. */
export function isPlaceWord(word: string, sources: PlaceSources): boolean {
  const { singularEnding, stemWord } = MATCHERS[sources.language].vocabulary;
  const placeWords =
    placeWordsBySources.get(sources) ?? createPlaceWords(sources);
  placeWordsBySources.set(sources, placeWords);
  return singularEnding?.test(word)
    ? placeWords.stems.has(stemWord(word))
    : placeWords.words.has(word);
}

/** The words of the place's and its town's names, which answer no question. */
export function listNameWords({
  place,
  map,
  language,
}: PlaceSources): string[] {
  return MATCHERS[language].listWords([place.name, map?.topicTown].join(' '));
}
