import { stemmer } from '@orama/stemmers/french';
import { stopwords } from '@orama/stopwords/french';
import type { Vocabulary } from './vocabulary';

const BUILD = `construi*, construction, bâti, bâtie, bâtis, bâtir, édifié*,
  édification, érigé*, créé*, création, fondé*, fondation, réalisé*, fait, faite,
  faits, fabriqué*, élevé*, aménagé*, installé*, creusé*`;
const STYLES = `*gothique*, *baroque*, roman, romane*, renaissance, néo*,
  classique, classicisme, rococo, art nouveau, art déco, haussmannien*, byzantin*,
  brutaliste, flamboyant`;
const MATERIALS = `en pierre*, de pierre*, grès, calcaire, marbre, granit*, brique*,
  en bois, de bois, béton, bronze, cuivre, en fer, fonte, acier, métal, ardoise`;
const DAYS = `aujourd'hui, demain, maintenant, moment, jour, jours,
  lundi*, mardi*, mercredi*, jeudi*, vendredi*, samedi*, dimanche*, week-end,
  weekend, semaine, férié*, matin, après-midi, midi, soir, nuit, hiver`;
const ENTER = 'entrer, rentrer, visiter, visite, visites, accéder, accès';
const THESE_DAYS = `de nos jours, actuellement, à l'heure actuelle, à présent,
  à ce jour, ces jours-ci, ces temps-ci, à notre époque, désormais,
  au jour d'aujourd'hui`;
const RIGHT_NOW = "en ce moment, pour le moment, pour l'instant";
const WORLD_HERITAGE = 'unesco, patrimoine mondial';
const STATUES = 'statue, monument, mémorial, sculpture, œuvre';

export const frenchVocabulary: Vocabulary = {
  stemWord: stemmer,
  hasGenderedPossessives: false,
  hasInversion: false,
  hasCompounds: false,
  stopWords: [
    ...stopwords,
    'ça',
    'quoi',
    'quand',
    'comment',
    'combien',
    'pourquoi',
    'elles',
    'être',
    'avoir',
    'dont',
    'lequel',
    'laquelle',
    'pendant',
    'durant',
    'lors',
    'depuis',
    'entre',
    'si',
  ],
  fillerWords: `plaît, stp, svp, merci, bonjour, salut, hé, ok, euh, ben, bah, bon,
    oh, hein, pardon, excuse*, dis, dites, dire, raconte*, sais, savez, sait,
    savoir, connais*, connaît*, demande*, idée, explique*, peux, peut, pouvez,
    pourr*, puis, veux, voudrais, aimerais, donne*, alors, donc, déjà, juste,
    exact*, précis*, environ, peu, vraiment, bien, très, assez, plutôt, tout,
    toute, tous, encore, toujours, jamais, coup, fait, genre, type, sorte, quelque*,
    chose*, ci, beau, bel, belle, magnifique, énorme, devant, face, dedans, intérieur, comme, vrai,
    sujet, propos, existe, près, là-bas, pouvai*, vient, viennent`,
  questionTags: `non$, hein$, n'est-ce pas$, pas vrai$, c'est ça$, ou pas$,
    ou quoi$`,
  idioms: { maintenant: THESE_DAYS, "aujourd'hui": RIGHT_NOW },
  yesNoOpenings: "c'est, c'était, ce sont, est-ce",
  subclauseOpenings:
    "qui a, qui l'a, qui ont, qui l'ont, qui est, qui y, qui *ait",
  synonyms: [
    'construit, construite, construire, construction, bâti, édifié, érigé',
    'achevé, terminé, fini',
    'ouvert, inauguré',
    'commencé, débuté, début',
    'détruit, détruite, endommagé, bombardé, bombe',
    'classé, inscrit',
    'incendie, feu, brûlé',
    'restauré, rénové, réparé, réparation, reconstruit',
    'mort, meurt, décédé, mourut, décès',
    'enterré, inhumé, tombeau',
    'payé, financé',
    'escalier, monter',
    'accueillir, capacité, contenir',
    'personnes, gens, habitants',
    'surnom, surnomment, surnommé',
    'long, longue, longueur',
    'large, largeur',
    'superficie, surface, hectares',
    'pèse, poids',
  ],
  narrowerWords: { guerre: 'bombe' },
  practicalWords: `météo, temps fait, pleuvoir, toilettes, wc, wifi, wi-fi, garer,
    parking, taxi, distributeur, plus proche*, demain, ce soir, quelle heure,
    manger, café, déjeuner, dîner, mon, ma, mes, es-tu, prochain*,
    comment aller, comment je vais, itinéraire, la queue, file d'attente,
    c'est dangereux, vaut le coup, où est l'entrée, la sortie,
    y a … aujourd'hui`,
  smallTalkPhrases: `as-tu$, tu as quel âge, es-tu$, t'appelles, ton nom, de toi, t'a créé, t'a fait,
    ^stop$, ^arrête$, ^pause$, ^répète$, ^aide$, ^annuler$, ^test$, ^super$`,
  overviewPhrases: `c'est quoi, qu'est-ce que c'est, quel est ce, quel est cet,
    quelle est cette, où suis-je, où sommes-nous, parle-moi de, parlez-moi de,
    comment s'appelle`,
  presentVerbs: `est, sont, y a, compte, comporte, comprend, possède, abrite,
    se trouve*, mesure, pèse`,
  pastVerbs:
    'était, étaient, été, fut, furent, avait, avaient, eu, sont mort*, enterré*',
  presentAdverbs: `maintenant, aujourd'hui, ${THESE_DAYS}, ${RIGHT_NOW}`,
  existencePhrases: 'y a',
  noMoreSentences: [
    'Vous avez maintenant entendu tout ce que je peux vous raconter sur ce lieu.',
    'Vous pouvez encore me poser une question sur un détail précis, ou ouvrir les sources pour les lire vous-même.',
  ],

  placeNouns: 'lieu, endroit, site, truc, machin',
  structureNouns: 'bâtiment, édifice, monument, bâtisse, structure, ouvrage',
  categoryNouns: {
    worship: 'église, temple',
    castle: 'château, palais, forteresse',
    ruins: 'ruine, ruines, vestiges',
    memorial: STATUES,
    artwork: STATUES,
    building: 'maison, immeuble',
    park: 'parc, jardin, jardins',
    street: 'rue, place',
    area: 'ville, village, quartier, commune',
  },
  questionSubjects: `il a été$, elle a été$, il été$, elle été$, il est$, elle est$,
    est-il$, est-elle$, ça a$, ça a été$, ^il a$, ^elle a$`,
  definitionPhrases: 'est un, est une, était un, était une',
  aspectNouns: 'nom, construction, fréquentation',
  subjectModifiers: 'le, la, l, les, ce, cet, cette, actuel, actuelle',
  complementWords: 'de, du, des, d',
  foreignClause:
    /\b(?:qui|dont|auquel|laquelle|lequel|sur une? ancien(?:ne)?|l['’]emplacement|sur les (?:ruines|fondations))\b|(?<= (?:abrite|renferme|conserve) \S+) /g,
  foreignHeadings: 'réplique*, copie*, culture populaire, alentours',
  subjectPronouns: `elle, il est, il fut, il a, il doit, il abrite, il mesure,
    il tire, il relie, il se, il était, c'est, sa construction`,
  possessivePronouns: 'son, sa, ses',
  anaphors: `il est, il fut, il a, il se, il était,
    elle, ils, elles, son, sa, ses, leur*, ce, cet,
    cette, ces, celui, celle*, ceux, cela, mais, et`,

  answerTypes: {
    time: {
      question: `quand, quelle année, quel siècle, quelle date, quelle époque,
        quelle période, quelle heure, quel jour`,
      evidence: 'siècle*, an #, # av, # apr, moyen âge',
    },
    person: {
      question: 'qui',
      evidence: 'par, architecte, sculpteur, ingénieur, roi, compte de',
    },
    quantity: {
      question: `combien, quel âge, pourcentage, quelle distance,
        quelle est la longueur, quelle est la largeur, quel est le poids`,
      evidence: `deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze,
        douze, quinze, vingt*, trente, cent, cents, centaine*, mille, millier*,
        million*, moitié`,
    },
    location: {
      // Without its accent, `où` is also the conjunction `ou`.
      question: '^où, où$, où est, où sont, où se',
      evidence: 'à, au, dans, en, sur, sous, près, derrière, autour',
    },
    origin: {
      question: "d'où",
      evidence:
        'provien*, provenant, vient de, viennent de, originaire*, offert*, rapporté*',
    },
    reason: {
      question: 'pourquoi, quelle raison, quelles raisons',
      evidence:
        'parce, car, en raison, à cause, afin, pour, grâce, suite, après',
    },
    permission: {
      question:
        'puis-je, peut-on, je peux, on peut, le droit, autorisé*, permis, admis, faut-il, dois-je',
      evidence:
        'autorisé*, interdit*, visiteurs, accessible*, ouvert* au, mène',
    },
    any: { question: "qu'est-ce qui, ce qui, ^que, ^qu, quoi, quel*, comment" },
  },

  intents: {
    date: {
      suggestion: 'De quand date ce lieu ?',
      cues: [
        `quand, année, siècle, époque, période, combien de temps, longtemps
          & ${BUILD}, achevé*, terminé*, remonte*, inauguré*, travaux`,
        `date, datent, datant, âge, ancienneté, de quand, quelle année,
          quel siècle, de quelle époque, combien d'années, combien de siècles`,
        'depuis quand, depuis combien & existe*, là, debout, ici',
        "est, c'est & ancien, ancienne, vieux, vieille, récent*, médiéval*, moderne",
      ],
      neutralWords:
        'origine, commencé*, débuté*, moyen, duré, fallu, pris, vers, public, #',
      evidence: `construit*, bâti, bâtie, édifié*, érigé*, fondé*, créé*, achevé*,
        date de, date du, daterait, datant, remonte, inauguré*, aménagé*, élevé*, réalisé*,
        construction commence, construction débute, ouvert* en`,
      refinements: [
        {
          cue: `combien de temps, combien d'années & duré, fallu, pris`,
          evidence: `construit*, bâti*, édifié*, érigé*, élevé*, travaux,
            chantier & entre # et #, de # à #, dura, dure, duré`,
        },
        {
          cue: `quand, année & inauguré*, a ouvert, a-t-il ouvert,
            a-t-elle ouvert`,
          evidence: 'inauguré*, ouvert, ouverte, ouvre, fondé*',
        },
      ],
    },
    creator: {
      suggestion: 'À qui doit-on ce lieu ?',
      cues: [
        `qui & ${BUILD}, conçu*, dessiné*, sculpté*, peint*, imaginé*, plans,
          doit-on, on doit, derrière, à l'origine, œuvre, command*, payé, financé*,
          signé*`,
        `architecte*, bâtisseur*, constructeur*, sculpteur*, artiste*, créateur*,
          auteur*, fondateur*, concepteur*, maître d'œuvre, c'est de qui`,
      ],
      neutralWords: 'nom, appel*, connu*, célèbre, responsable',
      specificWords: 'command*, payé, financé*, peint*',
      evidence: `conçu*, dessiné*, construit*, édifié*, réalisé*, fondé*, sculpté*,
        créé*, érigé*, bâti*, œuvre, plans
        & par, architecte*, sculpteur, ingénieur, plans de`,
      refinements: [
        {
          cue: 'qui, quel roi & fait construire, fait bâtir, command*',
          evidence: `command*, ordre de, demande de, voulu* par, décidé* par,
            initiative, pour le compte`,
        },
        {
          cue: 'qui, quel & architecte*, conçu*, dessiné*',
          evidence: 'architecte*, conçu* par, dessiné* par, plans, œuvre de',
        },
        {
          cue: 'qui & fondé*, fondateur*',
          evidence: 'fondé*, fondateur*, créé* par',
        },
      ],
    },
    subject: {
      suggestion: 'À qui ou à quoi ce lieu rend-il hommage ?',
      cues: [
        `représent*, commémor*, hommage, honneur, honor*, dédié*, consacré*,
          symbolis*, mémoire, souvenir, saint patron, dépeint*`,
        `qui & homme, femme, type, mec, gars, monsieur, dame, personnage*,
          personne, bonhomme, cavalier, cheval, socle, statue, buste, là-haut,
          celui*, figure`,
        "c'est qui$, qui est-ce$, qui c'est$, c'est qui ça, c'est qui lui",
      ],
      neutralWords:
        'rend*, événement*, scène, censé*, voit, sculpture, érigé*, sculpté*',
      evidence: `représente, représentant, commémore, hommage, en l'honneur,
        dédié*, à la mémoire, célèbre la, célèbre les`,
    },
    nameOrigin: {
      suggestion: 'D’où vient son nom ?',
      cues: [
        'étymolog*, toponym*',
        "pourquoi, d'après, comment se fait, honneur & appel*, nommé*, nomme, baptisé*",
        `nom, appellation & pourquoi, où, origine, signifi*, veut dire, sens, doit,
          tire, tient, histoire, donné, porte, vient, référence, reçu, eu, explique*`,
      ],
      neutralWords:
        'ainsi, provient, derrière, drôle, bizarre, obtenu, avant, autrefois',
      evidence: `^son nom, doit … nom, tir* son nom, tient son nom,
        pr* son nom, reç* son nom, leur nom, le nom de, nom vient, nom provient,
        nom signifie, nommé* d'après, nommé* en, surnom*, baptisé*`,
      headings: 'nom, étymologie, toponymie, dénomination',
      refinements: [
        {
          cue: "s'appelait, ancien nom",
          evidence: `s'appelait, d'abord appelé*, anciennement, renommé*,
            rebaptisé*, ancien nom`,
        },
      ],
    },
    history: {
      suggestion: 'Que s’est-il passé ici ?',
      cues: [
        'histoire*, histori*, passé*, événement*, eu lieu, déroulé*, arrivé, au fil, produit, vécu',
        `été, a-t-il, a-t-elle, a eu, elle a, il a & guerre*, bombard*, détruit*,
          endommagé*, incendie*, brûlé*, reconstruit*, bataille*, restauré*`,
      ],
      neutralWords: `important*, célèbre*, intéressant*, marquant*, spécial,
        particulier, bref, brièvement, résum*, derrière, temps, siècles, ans,
        années, autrefois, époque, pendant, grand*, contexte, trucs, avant`,
      specificWords:
        'guerre*, bombard*, détruit*, endommagé*, incendie*, brûlé*, reconstruit*, bataille*, restauré*',
      evidence: 'fut, furent, été, était, est, sont, a, ont, *it, *ent',
      headings: 'histoire, historique, origines',
      refinements: [
        {
          cue: 'arrivé à, arrivé au, arrivé aux, passé* où',
          evidence: `détruit*, démoli*, effondr*, écroul*, brûl*, incendié*,
            endommagé*, démonté*, remplacé*, déplacé*, fondu*, volé*, vendu*`,
        },
      ],
    },
    height: {
      suggestion: 'Quelle est sa hauteur ?',
      cues: [
        'hauteur, haut, haute, culmine*, combien de mètres, taille',
        'combien & mesure*, élève',
      ],
      neutralWords:
        "monte, jusqu'à, sommet, total*, atteint, point, cent, #, plus, sol",
      evidence:
        'mètres, m & haut, haute, hauts, hautes, hauteur, élève, culmin*',
      refinements: [
        {
          cue: 'quelle, combien & longueur, de long, kilomètres, km',
          evidence:
            '# mètres, # m, # km, # kilomètres & long, longue, longueur',
        },
        {
          cue: 'quelle, combien & largeur, de large',
          evidence: '# mètres, # m & large, largeur',
        },
        {
          cue: 'superficie, surface',
          evidence: '# hectare*, # ha, # m2, # km2, mètres carrés',
        },
      ],
    },
    hours: {
      suggestion: 'Quels sont les horaires ?',
      cues: [
        'horaire*, ouvert, ouverte, ouverts, ouvre*, ouvrir, ouverture, ferme*, dernière entrée',
        `quand, heure*, ${DAYS} & ${ENTER}`,
      ],
      neutralWords:
        "jusqu'à, partir, tard, tôt, bientôt, public, reste, portes, année, #, possible",
      evidence: 'horaires',
    },
    fee: {
      suggestion: 'Combien coûte l’entrée ?',
      cues: [
        `tarif*, prix, gratuit*, payant*, payer, paie, billet*, ticket*, cher,
          chère, coûte, coûtent, coût, réduction*, droit d'entrée, frais,
          entrée libre`,
        `combien, libre & ${ENTER}, entrée`,
        "c'est combien",
      ],
      neutralWords: `faut, dois, doit, besoin, acheter, prendre, adulte*, enfant*,
        étudiant*, famille*, personne, euros, monter, intérieur`,
      specificWords: 'réduction*',
      evidence: 'tarif*',
    },
    style: {
      suggestion: 'Quel est son style ?',
      cues: [
        `style*, architecture, architectural*, courant, mouvement, ${STYLES}`,
      ],
      neutralWords: `${BUILD}, conçu*, appartient, appelle, art, artistique, agit, relève, rattache, époque`,
      evidence: `style, ${STYLES}`,
    },
    material: {
      suggestion: 'En quoi est-ce construit ?',
      cues: [
        `matériau*, matière*, pierre*, roche, bois, fer, verre, en or, ${MATERIALS}`,
        `en quoi, de quoi, avec quoi & ${BUILD}, c'est, composé*, constitué*`,
      ],
      neutralWords:
        'utilisé*, employé*, servi, massif, vraie, murs, façade, taille',
      evidence: MATERIALS,
    },
    purpose: {
      suggestion: 'À quoi sert ce lieu ?',
      cues: [
        `sert, servait, servi, servir, servent, fonction, usage, utilis*, utilité,
          but, rôle, vocation, destiné*, abrit*, en activité, en service,
          pour quoi faire`,
        `pourquoi, raison, pour qui, pour quoi & ${BUILD}`,
        "c'était quoi, qu'est-ce que c'était",
        "quoi, que, qu & aujourd'hui, maintenant, dedans & trouve, c'est, y a",
        "quoi, que, qu & y a & dedans, à l'intérieur",
        "quoi, que, qu & se passe, s'y passe",
      ],
      neutralWords: 'origine, avant, autrefois, départ, base, époque, initial*',
      evidence:
        'sert, servait, servi, servit, abrite, abritait, siège, utilisé*, destiné*, résidence, accueille',
      refinements: [
        {
          cue: `pourquoi, raison, pour qui, pour quoi & ${BUILD}`,
          evidence: `construit*, bâti*, édifié*, érigé*, élevé*, créé*,
            fondé*, construction & pour, afin, à l'occasion, en l'honneur,
            à la mémoire, destiné*`,
        },
        {
          cue: `servait, servi, c'était quoi, qu'est-ce que c'était`,
          evidence: `servait, servi, servit, abritait, utilisé*, destiné*,
            est un ancien, est une ancienne, autrefois, à l'origine un*,
            ^à l'origine`,
        },
        {
          cue: `maintenant, aujourd'hui, actuel*, encore, toujours, dedans,
            à l'intérieur, se passe, s'y passe`,
          requiresIntentCue: true,
          evidence: `sert, abrite, accueille le*, accueille la, accueille un*,
            accueille des, reconverti*, aujourd'hui un*, désormais un*`,
        },
      ],
    },
    visitors: {
      suggestion: 'Combien de visiteurs viennent ici ?',
      cues: [
        'combien, nombre & visiteurs, touristes, visitent',
        'fréquentation',
      ],
      neutralWords:
        'an, année, annuel*, chaque, viennent, accueille, reçoit, gens, personnes',
      evidence: '# visiteurs, million* de visiteurs, million* de touristes',
    },
    nearby: {
      suggestion: 'Qu’y a-t-il à proximité ?',
      cues: [
        `proximité, alentour*, voisinage, par ici, environs, autour, dans le coin, près d'ici, à côté,
          pas loin, tout près, dans le quartier, parages, à deux pas, proche*,
          à pied, près de, secteur`,
        'où, que, quoi, qu & aller, voir, visiter, va & ensuite, après, maintenant',
        "d'autre, autres, autre chose & voir, visiter, sites, monuments, lieux, découvrir",
      ],
      neutralWords: `intéressant*, intérêt, sympa*, faire, vaut, valent, peine,
        détour, recommand*, conseill*, trouve*, plus, trucs, curiosités, points,
        touristique*, attraction*, mérite*, visite`,
    },
    heritage: {
      suggestion: 'Est-ce un monument classé ?',
      cues: [
        `classé, classée, inscrit, inscrite, protégé, protégée,
          monument* historique*, ${WORLD_HERITAGE}`,
      ],
      neutralWords: 'officiel*, titre, liste, partie, inventaire',
      evidence: `monument* historique*, patrimoine mondial, titre du patrimoine,
        site classé, site inscrit`,
      refinements: [{ cue: WORLD_HERITAGE, evidence: 'patrimoine mondial' }],
    },
    more: {
      suggestion: 'Dites-m’en plus',
      specificWords: 'appelle',
      cues: [
        `plus, davantage, c'est tout, précision*, continue*, poursui*, la suite, détail*, anecdote*, info*,
          intéressant*, particulier, spécial, d'autre, autre chose, développe*,
          approfondi*, ensuite, ^encore, et après, vas-y`,
        `c'est quoi, qu'est-ce que c'est, quel est ce, quel est cet,
          quelle est cette, où suis-je, où sommes-nous, parle-moi, parlez-moi,
          comment s'appelle`,
        'pourquoi & connu*, célèbre, important*',
      ],
      neutralWords:
        'apprendre, entendre, autres, amusant*, dessus, supplémentaire*, ajouter, faits, long',
      refinements: [
        {
          cue: 'pourquoi & connu*, célèbre, important*',
          evidence: `connu* pour, célèbre pour, réputé*, remarquable, emblème,
            symbole, le plus, la plus, des plus`,
        },
        {
          cue: 'est où$, se trouve où$',
          evidence: 'situé*, se situe, se trouve, dans le département',
        },
      ],
    },
  },

  visit: {
    weekdayAbbreviations: [
      '[Ll]un',
      '[Mm]ar',
      '[Mm]er',
      '[Jj]eu',
      '[Vv]en',
      '[Ss]am',
      '[Dd]im',
    ],
    everyDay: 'tous les jours',
    publicHolidays: 'jours fériés',
    allDay: 'jour et nuit',
    closed: 'fermé',
    formatDayRange: (first, last) => `${first} à ${last}`,
    formatTimeRange: (start, end) =>
      `de ${start} à ${end}`.replaceAll(':00', ' h').replaceAll(':', ' h '),
    formatGuideHours: (hours) =>
      `Le guide de voyage indique ces horaires : ${hours}.`,
    formatMapHours: (hours) => `La carte indique ces horaires : ${hours}.`,
    formatGuidePrice: (price) =>
      `Le guide de voyage indique ce tarif : ${price}.`,
    formatMapPrice: (price) =>
      `D’après la carte, le tarif d’entrée est de ${price}.`,
  },
};
