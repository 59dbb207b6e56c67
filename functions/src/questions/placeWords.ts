import { OPEN_CATEGORIES } from '../narration/selection/placeMentions';
import { removeBracketedText } from '../narration/text/cleanParagraph';
import type { PlaceSources } from '../places/placeSources';
import { MATCHERS } from './languages/matchers';

/** The stems of the place's names and of the nouns that can stand for it. */
export function listPlaceStems({
  place,
  language,
  article,
}: PlaceSources): Set<string> {
  const matcher = MATCHERS[language];
  const { placeNouns, structureNouns, categoryNouns, stemWord } =
    matcher.vocabulary;
  const names = [
    place.name,
    place.localizedType,
    article?.title,
    placeNouns,
    categoryNouns[place.category],
    OPEN_CATEGORIES.includes(place.category) ? '' : structureNouns,
  ];
  return new Set(
    matcher.listWords(removeBracketedText(names.join(' '))).map(stemWord),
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
