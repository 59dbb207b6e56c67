import { countWords, LANGUAGES, type Language } from '@hereabouts/contracts';
import { getWikiCode } from '../../providers/mediaWiki';
import { findTypeNoun } from '../placeTypes';
import { getArticleTitles, type Candidate } from './candidate';

export const MAX_PROPER_NAME_WORD_COUNT = 8;
const NON_LATIN_LETTER_PATTERN =
  /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

/** `Panthéon (Paris)` becomes `Panthéon`. */
export function removeQualifier(title = ''): string {
  return title.replace(/ \([^()]*\)$/, '');
}

function selectDefinedNames(names: (string | undefined)[]): string[] {
  return [...new Set(names.flatMap((name) => name?.trim() || []))];
}

function listLocalizedNames(
  candidate: Candidate,
  language: Language,
): string[] {
  const { feature, item, listings } = candidate;
  const wikiCode = getWikiCode(language);
  return selectDefinedNames([
    item?.labels[language],
    removeQualifier(item?.articleTitles[wikiCode]),
    // The map's translation can be literal: `Neue Brücke` for `Pont Neuf`.
    feature?.tags[`name:${language}`],
    feature?.tags[`name:${wikiCode}`],
    listings[wikiCode]?.name,
  ]);
}

/** The local name first, then international and translated names. */
export function listAllNames(candidate: Candidate): string[] {
  const tags = candidate.feature?.tags ?? {};
  return selectDefinedNames([
    tags.name,
    tags['name:en'],
    tags.int_name,
    candidate.item?.names.en,
    ...LANGUAGES.flatMap((language) => listLocalizedNames(candidate, language)),
    ...Object.values(candidate.articles).map(({ title }) =>
      removeQualifier(title),
    ),
  ]);
}

/** A map can say `Museum` or give a description, where the article has the name. */
function isProperName(name: string): boolean {
  const wordCount = countWords(name);
  return wordCount === 1
    ? !LANGUAGES.some((language) => findTypeNoun(name, language))
    : wordCount <= MAX_PROPER_NAME_WORD_COUNT;
}

/** Returns a name in Latin script, which every supported voice can read. */
export async function findSpeakableName(
  candidate: Candidate,
  language: Language,
): Promise<string | undefined> {
  const titles = getArticleTitles(candidate);
  const localizedNames = listLocalizedNames(candidate, language);
  const names = selectDefinedNames([
    ...localizedNames,
    candidate.feature?.tags.name,
    removeQualifier(titles[getWikiCode(language)]),
    ...listAllNames(candidate),
    removeQualifier(Object.values(titles).at(0)),
  ]);
  const latinNames = names.filter(
    (name) => !NON_LATIN_LETTER_PATTERN.test(name),
  );
  const latinName =
    latinNames.find(
      (name) => localizedNames.includes(name) || isProperName(name),
    ) ?? latinNames.at(0);
  if (latinName || names.length === 0) {
    return latinName;
  }
  const { default: transliterateText } = await import('any-ascii');
  return transliterateText(names[0]);
}
