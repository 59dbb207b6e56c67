import {
  createPrefixPattern,
  createWordPattern,
  parseWordList,
} from '../../text/wordPatterns';
import type { Lexicon } from '../lexicon';

export const frenchLexicon: Lexicon = {
  abbreviations: parseWordList(`st, ste, mm, mme, mgr, dr, pr, av, apr, ap, env,
    cf, ex, p, bd, vol, éd`),
  hasDottedOrdinals: false,
  functionWords: parseWordList(`le, la, les, l, un, une, des, du, de, d, il,
    elle, ils, elles, on, ce, c, cet, cette, ces, son, sa, ses, en, à, au, aux,
    dans, sur, sous, par, pour, avec, après, depuis, lors, pendant, et, mais,
    est, sont, fut, qui, que, ne, pas, je, nous, vous`),
  finiteVerb: createWordPattern(`est, sont, était, étaient, fut, furent, sera,
    serait, a, ont, avait, avaient, eut, aurait, peut, peuvent, doit, fait, fit,
    font, trouve, trouvent, situe, dresse, élève, étend, abrite, accueille,
    devient, devint, reste, constitue, comprend, compte, présente, possède,
    porte, forme, relie, occupe, conserve, offre, date, mène, mènent, prend`),
  inflectedVerb: createWordPattern(
    '*ait, *ent, *it, *e le, *e la, *e les, *e un*, *a le, *a la, *a un*',
  ),
  optionalClausePrefix: createPrefixPattern(`mais, où, dont, qui, ce qui, tandis
    qu*, alors qu*, bien qu*, notamment, ainsi qu*, puis, avant de, afin, car`),
  subordinatorPrefix: createPrefixPattern(
    "lorsqu*, quand, si, s'il, bien qu*, alors qu*, comme, puisqu*, après qu*",
  ),

  appendixHeading: createPrefixPattern(`notes, références, sources,
    bibliographie, liens externes, lien externe, voir aussi, articles connexes,
    annexes, galerie, pour approfondir`),
  offTopicHeading: createWordPattern(`transport*, desserte, voies rencontrées,
    horaires, informations pratiques, fréquentation, culture populaire, cinéma,
    film*, médias, démographie, population, politique, administration,
    direction, directeurs, climat, enseignement, sport*, jumelage*,
    personnalités, infrastructure*, contexte, aller, circuler, acheter, manger,
    sortir, se loger, communiquer, sécurité, aux environs`),
  preferredHeading: createWordPattern(`histoire, historique, origine*,
    construction, nom, odonymie, toponymie, étymologie, architecture,
    description, extérieur, façade*, légende*, anecdote*, culture, patrimoine,
    monuments, comprendre, voir`),
  offTopicPhrase: createWordPattern(`cet article, cette page, voir aussi,
    ci-dessous, ci-dessus, ci-contre, comme suit, ne pas confondre, peut
    désigner, horaires, ouvert* tous les jours, du lundi au, du mardi au, le
    lundi, le mardi, # h à, tarif*, billets, adresse postale, situé* au #, situé*
    au no, situé* aux #, sis* au, code postal, site web, site internet,
    desservi*, ligne* de bus, ligne* de métro, station* de métro, coordonnées`),

  connectivePrefix: createPrefixPattern(`mais, et, ou, or, car, puis, ainsi,
    enfin, finalement, de plus, de même, par exemple, d'autres, les deux, tous
    deux, chacun*, certain*, quant, il, elle, ils, elles, c'est, c'était, ce
    sont, ce fut, on y, s'y, y`),
  backReference: createWordPattern(`cet, cette, ces, cela, ceci, ce dernier, ce
    projet, ce moment, ce temps, ce nom, ce fait, ce titre, ce type, celui-ci,
    celle-ci, ceux-ci, celles-ci, cependant, toutefois, néanmoins, pourtant,
    donc, en effet, en revanche, en outre, par ailleurs, d'ailleurs, ensuite,
    alors, dès lors, à nouveau, de nouveau, un autre, une autre, les autres, la
    même, le même, suivant*, précédent*, plus tard, à l'époque, le projet, du
    projet, le concours, la décision, l'incendie, la famille, la société`),
  pronoun:
    createWordPattern(`il, elle, ils, elles, lui, eux, son, sa, ses, leur,
    leurs, ce, aussi, également`),
  determiners: parseWordList('le, la, les, l, un, une, du, des, au, aux'),
  placeNouns: parseWordList(`église, cathédrale, basilique, chapelle, abbaye,
    couvent, monastère, temple, mosquée, synagogue, château, palais, hôtel,
    fort, forteresse, tour, porte, arc, colonne, pont, musée, fondation,
    théâtre, amphithéâtre, opéra, bibliothèque, maison, gare, marché, place,
    square, rue, avenue, parc, jardin, cimetière, fontaine, statue, sculpture,
    mémorial, île, canal, ville, village, commune, quartier`),
  listDefiniteForms: (noun) =>
    ['le ', 'la ', "l'", 'du ', 'au ', 'ce ', 'cet ', 'cette ']
      .map((determiner) => determiner + noun)
      .join(', '),
  selfReferences: `l'édifice, cet édifice, le bâtiment, du bâtiment, ce
    bâtiment, le monument, du monument, ce monument, le site, ce lieu, la
    façade, les façades, l'intérieur, le portail, la nef, le clocher, la
    coupole, les collections, les visiteurs, vous`,

  storyPhrase: createWordPattern(`construit*, reconstruit*, construction, bâti,
    bâtie, édifié*, érigé*, élevé*, fondé*, créé*, conçu*, aménagé*, achevé*,
    inauguré*, consacré*, détruit*, incendi*, bombard*, à l'origine, guerre,
    révolution`),
  sightPhrase: createWordPattern(`façade*, dôme*, coupole*, flèche*, clocher*,
    tours, portail*, fenêtre*, vitra*, colonne*, arcade*, arches, statue*,
    sculpt*, *relief*, mosaïque*, fresque*, plafond*, toit*, escalier*, horloge,
    cloche*, marbre, bronze, brique*, doré*, décor*, orné*, visible*, voir, vue`),
  surprisePhrase: createWordPattern(`plus ancien*, plus vie*, plus grand*, plus
    haut*, plus long*, plus petit*, le seul, la seule, le premier, la première,
    unique, insolite, rare*, célèbre*, légende*, surnom*, son nom, secret*,
    caché*, au monde, du monde, patrimoine mondial`),
  administrativePhrase: createWordPattern(`administrati*, recensement, pour
    cent, budget, euros, géré*, établissement public, filiale, contrat, décret,
    arrêté, salariés, chef-lieu, secteur, voie publique`),
};
