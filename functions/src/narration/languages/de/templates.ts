import type { Templates } from '../templates';
import {
  declineName,
  describePlace,
  formatArea,
  formatDistrict,
  formatPeriod,
  formatStreet,
  getDefiniteNoun,
} from './grammar';
import { germanTerms } from './terms';

const DIRECTIONS = [
  'nördlich',
  'nordöstlich',
  'östlich',
  'südöstlich',
  'südlich',
  'südwestlich',
  'westlich',
  'nordwestlich',
];

function getProtectionNoun(subject: string): string {
  return /denkmal/i.test(subject) ? 'staatlichem Schutz' : 'Denkmalschutz';
}

export const germanTemplates: Templates = {
  terms: germanTerms,
  pronouns: { masculine: 'er', feminine: 'sie', neuter: 'es' },
  genericNoun: { noun: 'Anlage', gender: 'feminine' },
  getDefiniteNoun,
  describePlace,
  announceArea: (name) => [
    `Hier kommt noch etwas mehr über ${formatArea(name)}.`,
    `Über ${formatArea(name)} gibt es noch mehr zu erzählen.`,
    `Unterwegs erzähle ich dir mehr über ${formatArea(name)}.`,
  ],

  sentences: {
    identity: (_, description) => [
      `Das hier ist ${description}.`,
      `An dieser Stelle befindet sich ${description}.`,
      `Vor dir befindet sich ${description}.`,
      `Hier erwartet dich ${description}.`,
    ],
    commemoration: ({ text }, name) =>
      `${text} erinnert an ${declineName(name, 'accusative')}.`,
    depiction: ({ text }, name) =>
      `${text} stellt ${declineName(name, 'accusative')} dar.`,
    dedication: ({ text }, name) =>
      `${text} ist ${declineName(name, 'dative')} gewidmet.`,
    quotedSubject: ({ text }, name) =>
      `${text} ist dem Thema „${name}“ gewidmet.`,
    namedAfter: ({ text }, name) =>
      `${text} ist nach ${declineName(name, 'dative')} benannt.`,
    conflict: ({ text }, wars) => `${text} erinnert an ${wars}.`,
    museumTheme: (_, theme) => `Die Ausstellungen widmen sich ${theme}.`,
    religion: (_, faith) => `Es handelt sich um ein ${faith} Gotteshaus.`,
    currentUse: ({ text }, use) => `${text} beherbergt heute ${use}.`,
    origin: ({ text }, period) => `${text} stammt ${formatPeriod(period)}.`,
    construction: ({ text }, { startYear, endYear }) =>
      `${text} wurde zwischen ${startYear} und ${endYear} erbaut.`,
    earliestRecord: ({ text }, year) =>
      `${text} wurde im Jahr ${year} erstmals schriftlich erwähnt.`,
    establishment: ({ text }, year) => `${text} besteht seit dem Jahr ${year}.`,
    erection: ({ text }, year) => `${text} wurde im Jahr ${year} errichtet.`,
    opening: ({ text }, year) => `${text} wurde im Jahr ${year} eingeweiht.`,
    founder: ({ text }, names) => `${text} wurde von ${names} gegründet.`,
    commissioner: ({ text }, names) =>
      `${text} entstand im Auftrag von ${names}.`,
    architect: ({ text }, names) => `${text} wurde von ${names} entworfen.`,
    artist: ({ text }, names) => `${text} wurde von ${names} geschaffen.`,
    style: ({ text }, style) => `${text} ist ein Beispiel für ${style}.`,
    material: ({ text }, materials) => `${text} besteht aus ${materials}.`,
    facade: (_, materials) => `Die Fassade ist aus ${materials}.`,
    height: ({ text }, heightM) => `${text} ist ${heightM} Meter hoch.`,
    length: ({ text }, lengthM) => `${text} ist ${lengthM} Meter lang.`,
    capacity: ({ text }, count) =>
      `${text} bietet Platz für ${count} Menschen.`,
    collectionSize: (_, count) => `Die Sammlung umfasst rund ${count} Objekte.`,
    visitorCount: (_, count) =>
      `Im Jahr kommen rund ${count} Besucher hierher.`,
    areaHectares: ({ text }, area) => `${text} ist rund ${area} Hektar groß.`,
    floorCount: (_, count) => `Der Bau hat ${count} Etagen.`,
    roofShape: (_, roof) => [
      `Wenn du nach oben schaust, siehst du ${roof}.`,
      `Heb einmal den Blick, dann erkennst du ${roof}.`,
    ],
    bridgeStructure: (_, structure) => `Der Bauart nach ist es ${structure}.`,
    ruins: () => 'Heute sind nur noch Ruinen erhalten.',
    inscription: () => [
      'Wenn du näher herangehst, findest du eine Inschrift.',
      'Wer genau hinsieht, kann hier eine Inschrift entdecken.',
    ],
    quotedInscription: (_, quotation) =>
      `Die Inschrift lautet: „${quotation}“.`,
    formerName: ({ text }, name) => `${text} hieß früher „${name}“.`,
    alternativeName: ({ text }, name) =>
      `${text} ist auch unter dem Namen „${name}“ bekannt.`,
    worldHeritage: ({ text }) => `${text} gehört zum Welterbe der UNESCO.`,
    heritage: ({ text }) => `${text} steht unter ${getProtectionNoun(text)}.`,
    heritageYear: ({ text }, year) =>
      `${text} steht seit ${year} unter ${getProtectionNoun(text)}.`,
    operator: (_, name) => `Der Betreiber heißt „${name}“.`,
    admission: (_, hasFee) =>
      hasFee
        ? 'Für den Besuch brauchst du eine Eintrittskarte.'
        : 'Der Eintritt ist frei.',
    wheelchairAccess: ({ text }) => `${text} ist mit dem Rollstuhl zugänglich.`,
    limitedWheelchairAccess: ({ text }) =>
      `${text} ist mit dem Rollstuhl nur teilweise zugänglich.`,
    noWheelchairAccess: ({ text }) =>
      `${text} ist mit dem Rollstuhl nicht zugänglich.`,
    location: (_, { street, district, town }) => {
      const phrases = [
        street && formatStreet(street),
        district && formatDistrict(district),
        town && `in ${town}`,
      ];
      const address = phrases.filter(Boolean).join(' ');
      return [
        `Du bist gerade ${address}.`,
        `Im Moment bist du ${address}.`,
        `Zur Orientierung: Wir sind hier ${address}.`,
      ];
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `Etwa ${distanceM} Meter ${DIRECTIONS[directionIndex]} von hier befindet sich ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `In ${DIRECTIONS[directionIndex]}er Richtung, rund ${distanceM} Meter von hier entfernt, liegt ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Rund ${distanceM} Meter ${DIRECTIONS[directionIndex]} von deinem Standort liegt ${description}.`,
    ],
    surroundings: [
      (_, description) =>
        `In derselben Gegend befindet sich auch ${description}.`,
      (_, description) =>
        `Ein weiteres Ziel hier in der Umgebung ist ${description}.`,
      (_, description) => `Zur Nachbarschaft gehört außerdem ${description}.`,
    ],
    closeNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Ganz in der Nähe, etwa ${distanceM} Meter weiter ${DIRECTIONS[directionIndex]}, findet sich ${description}.`,
    distantNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Falls du Zeit für einen Abstecher hast: Ungefähr ${distanceM} Meter ${DIRECTIONS[directionIndex]} erwartet dich ${description}.`,
  },

  closing: {
    invitations: [
      'Die Quellen dieses Guides werden von Freiwilligen geschrieben, und wer mehr über einen Ort weiß, kann sie jederzeit selbst ergänzen.',
      'Alles, was du hörst, haben Freiwillige zusammengetragen, und wenn du hier etwas Neues entdeckst, kannst du es selbst hinzufügen.',
    ],
    apologies: [
      'Das ist im Moment alles, was ich dir über diesen Ort erzählen kann.',
      'Mehr als das weiß ich über diesen Ort und seine Geschichte bisher nicht.',
    ],
    formatLinks: (provider) => [
      `Einen Text zum Weiterlesen gibt es bei ${provider}, den Link findest du unter „Quellen“.`,
    ],
    formatForeignLinks: (provider, languageName) => [
      `Bei ${provider} steht noch mehr auf ${languageName}, und den Link findest du unter „Quellen“.`,
      `Wenn du ${languageName} lesen kannst, führt dich der Link unter „Quellen“ weiter zu ${provider}.`,
      `Auf ${languageName} hat ${provider} noch mehr zu erzählen, und der Link steht unter „Quellen“.`,
    ],
    explanations: [
      'Leider weiß ich über diesen Ort bisher nur sehr wenig, und so kann ich dir seine ganze Geschichte heute nicht erzählen.',
      'Ich würde dir gern die ganze Geschichte dieses Ortes erzählen, aber bisher habe ich leider nur sehr wenig über ihn erfahren.',
    ],
    farewells: {
      building: [
        'Bevor du weitergehst, tritt ruhig ein paar Schritte zurück und lass den Blick an den Mauern vor dir bis ganz nach oben wandern.',
        'Wenn du schon einmal hier bist, sieh dir die Mauern vor dir genauer an und achte darauf, welches Detail dir zuerst auffällt.',
      ],
      artwork: [
        'Bevor du weitergehst, sieh dir das Werk vor dir erst aus der Nähe an und dann noch einmal mit ein paar Schritten Abstand.',
        'Wenn du schon einmal hier bist, lass das Werk vor dir kurz auf dich wirken und achte darauf, welches Detail dir zuerst auffällt.',
      ],
      other: [
        'Wir haben keine Eile, also nimm dir einen Moment Zeit, sieh dich in Ruhe um und geh weiter, wenn du so weit bist.',
        'Bleib hier, so lange du magst, und lass alles, was du um dich herum siehst und hörst, in Ruhe auf dich wirken.',
      ],
    },
  },
};
