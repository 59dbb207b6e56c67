import { SITES } from '../plan/sites';
import { AMPHITHEATRE } from '../sights/amphitheatre';
import { BASILICA } from '../sights/basilica';
import { BATHS } from '../sights/baths';
import { BISHOPS_PALACE } from '../sights/bishopsPalace';
import { CATHEDRAL } from '../sights/cathedral';
import { RIVER_PALACE } from '../sights/riverPalace';
import { formatCoordinates } from './formatCoordinates';

export const FRENCH_GUIDE = `'''Lindenfurt''' est une ville romaine et médiévale des bords de la Merle, en [[Allemagne]].

== Comprendre ==
Presque tous les monuments se trouvent à dix minutes à pied du pont central. Les quais sont particulièrement beaux en début de soirée, quand le soleil éclaire le dôme de la cathédrale. Les ruelles étant pavées, mieux vaut porter de bonnes chaussures.

== Voir ==
* {{Voir
| nom=${CATHEDRAL.names.fr} | wikidata=${CATHEDRAL.wikidataId}
| ${formatCoordinates(SITES.cathedral, 'latitude', 'longitude')}
| horaire=tous les jours de 9 h à 18 h | prix=gratuit, dôme 5 €
| description=La galerie du dôme offre la plus belle vue de la ville, surtout avant dix heures.
}}
* {{Voir
| nom=${RIVER_PALACE.names.fr} | wikidata=${RIVER_PALACE.wikidataId}
| ${formatCoordinates(SITES.riverPalace, 'latitude', 'longitude')}
| horaire=du mardi au dimanche de 10 h à 17 h | prix=9 €, gratuit pour les enfants
| description=La plus belle vue sur les arches s’offre depuis le pont central, par un matin calme.
}}
* {{Voir
| nom=${BASILICA.names.fr} | wikidata=${BASILICA.wikidataId}
| ${formatCoordinates(SITES.basilica, 'latitude', 'longitude')}
| horaire=tous les jours de 10 h à 18 h | prix=gratuit
| description=Un claquement de mains au milieu de la salle résonne pendant sept secondes.
}}
* {{Voir
| nom=${BATHS.names.fr} | wikidata=${BATHS.wikidataId}
| ${formatCoordinates(SITES.baths, 'latitude', 'longitude')}
| horaire=tous les jours de 9 h à 17 h | prix=4 €
| description=Les galeries restent fraîches même en août, et une veste y est utile.
}}
* {{Voir
| nom=${AMPHITHEATRE.names.fr} | wikidata=${AMPHITHEATRE.wikidataId}
| ${formatCoordinates(SITES.amphitheatre, 'latitude', 'longitude')}
| horaire=tous les jours de 9 h à 18 h | prix=6 €
| description=Depuis le dernier gradin, la vue porte par-dessus les toits jusqu’à la rivière.
}}
* {{Voir
| nom=${BISHOPS_PALACE.names.fr} | wikidata=${BISHOPS_PALACE.wikidataId}
| ${formatCoordinates(SITES.bishopsPalace, 'latitude', 'longitude')}
| horaire=du mardi au dimanche de 10 h à 16 h | prix=7 €
| description=L’escalier secret ne se découvre qu’en visite guidée.
}}
* {{Voir
| nom=Escalier du Bac | alt=Fährtreppe
| ${formatCoordinates(SITES.ferrySteps, 'latitude', 'longitude')}
| horaire=accès permanent | prix=gratuit
| description=L’escalier du Bac descend du quai sud vers la [[Merle]] par 22 marches de pierre usées. Un bac à câble partit d’ici pendant six cents ans, jusqu’à son remplacement par un pont en 1911. Les voyageurs appelaient le passeur avec une cloche, toujours suspendue à son poteau de fer. Les profondes rainures de la dernière marche ont été creusées par les amarres. Les soirs d’été, la moitié de la ville vient y regarder le soleil se coucher derrière le château.
}}

== Manger ==
* {{Manger
| nom=Zum Goldenen Anker | ${formatCoordinates(SITES.marketSquare, 'latitude', 'longitude')}
| horaire=tous les jours de 12 h à 22 h | prix=plats de 14 à 24 €
| description=Cette vieille auberge sert du poisson de rivière et du vin du pays.
}}

{{Dans|Allemagne}}`;
