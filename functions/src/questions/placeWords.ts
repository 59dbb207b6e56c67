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

/** The stems of the place's names and of the nouns that can stand for it. */
export function listPlaceStems({
  place,
  language,
  article,
}: PlaceSources): Set<string> {
  const matcher = MATCHERS[language];
  const { placeNouns, structureNouns, categoryNouns, hasCompounds, stemWord } =
    matcher.vocabulary;
  const names = [
    place.name,
    place.localizedType,
    article?.title,
    placeNouns,
    categoryNouns[place.category],
    OPEN_CATEGORIES.includes(place.category) ? '' : structureNouns,
  ];
  const heads = hasCompounds
    ? matcher.listWords(place.name).flatMap(listCompoundHeads)
    : [];
  return new Set(
    [...matcher.listWords(removeBracketedText(names.join(' '))), ...heads].map(
      stemWord,
    ),
  );
}

/** The words of the place's and its town's names, which answer no question. */
export function listNameWords({
  place,
  map,
  language,
}: PlaceSources): string[] {
  return MATCHERS[language].listWords([place.name, map?.town].join(' '));
}
