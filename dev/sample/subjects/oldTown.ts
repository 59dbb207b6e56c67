import type { MappedSubject } from '../subject';
import { CLASSES, TERMS } from './vocabulary';

/** The quarter north of the river. */
export const OLD_TOWN: MappedSubject = {
  wikidataId: 'Q900000022',
  names: {
    en: 'Old Town',
    no: 'Gamlebyen',
    de: 'Altstadt',
    fr: 'Vieille ville',
    es: 'Casco antiguo',
  },
  site: { center: [80, 360] },
  coordinateType: 'adm3rd',
  tags: { place: 'quarter' },
  facts: {
    instanceOf: CLASSES.neighbourhood,
    country: TERMS.germany,
    population: 6200,
  },
  articles: {
    en: `The Old Town is the historic centre of Lindenfurt, on the north bank of the Merle. About 6,200 people live in the quarter, and more than 400 of its houses are protected monuments. The Old Town is famous for its painted timber fronts, which form the largest group of their kind in the valley. The oldest house in the Old Town was built in 1291 for a salt merchant and is still lived in.

== History ==
The quarter grew in three half circles around the river crossing, and each of its curved main streets follows a former moat. Medieval builders used the Roman ruins as a quarry, so carved stones turn up in many cellar walls. The ground has risen by four metres since ancient times. A fire that began in a bakery destroyed a third of the Old Town in 1689, and thatched roofs were banned the following spring. In 1968 residents defeated a plan for a motorway by holding a dinner at a table that ran the whole length of the proposed route. In 1974 the Old Town became the first district in the region to close its lanes to through traffic.

== Streets and houses ==
Many lanes are named after the trades that once worked in them, such as bakers, dyers and rope makers. Houses were taxed by the width of their fronts, which is why they are narrow and very deep. Most blocks hide a courtyard with a well or a walnut tree. A market has been held on the market square every Wednesday and Saturday since 1248. A bell still rings at ten each evening, the hour at which the gates used to close.`,
    no: `Gamlebyen er det historiske sentrum i Lindenfurt og ligger på nordbredden av Merle. Det bor rundt 6200 mennesker i bydelen, og mer enn 400 av husene er fredet. Gamlebyen er kjent for de malte bindingsverkshusene, som utgjør den største samlingen av sitt slag i dalen. Det eldste huset i Gamlebyen ble bygget i 1291 for en salthandler og er fortsatt bebodd.

== Historie ==
Bydelen vokste i tre halvsirkler rundt vadestedet, og hver av de buede hovedgatene følger en gammel vollgrav. Byggmestrene i middelalderen brukte de romerske ruinene som steinbrudd, så uthugde steiner dukker opp i mange kjellermurer. Bakken har hevet seg fire meter siden antikken. En brann som startet i et bakeri, ødela en tredjedel av Gamlebyen i 1689, og våren etter ble stråtak forbudt. I 1968 stanset beboerne en planlagt motorvei ved å holde middag ved et bord som var like langt som hele traseen. I 1974 ble Gamlebyen den første bydelen i regionen som stengte smugene for gjennomkjøring.

== Gater og hus ==
Mange smug har navn etter håndverkerne som holdt til der, som bakere, fargere og repslagere. Husene ble skattlagt etter bredden på fasaden, og derfor er de smale og svært dype. De fleste kvartalene skjuler en bakgård med en brønn eller et valnøttre. Det har vært marked på torget hver onsdag og lørdag siden 1248. En klokke ringer fortsatt klokken ti hver kveld, på den tiden da portene ble stengt.`,
    de: `Die Altstadt ist der historische Kern von Lindenfurt am Nordufer der Merle. In dem Viertel leben etwa 6200 Menschen, und mehr als 400 Häuser stehen unter Denkmalschutz. Die Altstadt ist berühmt für ihre bemalten Fachwerkfassaden, die das größte Ensemble dieser Art im Tal bilden. Das älteste Haus der Altstadt wurde 1291 für einen Salzhändler erbaut und ist bis heute bewohnt.

== Geschichte ==
Das Viertel wuchs in drei Halbkreisen um den Flussübergang, und jede seiner gebogenen Hauptstraßen folgt einem früheren Graben. Die Bauleute des Mittelalters nutzten die römischen Ruinen als Steinbruch, weshalb in vielen Kellerwänden behauene Steine stecken. Der Boden liegt heute vier Meter höher als in der Antike. Ein Brand, der in einer Backstube ausbrach, zerstörte 1689 ein Drittel der Altstadt, woraufhin der Rat Strohdächer verbot. Im Jahr 1968 verhinderten die Bewohner eine Schnellstraße, indem sie auf der gesamten geplanten Strecke eine Tafel deckten. Die Altstadt sperrte 1974 als erstes Viertel der Region ihre Gassen für den Durchgangsverkehr.

== Straßen und Häuser ==
Viele Gassen sind nach den Handwerkern benannt, die dort arbeiteten, etwa nach Bäckern, Färbern und Seilern. Die Häuser wurden nach der Breite ihrer Fassade besteuert und sind deshalb schmal und sehr tief. Die meisten Blöcke verbergen einen Hof mit einem Brunnen oder einem Nussbaum. Auf dem Marktplatz wird seit 1248 jeden Mittwoch und Samstag Markt gehalten. Noch immer läutet jeden Abend um zehn eine Glocke, denn zu dieser Stunde schlossen früher die Tore.`,
    fr: `La vieille ville est le centre historique de Lindenfurt, sur la rive nord de la Merle. Le quartier compte environ 6 200 habitants, et plus de 400 de ses maisons sont protégées. La vieille ville est célèbre pour ses colombages peints, qui forment le plus grand ensemble de ce genre dans la vallée. La plus ancienne maison de la vieille ville fut construite en 1291 pour un marchand de sel.

== Histoire ==
Le quartier a grandi en trois demi-cercles autour du gué, et chacune de ses grandes rues courbes suit un ancien fossé. Les bâtisseurs du Moyen Âge se servirent des ruines romaines comme carrière, si bien que des pierres sculptées apparaissent dans de nombreuses caves. Le sol s’est élevé de quatre mètres depuis l’Antiquité. Un incendie parti d’un fournil détruisit un tiers de la vieille ville en 1689, et les toits de chaume furent alors interdits. En 1968, les habitants firent échouer un projet de voie rapide en dînant à une table dressée sur toute la longueur du tracé. En 1974, la vieille ville devint le premier quartier de la région à fermer ses ruelles au trafic de transit.

== Rues et maisons ==
Beaucoup de ruelles portent le nom des métiers qu’on y exerçait, comme les boulangers, les teinturiers et les cordiers. Les maisons étaient imposées selon la largeur de leur façade, c’est pourquoi elles sont étroites et très profondes. La plupart des îlots cachent une cour avec un puits ou un noyer. Un marché se tient sur la grande place chaque mercredi et chaque samedi depuis 1248. Une cloche sonne encore tous les soirs à dix heures, l’heure à laquelle on fermait les portes.`,
    es: `El casco antiguo es el centro histórico de Lindenfurt, en la orilla norte del Merle. En el barrio viven unas 6200 personas, y más de 400 de sus casas están protegidas. El casco antiguo es famoso por sus entramados de madera pintada, que forman el mayor conjunto de su clase en el valle. La casa más vieja del casco antiguo fue construida en 1291 para un mercader de sal.

== Historia ==
El barrio creció en tres semicírculos alrededor del vado, y cada una de sus calles curvas sigue un antiguo foso. Los constructores medievales usaron las ruinas romanas como cantera, por lo que en muchos sótanos aparecen piedras labradas. El suelo ha subido cuatro metros desde la Antigüedad. Un incendio iniciado en una tahona destruyó un tercio del casco antiguo en 1689, y se prohibieron los tejados de paja. En 1968 los vecinos frenaron el proyecto de una autovía cenando en una mesa tan larga como todo el trazado previsto. En 1974 el casco antiguo fue el primer barrio de la región que cerró sus callejuelas al tráfico de paso.

== Calles y casas ==
Muchas callejuelas llevan el nombre de los oficios que se ejercían en ellas, como panaderos, tintoreros y cordeleros. Las casas tributaban según el ancho de su fachada, y por eso son estrechas y muy profundas. Casi todas las manzanas esconden un patio con un pozo o un nogal. En la plaza hay mercado todos los miércoles y sábados desde 1248. Una campana sigue sonando cada noche a las diez, la hora a la que se cerraban las puertas.`,
  },
};
