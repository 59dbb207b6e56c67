import anyAscii from 'any-ascii';
import type { PlaceSources } from '../../places/placeSources';
import { cleanParagraph } from '../text/cleanParagraph';
import { isSpeakableText } from '../text/isSpeakableSentence';

/** A longer name is the text of a plaque, in an unknown language. */
const MAX_NAME_WORD_COUNT = 12;
/** Other scripts lose their vowels or their reading in transliteration. */
const ALPHABETIC_WORD =
  /[\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Georgian}\p{Script=Armenian}]+/gu;

/** Cleans a proper name. Returns undefined when the voice cannot read it. */
export function cleanName(name: string): string | undefined {
  const text = cleanParagraph(name.replaceAll('_', ' '))
    .split(/;| \/ /)[0]
    .replace(/["“”„]|« ?| ?»/g, '')
    .trim();
  const isIdentifier = /^Q\d+$/.test(text);
  return /\p{L}/u.test(text) &&
    !isIdentifier &&
    text.split(' ').length <= MAX_NAME_WORD_COUNT &&
    isSpeakableText(text)
    ? text
    : undefined;
}

/** Prefers a name that a source gives in Latin letters to a transliteration. */
export function findSpeakableName({
  place,
  language,
  article,
  map,
  foreignSources,
}: PlaceSources): string | undefined {
  const tags = map?.tags ?? {};
  const romanizedKeys = Object.keys(tags).filter((key) =>
    /^name:\w+[-_](Latn|rm|pinyin)/.test(key),
  );
  return [
    place.name,
    article?.title,
    ...[`name:${language}`, 'int_name', ...romanizedKeys, 'name:en'].map(
      (key) => tags[key],
    ),
    ...foreignSources
      .filter(({ provider }) => provider === 'Wikipedia')
      .map(({ title }) => title),
    place.name.replace(ALPHABETIC_WORD, (word) => anyAscii(word)),
  ]
    .map((name) => cleanName(name ?? ''))
    .find((name) => name !== undefined);
}
