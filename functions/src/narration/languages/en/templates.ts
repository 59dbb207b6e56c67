import type { Templates } from '../templates';
import {
  addIndefiniteArticle,
  addNameArticle,
  describePlace,
  formatArea,
  formatPeriod,
} from './grammar';
import { englishTerms } from './terms';

const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export const englishTemplates: Templates = {
  terms: englishTerms,
  pronouns: { masculine: 'it', feminine: 'it', neuter: 'it' },
  genericNoun: { noun: 'site', gender: 'neuter' },
  getDefiniteNoun: ({ noun }) =>
    `the ${noun.replace(/^(historic|memorial) /, '')}`,
  describePlace,
  announceArea: (name) => [
    `Here is a little more about ${formatArea(name)}.`,
    `There is more to tell about ${formatArea(name)}.`,
    `While you walk, let’s return to ${formatArea(name)}.`,
  ],

  sentences: {
    identity: (_, description) => [
      `This is ${description}.`,
      `You have come to ${description}.`,
      `Your walk has brought you to ${description}.`,
      `Here we have ${description}.`,
    ],
    commemoration: ({ text }, name) =>
      `${text} commemorates ${addNameArticle(name)}.`,
    depiction: ({ text }, name) => `${text} depicts ${addNameArticle(name)}.`,
    dedication: ({ text }, name) =>
      `${text} is dedicated to ${addNameArticle(name)}.`,
    namedAfter: ({ text }, name) =>
      `${text} is named after ${addNameArticle(name)}.`,
    conflict: ({ text }, wars) => `${text} commemorates ${wars}.`,
    museumTheme: (_, theme) => `The exhibitions are devoted to ${theme}.`,
    religion: (_, faith) =>
      `It is ${addIndefiniteArticle(faith)} place of worship.`,
    currentUse: ({ text }, use) => `${text} now houses ${use}.`,
    origin: ({ text }, period) => `${text} dates from ${formatPeriod(period)}.`,
    construction: ({ text }, { startYear, endYear }) =>
      `${text} was built between ${startYear} and ${endYear}.`,
    earliestRecord: ({ text }, year) =>
      `${text} is first mentioned in writing in ${year}.`,
    establishment: ({ text }, year) => `${text} has existed since ${year}.`,
    erection: ({ text }, year) => `${text} was erected in ${year}.`,
    opening: ({ text }, year) => `${text} was inaugurated in ${year}.`,
    founder: ({ text }, names) => `${text} was founded by ${names}.`,
    commissioner: ({ text }, names) => `${text} was commissioned by ${names}.`,
    architect: ({ text }, names) => `${text} was designed by ${names}.`,
    artist: ({ text }, names) => `${text} was created by ${names}.`,
    style: ({ text }, style) => `${text} is an example of ${style}.`,
    material: ({ text }, materials) => `${text} is made of ${materials}.`,
    facade: (_, materials) => `The facade is made of ${materials}.`,
    height: ({ text }, heightM) => `${text} is ${heightM} metres high.`,
    length: ({ text }, lengthM) => `${text} is ${lengthM} metres long.`,
    capacity: ({ text }, count) => `${text} has a capacity of ${count} people.`,
    collectionSize: (_, count) => `The collection has about ${count} items.`,
    visitorCount: (_, count) =>
      `The number of visitors in a year is about ${count}.`,
    areaHectares: ({ text }, area) => `${text} covers about ${area} hectares.`,
    floorCount: (_, count) => `There are ${count} floors above ground.`,
    roofShape: (_, roof) => [
      `Look up, and you will see that it has ${roof}.`,
      `If you raise your eyes, you can see ${roof}.`,
    ],
    bridgeStructure: (_, structure) =>
      `In terms of structure, it is ${structure}.`,
    ruins: () => 'Today only ruins remain.',
    inscription: () => [
      'Take a closer look, and you will find an inscription.',
      'There is an inscription to read if you step closer.',
    ],
    quotedInscription: (_, quotation) =>
      `The inscription reads: “${quotation}”.`,
    formerName: ({ text }, name) => `${text} used to be called ${name}.`,
    alternativeName: ({ text }, name) => `${text} is also known as ${name}.`,
    worldHeritage: ({ text }) =>
      `${text} is part of a UNESCO World Heritage Site.`,
    heritage: ({ text }) => `${text} is listed as cultural heritage.`,
    heritageYear: ({ text }, year) =>
      `${text} has been listed as cultural heritage since ${year}.`,
    operator: ({ text }, name) => `${text} is looked after by ${name}.`,
    admission: (_, hasFee) =>
      hasFee ? 'There is a charge for admission.' : 'Admission is free.',
    wheelchairAccess: ({ text }) => `${text} is accessible by wheelchair.`,
    limitedWheelchairAccess: ({ text }) =>
      `${text} is only partly accessible by wheelchair.`,
    noWheelchairAccess: ({ text }) =>
      `${text} is not accessible by wheelchair.`,
    location: (_, { street, district, town }) => {
      const area = [district && formatArea(district), town]
        .filter(Boolean)
        .join(', ');
      const phrases = [street && `just off ${street}`, area && `in ${area}`];
      const address = phrases.filter(Boolean).join(', ');
      return [
        `You are ${address}.`,
        `Right now, you are ${address}.`,
        `To give you your bearings, we are ${address}.`,
      ];
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `About ${distanceM} metres to the ${DIRECTIONS[directionIndex]} of here is ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Head ${DIRECTIONS[directionIndex]} from here for some ${distanceM} metres, and you come to ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `From this spot, it is about ${distanceM} metres ${DIRECTIONS[directionIndex]} to ${description}.`,
    ],
    surroundings: [
      (_, description) => `In the same area, you can also find ${description}.`,
      (_, description) => `Another place to see around here is ${description}.`,
      (_, description) =>
        `If you explore the surroundings, you will come across ${description}.`,
    ],
    closeNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Very close by, around ${distanceM} metres to the ${DIRECTIONS[directionIndex]}, is ${description}.`,
    distantNeighbor: (_, { description, distanceM, directionIndex }) =>
      `If you have time for a detour, roughly ${distanceM} metres to the ${DIRECTIONS[directionIndex]} you will find ${description}.`,
  },

  closing: {
    invitations: [
      'The sources of this guide are written by volunteers, and anyone who knows more about a place can add to them.',
      'Everything that you hear was collected by volunteers, so if you discover something new here, you can add it yourself.',
    ],
    apologies: [
      'For now, that is all that I can tell you about this place.',
      'So far, I know no more than this about the place and its story.',
    ],
    formatLinks: (provider) => [
      `You can read about this place on ${provider}, and the link is under Sources.`,
    ],
    formatForeignLinks: (provider, languageName) => [
      `There is more about this place in ${languageName} on ${provider}, with a link under Sources.`,
      `If you can read ${languageName}, the link under Sources takes you to more on ${provider}.`,
      `${provider} has more to say in ${languageName}, and you will find the link under Sources.`,
    ],
    explanations: [
      'I am afraid that I know very little about this place so far, so I cannot tell you its whole story today.',
      'I wish I could tell you the whole story of this place, but so far I have learned very little about it.',
    ],
    farewells: {
      building: [
        'Before you walk on, step back a little and let your eyes travel up the walls in front of you, right to the top.',
        'While you are here, have a closer look at the walls in front of you, and see which detail catches your eye first.',
      ],
      artwork: [
        'Before you walk on, look at the work in front of you from close up, and then again from a few steps back.',
        'While you are here, take a moment with the work in front of you, and see which detail catches your eye first.',
      ],
      other: [
        'There is no hurry, so take a moment to have a good look around you, and walk on whenever you are ready.',
        'Stay here for as long as you like, and let the sights and sounds around you sink in before you walk on.',
      ],
    },
  },
};
