import type { Language, Place, PlaceCategory } from '@hereabouts/contracts';
import { LEXICONS } from '../languages/lexicons';
import { removeBracketedText } from '../text/cleanParagraph';
import { createWordPattern } from '../text/wordPatterns';
import { listWords } from '../text/words';

/** Replaces a mention of the place. Cleaned text has no control characters. */
export const PLACE_TOKEN = '\u0001';

/** In an article about one of these, `the building` is just one building there. */
export const OPEN_CATEGORIES: PlaceCategory[] = ['area', 'street', 'park'];
/** Shorter words of a name are articles and prepositions. */
const MIN_NOUN_LENGTH = 4;
/** `the saint` is a person, also in the article about Saint Paul's. */
const SAINT = /^(?:sainte?|sant[ao])$/i;
/** A definition names the type of its place within this many words of its verb. */
const TYPE_WORD_COUNT = 6;
/** `the church of Saint Paul` is another church than `the church`. */
const NAME_COMPLEMENT = /^ (?:(?:of|de|du|del|de la|des|von|i) |d['’])?\p{Lu}/u;
const NAME_PREPOSITION = / (?:(?:of|de|du|del|des|der|von|av) |d['’])/;

function createNamePattern(names: readonly string[]): RegExp {
  const alternatives = names
    .map((name) => listWords(removeBracketedText(name).split(',')[0]))
    .filter((words) => words.length > 0)
    .map((words) => words.join(String.raw`\P{L}{1,3}`));
  return new RegExp(
    String.raw`(?<!\p{L})(?:${[...alternatives, PLACE_TOKEN].join('|')})s?(?!\p{L})`,
    'giu',
  );
}

/** Whether a name or a genitive identifies the noun that ends at `endIndex`. */
export function hasComplement(text: string, endIndex: number): boolean {
  return NAME_COMPLEMENT.test(text.slice(endIndex));
}

function createPhraseMasker(wordList: string): (text: string) => string {
  const pattern = new RegExp(createWordPattern(wordList), 'giu');
  return (text) =>
    text.replace(pattern, (phrase, index: number) =>
      hasComplement(text, index + phrase.length) ? phrase : PLACE_TOKEN,
    );
}

/** Each function replaces mentions of a place with `PLACE_TOKEN`. */
interface PlaceMasker {
  /** Replaces its name, and its name in the definition. */
  maskNames: (text: string) => string;
  /** Also replaces phrases such as `the church`. */
  maskMentions: (text: string) => string;
  /** Replaces only the parts of a building, such as `the dome`. */
  maskParts: (text: string) => string;
}

export function createPlaceMasker(
  place: Place,
  definition: string,
  language: Language,
): PlaceMasker {
  const lexicon = LEXICONS[language];
  const verbIndex = Math.max(0, definition.search(lexicon.finiteVerb));
  const subject = listWords(definition.slice(0, verbIndex).split(',')[0])
    .filter(
      (word, index) =>
        index > 0 || !lexicon.determiners.includes(word.toLowerCase()),
    )
    .join(' ');
  const typeWords = [
    ...listWords(`${place.name} ${place.localizedType} ${subject}`),
    ...listWords(definition.slice(verbIndex)).slice(0, TYPE_WORD_COUNT),
  ].map((word) => word.toLowerCase());
  const [structureNouns, openPlaceNouns] = [
    lexicon.structureNouns,
    lexicon.openPlaceNouns,
  ].map((nouns) =>
    nouns.filter((noun) => typeWords.some((word) => word.endsWith(noun))),
  );
  const isOpenPlace =
    OPEN_CATEGORIES.includes(place.category) ||
    (structureNouns.length === 0 && openPlaceNouns.length > 0);
  // In `a church in the town of Millbrook`, the town is not the place.
  const phrases = structureNouns
    .concat(isOpenPlace || place.category === 'other' ? openPlaceNouns : [])
    .concat(listWords(place.localizedType).join(' '))
    // `Baths of the Knights` becomes `the baths`, but not `the knights`.
    .concat(
      listWords(place.name.split(NAME_PREPOSITION)[0]).filter(
        (word) => word.length >= MIN_NOUN_LENGTH && !SAINT.test(word),
      ),
    )
    .map(lexicon.listDefiniteForms);
  phrases.push(isOpenPlace ? PLACE_TOKEN : lexicon.selfReferences);

  const namePattern = createNamePattern([place.name, subject]);
  const maskPhrases = createPhraseMasker(phrases.join());
  const maskNames = (text: string): string =>
    text.replace(namePattern, PLACE_TOKEN);
  return {
    maskNames,
    maskMentions: (text) => maskPhrases(maskNames(text)),
    maskParts: isOpenPlace
      ? (text) => text
      : createPhraseMasker(lexicon.partReferences),
  };
}
