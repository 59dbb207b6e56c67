import type { TypeNoun } from '../../../places/placeTypes';
import type { Period, SinglePeriod } from '../../facts/period';
import { findNameNoun } from '../../names/findNameNoun';
import { isTypeRedundant } from '../../names/includesType';
import {
  createPrefixPattern,
  createWordPattern,
} from '../../text/wordPatterns';

const NOUN_WITH_ARTICLE = createWordPattern(
  `museum, gallery, memorial, monument, fountain, statue, column, arch,
  clock, tower, gate, wall, walls, theatre, amphitheatre, aqueduct, baths,
  steps, opera, library, centre, center, basilica, church of, chapel of,
  cathedral of, palace of, house of, temple of, garden, gardens, synagogue,
  mosque, war, battle, revolution, uprising, siege, treaty, flood, victims,
  holocaust, pyramid, obelisk`,
);
const ADJECTIVE_WITH_ARTICLE = createPrefixPattern(`royal, imperial, national,
  former, old, new church, new palace, new town, great, federal, municipal,
  british, english, french, german, spanish, dutch, american, russian, chinese,
  japanese, jewish, roman, soviet, protestant, red, white, blue, golden`);
const ENGLISH_NOUN_SUFFIX = / (Castle|Church|Cathedral|Abbey|Bridge|Hall)$/;
const SUFFIX_WITHOUT_ARTICLE =
  /(\b(park|island|street|square|hill|station)|platz)$/i;
const PREFIX_WITHOUT_ARTICLE = createPrefixPattern(
  'the, st, saint, port, schloss, world war',
);
const TITLED_NOUN = createWordPattern(
  'statue, bust, sculpture, mural, artwork, plaque',
);
const ORDINAL_SUFFIXES: Record<string, string> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
  other: 'th',
};
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });

export function addIndefiniteArticle(phrase: string): string {
  return `${/^(?!uni)[aeiou]/i.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

export function addNameArticle(name: string): string {
  const hasArticle =
    (NOUN_WITH_ARTICLE.test(name) ||
      ADJECTIVE_WITH_ARTICLE.test(name) ||
      (findNameNoun(name) && !ENGLISH_NOUN_SUFFIX.test(name))) &&
    !PREFIX_WITHOUT_ARTICLE.test(name) &&
    !SUFFIX_WITHOUT_ARTICLE.test(name);
  return hasArticle ? `the ${name}` : name;
}

export function describePlace(
  name: string | undefined,
  type: TypeNoun,
  countryCode?: string,
): string {
  const indefiniteNoun = addIndefiniteArticle(type.noun);
  if (!name) {
    return indefiniteNoun;
  }
  // It is `Buckingham Palace`, but `the Luxembourg Palace`.
  const isForeignPalace =
    /^(?!The ).+ Palace$/.test(name) && countryCode !== 'GB';
  const definiteName = isForeignPalace ? `the ${name}` : addNameArticle(name);
  const isPalaceCalledCastle =
    type.noun === 'palace' && name.endsWith('Castle');
  if (isTypeRedundant(name, type) || isPalaceCalledCastle) {
    return definiteName;
  }
  const participle = TITLED_NOUN.test(type.noun) ? 'titled' : 'called';
  return definiteName === name
    ? `${indefiniteNoun} ${participle} ${name}`
    : `${definiteName}, ${indefiniteNoun}`;
}

export function formatArea(name: string): string {
  return /^(?!the ).*\b(old town|quarter|district)$/i.test(name)
    ? `the ${name}`
    : name;
}

function formatUnit({ unit, value }: SinglePeriod): string {
  if (unit === 'year' || unit === 'decade') {
    return unit === 'year' ? String(value) : `${value}s`;
  }
  return `${value}${ORDINAL_SUFFIXES[ordinalRules.select(value)]} ${unit}`;
}

/** The complement of `dates from`. */
export function formatPeriod(period: Period): string {
  if (period.unit === 'range') {
    return `the years ${period.startYear} to ${period.endYear}`;
  }
  const { unit, modifier, isBce } = period;
  const article = unit !== 'year' && 'the';
  const isPart =
    modifier === 'early' || modifier === 'mid' || modifier === 'late';
  return [
    ...(isPart ? [article, modifier] : [modifier, article]),
    formatUnit(period),
    isBce && 'BC',
  ]
    .filter(Boolean)
    .join(' ');
}
