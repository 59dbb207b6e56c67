import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const BATHS: MappedSubject = {
  wikidataId: 'Q900000004',
  names: {
    en: 'Imperial Baths',
    no: 'Keisertermene',
    de: 'Kaiserthermen',
    fr: 'Thermes impériaux',
    es: 'Termas imperiales',
  },
  site: SITES.baths,
  photo: PHOTOS.baths,
  tags: {
    building: 'ruins',
    historic: 'ruins',
    tourism: 'attraction',
    fee: 'yes',
  },
  facts: {
    instanceOf: CLASSES.thermae,
    inceptionYear: 300,
    style: TERMS.ancientRoman,
    material: TERMS.limestone,
    heightM: 19,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Imperial Baths are the ruins of a Roman bathhouse on the north bank of the Merle in Lindenfurt. They were planned as one of the largest baths north of the Alps, yet nobody ever bathed in them.

== History ==
The baths were built from about 300 on the orders of Emperor Constantius, and they take their name from this imperial patron. Work stopped in 316, when the court moved east before the water pipes had been laid. A cavalry unit later used the empty halls as barracks for 500 men and their horses. In the Middle Ages, one of the great windows served as a town gate. The archaeologist Helene Marx excavated the site between 1912 and 1914.

== Architecture ==
The ruins are 86 metres long, and the walls of the hot room still stand 19 metres high. They are made of pale limestone, with bands of red brick between the courses. Beneath the lawn run 700 metres of service tunnels, which were meant for the slaves who tended the fires. A jar holding 412 silver coins was found in one of the tunnels in 1971.`,
    no: `Keisertermene er ruinene av et romersk badeanlegg på nordbredden av Merle i Lindenfurt. De var planlagt som et av de største badene nord for Alpene, men ingen fikk noen gang bade der.

== Historie ==
Termene ble bygget fra rundt år 300 på ordre fra keiser Constantius, og de har navn etter den keiserlige byggherren. Arbeidet stanset i 316, da hoffet flyttet østover før vannrørene var lagt. En rytteravdeling brukte senere de tomme hallene som kaserne for 500 mann og hestene deres. I middelalderen tjente et av de store vinduene som byport. Arkeologen Helene Marx gravde ut området mellom 1912 og 1914.

== Arkitektur ==
Ruinene er 86 meter lange, og murene i varmbadet er fortsatt 19 meter høye. De er oppført i lys kalkstein med bånd av rød tegl mellom skiftene. Under plenen går det 700 meter med tunneler, som var beregnet på slavene som skulle passe ilden. En krukke med 412 sølvmynter ble funnet i en av tunnelene i 1971.`,
    de: `Die Kaiserthermen sind die Ruine einer römischen Badeanlage am Nordufer der Merle in Lindenfurt. Sie waren als eines der größten Bäder nördlich der Alpen geplant, doch gebadet hat in ihnen nie jemand.

== Geschichte ==
Die Thermen wurden ab etwa 300 auf Befehl von Kaiser Constantius erbaut und sind nach ihrem kaiserlichen Bauherrn benannt. Die Arbeiten endeten 316, als der Hof nach Osten zog, bevor die Wasserleitungen verlegt waren. Später nutzte eine Reitereinheit die leeren Hallen als Kaserne für 500 Mann und ihre Pferde. Im Mittelalter diente eines der großen Fenster als Stadttor. Die Archäologin Helene Marx grub die Anlage von 1912 bis 1914 aus.

== Architektur ==
Die Ruine ist 86 Meter lang, und die Mauern des Warmbads sind noch 19 Meter hoch. Sie bestehen aus hellem Kalkstein mit Bändern aus roten Ziegeln. Unter dem Rasen verlaufen 700 Meter Gänge, in denen Sklaven die Feuer schüren sollten. In einem dieser Gänge fand man 1971 einen Krug mit 412 Silbermünzen.`,
    fr: `Les thermes impériaux sont les ruines de bains romains situés sur la rive nord de la Merle, à Lindenfurt. Ils devaient compter parmi les plus vastes au nord des Alpes, mais personne ne s’y est jamais baigné.

== Histoire ==
Les thermes ont été construits à partir de l’an 300 environ sur ordre de l’empereur Constance, et ils doivent leur nom à ce commanditaire impérial. Le chantier s’arrêta en 316, lorsque la cour partit vers l’est avant la pose des canalisations. Une unité de cavalerie fit ensuite des salles vides une caserne pour 500 hommes et leurs chevaux. Au Moyen Âge, l’une des grandes fenêtres servit de porte de ville. L’archéologue Helene Marx fouilla le site entre 1912 et 1914.

== Architecture ==
Les ruines mesurent 86 mètres de long, et les murs de la salle chaude atteignent encore 19 mètres de haut. Ils sont faits de calcaire clair, rayé de bandes de brique rouge. Sous la pelouse courent 700 mètres de galeries destinées aux esclaves chargés des feux. Une jarre contenant 412 pièces d’argent y fut découverte en 1971.`,
    es: `Las termas imperiales son las ruinas de unos baños romanos situados en la orilla norte del Merle, en Lindenfurt. Iban a figurar entre las mayores al norte de los Alpes, pero nadie llegó a bañarse en ellas.

== Historia ==
Las termas fueron construidas a partir del año 300 por orden del emperador Constancio, y deben su nombre a ese promotor imperial. Las obras se detuvieron en 316, cuando la corte se trasladó al este antes de que se instalaran las tuberías. Más tarde, una unidad de caballería usó las salas vacías como cuartel para 500 hombres y sus caballos. En la Edad Media, uno de los ventanales sirvió de puerta de la ciudad. La arqueóloga Helene Marx excavó el recinto entre 1912 y 1914.

== Arquitectura ==
Las ruinas miden 86 metros de largo, y los muros de la sala caliente aún alcanzan 19 metros de altura. Son de piedra caliza clara, con franjas de ladrillo rojo. Bajo el césped discurren 700 metros de túneles, pensados para los esclavos que debían atender el fuego. En 1971 apareció en uno de ellos una vasija con 412 monedas de plata.`,
  },
};
