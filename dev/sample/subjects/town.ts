import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from './vocabulary';

export const TOWN: MappedSubject = {
  wikidataId: 'Q900000021',
  names: {
    en: 'Lindenfurt',
    no: 'Lindenfurt',
    de: 'Lindenfurt',
    fr: 'Lindenfurt',
    es: 'Lindenfurt',
  },
  site: { center: [-30, 150] },
  coordinateType: 'city',
  tags: { place: 'town', population: '41000' },
  facts: {
    instanceOf: CLASSES.city,
    country: TERMS.germany,
    population: 41_000,
  },
  articles: {
    en: `Lindenfurt is a town on the river Merle in western Germany, with about 41,000 inhabitants. It was founded by the Romans and is known for its ancient monuments, its green cathedral dome and its white wine. The name means ford by the linden trees and was first recorded in 893.

== History ==
Roman soldiers built a camp beside the ford around the year 15. The settlement grew rich on the trade in wine and cloth, and for a few years in the fourth century it was home to an imperial court. After the Romans withdrew, the population fell below one thousand, and cattle grazed among the ruins. Lindenfurt received its town charter in 1248 and began to build its walls in the same year.
For five centuries the counts and the bishops competed for control of the town. Each kept a separate mint, a separate court and even a separate clock, and the two clocks differed by a quarter of an hour. The flood of 1784 destroyed 140 houses and every bridge. The railway arrived in 1871, and new districts soon spread beyond the old walls.

== Geography ==
The town lies in a wide bend of the Merle, surrounded by fields, orchards and beech woods. Six bridges join the two banks of the river. The hills shelter the valley from the wind, so figs and almonds ripen in many courtyards.

== Economy ==
Wine has been made in the valley for almost two thousand years. The town is also home to a bell foundry, which has belonged to the same family since 1620. Its bells ring in more than sixty countries.

== Culture ==
Every June the town celebrates the Linden Blossom Festival, when thousands of paper lanterns float down the river. The local speciality is the ferryman’s loaf, a rye bread baked with onions and bacon. By tradition, each new mayor must wade through the old ford before taking office.`,
    no: `Lindenfurt er en by ved elva Merle vest i Tyskland, med rundt 41 000 innbyggere. Den ble grunnlagt av romerne og er kjent for sine antikke byggverk, den grønne domkuppelen og hvitvinen. Navnet betyr vadestedet ved lindetrærne og er første gang nevnt i 893.

== Historie ==
Romerske soldater anla en leir ved vadestedet rundt år 15. Stedet ble rikt på handel med vin og tøy, og noen år på 300-tallet holdt et keiserlig hoff til her. Etter at romerne trakk seg ut, sank folketallet til under tusen, og kyr beitet mellom ruinene. Lindenfurt fikk byrettigheter i 1248 og begynte å bygge bymuren samme år.
I fem hundre år kjempet grevene og biskopene om makten i byen. De hadde hver sin mynt, hver sin domstol og til og med hver sin klokke, og de to klokkene gikk et kvarter forskjellig. Flommen i 1784 ødela 140 hus og alle broene. Jernbanen kom i 1871, og snart vokste nye bydeler fram utenfor de gamle murene.

== Geografi ==
Byen ligger i en vid sving i Merle, omgitt av åkrer, frukthager og bøkeskog. Seks broer binder de to elvebreddene sammen. Åsene skjermer dalen mot vinden, slik at fiken og mandler modnes i mange bakgårder.

== Næringsliv ==
Det har vært laget vin i dalen i nesten to tusen år. Byen har også et klokkestøperi, som har tilhørt samme familie siden 1620. Klokkene derfra ringer i mer enn seksti land.

== Kultur ==
Hver juni feirer byen lindeblomstfesten, og da flyter tusenvis av papirlykter nedover elva. Den lokale spesialiteten er fergemannsbrød, et rugbrød bakt med løk og flesk. Etter tradisjonen må hver ny ordfører vasse over det gamle vadestedet før innsettelsen.`,
    de: `Lindenfurt ist eine Stadt an der Merle im Westen Deutschlands mit rund 41.000 Einwohnern. Sie wurde von den Römern gegründet und ist für ihre antiken Bauten, ihre grüne Domkuppel und ihren Weißwein bekannt. Der Name bezeichnet eine Furt bei den Linden und ist erstmals 893 belegt.

== Geschichte ==
Römische Soldaten errichteten um das Jahr 15 ein Lager an der Furt. Die Siedlung wurde durch den Handel mit Wein und Tuch reich und war im 4. Jahrhundert für einige Jahre Sitz eines Kaiserhofs. Nach dem Abzug der Römer sank die Einwohnerzahl unter tausend, und zwischen den Ruinen weidete Vieh. Lindenfurt erhielt 1248 das Stadtrecht und begann im selben Jahr mit dem Bau der Mauer.
Fünf Jahrhunderte lang stritten Grafen und Bischöfe um die Herrschaft über die Stadt. Beide unterhielten eine eigene Münze, ein eigenes Gericht und sogar eine eigene Uhr, und die Uhren wichen um eine Viertelstunde voneinander ab. Das Hochwasser von 1784 zerstörte 140 Häuser und alle Brücken. Die Eisenbahn kam 1871, und bald wuchsen neue Viertel vor den alten Mauern.

== Geografie ==
Die Stadt liegt in einem weiten Bogen der Merle zwischen Feldern, Obstgärten und Buchenwäldern. Sechs Brücken verbinden die beiden Ufer des Flusses. Die Hügel schützen das Tal vor dem Wind, sodass in vielen Höfen Feigen und Mandeln reifen.

== Wirtschaft ==
Im Tal wird seit fast zweitausend Jahren Wein gekeltert. In der Stadt arbeitet außerdem eine Glockengießerei, die seit 1620 derselben Familie gehört. Ihre Glocken läuten in mehr als sechzig Ländern.

== Kultur ==
Jeden Juni feiert die Stadt das Lindenblütenfest, bei dem Tausende Papierlaternen den Fluss hinabtreiben. Die örtliche Spezialität ist das Fährmannsbrot, ein Roggenbrot mit Zwiebeln und Speck. Nach altem Brauch muss jeder neue Bürgermeister vor dem Amtsantritt durch die alte Furt waten.`,
    fr: `Lindenfurt est une ville de l’ouest de l’Allemagne, située sur la Merle et peuplée d’environ 41 000 habitants. Fondée par les Romains, elle est connue pour ses monuments antiques, le dôme vert de sa cathédrale et son vin blanc. Son nom, attesté en 893, signifie le gué des tilleuls.

== Histoire ==
Des soldats romains établirent un camp près du gué vers l’an 15. La cité s’enrichit grâce au commerce du vin et du drap, et elle accueillit quelques années une cour impériale au IVe siècle. Après le départ des Romains, la population tomba sous le millier d’habitants, et le bétail paissait parmi les ruines. Lindenfurt reçut sa charte en 1248 et commença ses remparts la même année.
Pendant cinq siècles, les comtes et les évêques se disputèrent la ville. Chacun avait sa monnaie, son tribunal et même son horloge, et les deux horloges différaient d’un quart d’heure. La crue de 1784 détruisit 140 maisons et tous les ponts. Le chemin de fer arriva en 1871, et de nouveaux quartiers s’étendirent bientôt hors des murs.

== Géographie ==
La ville occupe un large méandre de la Merle, entre champs, vergers et hêtraies. Six ponts relient les deux rives de la rivière. Les collines abritent la vallée du vent, si bien que figues et amandes mûrissent dans de nombreuses cours.

== Économie ==
On produit du vin dans la vallée depuis près de deux mille ans. La ville possède aussi une fonderie de cloches, qui appartient à la même famille depuis 1620. Ses cloches sonnent dans plus de soixante pays.

== Culture ==
Chaque mois de juin, la ville célèbre la fête des Tilleuls, durant laquelle des milliers de lanternes descendent la rivière. La spécialité locale est le pain du passeur, un pain de seigle aux oignons et au lard. La tradition veut que chaque nouveau maire traverse l’ancien gué à pied avant d’entrer en fonction.`,
    es: `Lindenfurt es una ciudad del oeste de Alemania, situada a orillas del Merle, con unos 41 000 habitantes. Fue fundada por los romanos y es conocida por sus monumentos antiguos, la cúpula verde de su catedral y su vino blanco. Su nombre, documentado en 893, significa el vado de los tilos.

== Historia ==
Unos soldados romanos levantaron un campamento junto al vado hacia el año 15. La población se enriqueció con el comercio de vino y paños, y en el siglo IV acogió durante unos años una corte imperial. Tras la retirada de los romanos quedaron menos de mil habitantes, y el ganado pastaba entre las ruinas. Lindenfurt recibió su fuero en 1248 y ese mismo año empezó a construir sus murallas.
Durante cinco siglos, condes y obispos se disputaron el gobierno de la ciudad. Cada uno tenía su moneda, su tribunal e incluso su reloj, y los dos relojes diferían en un cuarto de hora. La riada de 1784 destruyó 140 casas y todos los puentes. El ferrocarril llegó en 1871, y pronto crecieron nuevos barrios fuera de las murallas.

== Geografía ==
La ciudad ocupa un amplio meandro del Merle, entre campos, huertos y hayedos. Seis puentes unen las dos orillas del río. Las colinas protegen el valle del viento, de modo que en muchos patios maduran higos y almendras.

== Economía ==
En el valle se elabora vino desde hace casi dos mil años. La ciudad cuenta además con una fundición de campanas, que pertenece a la misma familia desde 1620. Sus campanas suenan en más de sesenta países.

== Cultura ==
Cada mes de junio la ciudad celebra la fiesta de los Tilos, en la que miles de farolillos bajan flotando por el río. La especialidad local es el pan del barquero, un pan de centeno con cebolla y tocino. Por tradición, cada nuevo alcalde debe cruzar a pie el antiguo vado antes de tomar posesión.`,
  },
};
