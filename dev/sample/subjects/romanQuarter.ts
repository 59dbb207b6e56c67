import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from './vocabulary';

/** The quarter south of the river. It has no article. */
export const ROMAN_QUARTER: MappedSubject = {
  wikidataId: 'Q900000023',
  names: {
    en: 'Roman Quarter',
    no: 'Romerkvarteret',
    de: 'Römerviertel',
    fr: 'Quartier romain',
    es: 'Barrio romano',
  },
  site: { center: [60, -340] },
  tags: { place: 'quarter' },
  facts: { instanceOf: CLASSES.neighbourhood, country: TERMS.germany },
};
