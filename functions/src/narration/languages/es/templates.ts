import type { Templates } from '../templates';
import {
  addNameArticle,
  describePlace,
  formatArea,
  formatDirectObject,
  formatDistrict,
  formatPeriod,
  getDefiniteNoun,
  inflectParticiple,
  prependA,
} from './grammar';
import { spanishTerms } from './terms';

const DIRECTIONS = [
  'norte',
  'noreste',
  'este',
  'sureste',
  'sur',
  'suroeste',
  'oeste',
  'noroeste',
];

export const spanishTemplates: Templates = {
  terms: spanishTerms,
  // Spanish omits the subject pronoun of a thing.
  pronouns: { masculine: '', feminine: '', neuter: '' },
  genericNoun: { noun: 'lugar', gender: 'masculine' },
  getDefiniteNoun: ({ noun, gender }) =>
    getDefiniteNoun({
      noun: noun.replace(/ (histórico|conmemorativ[oa]|a los caídos)$/, ''),
      gender,
    }),
  describePlace,
  announceArea: (name) => [
    `Te cuento algo más sobre ${formatArea(name)}.`,
    `Aún queda más que contar sobre ${formatArea(name)}.`,
    `Mientras caminas, sigamos con ${formatArea(name)}.`,
  ],

  sentences: {
    identity: (_, description) => [
      `Tienes ante ti ${description}.`,
      `Aquí se encuentra ${description}.`,
      `Tu paseo te ha traído hasta ${description}.`,
      `Ahora puedes ver ${description}.`,
    ],
    commemoration: ({ text }, name) =>
      `${text} se erigió para recordar ${formatDirectObject(name)}.`,
    depiction: ({ text }, name) =>
      `${text} representa ${formatDirectObject(name)}.`,
    dedication: ({ text, gender }, name) =>
      `${text} está ${inflectParticiple('dedicado', gender)} ${prependA(addNameArticle(name))}.`,
    quotedSubject: ({ text }, name) => `${text} tiene por tema «${name}».`,
    namedAfter: ({ text }, name) =>
      `${text} debe su nombre ${prependA(addNameArticle(name))}.`,
    conflict: ({ text }, wars) => `${text} se erigió para recordar ${wars}.`,
    museumTheme: (_, theme) => `Sus exposiciones están dedicadas ${theme}.`,
    religion: (_, faith) => `Es un lugar de culto ${faith}.`,
    currentUse: ({ text }, use) => `${text} alberga hoy ${use}.`,
    origin: ({ text }, period) => `${text} data ${formatPeriod(period)}.`,
    construction: ({ text }, { startYear, endYear }) =>
      `${text} se construyó entre ${startYear} y ${endYear}.`,
    earliestRecord: ({ text }, year) =>
      `${text} se menciona por escrito por primera vez en ${year}.`,
    establishment: ({ text }, year) => `${text} existe desde el año ${year}.`,
    erection: ({ text }, year) => `${text} se levantó en el año ${year}.`,
    opening: ({ text }, year) => `${text} se inauguró en ${year}.`,
    founder: ({ text, gender }, names) =>
      `${text} fue ${inflectParticiple('fundado', gender)} por ${names}.`,
    commissioner: ({ text }, names) => `${text} fue un encargo de ${names}.`,
    architect: ({ text, gender }, names) =>
      `${text} fue ${inflectParticiple('diseñado', gender)} por ${names}.`,
    artist: ({ text }, names) => `${text} es una creación de ${names}.`,
    style: ({ text }, style) => `${text} es un ejemplo de ${style}.`,
    material: ({ text, gender }, materials) =>
      `${text} está ${inflectParticiple('hecho', gender)} de ${materials}.`,
    facade: (_, materials) => `La fachada es de ${materials}.`,
    height: ({ text }, heightM) => `${text} mide ${heightM} metros de altura.`,
    length: ({ text }, lengthM) => `${text} mide ${lengthM} metros de largo.`,
    capacity: ({ text }, count) =>
      `${text} tiene capacidad para ${count} personas.`,
    collectionSize: (_, count) =>
      `El número de piezas de la colección es de aproximadamente ${count}.`,
    visitorCount: (_, count) =>
      `El número de visitantes al año es de aproximadamente ${count}.`,
    areaHectares: ({ text }, area) => `${text} ocupa unas ${area} hectáreas.`,
    floorCount: (_, count) => `La construcción tiene ${count} plantas.`,
    roofShape: (_, roof) => [
      `Si levantas la vista, verás ${roof}.`,
      `Mira hacia arriba y podrás ver ${roof}.`,
    ],
    bridgeStructure: (_, structure) => `Por su estructura, es ${structure}.`,
    ruins: () => 'Hoy solo quedan sus ruinas.',
    inscription: () => [
      'Si te acercas un poco, encontrarás una inscripción.',
      'Si miras con atención, descubrirás una inscripción.',
    ],
    quotedInscription: (_, quotation) => `La inscripción dice: «${quotation}».`,
    formerName: ({ text }, name) => `${text} se llamaba antes «${name}».`,
    alternativeName: ({ text }, name) =>
      `${text} también se conoce como «${name}».`,
    worldHeritage: ({ text }) =>
      `${text} forma parte del Patrimonio Mundial de la UNESCO.`,
    heritage: ({ text, gender }) =>
      `${text} está ${inflectParticiple('catalogado', gender)} como patrimonio cultural.`,
    heritageYear: ({ text, gender }, year) =>
      `${text} está ${inflectParticiple('catalogado', gender)} como patrimonio cultural desde ${year}.`,
    operator: (_, name) => `De su gestión se encarga «${name}».`,
    admission: (_, hasFee) =>
      hasFee ? 'La entrada es de pago.' : 'La entrada es gratuita.',
    wheelchairAccess: ({ text }) => `${text} es accesible en silla de ruedas.`,
    limitedWheelchairAccess: ({ text }) =>
      `${text} es parcialmente accesible en silla de ruedas.`,
    noWheelchairAccess: ({ text }) =>
      `${text} no es accesible en silla de ruedas.`,
    location: (_, { street, district, town }) => {
      const phrases = [
        street && `junto ${prependA(addNameArticle(street))}`,
        district && formatDistrict(district),
        town && `en ${town}`,
      ];
      const address = phrases.filter(Boolean).join(', ');
      return [
        `Te encuentras ${address}.`,
        `En este momento estás ${address}.`,
        `Para que te sitúes, estamos ${address}.`,
      ];
    },
    neighbors: [
      (_, { description, distanceM, directionIndex }) =>
        `A unos ${distanceM} metros al ${DIRECTIONS[directionIndex]} de aquí se encuentra ${description}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Si caminas unos ${distanceM} metros hacia el ${DIRECTIONS[directionIndex]}, llegarás ${prependA(description)}.`,
      (_, { description, distanceM, directionIndex }) =>
        `Desde aquí hay unos ${distanceM} metros en dirección ${DIRECTIONS[directionIndex]} hasta ${description}.`,
    ],
    surroundings: [
      (_, description) =>
        `En la misma zona también encontrarás ${description}.`,
      (_, description) =>
        `Otra cosa que puedes ver por aquí es ${description}.`,
      (_, description) =>
        `Si exploras los alrededores, te encontrarás con ${description}.`,
    ],
    closeNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Muy cerca, a unos ${distanceM} metros hacia el ${DIRECTIONS[directionIndex]}, tienes ${description}.`,
    distantNeighbor: (_, { description, distanceM, directionIndex }) =>
      `Si tienes tiempo para un desvío, a unos ${distanceM} metros en dirección ${DIRECTIONS[directionIndex]} está ${description}.`,
  },

  closing: {
    invitations: [
      'Las fuentes de esta guía son obra de voluntarios, y cualquier persona que sepa más sobre un lugar puede completarlas.',
      'Todo lo que oyes lo han reunido voluntarios, así que, si descubres algo nuevo aquí, tú también puedes añadirlo.',
    ],
    apologies: [
      'Por ahora, eso es todo lo que te puedo contar sobre este lugar.',
      'De momento no sé nada más acerca de este lugar ni de su historia.',
    ],
    formatLinks: (provider) => [
      `${provider} tiene un texto sobre este lugar, y encontrarás el enlace en la lista de fuentes.`,
    ],
    formatForeignLinks: (provider, languageName) => [
      `${provider} cuenta más en ${languageName}, y encontrarás el enlace en la lista de fuentes.`,
      `Si sabes leer en ${languageName}, el enlace de la lista de fuentes te lleva a ${provider}.`,
      `Hay un texto en ${languageName} en ${provider}, con su enlace en la lista de fuentes.`,
    ],
    explanations: [
      'Por desgracia, todavía sé muy poco acerca de este lugar, así que hoy no te puedo contar su historia de principio a fin.',
      'Me gustaría poder contarte toda la historia de este lugar, pero por ahora es muy poco lo que he podido averiguar sobre él.',
    ],
    farewells: {
      building: [
        'Antes de seguir, da unos pasos atrás y recorre con la mirada los muros que tienes delante, desde el suelo hasta lo más alto.',
        'Ya que estás aquí, mira más de cerca los muros que tienes delante y fíjate en qué detalle te llama primero la atención.',
      ],
      artwork: [
        'Antes de seguir tu camino, observa la obra que tienes delante, primero muy de cerca y después desde unos pasos más atrás.',
        'Ya que estás aquí, detente un momento ante la obra que tienes delante y fíjate en qué detalle te llama primero la atención.',
      ],
      other: [
        'No hay ninguna prisa, así que tómate un momento para mirar con calma a tu alrededor y sigue el paseo cuando te apetezca.',
        'Quédate aquí todo el tiempo que quieras y presta atención a lo que ves y oyes a tu alrededor antes de seguir tu camino.',
      ],
    },
  },
};
