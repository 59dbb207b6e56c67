import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const AQUEDUCT: MappedSubject = {
  wikidataId: 'Q900000006',
  names: {
    en: 'Roman Aqueduct',
    no: 'Den romerske akvedukten',
    de: 'Römisches Aquädukt',
    fr: 'Aqueduc romain',
    es: 'Acueducto romano',
  },
  site: SITES.aqueduct,
  photo: PHOTOS.aqueduct,
  tags: {
    building: 'bridge',
    historic: 'aqueduct',
    tourism: 'attraction',
    fee: 'no',
  },
  facts: {
    instanceOf: CLASSES.aqueduct,
    inceptionYear: 80,
    style: TERMS.ancientRoman,
    material: TERMS.limestone,
    heightM: 36,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Roman Aqueduct is a bridge of three tiers of arches that once carried drinking water into Lindenfurt. It is the last standing part of a channel that began at a spring 28 kilometres away.

== History ==
The aqueduct was built around the year 80 under the military engineer Lucius Aelius Ferox. About a thousand workers needed five years to complete it. The water stopped flowing in the sixth century, when lime deposits had blocked the channel. The bridge survived because the abbey collected a toll from everyone who walked across it. An earthquake cracked two arches in 1756, and they were repaired with stone from the original quarry.

== Construction ==
The bridge is 176 metres long and 36 metres high. It is made of yellow limestone blocks that weigh up to six tonnes and hold together without mortar. The channel falls only 25 centimetres per kilometre, so the water took a whole day to reach the town.

== Name ==
Medieval travellers called it the Devil’s Bridge, because they could not believe that people had built it.`,
    no: `Den romerske akvedukten er en bro med tre rader av buer som en gang førte drikkevann inn til Lindenfurt. Den er den siste bevarte delen av en vannledning som begynte ved en kilde 28 kilometer unna.

== Historie ==
Akvedukten ble bygget rundt år 80 under ledelse av militæringeniøren Lucius Aelius Ferox. Omtrent tusen arbeidere brukte fem år på å fullføre den. Vannet sluttet å renne på 500-tallet, da kalkavleiringer hadde tettet rennen. Broen ble stående fordi klosteret krevde bompenger av alle som gikk over den. Et jordskjelv skadet to av buene i 1756, og de ble reparert med stein fra det opprinnelige bruddet.

== Konstruksjon ==
Broen er 176 meter lang og 36 meter høy. Den er laget av gule kalksteinsblokker som veier opptil seks tonn og holder sammen uten mørtel. Rennen faller bare 25 centimeter per kilometer, så vannet brukte et helt døgn på å nå byen.

== Navn ==
Reisende i middelalderen kalte den Djevelbroen, fordi de ikke kunne tro at mennesker hadde bygget den.`,
    de: `Das Römische Aquädukt ist eine Brücke mit drei Bogenreihen, die einst Trinkwasser nach Lindenfurt führte. Es ist der letzte erhaltene Teil einer Leitung, die an einer 28 Kilometer entfernten Quelle begann.

== Geschichte ==
Das Aquädukt wurde um das Jahr 80 unter dem Militäringenieur Lucius Aelius Ferox erbaut. Rund tausend Arbeiter brauchten fünf Jahre bis zur Vollendung. Im 6. Jahrhundert versiegte das Wasser, weil Kalkablagerungen die Rinne verstopft hatten. Die Brücke blieb erhalten, da die Abtei von jedem Fußgänger einen Zoll erhob. Ein Erdbeben beschädigte 1756 zwei Bögen, die mit Steinen aus dem ursprünglichen Steinbruch ausgebessert wurden.

== Bauweise ==
Die Brücke ist 176 Meter lang und 36 Meter hoch. Sie besteht aus gelben Kalksteinblöcken, die bis zu sechs Tonnen wiegen und ohne Mörtel halten. Die Rinne fällt nur um 25 Zentimeter pro Kilometer, sodass das Wasser einen ganzen Tag bis in die Stadt brauchte.

== Name ==
Reisende des Mittelalters nannten das Bauwerk Teufelsbrücke, weil sie nicht glauben konnten, dass Menschen es errichtet hatten.`,
    fr: `L’aqueduc romain est un pont à trois rangs d’arches qui amenait autrefois l’eau potable à Lindenfurt. C’est le dernier vestige d’un canal qui partait d’une source située à 28 kilomètres.

== Histoire ==
L’aqueduc a été construit vers l’an 80 sous la direction de l’ingénieur militaire Lucius Aelius Ferox. Un millier d’ouvriers mirent cinq ans à l’achever. L’eau cessa de couler au VIe siècle, lorsque le calcaire eut bouché le canal. Le pont a survécu parce que l’abbaye percevait un péage sur tous ceux qui le traversaient. En 1756, un séisme fissura deux arches, qui furent réparées avec des pierres de la carrière d’origine.

== Construction ==
Le pont mesure 176 mètres de long et 36 mètres de haut. Il est fait de blocs de calcaire jaune qui pèsent jusqu’à six tonnes et tiennent sans mortier. La pente n’est que de 25 centimètres par kilomètre, si bien que l’eau mettait une journée entière à atteindre la ville.

== Nom ==
Les voyageurs du Moyen Âge l’appelaient le pont du Diable, car ils ne pouvaient croire que des hommes l’avaient bâti.`,
    es: `El acueducto romano es un puente de tres niveles de arcos que llevaba agua potable a Lindenfurt. Es el último tramo en pie de un canal que nacía en un manantial situado a 28 kilómetros.

== Historia ==
El acueducto fue construido hacia el año 80 bajo la dirección del ingeniero militar Lucio Elio Férox. Unos mil obreros tardaron cinco años en terminarlo. El agua dejó de correr en el siglo VI, cuando la cal obstruyó el canal. El puente se conservó porque la abadía cobraba peaje a todo el que lo cruzaba. Un terremoto agrietó dos arcos en 1756, y se repararon con piedra de la cantera original.

== Construcción ==
El puente mide 176 metros de largo y 36 metros de alto. Está hecho de bloques de caliza amarilla que pesan hasta seis toneladas y se sostienen sin mortero. El canal desciende solo 25 centímetros por kilómetro, de modo que el agua tardaba un día entero en llegar a la ciudad.

== Nombre ==
Los viajeros medievales lo llamaban el Puente del Diablo, porque no podían creer que fuera obra humana.`,
  },
};
