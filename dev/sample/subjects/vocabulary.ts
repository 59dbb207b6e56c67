import type { Subject } from '../subject';

const STRUCTURE: Subject = {
  wikidataId: 'Q811979',
  names: {
    en: 'architectural structure',
    no: 'byggverk',
    de: 'Bauwerk',
    fr: 'construction',
    es: 'estructura arquitectónica',
  },
};
const BUILDING: Subject = {
  wikidataId: 'Q41176',
  names: {
    en: 'building',
    no: 'bygning',
    de: 'Gebäude',
    fr: 'bâtiment',
    es: 'edificio',
  },
  facts: { subclassOf: STRUCTURE },
};
const OCCURRENCE: Subject = {
  wikidataId: 'Q1190554',
  names: {
    en: 'occurrence',
    no: 'hendelse',
    de: 'Ereignis',
    fr: 'événement',
    es: 'acontecimiento',
  },
};

/** Values of `instanceOf` and `subclassOf`. */
export const CLASSES = {
  structure: STRUCTURE,
  building: BUILDING,
  occurrence: OCCURRENCE,
  cathedral: {
    wikidataId: 'Q2977',
    names: {
      en: 'cathedral',
      no: 'katedral',
      de: 'Kathedrale',
      fr: 'cathédrale',
      es: 'catedral',
    },
    facts: { subclassOf: BUILDING },
  },
  church: {
    wikidataId: 'Q16970',
    names: {
      en: 'church building',
      no: 'kirke',
      de: 'Kirchengebäude',
      fr: 'église',
      es: 'iglesia',
    },
    facts: { subclassOf: BUILDING },
  },
  palace: {
    wikidataId: 'Q16560',
    names: {
      en: 'palace',
      no: 'palass',
      de: 'Palast',
      fr: 'palais',
      es: 'palacio',
    },
    facts: { subclassOf: BUILDING },
  },
  basilica: {
    wikidataId: 'Q163687',
    names: {
      en: 'basilica',
      no: 'basilika',
      de: 'Basilika',
      fr: 'basilique',
      es: 'basílica',
    },
    facts: { subclassOf: BUILDING },
  },
  thermae: {
    wikidataId: 'Q6581615',
    names: {
      en: 'Roman bath',
      no: 'romersk bad',
      de: 'Therme',
      fr: 'thermes romains',
      es: 'termas romanas',
    },
    facts: { subclassOf: BUILDING },
  },
  amphitheatre: {
    wikidataId: 'Q54831',
    names: {
      en: 'amphitheatre',
      no: 'amfiteater',
      de: 'Amphitheater',
      fr: 'amphithéâtre',
      es: 'anfiteatro',
    },
    facts: { subclassOf: STRUCTURE },
  },
  aqueduct: {
    wikidataId: 'Q474',
    names: {
      en: 'aqueduct',
      no: 'akvedukt',
      de: 'Aquädukt',
      fr: 'aqueduc',
      es: 'acueducto',
    },
    facts: { subclassOf: STRUCTURE },
  },
  cityWall: {
    wikidataId: 'Q16748868',
    names: {
      en: 'city wall',
      no: 'bymur',
      de: 'Stadtmauer',
      fr: 'enceinte urbaine',
      es: 'muralla urbana',
    },
    facts: { subclassOf: STRUCTURE },
  },
  park: {
    wikidataId: 'Q22698',
    names: { en: 'park', no: 'park', de: 'Park', fr: 'parc', es: 'parque' },
  },
  city: {
    wikidataId: 'Q515',
    names: { en: 'city', no: 'by', de: 'Stadt', fr: 'ville', es: 'ciudad' },
  },
  neighbourhood: {
    wikidataId: 'Q123705',
    names: {
      en: 'neighbourhood',
      no: 'bydel',
      de: 'Stadtviertel',
      fr: 'quartier',
      es: 'barrio',
    },
  },
  flood: {
    wikidataId: 'Q8068',
    names: {
      en: 'flood',
      no: 'flom',
      de: 'Hochwasser',
      fr: 'inondation',
      es: 'inundación',
    },
    facts: { subclassOf: OCCURRENCE },
  },
  human: {
    wikidataId: 'Q5',
    names: {
      en: 'human',
      no: 'menneske',
      de: 'Mensch',
      fr: 'être humain',
      es: 'ser humano',
    },
  },
} satisfies Record<string, Subject>;

/** Values of the other item facts: country, designation, styles and materials. */
export const TERMS = {
  germany: {
    wikidataId: 'Q183',
    names: {
      en: 'Germany',
      no: 'Tyskland',
      de: 'Deutschland',
      fr: 'Allemagne',
      es: 'Alemania',
    },
  },
  heritageMonument: {
    wikidataId: 'Q811165',
    names: {
      en: 'architectural heritage monument',
      no: 'fredet byggverk',
      de: 'Baudenkmal',
      fr: 'monument protégé',
      es: 'monumento protegido',
    },
  },
  ancientRoman: {
    wikidataId: 'Q912123',
    names: {
      en: 'ancient Roman architecture',
      no: 'romersk arkitektur',
      de: 'römische Architektur',
      fr: 'architecture romaine',
      es: 'arquitectura romana',
    },
  },
  romanesque: {
    wikidataId: 'Q46261',
    names: {
      en: 'Romanesque architecture',
      no: 'romansk arkitektur',
      de: 'Romanik',
      fr: 'architecture romane',
      es: 'arquitectura románica',
    },
  },
  gothic: {
    wikidataId: 'Q176483',
    names: {
      en: 'Gothic architecture',
      no: 'gotisk arkitektur',
      de: 'Gotik',
      fr: 'architecture gothique',
      es: 'arquitectura gótica',
    },
  },
  renaissance: {
    wikidataId: 'Q236122',
    names: {
      en: 'Renaissance architecture',
      no: 'renessansearkitektur',
      de: 'Renaissance',
      fr: 'architecture de la Renaissance',
      es: 'arquitectura renacentista',
    },
  },
  renaissanceRevival: {
    wikidataId: 'Q502163',
    names: {
      en: 'Renaissance Revival architecture',
      no: 'nyrenessanse',
      de: 'Neorenaissance',
      fr: 'style néo-Renaissance',
      es: 'neorrenacimiento',
    },
  },
  sandstone: {
    wikidataId: 'Q13085',
    names: {
      en: 'sandstone',
      no: 'sandstein',
      de: 'Sandstein',
      fr: 'grès',
      es: 'arenisca',
    },
  },
  limestone: {
    wikidataId: 'Q23757',
    names: {
      en: 'limestone',
      no: 'kalkstein',
      de: 'Kalkstein',
      fr: 'calcaire',
      es: 'caliza',
    },
  },
  brick: {
    wikidataId: 'Q40089',
    names: {
      en: 'brick',
      no: 'murstein',
      de: 'Backstein',
      fr: 'brique',
      es: 'ladrillo',
    },
  },
} satisfies Record<string, Subject>;
