import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { PEOPLE } from '../subjects/people';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const LINDEN_PARK: MappedSubject = {
  wikidataId: 'Q900000010',
  names: {
    en: 'Linden Park',
    no: 'Lindeparken',
    de: 'Lindenpark',
    fr: 'Parc des Tilleuls',
    es: 'Parque de los Tilos',
  },
  site: SITES.lindenPark,
  tags: {
    leisure: 'park',
    start_date: '1823',
    opening_hours: '24/7',
    fee: 'no',
  },
  facts: {
    instanceOf: CLASSES.park,
    inceptionYear: 1823,
    openingYear: 1848,
    architect: PEOPLE.gardener,
    areaHectares: 6,
    country: TERMS.germany,
  },
  articles: {
    en: `Linden Park is a landscape garden on the edge of the old town of Lindenfurt. It covers six hectares and is named after its 300 linden trees, whose scent fills the surrounding streets in June.

== History ==
The park was laid out in 1823 by the garden designer Clara Wendt on a former parade ground. At first only the count’s family and their guests were allowed inside. During the revolution of 1848, citizens lifted the gates off their hinges, and the park has been open to everyone ever since. In the hungry winter of 1946 the lawns were dug up for potatoes, but not one tree was felled for firewood.

== Layout ==
Four gravel paths lead to an oval promenade around a pond, which is 90 metres long and edged with sandstone. The oldest tree, the Dancing Linden, was planted about 400 years ago and is much older than the park itself. Its lower branches carry a wooden floor on which twelve couples can dance. The park’s beehives yield around 200 kilograms of honey a year.`,
    no: `Lindeparken er en landskapshage i utkanten av gamlebyen i Lindenfurt. Den dekker seks hektar og har navn etter de 300 lindetrærne som fyller gatene rundt med duft i juni.

== Historie ==
Parken ble anlagt i 1823 av hagearkitekten Clara Wendt på en tidligere ekserserplass. Til å begynne med var det bare grevens familie og gjestene deres som slapp inn. Under revolusjonen i 1848 løftet borgerne portene av hengslene, og siden har parken vært åpen for alle. I nødsvinteren 1946 ble plenene spadd opp til potetåker, men ikke ett tre ble hugget til ved.

== Utforming ==
Fire grusganger fører til en oval promenade rundt en dam, som er 90 meter lang og kantet med sandstein. Det eldste treet, Danselinden, ble plantet for rundt 400 år siden og er mye eldre enn selve parken. De nederste greinene bærer et tregulv der tolv par kan danse samtidig. Bikubene i parken gir omtrent 200 kilo honning i året.`,
    de: `Der Lindenpark ist ein Landschaftsgarten am Rand der Altstadt von Lindenfurt. Er ist sechs Hektar groß und nach seinen 300 Linden benannt, deren Duft im Juni durch die umliegenden Straßen zieht.

== Geschichte ==
Der Park wurde 1823 von der Gartenarchitektin Clara Wendt auf einem früheren Exerzierplatz angelegt. Anfangs hatten nur die gräfliche Familie und ihre Gäste Zutritt. In der Revolution von 1848 hoben Bürger die Tore aus den Angeln, und seitdem steht der Park allen offen. Im Hungerwinter 1946 grub man die Wiesen für Kartoffeln um, doch kein einziger Baum wurde als Brennholz gefällt.

== Anlage ==
Vier Kieswege führen zu einer ovalen Promenade um einen Teich, der 90 Meter lang und mit Sandstein eingefasst ist. Der älteste Baum, die Tanzlinde, wurde vor etwa 400 Jahren gepflanzt und ist viel älter als der Park selbst. Ihre unteren Äste tragen einen Holzboden, auf dem zwölf Paare tanzen können. Die Bienenstöcke des Parks liefern jedes Jahr rund 200 Kilogramm Honig.`,
    fr: `Le parc des Tilleuls est un jardin paysager situé en bordure de la vieille ville de Lindenfurt. Il couvre six hectares et doit son nom à ses 300 tilleuls, qui embaument les rues voisines en juin.

== Histoire ==
Le parc a été créé en 1823 par la paysagiste Clara Wendt sur une ancienne place d’armes. Seuls la famille du comte et ses invités pouvaient d’abord y entrer. Pendant la révolution de 1848, les habitants sortirent les grilles de leurs gonds, et le parc est depuis ouvert à tous. Durant l’hiver de 1946, les pelouses furent retournées pour planter des pommes de terre, mais aucun arbre ne fut abattu.

== Aménagement ==
Quatre allées de gravier mènent à une promenade ovale autour d’un étang long de 90 mètres et bordé de grès. Le plus vieil arbre, le Tilleul à danser, fut planté il y a environ 400 ans. Ses branches basses portent un plancher sur lequel douze couples peuvent danser. Les ruches du parc donnent près de 200 kilos de miel par an.`,
    es: `El parque de los Tilos es un jardín paisajista situado al borde del casco antiguo de Lindenfurt. Ocupa seis hectáreas y debe su nombre a sus 300 tilos, que en junio perfuman las calles vecinas.

== Historia ==
El parque fue creado en 1823 por la paisajista Clara Wendt sobre una antigua plaza de armas. Al principio solo podían entrar la familia del conde y sus invitados. Durante la revolución de 1848, los vecinos sacaron las verjas de sus goznes, y desde entonces el parque está abierto a todos. En el duro invierno de 1946 se cavaron las praderas para sembrar patatas, pero no se taló ni un árbol.

== Trazado ==
Cuatro caminos de grava conducen a un paseo ovalado en torno a un estanque de 90 metros de largo, bordeado de arenisca. El árbol más viejo, el Tilo del Baile, se plantó hace unos 400 años. Sus ramas bajas sostienen una tarima en la que pueden bailar doce parejas. Las colmenas del parque dan unos 200 kilos de miel al año.`,
  },
};
