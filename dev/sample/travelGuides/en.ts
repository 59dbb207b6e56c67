import { SITES } from '../plan/sites';
import { AMPHITHEATRE } from '../sights/amphitheatre';
import { BASILICA } from '../sights/basilica';
import { BATHS } from '../sights/baths';
import { BISHOPS_PALACE } from '../sights/bishopsPalace';
import { CATHEDRAL } from '../sights/cathedral';
import { RIVER_PALACE } from '../sights/riverPalace';
import { formatCoordinates } from './formatCoordinates';

export const ENGLISH_GUIDE = `'''Lindenfurt''' is a Roman and medieval town on the river Merle in [[Germany]].

== Understand ==
Nearly all the sights lie within ten minutes’ walk of the central bridge. The quays are at their best in the early evening, when the low sun lights up the cathedral dome. The lanes are cobbled, so comfortable shoes are a good idea.

== See ==
* {{see
| name=${CATHEDRAL.names.en} | wikidata=${CATHEDRAL.wikidataId}
| ${formatCoordinates(SITES.cathedral)}
| hours=Daily 09:00–18:00 | price=Free, dome €5
| content=The gallery around the dome has the best view in town, and it is quietest before ten in the morning.
}}
* {{see
| name=${RIVER_PALACE.names.en} | wikidata=${RIVER_PALACE.wikidataId}
| ${formatCoordinates(SITES.riverPalace)}
| hours=Tu–Su 10:00–17:00 | price=€9, children free
| content=The finest view of the arches is from the central bridge, especially on a calm morning.
}}
* {{see
| name=${BASILICA.names.en} | wikidata=${BASILICA.wikidataId}
| ${formatCoordinates(SITES.basilica)}
| hours=Daily 10:00–18:00 | price=Free
| content=A clap of the hands in the middle of the hall echoes for seven seconds.
}}
* {{see
| name=${BATHS.names.en} | wikidata=${BATHS.wikidataId}
| ${formatCoordinates(SITES.baths)}
| hours=Daily 09:00–17:00 | price=€4
| content=The tunnels stay cool even in August, so a jacket is useful.
}}
* {{see
| name=${AMPHITHEATRE.names.en} | wikidata=${AMPHITHEATRE.wikidataId}
| ${formatCoordinates(SITES.amphitheatre)}
| hours=Daily 09:00–18:00 | price=€6
| content=The top row of seats looks out over the roofs to the river.
}}
* {{see
| name=${BISHOPS_PALACE.names.en} | wikidata=${BISHOPS_PALACE.wikidataId}
| ${formatCoordinates(SITES.bishopsPalace)}
| hours=Tu–Su 10:00–16:00 | price=€7
| content=The secret staircase can only be seen on a guided tour.
}}
* {{see
| name=Ferry Steps | alt=Fährtreppe
| ${formatCoordinates(SITES.ferrySteps)}
| hours=Always open | price=Free
| content=The Ferry Steps are a flight of 22 worn stone stairs that lead from the south quay down to the [[Merle]]. A rope ferry left from here for six hundred years, until a bridge replaced it in 1911. Passengers called the ferryman with a bell, which still hangs from its iron post. The deep grooves in the lowest step were cut by mooring ropes. On summer evenings, half the town sits here to watch the sun set behind the palace.
}}

== Eat ==
* {{eat
| name=Zum Goldenen Anker | ${formatCoordinates(SITES.marketSquare)}
| hours=Daily 12:00–22:00 | price=Mains €14–24
| content=This old inn serves river fish and local wine.
}}

{{IsPartOf|Germany}}`;
