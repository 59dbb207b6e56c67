import type { Templates } from '../templates';
import {
  addNameArticle,
  describePlace,
  formatArea,
  formatDistrict,
  formatPeriod,
  getDefiniteNoun,
  inflectParticiple,
  prependA,
  prependDe,
} from './grammar';
import { frenchTerms } from './terms';

const DIRECTIONS = [
  'le nord',
  'le nord-est',
  'l’est',
  'le sud-est',
  'le sud',
  'le sud-ouest',
  'l’ouest',
  'le nord-ouest',
];

function formatProvider(provider: string): string {
  return provider.replace('Wikipedia', 'Wikipédia');
}

export const frenchTemplates: Templates = {
  terms: frenchTerms,
  pronouns: { masculine: 'il', feminine: 'elle', neuter: 'il' },
  genericNoun: { noun: 'site', gender: 'masculine' },
  getDefiniteNoun: ({ noun, gender }) =>
    getDefiniteNoun({
      noun: noun.replace(/ (historique|commémorative)$/, ''),
      gender,
    }),
  describePlace,
  announceArea: (name) => [
    `Poursuivons la découverte ${prependDe(formatArea(name))}.`,
    `Il y a encore à dire sur ${formatArea(name)}.`,
    `Tout en marchant, parlons encore ${prependDe(formatArea(name))}.`,
  ],

  sentences: {
    identity: (_, description) => [
      `Vous avez devant vous ${description}.`,
      `Ici se trouve ${description}.`,
      `Votre promenade vous fait découvrir ${description}.`,
      `Voici à présent ${description}.`,
    ],
    commemoration: ({ text }, name) =>
      `${text} perpétue le souvenir ${prependDe(addNameArticle(name))}.`,
    depiction: ({ text }, name) =>
      `${text} représente ${addNameArticle(name)}.`,
    dedication: ({ text, gender }, name) =>
      `${text} est ${inflectParticiple('dédié', gender)} ${prependA(addNameArticle(name))}.`,
    quotedSubject: ({ text }, name) => `${text} a pour sujet « ${name} ».`,
    namedAfter: ({ text }, name) =>
      `${text} doit son nom ${prependA(addNameArticle(name))}.`,
    conflict: ({ text }, wars) => `${text} commémore ${wars}.`,
    museumTheme: (_, theme) => `Les expositions sont consacrées ${theme}.`,
    religion: (_, faith) => `C’est un lieu de culte ${faith}.`,
    currentUse: ({ text }, use) => `${text} abrite aujourd’hui ${use}.`,
    origin: ({ text }, period) => `${text} date ${formatPeriod(period)}.`,
    construction: ({ text, gender }, { startYear, endYear }) =>
      `${text} a été ${inflectParticiple('construit', gender)} entre ${startYear} et ${endYear}.`,
    earliestRecord: ({ text }, year) =>
      `${text} apparaît pour la première fois dans un écrit en ${year}.`,
    establishment: ({ text }, year) => `${text} existe depuis ${year}.`,
    erection: ({ text, gender }, year) =>
      `${text} a été ${inflectParticiple('érigé', gender)} en ${year}.`,
    opening: ({ text, gender }, year) =>
      `${text} a été ${inflectParticiple('inauguré', gender)} en ${year}.`,
    founder: ({ text, gender }, names) =>
      `${text} a été ${inflectParticiple('fondé', gender)} par ${names}.`,
    commissioner: ({ text }, names) =>
      `${text} répond à une commande ${prependDe(names)}.`,
    architect: ({ text, gender }, names) =>
      `${text} a été ${inflectParticiple('conçu', gender)} par ${names}.`,
    artist: ({ text, gender }, names) =>
      `${text} a été ${inflectParticiple('créé', gender)} par ${names}.`,
    style: ({ text }, style) =>
      `${text} constitue un exemple ${prependDe(style)}.`,
    material: ({ text, gender }, materials) =>
      `${text} est ${inflectParticiple('réalisé', gender)} en ${materials}.`,
    facade: (_, materials) => `La façade est en ${materials}.`,
    height: ({ text }, heightM) => `${text} mesure ${heightM} mètres de haut.`,
    length: ({ text }, lengthM) => `${text} mesure ${lengthM} mètres de long.`,
    capacity: ({ text }, count) =>
      `${text} peut accueillir ${count} personnes.`,
    collectionSize: (_, count) =>
      `Le nombre de pièces de la collection avoisine ${count}.`,
    visitorCount: (_, count) =>
      `Le nombre de visiteurs par an avoisine ${count}.`,
    areaHectares: ({ text }, area) =>
      `${text} s’étend sur environ ${area} hectares.`,
    floorCount: (_, count) => `L’édifice compte ${count} niveaux.`,
    roofShape: (_, roof) => [
      `En levant les yeux, vous verrez ${roof}.`,
      `Regardez vers le haut, et vous apercevrez ${roof}.`,
    ],
    bridgeStructure: (_, structure) => `Par sa structure, c’est ${structure}.`,
    ruins: () => 'Il n’en reste aujourd’hui que des ruines.',
    inscription: () => [
      'En vous approchant, vous y trouverez une inscription.',
      'En regardant de près, vous y découvrirez une inscription.',
    ],
    quotedInscription: (_, quotation) =>
      `On y lit cette inscription : « ${quotation} ».`,
    formerName: ({ text }, name) => `${text} s’appelait autrefois « ${name} ».`,
    alternativeName: ({ text, gender }, name) =>
      `${text} est aussi ${inflectParticiple('appelé', gender)} « ${name} ».`,
    worldHeritage: ({ text }) =>
      `${text} fait partie du patrimoine mondial de l’UNESCO.`,
    heritage: ({ text, gender }) =>
      `${text} est ${inflectParticiple('protégé', gender)} au titre du patrimoine.`,
    heritageYear: ({ text, gender }, year) =>
      `${text} est ${inflectParticiple('protégé', gender)} au titre du patrimoine depuis ${year}.`,
    operator: (_, name) => `Son gestionnaire a pour nom « ${name} ».`,
    admission: (_, hasFee) =>
      hasFee ? 'L’entrée est payante.' : 'L’entrée est gratuite.',
    wheelchairAccess: ({ text }) =>
      `${text} est accessible en fauteuil roulant.`,
    limitedWheelchairAccess: ({ text }) =>
      `${text} n’est que partiellement accessible en fauteuil roulant.`,
    noWheelchairAccess: ({ text }) =>
      `${text} n’est pas accessible en fauteuil roulant.`,
    location: (_, { street, district, town }) => {
      const phrases = [
        street && `près ${prependDe(addNameArticle(street))}`,
        district && formatDistrict(district),
        town && prependA(formatArea(town)),
      ];
      const address = phrases.filter(Boolean).join(', ');
      return [
        `Vous vous trouvez ${address}.`,
        `En ce moment, vous êtes ${address}.`,
        `Pour vous situer, nous sommes ici ${address}.`,
      ];
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `À environ ${distanceM} mètres ${prependA(DIRECTIONS[directionIndex])} d’ici se situe ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `En marchant quelque ${distanceM} mètres vers ${DIRECTIONS[directionIndex]}, vous rejoindrez ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `À vol d’oiseau, comptez environ ${distanceM} mètres vers ${DIRECTIONS[directionIndex]} pour atteindre ${description}.`,
    ],
    surroundings: [
      (_, description) =>
        `Dans le même secteur, vous trouverez aussi ${description}.`,
      (_, description) =>
        `Parmi les autres lieux à voir dans les environs figure ${description}.`,
      (_, description) =>
        `En explorant les alentours, vous rencontrerez ${description}.`,
    ],
    closeNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Tout près, à ${distanceM} mètres environ vers ${DIRECTIONS[directionIndex]}, vous trouverez ${description}.`,
    distantNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Si vous avez le temps, un détour de ${distanceM} mètres environ vers ${DIRECTIONS[directionIndex]} vous mènera ${prependA(description)}.`,
  },

  closing: {
    invitations: [
      'Les sources de ce guide sont écrites par des bénévoles, et toute personne qui en sait davantage peut les compléter.',
      'Tout ce que vous entendez a été réuni par des bénévoles, et vous pouvez vous aussi y ajouter vos découvertes.',
    ],
    apologies: [
      'Pour le moment, c’est tout ce que je peux vous dire sur ce lieu.',
      'À ce jour, je n’en sais pas plus sur ce lieu et son histoire.',
    ],
    formatLinks: (provider) => [
      `${formatProvider(provider)} consacre un texte à ce lieu, et le lien figure dans les sources.`,
    ],
    formatForeignLinks: (provider, languageName) => [
      `${formatProvider(provider)} en dit plus en ${languageName}, et le lien figure dans les sources.`,
      `Pour en lire davantage en ${languageName}, suivez le lien vers ${formatProvider(provider)} dans les sources.`,
      `Un texte en ${languageName} vous attend sur ${formatProvider(provider)}, avec un lien dans les sources.`,
    ],
    explanations: [
      'Je ne sais malheureusement encore que très peu de choses sur ce lieu, et je ne peux donc pas vous raconter toute son histoire.',
      'J’aimerais pouvoir vous raconter toute l’histoire de ce lieu, mais je n’ai appris jusqu’ici que très peu de choses à son sujet.',
    ],
    farewells: {
      building: [
        'Avant de repartir, reculez de quelques pas et laissez votre regard monter le long des murs qui vous font face, jusque tout en haut.',
        'Puisque vous êtes ici, regardez de plus près les murs qui vous font face, et voyez quel détail attire d’abord votre attention.',
      ],
      artwork: [
        'Avant de repartir, observez l’œuvre qui se trouve devant vous, tout d’abord de très près, puis en prenant quelques pas de recul.',
        'Puisque vous êtes ici, attardez-vous un petit instant sur l’œuvre qui vous fait face, et voyez quel détail attire d’abord votre attention.',
      ],
      other: [
        'Rien ne presse, alors prenez le temps de bien regarder autour de vous, et reprenez votre chemin quand vous en aurez envie.',
        'Restez ici aussi longtemps que vous le souhaitez, et prêtez bien attention à tout ce qui vous entoure avant de poursuivre votre promenade.',
      ],
    },
  },
};
