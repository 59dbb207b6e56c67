import type { Gender, TypeNoun } from '../../../places/placeTypes';
import type { Period, PeriodModifier, SinglePeriod } from '../../facts/period';
import { findNameNoun } from '../../names/findNameNoun';
import {
  includesType,
  isTypeEvident,
  startsWithType,
} from '../../names/includesType';
import { createPrefixPattern } from '../../text/wordPatterns';

type GrammaticalCase = 'nominative' | 'accusative' | 'dative';

const ARTICLES: Record<GrammaticalCase, Record<Gender, string>> = {
  nominative: { masculine: 'der', feminine: 'die', neuter: 'das' },
  accusative: { masculine: 'den', feminine: 'die', neuter: 'das' },
  dative: { masculine: 'dem', feminine: 'der', neuter: 'dem' },
};
/** Other foreign nouns keep their own gender: der Pont Neuf, die Plaza Mayor. */
const NEUTER_FOREIGN_NOUN = createPrefixPattern(`musée, museo, palais, grand
  palais, petit palais, château, castillo, hôtel, théâtre, teatro, centre,
  centro, institut*, collège, lycée, monument*, mémorial, quartier,
  muséum, monasterio, real monasterio, ancien hôtel, hôpital, edificio, casino,
  atelier, panthéon, panteón, observatoire, observatorio, planetario, immeuble,
  ministerio, monastère, laboratoire, colegio, stade, estadio`);
const FEMININE_FOREIGN_NOUN = createPrefixPattern('passage, bastion');
/** Adjectives from place names, such as `Berliner`, are not inflected. */
const INFLECTED_ADJECTIVE =
  /^(alt|neu|groß|klein|hoh|lang|breit|ober|unter|rot|weiß|schwarz|grün|golden|erst|zweit|\p{L}+(?:isch|lich|malig)|heilig|deutsch)e[rs]?$/iu;

export function getDefiniteNoun({ noun, gender }: TypeNoun): string {
  return `${ARTICLES.nominative[gender]} ${noun}`;
}

function findLoanwordGender(name: string): Gender | undefined {
  if (FEMININE_FOREIGN_NOUN.test(name)) {
    return 'feminine';
  }
  return NEUTER_FOREIGN_NOUN.test(name) ? 'neuter' : undefined;
}

/** Adds the article, and gives leading adjectives their weak ending. */
export function declineName(
  name: string,
  grammaticalCase: GrammaticalCase,
): string {
  const noun = findNameNoun(name);
  if (!noun) {
    return name;
  }
  const gender = findLoanwordGender(name) ?? noun.gender;
  const article = ARTICLES[grammaticalCase][gender];
  const ending = article === ARTICLES.nominative[gender] ? 'e' : 'en';
  const words = name.split(' ');
  const nounIndex = words.findIndex(
    (word) => !INFLECTED_ADJECTIVE.test(word) && !word.endsWith('er'),
  );
  const declinedWords = words.map((word, index) =>
    index < (nounIndex === -1 ? words.length - 1 : nounIndex)
      ? word.replace(INFLECTED_ADJECTIVE, `$1${ending}`)
      : word,
  );
  return `${article} ${declinedWords.join(' ')}`;
}

export function describePlace(
  name: string | undefined,
  type: TypeNoun,
): string {
  const indefiniteNoun = `${type.gender === 'feminine' ? 'eine' : 'ein'} ${type.noun}`;
  if (!name) {
    return indefiniteNoun;
  }
  if (!findNameNoun(name)) {
    const label = includesType(name, type)
      ? 'die Sehenswürdigkeit'
      : getDefiniteNoun(type);
    return startsWithType(name, type)
      ? getDefiniteNoun({ ...type, noun: name })
      : `${label} „${name}“`;
  }
  const definiteName = declineName(name, 'nominative');
  return isTypeEvident(name, type, 'de')
    ? definiteName
    : `${definiteName}, ${indefiniteNoun}`;
}

export function formatStreet(street: string): string {
  return findNameNoun(street)
    ? `an ${declineName(street, 'dative')}`.replace(/^an dem/, 'am')
    : `an der Straße „${street}“`;
}

function hasAreaArticle(name: string): boolean {
  return (
    findNameNoun(name) !== undefined &&
    /viertel|altstadt|quartier|barrio/i.test(name)
  );
}

/** The complement of `über`. */
export function formatArea(name: string): string {
  return hasAreaArticle(name) ? declineName(name, 'accusative') : name;
}

export function formatDistrict(district: string): string {
  return hasAreaArticle(district)
    ? `in ${declineName(district, 'dative')}`.replace(/^in dem/, 'im')
    : `im Stadtteil ${district}`;
}

function declineUnit({ unit, value }: SinglePeriod): {
  dative: string;
  genitive: string;
} {
  if (unit === 'year') {
    return { dative: `dem Jahr ${value}`, genitive: `des Jahres ${value}` };
  }
  if (unit === 'decade') {
    return {
      dative: `den ${value}er Jahren`,
      genitive: `der ${value}er Jahre`,
    };
  }
  const noun = unit === 'century' ? 'Jahrhundert' : 'Jahrtausend';
  return {
    dative: `dem ${value}. ${noun}`,
    genitive: `des ${value}. ${noun}s`,
  };
}

/** The complement of `stammt`. */
export function formatPeriod(period: Period): string {
  if (period.unit === 'range') {
    return `aus den Jahren ${period.startYear} bis ${period.endYear}`;
  }
  const { dative, genitive } = declineUnit(period);
  const phrases: Record<PeriodModifier, string> = {
    around: `etwa aus ${dative}`,
    before: `aus der Zeit vor ${dative}`,
    after: `aus der Zeit nach ${dative}`,
    early: `vom Anfang ${genitive}`,
    mid: `aus der Mitte ${genitive}`,
    late: `vom Ende ${genitive}`,
  };
  const phrase = period.modifier ? phrases[period.modifier] : `aus ${dative}`;
  return period.isBce ? `${phrase} vor Christus` : phrase;
}
