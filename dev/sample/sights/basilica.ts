import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const BASILICA: MappedSubject = {
  wikidataId: 'Q900000003',
  names: {
    en: 'Roman Basilica',
    no: 'Den romerske basilikaen',
    de: 'Römische Basilika',
    fr: 'Basilique romaine',
    es: 'Basílica romana',
  },
  site: SITES.basilica,
  photo: PHOTOS.basilica,
  tags: {
    building: 'basilica',
    historic: 'building',
    tourism: 'attraction',
    start_date: '~0310',
  },
  facts: {
    instanceOf: CLASSES.basilica,
    inceptionYear: 310,
    style: TERMS.ancientRoman,
    material: TERMS.brick,
    heightM: 33,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Roman Basilica is an ancient audience hall in Lindenfurt and the town’s oldest building still in use. The basilica was built around 310 as a throne hall for Emperor Constantine. Its brick walls were once heated from within, by five furnaces under the floor.

== History ==
After the Romans left, a Frankish count turned the roofless shell into a fortress. The architect Carl Dornbach restored its original form in 1856, and it has served as a church and concert hall ever since. A fire destroyed the roof in 1944, but the ancient walls survived almost unharmed.

== Architecture ==
The hall is 67 metres long and 33 metres high, and not a single column supports its ceiling. The walls are made of flat red bricks and are nearly three metres thick. The windows of the apse become smaller towards the middle, a trick that made the emperor look larger than he was. One brick beside the entrance bears the paw print of a Roman dog.

== Name ==
The name comes from a Greek word meaning royal hall.`,
    no: `Den romerske basilikaen er en antikk audienssal i Lindenfurt og den eldste bygningen i byen som fortsatt er i bruk. Basilikaen ble bygget rundt år 310 som tronsal for keiser Konstantin. Teglmurene ble en gang varmet opp innenfra av fem ovner under gulvet.

== Historie ==
Etter at romerne dro, gjorde en frankisk greve den takløse ruinen om til en borg. Arkitekten Carl Dornbach ga den tilbake sin opprinnelige form i 1856, og siden har den vært kirke og konsertsal. En brann ødela taket i 1944, men de antikke murene sto nesten uskadd igjen.

== Arkitektur ==
Salen er 67 meter lang og 33 meter høy, og ikke en eneste søyle bærer taket. Murene er av flat, rød teglstein og er nesten tre meter tykke. Vinduene i apsis blir mindre inn mot midten, et knep som fikk keiseren til å virke større enn han var. En murstein ved inngangen har poteavtrykk etter en romersk hund.

== Navn ==
Navnet kommer av et gresk ord som betyr kongehall.`,
    de: `Die Römische Basilika ist eine antike Audienzhalle in Lindenfurt und das älteste noch genutzte Gebäude der Stadt. Die Basilika wurde um 310 als Thronsaal für Kaiser Konstantin erbaut. Ihre Ziegelwände wurden einst von innen beheizt, durch fünf Öfen unter dem Fußboden.

== Geschichte ==
Nach dem Abzug der Römer baute ein fränkischer Graf die dachlose Ruine zur Burg um. Der Architekt Carl Dornbach stellte 1856 die ursprüngliche Form wieder her, und seitdem dient die Halle als Kirche und Konzertsaal. Ein Brand zerstörte 1944 das Dach, doch die antiken Mauern blieben fast unversehrt.

== Architektur ==
Die Halle ist 67 Meter lang und 33 Meter hoch, und keine einzige Säule stützt ihre Decke. Die Mauern bestehen aus flachen roten Ziegeln und sind fast drei Meter dick. Die Fenster der Apsis werden zur Mitte hin kleiner, wodurch der Kaiser größer wirkte, als er war. Ein Ziegel neben dem Eingang trägt den Pfotenabdruck eines römischen Hundes.

== Name ==
Der Name geht auf ein griechisches Wort für Königshalle zurück.`,
    fr: `La basilique romaine est une salle d’audience antique de Lindenfurt et le plus ancien édifice de la ville encore utilisé. La basilique a été construite vers 310 pour servir de salle du trône à l’empereur Constantin. Ses murs de brique étaient autrefois chauffés de l’intérieur par cinq fours placés sous le sol.

== Histoire ==
Après le départ des Romains, un comte franc transforma la ruine en forteresse. L’architecte Carl Dornbach lui rendit sa forme d’origine en 1856, et elle sert depuis d’église et de salle de concert. Un incendie détruisit la toiture en 1944, mais les murs antiques restèrent presque intacts.

== Architecture ==
La salle mesure 67 mètres de long et 33 mètres de haut, sans qu’aucune colonne soutienne son plafond. Les murs sont faits de briques rouges et ont près de trois mètres d’épaisseur. Les fenêtres de l’abside rapetissent vers le centre, une astuce qui faisait paraître l’empereur plus grand. Près de l’entrée, une brique porte l’empreinte de la patte d’un chien romain.

== Nom ==
Son nom vient d’un mot grec qui signifie salle royale.`,
    es: `La basílica romana es una antigua sala de audiencias de Lindenfurt y el edificio más antiguo de la ciudad que sigue en uso. La basílica fue construida hacia el año 310 como salón del trono del emperador Constantino. Sus muros de ladrillo se calentaban desde dentro gracias a cinco hornos situados bajo el suelo.

== Historia ==
Tras la marcha de los romanos, un conde franco convirtió la ruina en fortaleza. El arquitecto Carl Dornbach le devolvió su forma original en 1856, y desde entonces sirve de iglesia y sala de conciertos. Un incendio destruyó el tejado en 1944, pero los muros antiguos quedaron casi intactos.

== Arquitectura ==
La sala mide 67 metros de largo y 33 metros de alto, y ninguna columna sostiene su techo. Los muros son de ladrillo rojo y tienen casi tres metros de grosor. Las ventanas del ábside se reducen hacia el centro, un truco que hacía parecer más grande al emperador. Un ladrillo junto a la entrada conserva la huella de un perro romano.

== Nombre ==
El nombre procede de una palabra griega que significa sala real.`,
  },
};
