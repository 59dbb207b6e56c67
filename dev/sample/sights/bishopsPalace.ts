import { PHOTOS } from '../photoFiles';
import { SITES } from '../plan/sites';
import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from '../subjects/vocabulary';

export const BISHOPS_PALACE: MappedSubject = {
  wikidataId: 'Q900000009',
  names: {
    en: 'Bishop’s Palace',
    no: 'Bispeborgen',
    de: 'Bischofspalast',
    fr: 'Palais épiscopal',
    es: 'Palacio episcopal',
  },
  site: SITES.bishopsPalace,
  photo: PHOTOS.bishopsPalace,
  tags: {
    building: 'palace',
    historic: 'castle',
    castle_type: 'palace',
    tourism: 'attraction',
    start_date: '1352',
  },
  facts: {
    instanceOf: CLASSES.palace,
    inceptionYear: 1352,
    style: TERMS.gothic,
    material: TERMS.limestone,
    heightM: 46,
    heritageDesignation: TERMS.heritageMonument,
    country: TERMS.germany,
  },
  articles: {
    en: `The Bishop’s Palace is a fortified Gothic residence in the old town of Lindenfurt. It is named after the bishops who ruled their diocese from here for 450 years, and it now holds the town archives.

== History ==
The palace was built between 1335 and 1352 for Bishop Konrad of Falkenau, who had quarrelled with the citizens over a tax on wine. His architect, Peter Steinhauer, therefore pointed every arrow slit at the town rather than at the countryside. In 1525 rebellious peasants stormed the gate and emptied the cellar in three days. The building served as a prison during the nineteenth century and opened to visitors in 1906.

== Architecture ==
The palace is made of pale limestone and has 64 rooms. Its main front is 68 metres long, and the Angel Tower is 46 metres high. The bishop’s study is painted with hunting scenes, which survived under layers of prison whitewash. In 1985 an electrician discovered a secret staircase that leads from the bedroom directly to the kitchen.`,
    no: `Bispeborgen er en befestet gotisk residens i gamlebyen i Lindenfurt. Den har navn etter biskopene som styrte bispedømmet herfra i 450 år, og i dag holder byarkivet til her.

== Historie ==
Borgen ble bygget mellom 1335 og 1352 for biskop Konrad av Falkenau, som lå i strid med borgerne om en skatt på vin. Arkitekten Peter Steinhauer vendte derfor alle skyteskårene inn mot byen i stedet for ut mot landet. I 1525 stormet opprørske bønder porten og tømte vinkjelleren på tre dager. Bygningen ble brukt som fengsel på 1800-tallet og åpnet for besøkende i 1906.

== Arkitektur ==
Borgen er oppført i lys kalkstein og har 64 rom. Hovedfasaden er 68 meter lang, og Engletårnet er 46 meter høyt. Biskopens arbeidsrom er dekorert med jaktscener, som ble bevart under flere lag med kalk fra tiden som fengsel. I 1985 oppdaget en elektriker en hemmelig trapp som fører fra soverommet og rett ned til kjøkkenet.`,
    de: `Der Bischofspalast ist eine befestigte gotische Residenz in der Altstadt von Lindenfurt. Er ist nach den Bischöfen benannt, die von hier aus 450 Jahre lang ihr Bistum regierten, und beherbergt heute das Stadtarchiv.

== Geschichte ==
Der Palast wurde von 1335 bis 1352 für Bischof Konrad von Falkenau erbaut, der mit den Bürgern über eine Weinsteuer zerstritten war. Sein Architekt Peter Steinhauer richtete deshalb alle Schießscharten auf die Stadt statt auf das Umland. Im Jahr 1525 stürmten aufständische Bauern das Tor und leerten den Keller in drei Tagen. Das Gebäude diente im 19. Jahrhundert als Gefängnis und wurde 1906 für Besucher geöffnet.

== Architektur ==
Der Palast besteht aus hellem Kalkstein und hat 64 Räume. Seine Hauptfront ist 68 Meter lang, der Engelsturm ist 46 Meter hoch. Das Arbeitszimmer des Bischofs ist mit Jagdszenen ausgemalt, die unter der Tünche des Gefängnisses erhalten blieben. Ein Elektriker entdeckte 1985 eine Geheimtreppe, die vom Schlafzimmer direkt in die Küche führt.`,
    fr: `Le palais épiscopal est une résidence gothique fortifiée de la vieille ville de Lindenfurt. Il doit son nom aux évêques qui y gouvernèrent leur diocèse pendant 450 ans, et il abrite aujourd’hui les archives municipales.

== Histoire ==
Le palais a été construit entre 1335 et 1352 pour l’évêque Conrad de Falkenau, brouillé avec les bourgeois au sujet d’un impôt sur le vin. Son architecte, Peter Steinhauer, tourna donc toutes les meurtrières vers la ville plutôt que vers la campagne. En 1525, des paysans révoltés forcèrent la porte et vidèrent la cave en trois jours. L’édifice servit de prison au XIXe siècle et ouvrit aux visiteurs en 1906.

== Architecture ==
Le palais est bâti en calcaire clair et compte 64 pièces. Sa façade mesure 68 mètres de long, et la tour de l’Ange atteint 46 mètres de haut. Le cabinet de l’évêque est orné de scènes de chasse, préservées sous le badigeon de la prison. En 1985, un électricien découvrit un escalier secret qui relie directement la chambre à la cuisine.`,
    es: `El palacio episcopal es una residencia gótica fortificada del casco antiguo de Lindenfurt. Debe su nombre a los obispos que gobernaron desde aquí su diócesis durante 450 años, y hoy alberga el archivo municipal.

== Historia ==
El palacio fue construido entre 1335 y 1352 para el obispo Conrado de Falkenau, enemistado con los vecinos por un impuesto sobre el vino. Por eso su arquitecto, Peter Steinhauer, orientó todas las saeteras hacia la ciudad y no hacia el campo. En 1525 unos campesinos sublevados asaltaron la puerta y vaciaron la bodega en tres días. El edificio sirvió de cárcel en el siglo XIX y se abrió al público en 1906.

== Arquitectura ==
El palacio es de piedra caliza clara y tiene 64 estancias. Su fachada mide 68 metros de largo, y la torre del Ángel alcanza 46 metros de altura. El despacho del obispo está decorado con escenas de caza, que se conservaron bajo la cal de la prisión. En 1985 un electricista descubrió una escalera secreta que lleva del dormitorio directamente a la cocina.`,
  },
};
