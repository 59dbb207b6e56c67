import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const TOWN_WALLS: MappedSubject = {
  wikidataId: 'Q900000007',
  names: {
    en: 'Town Walls',
    no: 'Bymuren',
    de: 'Stadtmauer',
    fr: 'Remparts de Lindenfurt',
    es: 'Murallas de Lindenfurt',
  },
  site: SITES.townWalls,
  photo: PHOTOS.townWalls,
  tags: {
    building: 'yes',
    historic: 'citywalls',
    tourism: 'attraction',
    start_date: '1290',
  },
  facts: {
    instanceOf: CLASSES.cityWall,
    inceptionYear: 1290,
    material: TERMS.sandstone,
    heightM: 11,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Town Walls are the remains of the medieval fortifications of Lindenfurt. They once enclosed the town in a ring four kilometres long, of which a stretch with five towers survives.

== History ==
The walls were built between 1248 and 1290 by order of Count Heinrich the Elder. Each guild paid for one tower and had to defend it, which is why the towers are named after bakers, weavers and other trades. In 1632 the town withstood a Swedish siege for eleven weeks. According to legend, the besiegers gave up when the bakers threw their last loaves over the wall to feign plenty. Most of the ring was pulled down in 1868 to make room for a boulevard.

== Architecture ==
The surviving wall is 180 metres long, 11 metres high and up to five metres thick. It is made of sandstone, including dozens of Roman gravestones that the masons reused. The pointed slate roofs of the towers were added during a restoration in 1902. A Swedish cannonball is still lodged in the Bakers’ Tower.`,
    no: `Bymuren er restene av festningsverkene som vernet Lindenfurt i middelalderen. Den omsluttet en gang byen i en fire kilometer lang ring, og en strekning med fem tårn er bevart.

== Historie ==
Muren ble bygget mellom 1248 og 1290 på ordre fra grev Heinrich den eldre. Hvert laug betalte for ett tårn og måtte forsvare det, og derfor har tårnene navn etter bakere, vevere og andre håndverkere. I 1632 sto byen imot en svensk beleiring i elleve uker. Ifølge sagnet ga beleirerne opp da bakerne kastet sine siste brød over muren for å late som de hadde nok av mat. Det meste av ringen ble revet i 1868 for å gi plass til en bulevard.

== Arkitektur ==
Den bevarte muren er 180 meter lang, 11 meter høy og opptil fem meter tykk. Den er laget av sandstein, blant annet flere titalls romerske gravsteiner som murerne brukte om igjen. De spisse skifertakene på tårnene kom til under en restaurering i 1902. En svensk kanonkule sitter fortsatt fast i Bakertårnet.`,
    de: `Die Stadtmauer ist der Rest der mittelalterlichen Befestigung von Lindenfurt. Sie umschloss die Stadt einst als vier Kilometer langer Ring, von dem ein Abschnitt mit fünf Türmen erhalten ist.

== Geschichte ==
Die Mauer wurde von 1248 bis 1290 auf Befehl von Graf Heinrich dem Älteren erbaut. Jede Zunft bezahlte einen Turm und musste ihn verteidigen, weshalb die Türme nach Bäckern, Webern und anderen Handwerkern benannt sind. Im Jahr 1632 hielt die Stadt elf Wochen lang einer schwedischen Belagerung stand. Der Sage nach gaben die Belagerer auf, als die Bäcker ihre letzten Brote über die Mauer warfen, um Überfluss vorzutäuschen. Der größte Teil des Rings wich 1868 einer breiten Straße.

== Architektur ==
Die erhaltene Mauer ist 180 Meter lang, 11 Meter hoch und bis zu fünf Meter dick. Sie besteht aus Sandstein, darunter Dutzende römischer Grabsteine, die von den Maurern wiederverwendet wurden. Die spitzen Schieferdächer der Türme kamen bei einer Restaurierung im Jahr 1902 hinzu. Im Bäckerturm steckt bis heute eine schwedische Kanonenkugel.`,
    fr: `Les remparts de Lindenfurt sont les vestiges des fortifications médiévales de la ville. Ils formaient une enceinte de quatre kilomètres, dont il subsiste un tronçon flanqué de cinq tours.

== Histoire ==
Les remparts ont été construits entre 1248 et 1290 sur ordre du comte Henri l’Ancien. Chaque corporation finançait une tour et devait la défendre, c’est pourquoi les tours portent le nom des boulangers, des tisserands et d’autres métiers. En 1632, la ville résista onze semaines à un siège suédois. Selon la légende, les assiégeants renoncèrent quand les boulangers jetèrent leurs derniers pains par-dessus le mur pour feindre l’abondance. La plus grande partie de l’enceinte fut rasée en 1868 pour laisser place à un boulevard.

== Architecture ==
Le mur conservé mesure 180 mètres de long, 11 mètres de haut et jusqu’à cinq mètres d’épaisseur. Il est bâti en grès et contient des dizaines de stèles romaines réemployées par les maçons. Les toits pointus des tours datent d’une restauration menée en 1902. Un boulet suédois est toujours fiché dans la tour des Boulangers.`,
    es: `Las murallas de Lindenfurt son los restos de las fortificaciones medievales de la ciudad. Formaban un recinto de cuatro kilómetros, del que se conserva un tramo con cinco torres.

== Historia ==
Las murallas fueron construidas entre 1248 y 1290 por orden del conde Enrique el Viejo. Cada gremio pagaba una torre y debía defenderla, por lo que las torres llevan el nombre de panaderos, tejedores y otros oficios. En 1632 la ciudad resistió once semanas un asedio sueco. Según la leyenda, los sitiadores desistieron cuando los panaderos arrojaron sus últimos panes por encima del muro para fingir abundancia. La mayor parte del recinto se derribó en 1868 para abrir un bulevar.

== Arquitectura ==
El tramo conservado mide 180 metros de largo, 11 metros de alto y hasta cinco metros de grosor. Es de piedra arenisca e incluye decenas de lápidas romanas que los canteros reutilizaron. Los tejados puntiagudos de las torres se añadieron durante una restauración en 1902. Una bala de cañón sueca sigue incrustada en la torre de los Panaderos.`,
  },
};
