import type { Gender } from '../../../places/placeTypes';
import { createPrefixPattern } from '../../text/wordPatterns';

/**
 * Includes adjectives that precede the noun and show its gender. French elides
 * the article of `opéra`, and the other languages treat it as feminine.
 */
export const frenchNameNouns: [Gender, RegExp][] = [
  [
    'feminine',
    createPrefixPattern(`église, eglise, chapelle, sainte-chapelle, cathédrale,
    basilique, abbaye, synagogue, mosquée, crypte, tour, porte, enceinte,
    colonne, fontaine, statue, stèle, plaque, pyramide, horloge, maison,
    galerie, fondation, bibliothèque, école, mairie, bourse, gare, halle,
    passerelle, île, rue, ruelle, avenue, allée, impasse, place, cour, route,
    promenade, cité, rotonde, montée, nouvelle, esplanade, rampe, guerre,
    bataille, révolution, libération, résistance, inondation, crue, ancienne,
    petite, vieille, première, seconde, opéra, université, salle, piscine,
    collégiale, citadelle, caserne, grotte, manufacture, *thèque, ambassade,
    préfecture, conciergerie, orangerie, tombe, terrasse, voie,
    chaussée, traverse, venelle`),
  ],
  [
    'masculine',
    createPrefixPattern(`musée, palais, château, hôtel, pavillon, couvent,
    cloître, oratoire, théâtre, collège, lycée, institut, pont, aqueduc,
    arc, obélisque, mémorial, monument, buste, tombeau, moulin, jardin, parc,
    square, cimetière, marché, centre, boulevard, quai, passage, chemin, cours,
    parvis, port, escalier, muséum, espace, casino, donjon, nouveau, quartier,
    traité, ancien, petit, vieux, hôpital, temple, atelier, presbytère,
    laboratoire, immeuble, manoir, prieuré, lavoir, phare, panthéon,
    observatoire, beffroi, monastère, viaduc, stade, tribunal, ministère, rempart, mur, bastion, chêne, orme,
    tilleul, platane, cèdre, marronnier, rond-point, carrefour,
    faubourg, sentier`),
  ],
];
