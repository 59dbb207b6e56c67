import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const AMPHITHEATRE: MappedSubject = {
  wikidataId: 'Q900000005',
  names: {
    en: 'Roman Amphitheatre',
    no: 'Det romerske amfiteateret',
    de: 'Römisches Amphitheater',
    fr: 'Amphithéâtre romain',
    es: 'Anfiteatro romano',
  },
  site: SITES.amphitheatre,
  photo: PHOTOS.amphitheatre,
  tags: {
    building: 'yes',
    historic: 'archaeological_site',
    tourism: 'attraction',
    fee: 'yes',
  },
  facts: {
    instanceOf: CLASSES.amphitheatre,
    inceptionYear: 90,
    style: TERMS.ancientRoman,
    material: TERMS.limestone,
    heightM: 21,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Roman Amphitheatre is an ancient arena on the south bank of the Merle in Lindenfurt. It once held 14,000 spectators, about twice the population of the Roman town.

== History ==
The amphitheatre was built around the year 90 by soldiers of the governor Gaius Valerius Crispus. Gladiator fights and animal hunts took place here for more than three centuries. In the Middle Ages the arena became a fortified village, with 120 houses and two chapels inside its walls. The last residents moved out in 1826, when the town began to clear the site. Since 1952 an opera festival has been held in the arena every July.

== Architecture ==
The oval is 104 metres long and 82 metres wide. Its outer wall is 21 metres high and has two storeys of sixty arches each. The building is made of limestone blocks, which were joined with iron clamps instead of mortar. A lift worked by ropes raised bears and scenery from a cellar under the sand.

== Name ==
Local people call the arena the Bear Pit, after the bones that were found in its cellar.`,
    no: `Det romerske amfiteateret er en antikk arena på sørbredden av Merle i Lindenfurt. Det hadde plass til 14 000 tilskuere, omtrent dobbelt så mange som det bodde i den romerske byen.

== Historie ==
Amfiteateret ble bygget rundt år 90 av soldatene til stattholderen Gaius Valerius Crispus. I mer enn tre hundre år ble det holdt gladiatorkamper og dyrejakter her. I middelalderen ble arenaen en befestet landsby med 120 hus og to kapeller innenfor murene. De siste beboerne flyttet ut i 1826, da byen begynte å rydde området. Siden 1952 har det vært operafestival på arenaen hver juli.

== Arkitektur ==
Ovalen er 104 meter lang og 82 meter bred. Yttermuren er 21 meter høy og har to etasjer med seksti buer hver. Byggverket er laget av kalksteinsblokker som ble føyd sammen med jernkramper i stedet for mørtel. En heis drevet med tau løftet bjørner og kulisser opp fra en kjeller under sanden.

== Navn ==
Lokalt kalles arenaen Bjørnegropa, etter knoklene som ble funnet i kjelleren.`,
    de: `Das Römische Amphitheater ist eine antike Arena am Südufer der Merle in Lindenfurt. Es fasste einst 14.000 Zuschauer, etwa doppelt so viele, wie die römische Stadt Einwohner hatte.

== Geschichte ==
Das Amphitheater wurde um das Jahr 90 von Soldaten des Statthalters Gaius Valerius Crispus erbaut. Mehr als drei Jahrhunderte lang fanden hier Gladiatorenkämpfe und Tierhetzen statt. Im Mittelalter wurde die Arena zu einem befestigten Dorf mit 120 Häusern und zwei Kapellen. Die letzten Bewohner zogen 1826 aus, als die Stadt mit der Freilegung begann. Seit 1952 finden in der Arena jeden Juli Opernfestspiele statt.

== Architektur ==
Das Oval ist 104 Meter lang und 82 Meter breit. Seine Außenmauer ist 21 Meter hoch und hat zwei Geschosse mit je sechzig Bögen. Das Bauwerk besteht aus Kalksteinquadern, die mit Eisenklammern statt mit Mörtel verbunden wurden. Ein Seilaufzug hob Bären und Kulissen aus einem Keller unter dem Sand.

== Name ==
Nach den Knochen, die man im Keller fand, nennen die Einheimischen die Arena Bärengrube.`,
    fr: `L’amphithéâtre romain est une arène antique située sur la rive sud de la Merle, à Lindenfurt. Il accueillait 14 000 spectateurs, soit environ deux fois la population de la ville romaine.

== Histoire ==
L’amphithéâtre a été construit vers l’an 90 par les soldats du gouverneur Gaius Valerius Crispus. Des combats de gladiateurs et des chasses s’y déroulèrent pendant plus de trois siècles. Au Moyen Âge, l’arène devint un village fortifié de 120 maisons et deux chapelles. Les derniers habitants partirent en 1826, lorsque la ville entreprit de dégager le monument. Depuis 1952, un festival d’opéra s’y tient chaque mois de juillet.

== Architecture ==
L’ovale mesure 104 mètres de long et 82 mètres de large. Sa façade, haute de 21 mètres, compte deux niveaux de soixante arcades. L’édifice est fait de blocs de calcaire assemblés sans mortier, à l’aide d’agrafes de fer. Un monte-charge à cordes hissait les ours et les décors depuis une cave cachée sous le sable.

== Nom ==
Les habitants surnomment l’arène la Fosse aux ours, à cause des ossements retrouvés dans sa cave.`,
    es: `El anfiteatro romano es un antiguo recinto de espectáculos situado en la orilla sur del Merle, en Lindenfurt. Tenía capacidad para 14 000 espectadores, casi el doble de la población de la ciudad romana.

== Historia ==
El anfiteatro fue construido hacia el año 90 por los soldados del gobernador Cayo Valerio Crispo. Durante más de tres siglos acogió luchas de gladiadores y cacerías de fieras. En la Edad Media se convirtió en una aldea fortificada, con 120 casas y dos capillas. Los últimos vecinos se marcharon en 1826, cuando la ciudad empezó a despejar el monumento. Desde 1952 se celebra en la arena un festival de ópera cada mes de julio.

== Arquitectura ==
El óvalo mide 104 metros de largo y 82 metros de ancho. Su fachada tiene 21 metros de altura y dos pisos de sesenta arcos. El edificio está hecho de bloques de caliza, unidos con grapas de hierro en lugar de mortero. Un montacargas de cuerdas subía osos y decorados desde un sótano oculto bajo la arena.

== Nombre ==
Los vecinos lo llaman el Foso de los Osos por los huesos hallados en su sótano.`,
  },
};
