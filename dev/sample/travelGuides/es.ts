import { SITES } from '../plan/sites';
import { AMPHITHEATRE } from '../sights/amphitheatre';
import { BASILICA } from '../sights/basilica';
import { BATHS } from '../sights/baths';
import { BISHOPS_PALACE } from '../sights/bishopsPalace';
import { CATHEDRAL } from '../sights/cathedral';
import { RIVER_PALACE } from '../sights/riverPalace';
import { formatCoordinates } from './formatCoordinates';

export const SPANISH_GUIDE = `'''Lindenfurt''' es una ciudad romana y medieval a orillas del Merle, en [[Alemania]].

== Comprender ==
Casi todos los monumentos están a diez minutos a pie del puente central. Los muelles lucen más al atardecer, cuando el sol bajo ilumina la cúpula de la catedral. Las calles están empedradas, así que conviene llevar calzado cómodo.

== Ver ==
* {{ver
| nombre=${CATHEDRAL.names.es} | wikidata=${CATHEDRAL.wikidataId}
| ${formatCoordinates(SITES.cathedral)}
| horario=todos los días de 9:00 a 18:00 | precio=gratis, cúpula 5 €
| descripción=La galería de la cúpula ofrece la mejor vista de la ciudad, sobre todo antes de las diez.
}}
* {{ver
| nombre=${RIVER_PALACE.names.es} | wikidata=${RIVER_PALACE.wikidataId}
| ${formatCoordinates(SITES.riverPalace)}
| horario=de martes a domingo de 10:00 a 17:00 | precio=9 €, niños gratis
| descripción=La mejor vista de los arcos se obtiene desde el puente central en una mañana tranquila.
}}
* {{ver
| nombre=${BASILICA.names.es} | wikidata=${BASILICA.wikidataId}
| ${formatCoordinates(SITES.basilica)}
| horario=todos los días de 10:00 a 18:00 | precio=gratis
| descripción=Una palmada en el centro de la sala resuena durante siete segundos.
}}
* {{ver
| nombre=${BATHS.names.es} | wikidata=${BATHS.wikidataId}
| ${formatCoordinates(SITES.baths)}
| horario=todos los días de 9:00 a 17:00 | precio=4 €
| descripción=Los túneles son frescos incluso en agosto, por lo que conviene llevar chaqueta.
}}
* {{ver
| nombre=${AMPHITHEATRE.names.es} | wikidata=${AMPHITHEATRE.wikidataId}
| ${formatCoordinates(SITES.amphitheatre)}
| horario=todos los días de 9:00 a 18:00 | precio=6 €
| descripción=Desde la última grada se ve el río por encima de los tejados.
}}
* {{ver
| nombre=${BISHOPS_PALACE.names.es} | wikidata=${BISHOPS_PALACE.wikidataId}
| ${formatCoordinates(SITES.bishopsPalace)}
| horario=de martes a domingo de 10:00 a 16:00 | precio=7 €
| descripción=La escalera secreta solo se enseña en las visitas guiadas.
}}
* {{ver
| nombre=Escalinata de la Barca | alt=Fährtreppe
| ${formatCoordinates(SITES.ferrySteps)}
| horario=siempre abierta | precio=gratis
| descripción=La escalinata de la Barca baja del muelle sur al [[Merle]] por 22 peldaños de piedra desgastada. De aquí salió una barca de maroma durante seiscientos años, hasta que un puente la sustituyó en 1911. Los viajeros llamaban al barquero con una campana, que aún cuelga de su poste de hierro. Los profundos surcos del último peldaño son obra de las amarras. En las tardes de verano, media ciudad se sienta aquí a ver cómo se pone el sol tras el palacio.
}}

== Comer ==
* {{comer
| nombre=Zum Goldenen Anker | ${formatCoordinates(SITES.marketSquare)}
| horario=todos los días de 12:00 a 22:00 | precio=platos de 14 a 24 €
| descripción=Esta vieja posada sirve pescado de río y vino de la zona.
}}`;
