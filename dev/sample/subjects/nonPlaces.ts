import type { Subject } from '../subject';
import { CLASSES } from './vocabulary';

/** A geotagged event, which must not become a candidate. */
export const GREAT_FLOOD: Subject = {
  wikidataId: 'Q900000041',
  names: {
    en: 'Great Flood of 1784',
    no: 'Storflommen i 1784',
    de: 'Hochwasser von 1784',
    fr: 'Grande crue de 1784',
    es: 'Gran riada de 1784',
  },
  site: { center: [-32, 140] },
  coordinateType: 'event',
  facts: { instanceOf: CLASSES.flood, eventYear: 1784 },
  articles: {
    en: `The Great Flood of 1784 was the worst natural disaster in the history of Lindenfurt, destroying 140 houses and every bridge over the Merle. It began when a sudden thaw broke up the ice on the river.`,
    no: `Storflommen i 1784 var den verste naturkatastrofen i Lindenfurts historie og ødela 140 hus og alle broene over Merle. Den begynte da et brått mildvær brøt opp isen på elva.`,
    de: `Das Hochwasser von 1784 war die schwerste Naturkatastrophe in der Geschichte von Lindenfurt und zerstörte 140 Häuser sowie alle Brücken über die Merle. Es begann, als plötzliches Tauwetter das Eis des Flusses aufbrach.`,
    fr: `La grande crue de 1784 est la pire catastrophe naturelle de l’histoire de Lindenfurt, où elle détruisit 140 maisons et tous les ponts sur la Merle. Elle commença lorsqu’un dégel soudain brisa la glace de la rivière.`,
    es: `La gran riada de 1784 fue la peor catástrofe natural de la historia de Lindenfurt y destruyó 140 casas y todos los puentes sobre el Merle. Comenzó cuando un deshielo repentino rompió el hielo del río.`,
  },
};

/** A geotagged demolished building, which must not become a candidate. */
export const CUSTOMS_HOUSE: Subject = {
  wikidataId: 'Q900000042',
  names: {
    en: 'Old Customs House',
    no: 'Den gamle tollboden',
    de: 'Altes Zollhaus',
    fr: 'Ancienne douane',
    es: 'Antigua aduana',
  },
  site: { center: [-170, 90] },
  facts: {
    instanceOf: CLASSES.building,
    inceptionYear: 1612,
    demolitionYear: 1897,
  },
  articles: {
    en: `The Old Customs House was a timber-framed building on the north quay of Lindenfurt. It was built in 1612 and demolished in 1897, when the quay was widened.`,
    de: `Das Alte Zollhaus war ein Fachwerkbau am Nordufer von Lindenfurt. Es wurde 1612 errichtet und 1897 bei der Verbreiterung der Uferstraße abgerissen.`,
  },
};
