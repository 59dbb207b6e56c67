import type { Templates } from '../templates';
import {
  declineName,
  describePlace,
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

export const germanTemplates: Templates = {
  terms: germanTerms,
  pronouns: { masculine: 'er', feminine: 'sie', neuter: 'es' },
  genericNoun: { noun: 'Ort', gender: 'masculine' },
  getDefiniteNoun,
  describePlace,
  announceArea: (name) => `Hier kommt noch etwas zum Thema ${name}.`,

  sentences: {
    identity: (_, description) => `Das hier ist ${description}.`,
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
    opening: ({ text }, year) => `${text} wurde im Jahr ${year} eingeweiht.`,
    founder: ({ text }, names) => `${text} wurde von ${names} gegründet.`,
    commissioner: ({ text }, names) =>
      `${text} entstand im Auftrag von ${names}.`,
    architect: ({ text }, names) => `${text} wurde von ${names} entworfen.`,
    artist: ({ text }, names) => `${text} wurde von ${names} geschaffen.`,
    style: ({ text }, style) => `${text} ist ein Beispiel für ${style}.`,
    material: ({ text }, materials) => `${text} besteht aus ${materials}.`,
    height: ({ text }, heightM) => `${text} ist ${heightM} Meter hoch.`,
    length: ({ text }, lengthM) => `${text} ist ${lengthM} Meter lang.`,
    capacity: ({ text }, count) =>
      `${text} bietet Platz für ${count} Menschen.`,
    areaHectares: ({ text }, area) => `${text} ist rund ${area} Hektar groß.`,
    floorCount: (_, count) => `Der Bau hat ${count} oberirdische Geschosse.`,
    roofShape: (_, roof) => `Wenn du nach oben schaust, siehst du ${roof}.`,
    bridgeStructure: (_, structure) => `Der Bauart nach ist es ${structure}.`,
    ruins: () => 'Heute sind nur noch Ruinen erhalten.',
    inscription: () => 'Wenn du näher herangehst, findest du eine Inschrift.',
    quotedInscription: (_, quotation) =>
      `Die Inschrift lautet: „${quotation}“.`,
    formerName: ({ text }, name) => `${text} hieß früher „${name}“.`,
    alternativeName: ({ text }, name) =>
      `${text} ist auch unter dem Namen „${name}“ bekannt.`,
    worldHeritage: ({ text }) => `${text} gehört zum Welterbe der UNESCO.`,
    heritage: ({ text }) => `${text} steht unter Denkmalschutz.`,
    heritageYear: ({ text }, year) =>
      `${text} steht seit ${year} unter Denkmalschutz.`,
    operator: (_, name) => `Der Betreiber heißt „${name}“.`,
    admission: (_, hasFee) =>
      hasFee ? 'Der Besuch kostet Eintritt.' : 'Der Eintritt ist frei.',
    wheelchairAccess: ({ text }) => `${text} ist mit dem Rollstuhl zugänglich.`,
    location: (_, { street, district, town }) => {
      const phrases = [
        street && formatStreet(street),
        district && formatDistrict(district),
        town && `in ${town}`,
      ];
      return `Du befindest dich ${phrases.filter(Boolean).join(' ')}.`;
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `Etwa ${distanceM} Meter ${DIRECTIONS[directionIndex]} von hier befindet sich ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `In ${DIRECTIONS[directionIndex]}er Richtung folgt nach rund ${distanceM} Metern ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Und ungefähr ${distanceM} Meter ${DIRECTIONS[directionIndex]} von hier ist ${description}.`,
    ],
  },

  closing: {
    formatLink: (provider, languageName) =>
      `Bei ${provider} kannst du auf ${languageName} etwas über diesen Ort lesen, und den Link dazu findest du unter „Quellen“.`,
    apology:
      'Das ist im Moment leider alles, was dir dieser Guide auf Deutsch darüber erzählen kann.',
    formatInvitation: (provider) =>
      `${provider} wird von Freiwilligen gepflegt: Wenn du hier noch mehr entdeckst, kannst du es dort für alle ergänzen, die nach dir an dieser Stelle vorbeikommen.`,
  },
};
