import type { Templates } from '../templates';
import { describePlace, formatPeriod, getDefiniteNoun } from './grammar';
import { norwegianTerms } from './terms';

const DIRECTIONS = [
  'nord',
  'nordøst',
  'øst',
  'sørøst',
  'sør',
  'sørvest',
  'vest',
  'nordvest',
];

export const norwegianTemplates: Templates = {
  terms: norwegianTerms,
  pronouns: { masculine: 'den', feminine: 'den', neuter: 'det' },
  genericNoun: { noun: 'sted', gender: 'neuter' },
  getDefiniteNoun,
  describePlace,
  announceArea: (name) => `Her kommer litt mer om ${name}.`,

  sentences: {
    identity: (_, description) => `Dette er ${description}.`,
    commemoration: ({ text }, name) => `${text} er til minne om ${name}.`,
    depiction: ({ text }, name) => `${text} forestiller ${name}.`,
    dedication: ({ text }, name) => `${text} er viet til ${name}.`,
    namedAfter: ({ text }, name) => `${text} er oppkalt etter ${name}.`,
    conflict: ({ text }, wars) => `${text} er til minne om ${wars}.`,
    museumTheme: (_, theme) => `Utstillingene handler om ${theme}.`,
    religion: (_, faith) => `Det er et ${faith} gudshus.`,
    currentUse: ({ text }, use) => `${text} huser i dag ${use}.`,
    origin: ({ text }, period) =>
      `${text} stammer fra ${formatPeriod(period)}.`,
    construction: ({ text }, { startYear, endYear }) =>
      `${text} ble bygd mellom ${startYear} og ${endYear}.`,
    opening: ({ text }, year) => `${text} ble innviet i ${year}.`,
    founder: ({ text }, names) => `${text} ble grunnlagt av ${names}.`,
    commissioner: ({ text }, names) =>
      `${text} ble til på oppdrag fra ${names}.`,
    architect: ({ text }, names) => `${text} ble tegnet av ${names}.`,
    artist: ({ text }, names) => `${text} er laget av ${names}.`,
    style: ({ text }, style) => `${text} er et eksempel på ${style}.`,
    material: ({ text }, materials) => `${text} er utført i ${materials}.`,
    height: ({ text }, heightM) => `${text} har en høyde på ${heightM} meter.`,
    length: ({ text }, lengthM) => `${text} har en lengde på ${lengthM} meter.`,
    capacity: ({ text }, count) => `${text} har plass til ${count} mennesker.`,
    areaHectares: ({ text }, area) => `${text} dekker omtrent ${area} hektar.`,
    floorCount: (_, count) => `Bygget har ${count} etasjer over bakken.`,
    roofShape: (_, roof) => `Løfter du blikket, ser du at bygget har ${roof}.`,
    bridgeStructure: (_, structure) => `Konstruksjonen er ${structure}.`,
    ruins: () => 'I dag er det bare ruiner igjen.',
    inscription: () => 'Går du nærmere, finner du en inskripsjon.',
    quotedInscription: (_, quotation) => `Inskripsjonen lyder: «${quotation}».`,
    formerName: ({ text }, name) => `${text} het tidligere ${name}.`,
    alternativeName: ({ text }, name) => `${text} er også kjent som ${name}.`,
    worldHeritage: ({ text }) => `${text} er en del av UNESCOs verdensarv.`,
    heritage: ({ text }) => `${text} har status som kulturminne.`,
    heritageYear: ({ text }, year) =>
      `${text} har hatt status som kulturminne siden ${year}.`,
    operator: ({ text }, name) => `${text} forvaltes av ${name}.`,
    admission: (_, hasFee) =>
      hasFee ? 'Det koster penger å komme inn.' : 'Det er gratis inngang.',
    wheelchairAccess: ({ text }) => `${text} er tilgjengelig med rullestol.`,
    location: (_, { street, district, town }) => {
      const phrases = [
        street && `ved ${street}`,
        district && `i området ${district}`,
        town && `i ${town}`,
      ];
      return `Du er nå ${phrases.filter(Boolean).join(' ')}.`;
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `Omtrent ${distanceM} meter mot ${DIRECTIONS[directionIndex]} finner du ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Går du rundt ${distanceM} meter mot ${DIRECTIONS[directionIndex]} herfra, kommer du til ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Og cirka ${distanceM} meter mot ${DIRECTIONS[directionIndex]} har du ${description}.`,
    ],
  },

  closing: {
    formatLink: (provider, languageName) =>
      `Du kan lese om dette stedet på ${languageName} på ${provider}, og lenken dit finner du under Kilder.`,
    apology:
      'Foreløpig er dette alt som denne guiden kan fortelle deg om stedet på norsk.',
    formatInvitation: (provider) =>
      `${provider} blir skrevet av frivillige, så hvis du finner ut mer mens du er her, kan du skrive det inn, til glede for dem som går forbi etter deg.`,
  },
};
