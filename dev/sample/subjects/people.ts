import type { Subject } from '../subject';
import { CLASSES } from './vocabulary';

/** Subjects that the sights link to. */
export const PEOPLE = {
  architect: {
    wikidataId: 'Q900000031',
    names: {
      en: 'Julius Rehberg',
      no: 'Julius Rehberg',
      de: 'Julius Rehberg',
      fr: 'Julius Rehberg',
      es: 'Julius Rehberg',
    },
    facts: { instanceOf: CLASSES.human },
    articles: {
      en: `Julius Rehberg (1862–1931) was a German architect who designed domed churches and railway stations throughout the Merle valley. He is buried in the crypt of Lindenfurt Cathedral.`,
      no: `Julius Rehberg (1862–1931) var en tysk arkitekt som tegnet kuppelkirker og jernbanestasjoner i hele Merledalen. Han er gravlagt i krypten i Lindenfurt domkirke.`,
      de: `Julius Rehberg (* 1862; † 1931) war ein deutscher Architekt, der im ganzen Merletal Kuppelkirchen und Bahnhöfe entwarf. Er ist in der Krypta des Lindenfurter Doms begraben.`,
      fr: `Julius Rehberg (1862-1931) est un architecte allemand, auteur d’églises à coupole et de gares dans toute la vallée de la Merle. Il repose dans la crypte de la cathédrale de Lindenfurt.`,
      es: `Julius Rehberg (1862-1931) fue un arquitecto alemán que diseñó iglesias con cúpula y estaciones de tren en todo el valle del Merle. Está enterrado en la cripta de la catedral de Lindenfurt.`,
    },
  },
  gardener: {
    wikidataId: 'Q900000032',
    names: {
      en: 'Clara Wendt',
      no: 'Clara Wendt',
      de: 'Clara Wendt',
      fr: 'Clara Wendt',
      es: 'Clara Wendt',
    },
    facts: { instanceOf: CLASSES.human },
    articles: {
      en: `Clara Wendt (1789–1864) was a German garden designer who brought the English landscape style to the Merle valley. She laid out fourteen parks.`,
      no: `Clara Wendt (1789–1864) var en tysk hagearkitekt som brakte den engelske landskapsstilen til Merledalen. Hun anla fjorten parker.`,
      de: `Clara Wendt (* 1789; † 1864) war eine deutsche Gartenarchitektin, die den englischen Landschaftsstil ins Merletal brachte. Sie legte vierzehn Parks an.`,
      fr: `Clara Wendt (1789-1864) est une paysagiste allemande qui introduisit le jardin à l’anglaise dans la vallée de la Merle. Elle dessina quatorze parcs.`,
      es: `Clara Wendt (1789-1864) fue una paisajista alemana que introdujo el jardín inglés en el valle del Merle. Trazó catorce parques.`,
    },
  },
  saint: {
    wikidataId: 'Q133704',
    names: {
      en: 'Martin of Tours',
      no: 'Martin av Tours',
      de: 'Martin von Tours',
      fr: 'Martin de Tours',
      es: 'Martín de Tours',
    },
    facts: { instanceOf: CLASSES.human },
    articles: {
      en: `Martin of Tours was a Roman soldier and later a bishop, who is remembered for sharing his cloak with a beggar. He died in 397.`,
      no: `Martin av Tours var en romersk soldat og senere biskop, som huskes for at han delte kappen sin med en tigger. Han døde i 397.`,
      de: `Martin von Tours war ein römischer Soldat und späterer Bischof, der nach der Überlieferung seinen Mantel mit einem Bettler teilte. Er starb im Jahr 397.`,
      fr: `Martin de Tours est un soldat romain devenu évêque, connu pour avoir partagé son manteau avec un mendiant. Il est mort en 397.`,
      es: `Martín de Tours fue un soldado romano y más tarde obispo, recordado por haber compartido su capa con un mendigo. Murió en el año 397.`,
    },
  },
} satisfies Record<string, Subject>;
