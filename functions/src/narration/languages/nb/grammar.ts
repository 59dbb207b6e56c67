import type { TypeNoun } from '../../../places/placeTypes';
import type { Period, PeriodModifier, SinglePeriod } from '../../facts/period';
import { isTypeRedundant } from '../../names/includesType';
import { createWordPattern } from '../../text/wordPatterns';

const NORWEGIAN_NAME_NOUN = createWordPattern(
  `*kirke, *kirken, *kapell, *kapellet, *klosteret, *slott, *slottet,
  *palasset, *festning, *festningen, *tårnet, *muren, *porten, *bro, *broen,
  *bru, *brua, *museet, *teater, *teateret, *teatret, *huset, *gård,
  *gården, *torg, *torget, *plass, *plassen, *parken, *hagen, *statuen,
  *monumentet, *tårn, *senteret, *katedralen, *buen`,
);

const MODIFIERS: Record<PeriodModifier, string> = {
  around: 'rundt',
  before: 'tiden før',
  after: 'tiden etter',
  early: 'begynnelsen av',
  mid: 'midten av',
  late: 'slutten av',
};

/** Omits an adjective: `historisk bygning` becomes `bygningen`. */
export function getDefiniteNoun({ noun, gender }: TypeNoun): string {
  const word = noun.slice(noun.lastIndexOf(' ') + 1);
  // `tre` keeps its only vowel: treet.
  const stem = word.replace(/(?<=[aeiouyæøå].*)(e|um)$/, '');
  return gender === 'neuter'
    ? `${stem.replace(/(?<=[pt])e([lr])$/, '$1')}et`
    : `${stem.replace(/é$/, 'e')}en`;
}

export function describePlace(
  name: string | undefined,
  type: TypeNoun,
): string {
  if (!name) {
    return `${type.gender === 'neuter' ? 'et' : 'en'} ${type.noun}`;
  }
  return isTypeRedundant(name, type) || NORWEGIAN_NAME_NOUN.test(name)
    ? name
    : `${getDefiniteNoun(type)} ${name}`;
}

function formatUnit({ unit, value }: SinglePeriod): string {
  switch (unit) {
    case 'year':
      return String(value);
    case 'decade':
      return `${value}-årene`;
    case 'century':
      return value === 1 ? 'det første århundret' : `${value - 1}00-tallet`;
    case 'millennium':
      return `det ${value}. årtusenet`;
  }
}

/** The complement of `stammer fra`. */
export function formatPeriod(period: Period): string {
  if (period.unit === 'range') {
    return `årene ${period.startYear} til ${period.endYear}`;
  }
  const { modifier, isBce } = period;
  return [
    modifier && MODIFIERS[modifier],
    formatUnit(period),
    isBce && 'før Kristus',
  ]
    .filter(Boolean)
    .join(' ');
}
