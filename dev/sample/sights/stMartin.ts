import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { PEOPLE } from '../subjects/people';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const ST_MARTIN: MappedSubject = {
  wikidataId: 'Q900000011',
  names: {
    en: 'St. Martin’s Church',
    no: 'Martinskirken',
    de: 'Martinskirche',
    fr: 'Église Saint-Martin',
    es: 'Iglesia de San Martín',
  },
  site: SITES.stMartin,
  tags: {
    building: 'church',
    amenity: 'place_of_worship',
    religion: 'christian',
    denomination: 'catholic',
    start_date: '1140',
  },
  facts: {
    instanceOf: CLASSES.church,
    inceptionYear: 1140,
    style: TERMS.romanesque,
    material: TERMS.sandstone,
    namedAfter: PEOPLE.saint,
    heightM: 34,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    de: `Die Martinskirche ist eine romanische Pfarrkirche am Südufer der Merle in Lindenfurt. Sie ist nach dem heiligen Martin von Tours benannt und war jahrhundertelang die Kirche der Fischer und Fährleute.

== Geschichte ==
Die Kirche wurde um 1140 aus rotem Sandstein erbaut. Beim Hochwasser von 1784 stand das Wasser bis zur Kanzel, und der Pfarrer rettete die Kirchenbücher mit einem Kahn. Seit dieser Zeit neigt sich der 34 Meter hohe Turm um fast einen Meter zum Fluss.

== Ausstattung ==
Von der Decke hängen sieben Schiffsmodelle, die gerettete Schiffer gestiftet haben. Die älteste Glocke stammt aus dem Jahr 1311 und wurde früher bei Nebel geläutet, um der Fähre den Weg zu weisen.`,
  },
};
