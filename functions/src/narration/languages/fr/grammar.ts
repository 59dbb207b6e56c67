import type { Gender, TypeNoun } from '../../../places/placeTypes';
import {
  formatRomanNumeral,
  type Period,
  type PeriodModifier,
  type SinglePeriod,
} from '../../facts/period';
import { findNameNoun, getRomanceGender } from '../../names/findNameNoun';
import {
  includesType,
  isTypeEvident,
  startsWithType,
} from '../../names/includesType';
import { isType } from '../../names/isType';

/** A vowel or a mute h. Other words with an h are treated as aspirated. */
const ELIDING_START = /^([aeiouàâéèêîôœ]|h[oô](tel|pital|rloge)|henri)/i;

export function getDefiniteNoun({ noun, gender }: TypeNoun): string {
  if (ELIDING_START.test(noun)) {
    return `l’${noun}`;
  }
  return `${gender === 'feminine' ? 'la' : 'le'} ${noun}`;
}

export function inflectParticiple(participle: string, gender: Gender): string {
  return gender === 'feminine' ? `${participle}e` : participle;
}

/** A capitalized article belongs to a surname: de Le Corbusier. */
export function prependDe(phrase: string): string {
  return ELIDING_START.test(phrase)
    ? `d’${phrase}`
    : `de ${phrase}`.replace(/^de le /, 'du ').replace(/^de les /, 'des ');
}

export function prependA(phrase: string): string {
  return `à ${phrase}`.replace(/^à le /, 'au ').replace(/^à les /, 'aux ');
}

export function addNameArticle(name: string): string {
  const noun = findNameNoun(name);
  if (!noun) {
    return name;
  }
  // The generic noun of a French name is lowercase inside a sentence.
  const isGeneric =
    noun.language === 'fr' &&
    !/^(Sainte|Grand|Petit|Première|Seconde)/.test(name);
  return getDefiniteNoun({
    noun: isGeneric ? name.charAt(0).toLowerCase() + name.slice(1) : name,
    gender: getRomanceGender(name, noun),
  });
}

export function describePlace(
  name: string | undefined,
  type: TypeNoun,
): string {
  const indefiniteNoun = `${type.gender === 'feminine' ? 'une' : 'un'} ${type.noun}`;
  if (!name) {
    return indefiniteNoun;
  }
  if (!findNameNoun(name)) {
    const label =
      includesType(name, type) || isType(type, 'sight')
        ? 'le site'
        : getDefiniteNoun(type);
    return startsWithType(name, type)
      ? getDefiniteNoun({ ...type, noun: name })
      : `${label} « ${name} »`;
  }
  return isTypeEvident(name, type, 'fr')
    ? addNameArticle(name)
    : `${addNameArticle(name)}, ${indefiniteNoun}`;
}

const DISTRICT_NOUN = /^(quartier|vieille ville)/i;

export function formatArea(name: string): string {
  return DISTRICT_NOUN.test(name)
    ? addNameArticle(name)
    : name.replace(/^Les? /, (article) => article.toLowerCase());
}

export function formatDistrict(district: string): string {
  return DISTRICT_NOUN.test(district)
    ? `dans ${formatArea(district)}`
    : `dans le quartier ${/^(Saint|Les? )/.test(district) ? district : prependDe(district)}`;
}

function formatUnit({ unit, value }: SinglePeriod): string {
  if (unit === 'year' || unit === 'decade') {
    return unit === 'year' ? String(value) : `les années ${value}`;
  }
  const ordinal = value === 1 ? 'Ier' : `${formatRomanNumeral(value)}e`;
  return `le ${ordinal} ${unit === 'century' ? 'siècle' : 'millénaire'}`;
}

/** The complement of `date`. */
export function formatPeriod(period: Period): string {
  if (period.unit === 'range') {
    return `des années ${period.startYear} à ${period.endYear}`;
  }
  const unit = formatUnit(period);
  const phrases: Record<PeriodModifier, string> = {
    around: `des environs ${prependDe(unit)}`,
    before: `d’avant ${unit}`,
    after: `d’après ${unit}`,
    early: `du début ${prependDe(unit)}`,
    mid: `du milieu ${prependDe(unit)}`,
    late: `de la fin ${prependDe(unit)}`,
  };
  const phrase = period.modifier ? phrases[period.modifier] : prependDe(unit);
  return period.isBce ? `${phrase} avant Jésus-Christ` : phrase;
}
