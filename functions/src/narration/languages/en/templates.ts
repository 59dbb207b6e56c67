import type { Templates } from '../templates';
import {
  addIndefiniteArticle,
  addNameArticle,
  describePlace,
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
  genericNoun: { noun: 'place', gender: 'neuter' },
  getDefiniteNoun: ({ noun }) => `the ${noun}`,
  describePlace,
  announceArea: (name) => `Here is a little more about ${name}.`,

  sentences: {
    identity: (_, description) => `This is ${description}.`,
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
    opening: ({ text }, year) => `${text} was inaugurated in ${year}.`,
    founder: ({ text }, names) => `${text} was founded by ${names}.`,
    commissioner: ({ text }, names) => `${text} was commissioned by ${names}.`,
    architect: ({ text }, names) => `${text} was designed by ${names}.`,
    artist: ({ text }, names) => `${text} was created by ${names}.`,
    style: ({ text }, style) => `${text} is an example of ${style}.`,
    material: ({ text }, materials) => `${text} is made of ${materials}.`,
    height: ({ text }, heightM) => `${text} is ${heightM} metres high.`,
    length: ({ text }, lengthM) => `${text} is ${lengthM} metres long.`,
    capacity: ({ text }, count) => `${text} has a capacity of ${count} people.`,
    areaHectares: ({ text }, area) => `${text} covers about ${area} hectares.`,
    floorCount: (_, count) => `There are ${count} floors above ground.`,
    roofShape: (_, roof) => `Look up, and you will see that it has ${roof}.`,
    bridgeStructure: (_, structure) =>
      `In its construction, it is ${structure}.`,
    ruins: () => 'Today only ruins remain.',
    inscription: () => 'Take a closer look, and you will find an inscription.',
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
    location: (_, { street, district, town }) => {
      const area = [district, town].filter(Boolean).join(', ');
      const phrases = [street && `by ${street}`, area && `in ${area}`];
      return `You are ${phrases.filter(Boolean).join(', ')}.`;
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `About ${distanceM} metres to the ${DIRECTIONS[directionIndex]} is ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Head ${DIRECTIONS[directionIndex]} from here for some ${distanceM} metres, and you come to ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `And to the ${DIRECTIONS[directionIndex]}, roughly ${distanceM} metres away, is ${description}.`,
    ],
  },

  closing: {
    formatLink: (provider, languageName) =>
      `You can read about this place in ${languageName} on ${provider}, and you will find the link under Sources.`,
    apology:
      'For now, that is all that this guide is able to tell you about it in English.',
    formatInvitation: (provider) =>
      `${provider} is written by volunteers, so if you discover more while you are here, you can add it for the people who walk by after you.`,
  },
};
