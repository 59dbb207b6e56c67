import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const ABBEY_CHURCH: MappedSubject = {
  wikidataId: 'Q900000008',
  names: {
    en: 'Abbey Church',
    no: 'Klosterkirken',
    de: 'Abteikirche',
    fr: 'Église abbatiale',
    es: 'Iglesia abacial',
  },
  site: SITES.abbeyChurch,
  photo: PHOTOS.abbeyChurch,
  tags: {
    building: 'church',
    amenity: 'place_of_worship',
    religion: 'christian',
    start_date: '1275',
  },
  facts: {
    instanceOf: CLASSES.church,
    inceptionYear: 1275,
    style: TERMS.gothic,
    material: TERMS.limestone,
    heightM: 61,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Abbey Church is a Gothic church in the south of Lindenfurt, known for the ring of flying buttresses around its choir. It takes its name from a Benedictine abbey that stood here for nearly a thousand years.

== History ==
The church was built between 1211 and 1275 by the master mason Gerhard of Reims. Its monks ran a school, a hospital and the largest wine cellar in the valley. French troops dissolved the abbey in 1802 and stabled their horses in the nave. A wine merchant named Anna Keller bought the building to save it from demolition and gave it to the parish in 1819.

== Architecture ==
The church is 74 metres long, and its slender spire is 61 metres high. It is made of golden limestone, which was brought down the Merle on rafts. The choir still has eleven windows of medieval stained glass, which spent the Second World War hidden in wine barrels. Among the 88 gargoyles is one wearing spectacles, carved by a restorer in 1926 as a portrait of his foreman.`,
    no: `Klosterkirken er en gotisk kirke sør i Lindenfurt, kjent for kransen av strebebuer rundt koret. Den har navn etter et benediktinerkloster som lå her i nesten tusen år.

== Historie ==
Kirken ble bygget mellom 1211 og 1275 av byggmesteren Gerhard fra Reims. Munkene drev skole, hospital og den største vinkjelleren i hele dalen. Franske tropper oppløste klosteret i 1802 og brukte kirkeskipet som stall for hestene sine. Vinhandleren Anna Keller kjøpte bygningen for å redde den fra å bli revet, og ga den til menigheten i 1819.

== Arkitektur ==
Kirken er 74 meter lang, og det slanke spiret er 61 meter høyt. Den er oppført i gyllen kalkstein, som ble fraktet ned Merle på flåter. Koret har fortsatt elleve vinduer med glassmalerier fra middelalderen, som lå gjemt i vintønner under andre verdenskrig. Blant de 88 vannspyerne er det én med briller, som en steinhugger laget i 1926 som et portrett av formannen sin.`,
    de: `Die Abteikirche ist eine gotische Kirche im Süden von Lindenfurt, die für den Kranz von Strebebögen um ihren Chor bekannt ist. Ihren Namen hat sie von einer Benediktinerabtei, die hier fast tausend Jahre lang bestand.

== Geschichte ==
Die Kirche wurde von 1211 bis 1275 durch den Baumeister Gerhard von Reims erbaut. Die Mönche unterhielten eine Schule, ein Spital und den größten Weinkeller des Tals. Französische Truppen hoben die Abtei 1802 auf und stellten ihre Pferde im Langhaus unter. Die Weinhändlerin Anna Keller kaufte das Gebäude, um es vor dem Abriss zu retten, und schenkte es 1819 der Pfarrei.

== Architektur ==
Die Kirche ist 74 Meter lang, ihr schlanker Turm ist 61 Meter hoch. Sie besteht aus goldgelbem Kalkstein, der auf Flößen die Merle hinabgebracht wurde. Im Chor sind elf mittelalterliche Glasfenster erhalten, die den Zweiten Weltkrieg in Weinfässern überstanden. Einer der 88 Wasserspeier trägt eine Brille, denn ein Steinmetz schuf ihn 1926 als Porträt seines Meisters.`,
    fr: `L’église abbatiale est une église gothique du sud de Lindenfurt, connue pour la couronne d’arcs-boutants qui entoure son chœur. Elle doit son nom à une abbaye bénédictine établie ici pendant près de mille ans.

== Histoire ==
L’église a été construite entre 1211 et 1275 par le maître d’œuvre Gérard de Reims. Ses moines tenaient une école, un hôpital et la plus grande cave de la vallée. Les troupes françaises supprimèrent l’abbaye en 1802 et logèrent leurs chevaux dans la nef. La négociante en vins Anna Keller acheta l’édifice pour le sauver de la démolition et l’offrit à la paroisse en 1819.

== Architecture ==
L’église mesure 74 mètres de long, et sa flèche atteint 61 mètres de haut. Elle est bâtie dans un calcaire doré, acheminé par radeaux sur la Merle. Le chœur conserve onze vitraux médiévaux, qui passèrent la Seconde Guerre mondiale cachés dans des tonneaux. L’une des 88 gargouilles porte des lunettes, car un restaurateur la sculpta en 1926 à l’image de son contremaître.`,
    es: `La iglesia abacial es un templo gótico del sur de Lindenfurt, conocido por la corona de arbotantes que rodea su cabecera. Debe su nombre a una abadía benedictina que existió aquí durante casi mil años.

== Historia ==
La iglesia fue construida entre 1211 y 1275 por el maestro de obras Gerardo de Reims. Sus monjes mantenían una escuela, un hospital y la mayor bodega del valle. Las tropas francesas suprimieron la abadía en 1802 y alojaron sus caballos en la nave. La comerciante de vinos Anna Keller compró el edificio para salvarlo del derribo y lo donó a la parroquia en 1819.

== Arquitectura ==
La iglesia mide 74 metros de largo, y su esbelta aguja alcanza 61 metros de altura. Está hecha de caliza dorada, que llegó en balsas por el Merle. El coro conserva once vidrieras medievales, que pasaron la Segunda Guerra Mundial escondidas en toneles. Una de las 88 gárgolas lleva gafas, porque un restaurador la talló en 1926 como retrato de su capataz.`,
  },
};
