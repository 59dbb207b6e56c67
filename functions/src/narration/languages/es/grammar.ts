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

const MODIFIERS: Record<PeriodModifier, string> = {
  around: 'de alrededor',
  before: 'de antes',
  after: 'de después',
  early: 'de principios',
  mid: 'de mediados',
  late: 'de finales',
};

export function getDefiniteNoun({ noun, gender }: TypeNoun): string {
  return `${gender === 'feminine' ? 'la' : 'el'} ${noun}`;
}

export function inflectParticiple(participle: string, gender: Gender): string {
  return gender === 'feminine' ? participle.replace(/o$/, 'a') : participle;
}

function prependDe(phrase: string): string {
  return `de ${phrase}`.replace(/^de el /, 'del ');
}

export function prependA(phrase: string): string {
  return `a ${phrase}`.replace(/^a el /, 'al ');
}

export function addNameArticle(name: string): string {
  const noun = findNameNoun(name);
  return noun
    ? getDefiniteNoun({ noun: name, gender: getRomanceGender(name, noun) })
    : name;
}

/** A person takes the preposition `a`, and a thing takes its article. */
export function formatDirectObject(name: string): string {
  return findNameNoun(name) ? addNameArticle(name) : `a ${name}`;
}

export function describePlace(
  name: string | undefined,
  type: TypeNoun,
): string {
  // `Llegar a la ruina` means to go bankrupt.
  if (type.noun === 'ruina') {
    return describePlace(name, { ...type, noun: 'construcción en ruinas' });
  }
  const indefiniteNoun = `${type.gender === 'feminine' ? 'una' : 'un'} ${type.noun}`;
  if (!name) {
    return indefiniteNoun;
  }
  if (!findNameNoun(name)) {
    const label = includesType(name, type)
      ? 'el lugar llamado'
      : getDefiniteNoun(type);
    return startsWithType(name, type)
      ? getDefiniteNoun({ ...type, noun: name })
      : `${label} «${name}»`;
  }
  return isTypeEvident(name, type, 'es')
    ? addNameArticle(name)
    : `${addNameArticle(name)}, ${indefiniteNoun}`;
}

const DISTRICT_NOUN = /^(barrio|casco|distrito|quartier) /i;

export function formatArea(name: string): string {
  return DISTRICT_NOUN.test(name) ? addNameArticle(name) : name;
}

export function formatDistrict(district: string): string {
  return DISTRICT_NOUN.test(district)
    ? `en ${formatArea(district)}`
    : `en la zona de ${district}`;
}

function formatUnit({ unit, value }: SinglePeriod): string {
  switch (unit) {
    case 'year':
      return `el año ${value}`;
    case 'decade':
      return `la década de ${value}`;
    case 'century':
      return `el siglo ${formatRomanNumeral(value)}`;
    case 'millennium':
      return `el milenio ${formatRomanNumeral(value)}`;
  }
}

/** The complement of `data`. */
export function formatPeriod(period: Period): string {
  if (period.unit === 'range') {
    return `de los años ${period.startYear} a ${period.endYear}`;
  }
  const { modifier, isBce } = period;
  return [
    modifier && MODIFIERS[modifier],
    prependDe(formatUnit(period)),
    isBce && 'antes de Cristo',
  ]
    .filter(Boolean)
    .join(' ');
}
