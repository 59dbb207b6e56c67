import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const RIVER_PALACE: MappedSubject = {
  wikidataId: 'Q900000002',
  names: {
    en: 'River Palace',
    no: 'Elveslottet',
    de: 'Flussschloss',
    fr: 'Château de la Rivière',
    es: 'Palacio del Río',
  },
  site: SITES.riverPalace,
  photo: PHOTOS.riverPalace,
  tags: {
    building: 'palace',
    historic: 'castle',
    castle_type: 'palace',
    tourism: 'attraction',
    start_date: '1559',
  },
  facts: {
    instanceOf: CLASSES.palace,
    inceptionYear: 1559,
    style: TERMS.renaissance,
    material: TERMS.limestone,
    heightM: 32,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The River Palace is a Renaissance residence that stands in the middle of the Merle at Lindenfurt. Its long gallery crosses the water on five stone arches, which gave the palace its name. Today it houses the town’s collection of tapestries.

== History ==
The palace was built between 1547 and 1559 for Countess Mathilde of Lindenfurt. Her architect, Matteo Solari, set it on the foundations of an old water mill. During the great flood of 1784, more than 200 townspeople sheltered in the gallery for six days. The last count sold the building to the town in 1921, and it opened as a museum three years later.

== Architecture ==
The palace is made of white limestone and roofed with slate. The gallery is 52 metres long and has eighteen windows, while the corner turrets reach a height of 32 metres. The kitchens are hidden inside the two largest piers, where boats delivered supplies straight to the larder. The cooks could catch fish for dinner through a trapdoor in the floor.`,
    no: `Elveslottet er et renessanseslott som står midt i elva Merle i Lindenfurt. Det lange galleriet krysser vannet på fem steinbuer, og det er dette som har gitt slottet navn. I dag rommer det byens store samling av gamle billedtepper.

== Historie ==
Slottet ble bygget mellom 1547 og 1559 for grevinne Mathilde av Lindenfurt. Arkitekten Matteo Solari reiste det på grunnmuren til en gammel vannmølle. Under storflommen i 1784 søkte mer enn 200 innbyggere ly i galleriet i seks dager. Den siste greven solgte bygningen til byen i 1921, og tre år senere åpnet den som museum.

== Arkitektur ==
Slottet er oppført i hvit kalkstein og har tak av skifer. Galleriet er 52 meter langt og har atten vinduer, mens hjørnetårnene er 32 meter høye. Kjøkkenet ligger skjult inne i de to største pilarene, der båtene leverte varer rett til spiskammeret. Gjennom en luke i gulvet kunne kokkene fiske middagen rett opp av elva.`,
    de: `Das Flussschloss ist eine Residenz der Renaissance, die in Lindenfurt mitten in der Merle steht. Seine lange Galerie überspannt das Wasser auf fünf steinernen Bögen, denen das Schloss seinen Namen verdankt. Heute beherbergt es die städtische Sammlung von Wandteppichen.

== Geschichte ==
Das Schloss wurde von 1547 bis 1559 für Gräfin Mathilde von Lindenfurt erbaut. Ihr Architekt Matteo Solari setzte es auf die Fundamente einer alten Wassermühle. Beim großen Hochwasser von 1784 fanden mehr als 200 Einwohner sechs Tage lang Zuflucht in der Galerie. Der letzte Graf verkaufte das Gebäude 1921 an die Stadt, die es drei Jahre später als Museum eröffnete.

== Architektur ==
Das Schloss besteht aus weißem Kalkstein und ist mit Schiefer gedeckt. Die Galerie ist 52 Meter lang und hat achtzehn Fenster, die Ecktürme sind 32 Meter hoch. Die Küchen verbergen sich in den beiden größten Pfeilern, wo Boote die Vorräte direkt in die Speisekammer lieferten. Durch eine Falltür im Boden konnten die Köche den Fisch für das Abendessen angeln.`,
    fr: `Le château de la Rivière est une résidence de la Renaissance qui se dresse au milieu de la Merle, à Lindenfurt. Sa longue galerie franchit l’eau sur cinq arches de pierre, ce qui lui a valu son nom. Il abrite aujourd’hui la collection de tapisseries de la ville.

== Histoire ==
Le château a été construit entre 1547 et 1559 pour la comtesse Mathilde de Lindenfurt. Son architecte, Matteo Solari, l’éleva sur les fondations d’un ancien moulin. Pendant la grande crue de 1784, plus de 200 habitants se réfugièrent six jours dans la galerie. Le dernier comte vendit l’édifice en 1921 à la ville, qui en fit un musée trois ans plus tard.

== Architecture ==
Le château est bâti en calcaire blanc et couvert d’ardoise. La galerie mesure 52 mètres de long et compte dix-huit fenêtres, tandis que les tourelles atteignent 32 mètres de hauteur. Les cuisines se cachent dans les deux plus grosses piles, où les bateaux livraient directement les provisions. Une trappe dans le sol permettait aux cuisiniers de pêcher le poisson du dîner.`,
    es: `El Palacio del Río es una residencia renacentista que se alza en medio del Merle, en Lindenfurt. Su larga galería cruza el agua sobre cinco arcos de piedra, a los que el palacio debe su nombre. Hoy alberga la colección de tapices de la ciudad.

== Historia ==
El palacio fue construido entre 1547 y 1559 para la condesa Matilde de Lindenfurt. Su arquitecto, Matteo Solari, lo levantó sobre los cimientos de un antiguo molino. Durante la gran riada de 1784, más de 200 vecinos se refugiaron seis días en la galería. El último conde vendió el edificio a la ciudad en 1921, y tres años después abrió como museo.

== Arquitectura ==
El palacio es de piedra caliza blanca y tiene tejados de pizarra. La galería mide 52 metros de largo y cuenta con dieciocho ventanas, mientras que las torrecillas alcanzan 32 metros de altura. Las cocinas se ocultan en los dos pilares mayores, donde las barcas descargaban directamente en la despensa. Los cocineros podían pescar la cena por una trampilla abierta en el suelo.`,
  },
};
