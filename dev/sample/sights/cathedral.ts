import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { PEOPLE } from '../subjects/people';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const CATHEDRAL: MappedSubject = {
  wikidataId: 'Q900000001',
  names: {
    en: 'Lindenfurt Cathedral',
    no: 'Lindenfurt domkirke',
    de: 'Lindenfurter Dom',
    fr: 'Cathédrale de Lindenfurt',
    es: 'Catedral de Lindenfurt',
  },
  site: SITES.cathedral,
  photo: PHOTOS.cathedral,
  tags: {
    building: 'cathedral',
    amenity: 'place_of_worship',
    religion: 'christian',
    tourism: 'attraction',
    start_date: '1905',
    height: '98',
    wheelchair: 'yes',
  },
  facts: {
    instanceOf: CLASSES.cathedral,
    inceptionYear: 1905,
    architect: PEOPLE.architect,
    style: TERMS.renaissanceRevival,
    material: TERMS.sandstone,
    heightM: 98,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `Lindenfurt Cathedral is the largest church in the Merle valley and the seat of the Bishop of Lindenfurt. Its copper dome, finished in 1905, rises 98 metres above the market square. Three earlier churches stood on the same spot, and their crypt still lies below the nave.

== History ==
The cathedral was built between 1894 and 1905, after a fire had destroyed its Gothic predecessor. It was designed by the architect Julius Rehberg, who won the commission at the age of 31. In 1944 a bomb brought down the lantern of the dome, and the repairs lasted until 1962.

== Architecture ==
The building is 84 metres long and seats 1,600 people. Its walls are made of grey sandstone and rest on 2,400 oak piles driven into the river gravel. A staircase of 270 steps leads to an open gallery around the dome. A word whispered against the inner wall of the dome can be heard clearly on the opposite side, 30 metres away.

== Name ==
The cathedral is dedicated to Saint Nicholas, the patron of boatmen. Townspeople call it the Green Giant because of the colour of its roofs.`,
    no: `Lindenfurt domkirke er den største kirken i Merledalen og sete for biskopen av Lindenfurt. Kobberkuppelen sto ferdig i 1905 og rager 98 meter over torget. Tre eldre kirker har stått på samme sted, og krypten deres ligger fortsatt under skipet.

== Historie ==
Domkirken ble bygget mellom 1894 og 1905, etter at en brann hadde ødelagt den gotiske forgjengeren. Den ble tegnet av arkitekten Julius Rehberg, som fikk oppdraget da han var 31 år gammel. I 1944 rev en bombe ned lanternen på kuppelen, og reparasjonene varte helt til 1962.

== Arkitektur ==
Bygningen er 84 meter lang og har 1600 sitteplasser. Murene er av grå sandstein og hviler på 2400 eikepæler som er slått ned i elvegrusen. En trapp med 270 trinn fører opp til et åpent galleri rundt kuppelen. Et ord som hviskes mot innerveggen i kuppelen, kan høres tydelig på motsatt side, 30 meter unna.

== Navn ==
Domkirken er viet til Sankt Nikolas, sjøfolkenes skytshelgen. På folkemunne kalles den Den grønne kjempen på grunn av fargen på takene.`,
    de: `Der Lindenfurter Dom ist die größte Kirche im Merletal und Sitz des Bischofs von Lindenfurt. Seine 1905 vollendete Kupferkuppel erhebt sich 98 Meter über den Marktplatz. An derselben Stelle standen drei ältere Kirchen, deren Krypta noch heute unter dem Langhaus liegt.

== Geschichte ==
Der Dom wurde von 1894 bis 1905 erbaut, nachdem ein Brand den gotischen Vorgängerbau zerstört hatte. Entworfen hat ihn der Architekt Julius Rehberg, der den Auftrag mit 31 Jahren erhielt. Im Jahr 1944 brachte eine Bombe die Laterne der Kuppel zum Einsturz, und die Reparaturen dauerten bis 1962.

== Architektur ==
Das Bauwerk ist 84 Meter lang und bietet 1600 Menschen Platz. Seine Mauern bestehen aus grauem Sandstein und ruhen auf 2400 Eichenpfählen im Flusskies. Eine Treppe mit 270 Stufen führt zu einem offenen Umgang an der Kuppel. Ein Wort, das man gegen die Innenwand der Kuppel flüstert, ist auf der 30 Meter entfernten Gegenseite deutlich zu hören.

== Name ==
Der Dom ist dem heiligen Nikolaus geweiht, dem Patron der Schiffer. Wegen der Farbe seiner Dächer heißt er im Volksmund der Grüne Riese.`,
    fr: `La cathédrale de Lindenfurt est la plus grande église de la vallée de la Merle et le siège de l’évêque de Lindenfurt. Son dôme de cuivre, achevé en 1905, s’élève à 98 mètres au-dessus de la place du marché. Trois églises l’ont précédée au même endroit, et leur crypte subsiste sous la nef.

== Histoire ==
La cathédrale a été construite entre 1894 et 1905, après l’incendie de l’édifice gothique. Elle est l’œuvre de l’architecte Julius Rehberg, qui obtint la commande à 31 ans. En 1944, une bombe fit tomber le lanternon du dôme, et les réparations durèrent jusqu’en 1962.

== Architecture ==
L’édifice mesure 84 mètres de long et peut accueillir 1 600 personnes. Ses murs de grès gris reposent sur 2 400 pieux de chêne enfoncés dans le gravier de la rivière. Un escalier de 270 marches mène à une galerie ouverte autour du dôme. Un mot chuchoté contre la paroi de la coupole s’entend distinctement du côté opposé, à 30 mètres de là.

== Nom ==
La cathédrale est dédiée à saint Nicolas, patron des bateliers. Les habitants la surnomment la Géante verte en raison de la couleur de ses toits.`,
    es: `La catedral de Lindenfurt es la mayor iglesia del valle del Merle y la sede del obispo de Lindenfurt. Su cúpula de cobre, terminada en 1905, se eleva 98 metros sobre la plaza del mercado. En el mismo lugar hubo tres iglesias anteriores, cuya cripta se conserva bajo la nave.

== Historia ==
La catedral fue construida entre 1894 y 1905, después de que un incendio destruyera el templo gótico. Fue diseñada por el arquitecto Julius Rehberg, que obtuvo el encargo a los 31 años. En 1944 una bomba derribó la linterna de la cúpula, y las reparaciones duraron hasta 1962.

== Arquitectura ==
El edificio mide 84 metros de largo y tiene capacidad para 1600 personas. Sus muros son de arenisca gris y descansan sobre 2400 pilotes de roble hincados en la grava del río. Una escalera de 270 peldaños conduce a una galería abierta alrededor de la cúpula. Una palabra susurrada contra la pared interior de la cúpula se oye con claridad en el lado opuesto, a 30 metros.

== Nombre ==
La catedral está dedicada a san Nicolás, patrón de los barqueros. Los vecinos la llaman la Giganta Verde por el color de sus tejados.`,
  },
};
