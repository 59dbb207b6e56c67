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
  announceArea: (name) => [
    `Her kommer litt mer om ${name}.`,
    `Det er mer å fortelle om ${name}.`,
    `Mens du går, kan du høre mer om ${name}.`,
  ],

  sentences: {
    identity: (_, description) => [
      `Dette er ${description}.`,
      `Nå har du kommet til ${description}.`,
      `Turen har ført deg til ${description}.`,
      `Her har vi ${description}.`,
    ],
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
    earliestRecord: ({ text }, year) =>
      `${text} nevnes første gang skriftlig i ${year}.`,
    establishment: ({ text }, year) => `${text} har eksistert siden ${year}.`,
    erection: ({ text }, year) => `${text} ble reist i ${year}.`,
    opening: ({ text }, year) => `${text} ble innviet i ${year}.`,
    founder: ({ text }, names) => `${text} ble grunnlagt av ${names}.`,
    commissioner: ({ text }, names) =>
      `${text} ble til på oppdrag fra ${names}.`,
    architect: ({ text }, names) => `${text} ble tegnet av ${names}.`,
    artist: ({ text }, names) => `${text} er laget av ${names}.`,
    style: ({ text }, style) => `${text} er et eksempel på ${style}.`,
    material: ({ text }, materials) => `${text} er utført i ${materials}.`,
    facade: (_, materials) => `Fasaden er utført i ${materials}.`,
    height: ({ text }, heightM) => `${text} har en høyde på ${heightM} meter.`,
    length: ({ text }, lengthM) => `${text} har en lengde på ${lengthM} meter.`,
    capacity: ({ text }, count) => `${text} har plass til ${count} mennesker.`,
    collectionSize: (_, count) =>
      `Samlingen omfatter rundt ${count} gjenstander.`,
    visitorCount: (_, count) =>
      `Det årlige besøkstallet ligger på rundt ${count}.`,
    areaHectares: ({ text }, area) => `${text} dekker omtrent ${area} hektar.`,
    floorCount: (_, count) => `Bygget har ${count} etasjer over bakken.`,
    roofShape: (_, roof) => [
      `Løfter du blikket, ser du at bygget har ${roof}.`,
      `Ser du opp, kan du se at bygget har ${roof}.`,
    ],
    bridgeStructure: (_, structure) => `Konstruksjonen er ${structure}.`,
    ruins: () => 'I dag er det bare ruiner igjen.',
    inscription: () => [
      'Går du nærmere, finner du en inskripsjon.',
      'Ser du nøye etter, oppdager du en inskripsjon.',
    ],
    quotedInscription: (_, quotation) => `Inskripsjonen lyder: «${quotation}».`,
    formerName: ({ text }, name) => `${text} het tidligere ${name}.`,
    alternativeName: ({ text }, name) => `${text} er også kjent som ${name}.`,
    worldHeritage: ({ text }) => `${text} er en del av UNESCOs verdensarv.`,
    heritage: ({ text }) => `${text} står på listen over vernede kulturminner.`,
    heritageYear: ({ text }, year) =>
      `${text} har hatt status som kulturminne siden ${year}.`,
    operator: ({ text }, name) => `${text} forvaltes av ${name}.`,
    admission: (_, hasFee) =>
      hasFee ? 'Du må løse billett for å komme inn.' : 'Det er gratis inngang.',
    wheelchairAccess: ({ text }) => `${text} er tilgjengelig med rullestol.`,
    limitedWheelchairAccess: ({ text }) =>
      `${text} er bare delvis tilgjengelig med rullestol.`,
    noWheelchairAccess: ({ text }) =>
      `${text} er ikke tilgjengelig med rullestol.`,
    location: (_, { street, district, town }) => {
      const phrases = [
        street && `ved ${street}`,
        district && `i området ${district}`,
        town && `i ${town}`,
      ];
      const address = phrases.filter(Boolean).join(' ');
      return [
        `Du er nå ${address}.`,
        `Akkurat nå befinner du deg ${address}.`,
        `På denne delen av turen er vi ${address}.`,
      ];
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `Omtrent ${distanceM} meter ${DIRECTIONS[directionIndex]} for der du står nå, finner du ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Går du rundt ${distanceM} meter mot ${DIRECTIONS[directionIndex]} herfra, kommer du til ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Fra dette stedet er det omtrent ${distanceM} meter mot ${DIRECTIONS[directionIndex]} til ${description}.`,
    ],
    surroundings: [
      (_, description) => `I det samme området finner du også ${description}.`,
      (_, description) => `Et annet sted å se her omkring er ${description}.`,
      (_, description) =>
        `Hvis du utforsker omgivelsene, kommer du over ${description}.`,
    ],
    closeNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Like i nærheten, rundt ${distanceM} meter mot ${DIRECTIONS[directionIndex]}, har du ${description}.`,
    distantNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Hvis du har tid til en liten avstikker, finner du ${description} cirka ${distanceM} meter mot ${DIRECTIONS[directionIndex]}.`,
  },

  closing: {
    invitations: [
      'Kildene til denne guiden er skrevet av frivillige, og alle som vet mer om et sted, kan være med og bidra.',
      'Alt du hører, er samlet inn av frivillige, så hvis du oppdager noe nytt her, kan du legge det til selv.',
    ],
    apologies: [
      'Foreløpig er dette alt jeg har å fortelle deg om akkurat dette stedet.',
      'Så langt vet jeg ikke mer enn dette om stedet og historien bak det.',
    ],
    formatLinks: (provider) => [
      `Du kan også lese om stedet på ${provider}, og lenken finner du under Kilder.`,
    ],
    formatForeignLinks: (provider, languageName) => [
      `Det står mer på ${languageName} på ${provider}, og lenken dit finner du under Kilder.`,
      `Hvis du kan lese ${languageName}, tar lenken under Kilder deg videre til ${provider}.`,
      `${provider} har mer å fortelle på ${languageName}, og du finner lenken under Kilder.`,
    ],
    explanations: [
      'Dessverre vet jeg foreløpig svært lite om dette stedet, så hele historien om det kan jeg ikke fortelle deg her i dag.',
      'Jeg skulle gjerne ha fortalt deg hele historien om dette stedet, men så langt har jeg fått vite svært lite om det.',
    ],
    farewells: {
      building: [
        'Før du går videre, kan du ta et par skritt tilbake og la blikket gli opp langs veggene foran deg, helt til topps.',
        'Når du først er her, kan du se litt nærmere på veggene foran deg og legge merke til de små detaljene i dem.',
      ],
      artwork: [
        'Før du går videre, kan du se på verket foran deg, først på nært hold og så på et par skritts avstand.',
        'Når du først er her, kan du stoppe opp litt ved verket foran deg og legge merke til de små detaljene i det.',
      ],
      other: [
        'Det er ingen hast, så ta deg gjerne litt tid til å se deg rundt, og gå videre når du er klar.',
        'Bli her så lenge du vil, og la alt du ser og hører rundt deg synke inn før du går videre på turen.',
      ],
    },
  },
};
