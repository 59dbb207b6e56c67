import { SITES } from '../plan/sites';
import { AMPHITHEATRE } from '../sights/amphitheatre';
import { BASILICA } from '../sights/basilica';
import { BATHS } from '../sights/baths';
import { BISHOPS_PALACE } from '../sights/bishopsPalace';
import { CATHEDRAL } from '../sights/cathedral';
import { RIVER_PALACE } from '../sights/riverPalace';
import { formatCoordinates } from './formatCoordinates';

/** As on the real site, a listing with a Wikidata id omits its coordinates. */
export const GERMAN_GUIDE = `'''Lindenfurt''' ist eine römisch und mittelalterlich geprägte Stadt an der Merle in [[Deutschland]].

== Hintergrund ==
Fast alle Sehenswürdigkeiten liegen höchstens zehn Gehminuten von der Römerbrücke entfernt. Am schönsten sind die Ufer am frühen Abend, wenn die tiefe Sonne die Domkuppel beleuchtet. Wegen des Kopfsteinpflasters empfehlen sich bequeme Schuhe.

== Sehenswürdigkeiten ==
* {{vCard | type=sight
| name=${CATHEDRAL.names.de} | wikidata=${CATHEDRAL.wikidataId}
| hours=täglich 9–18 Uhr | price=frei, Kuppel 5 €
| description=Der Umgang an der Kuppel bietet die beste Aussicht der Stadt und ist vor zehn Uhr am ruhigsten.
}}
* {{vCard | type=sight
| name=${RIVER_PALACE.names.de} | wikidata=${RIVER_PALACE.wikidataId}
| hours=Di–So 10–17 Uhr | price=9 €, Kinder frei
| description=Den schönsten Blick auf die Bögen hat man an einem windstillen Morgen von der Römerbrücke.
}}
* {{vCard | type=sight
| name=${BASILICA.names.de} | wikidata=${BASILICA.wikidataId}
| hours=täglich 10–18 Uhr | price=frei
| description=Ein Händeklatschen in der Mitte der Halle hallt sieben Sekunden lang nach.
}}
* {{vCard | type=sight
| name=${BATHS.names.de} | wikidata=${BATHS.wikidataId}
| hours=täglich 9–17 Uhr | price=4 €
| description=In den Gängen bleibt es auch im August so kühl, dass sich eine Jacke lohnt.
}}
* {{vCard | type=sight
| name=${AMPHITHEATRE.names.de} | wikidata=${AMPHITHEATRE.wikidataId}
| hours=täglich 9–18 Uhr | price=6 €
| description=Von der obersten Sitzreihe blickt man über die Dächer bis zum Fluss.
}}
* {{vCard | type=sight
| name=${BISHOPS_PALACE.names.de} | wikidata=${BISHOPS_PALACE.wikidataId}
| hours=Di–So 10–16 Uhr | price=7 €
| description=Die Geheimtreppe ist nur bei einer Führung zu sehen.
}}
* {{vCard | type=sight
| name=Fährtreppe | alt=Ferry Steps
| ${formatCoordinates(SITES.ferrySteps)}
| hours=immer zugänglich | price=frei
| description=Die Fährtreppe führt mit 22 ausgetretenen Steinstufen vom Südufer hinab zur [[Merle]]. Sechshundert Jahre lang legte hier eine Seilfähre ab, bis sie 1911 durch eine Brücke ersetzt wurde. Die Fahrgäste riefen den Fährmann mit einer Glocke, die noch immer an ihrem eisernen Pfosten hängt. Die tiefen Rillen in der untersten Stufe stammen von den Tauen der Boote. An Sommerabenden sitzt hier die halbe Stadt und sieht zu, wie die Sonne hinter dem Schloss untergeht.
}}

== Küche ==
* {{vCard | type=restaurant
| name=Zum Goldenen Anker | ${formatCoordinates(SITES.marketSquare)}
| hours=täglich 12–22 Uhr | price=Hauptgerichte 14–24 €
| description=Das alte Gasthaus serviert Flussfisch und Wein aus dem Tal.
}}

{{IstIn|Deutschland}}`;
