import {
  createPrefixPattern,
  createWordPattern,
  parseWordList,
} from '../../text/wordPatterns';
import type { Lexicon } from '../lexicon';

export const germanLexicon: Lexicon = {
  abbreviations: parseWordList(`st, hl, dr, prof, ca, nr, bzw, z, z.b, u, u.a,
    d, d.h, v, n, sog, vgl, ggf, evtl, inkl, ehem, geb, gest, ev, kath, bspw,
    mio, mrd, rd, lat, frz, engl, kgl`),
  hasDottedOrdinals: true,
  functionWords: parseWordList(`der, die, das, den, dem, des, ein, eine, einer,
    er, sie, es, sein, seine, ihr, ihre, dies, diese, dieser, dieses, hier,
    dort, im, in, am, an, auf, aus, ab, bei, bis, mit, nach, seit, von, vom,
    vor, zu, zum, zur, für, um, unter, während, als, heute, auch, und, aber,
    doch, dabei, danach, damit, erst, ist, war, wurde, nicht, ich, wir`),
  finiteVerb: createWordPattern(`ist, sind, war, waren, wird, werden, wurde,
    wurden, hat, haben, hatte, hatten, kann, können, konnte, soll, sollte,
    liegt, liegen, lag, steht, stehen, stand, befindet, befinden, befand,
    besteht, bestand, gehört, gilt, galt, gibt, gab, zählt, zeigt, bildet,
    dient, führt, führen, trägt, bietet, erinnert, beherbergt, verbindet,
    umfasst, stammt, entstand, entstanden, erhielt, ließ, begann, blieb, kam,
    ging, fand, schuf, entwarf`),
  inflectedVerb: createWordPattern(
    '*te, *ten, *t sich, *t man, *t die, *t den, *t ein*',
  ),
  optionalClausePrefix: createPrefixPattern(`wobei, wo, wodurch, weshalb,
    während, obwohl, nachdem, sodass, aber, darunter, was, welche*`),
  subordinatorPrefix: createPrefixPattern(
    'als, da, weil, wenn, obwohl, während, nachdem, bevor',
  ),

  appendixHeading: createPrefixPattern(`einzelnachweise, anmerkungen, fußnoten,
    belege, quellen, literatur, weblinks, siehe auch, galerie, bildergalerie,
    bilder`),
  offTopicHeading: createWordPattern(`*verkehr*, anfahrt, anbindung,
    öffnungszeiten, rezeption, film*, medien, demogra*, bevölkerung*,
    einwohner*, politik, verwaltung*, direktoren, leitung, klima, bildung,
    sport, *partnerschaften, persönlichkeiten, söhne, infrastruktur, vorgänger*,
    vorgeschichte, anreise, mobilität, einkaufen, küche, nachtleben, unterkunft,
    sicherheit, gesundheit, praktische hinweise, ausflüge`),
  preferredHeading: createWordPattern(`*geschichte, entstehung, bau, name*,
    etymologie, architektur, *beschreibung, äußeres, fassade*, gestaltung, sage*,
    legende*, trivia, kultur, stadtbild, sehenswürdigkeiten, hintergrund`),
  offTopicPhrase: createWordPattern(`dieser artikel, siehe, wie folgt, nicht zu
    verwechseln, öffnungszeit*, täglich geöffnet, montags, dienstags, montag
    bis, dienstag bis, bis # uhr, eintrittspreis*, eintritt kostet, tickets,
    adresse, hausnummer*, postleitzahl, website, buslinie*, bushaltestelle*,
    straßenbahnlinie*, streckenkilometer, koordinaten`),

  connectivePrefix: createPrefixPattern(`aber, und, oder, doch, denn, so, dann,
    da, dazu, dafür, davon, darin, darauf, daran, darunter, daneben, davor,
    dahinter, darüber, hinzu, hierzu, hierfür, schließlich, ferner, weitere*,
    andere*, beide*, zum beispiel, zusätzlich, ebenso, er, sie`),
  backReference: createWordPattern(`dies, diese*, jene*, solche*, jedoch,
    allerdings, dennoch, trotzdem, deshalb, daher, deswegen, somit, damit,
    dadurch, dabei, danach, daraufhin, dagegen, hingegen, außerdem, zudem,
    ebenfalls, stattdessen, anschließend, gleichzeitig, zuvor, erneut, dort,
    dahin, damals, seitdem, seither, nun, letztere*, selben, gleichen, *selbe,
    *selben, folgenden, folgejahr*, jahre später, jahr später, das projekt, des
    projekts, der plan, die pläne, der wettbewerb, der könig, der kaiser, des
    königs`),
  pronoun: createWordPattern(`er, sie, es, ihm, ihn, ihnen, sein, seine*, ihr,
    ihre*, dessen, deren, auch, später`),
  determiners: parseWordList(`der, die, das, den, dem, des, ein, eine, einen,
    einem, einer, eines, im, am, zum, zur, vom, beim, ins`),
  placeNouns: parseWordList(`kirche, dom, kathedrale, münster, basilika,
    kapelle, kloster, abtei, tempel, moschee, synagoge, schloss, burg, palais,
    palast, festung, zitadelle, turm, tor, mauer, säule, brücke, museum,
    galerie, theater, oper, bibliothek, halle, haus, bahnhof, markt, platz,
    straße, park, garten, friedhof, brunnen, statue, skulptur, denkmal,
    ehrenmal, mahnmal, insel, kanal, stadt, dorf, gemeinde, ortsteil, stadtteil,
    viertel, bezirk`),
  listDefiniteForms: (noun) =>
    ['der', 'die', 'das', 'dem', 'den', 'im', 'am', 'diese*']
      .map((determiner) => `${determiner} ${noun}`)
      .concat(`des ${noun}s`, `des ${noun}es`)
      .join(', '),
  selfReferences: `das gebäude, des gebäudes, dem gebäude, das bauwerk, des
    bauwerks, die anlage, der anlage, das gotteshaus, die fassade, die
    hauptfassade, das innere, im inneren, der innenraum, das hauptportal, das
    langhaus, die kuppel, das dach, die sammlung, besucher`,

  storyPhrase: createWordPattern(`erbau*, gebaut, erricht*, gegründet, angelegt,
    entworfen, entstand*, geschaffen, vollendet, eröffnet, *geweiht, enthüllt,
    wiederaufgebaut, zerstört*, brannte, ursprünglich, benannt, auftrag, *krieg,
    *kriegs, *krieges, revolution`),
  sightPhrase: createWordPattern(`*fassade*, *kuppel*, *turm, *türme*, *portal*,
    *fenster*, *säulen*, bögen, *statue*, *skulptur*, *figur*, *relief*,
    mosaik*, fresk*, *gemälde*, *dach, *treppe*, glocke*, marmor*, bronze*,
    backstein*, sandstein*, granit*, vergoldet*, verziert*, geschmückt, sichtbar*,
    zu sehen, aussicht*, blick`),
  surprisePhrase: createWordPattern(`älteste*, größte*, höchste*, längste*,
    kleinste*, einzige*, erste, erstmals, einzigartig*, ungewöhnlich*, selten*,
    berühmt*, bekannteste*, sage, legende, volksmund, spitzname*, namen,
    wahrzeichen, geheim*, der welt, weltweit, welterbe*, weltkulturerbe*`),
  administrativePhrase: createWordPattern(`*verwaltung*, prozent, haushalt*,
    euro, betreiber*, träger*, gmbh, *vertrag, beschluss, mitarbeiter*,
    öffentlichen rechts, mitglied, *direktor*, betrieblich`),
};
