import { stemmer } from '@orama/stemmers/german';
import { stopwords } from '@orama/stopwords/german';
import type { Vocabulary } from './vocabulary';

const BUILD = `gebaut, erbau*, bauen, baute*, bau, baus, erricht*, entstand*,
  entstehung, geschaffen, erschaffen, schuf, gemacht, gegründet, gründete,
  angelegt, aufgestellt, hingestellt, konstruiert, gefertigt, hergestellt`;
const STYLES = `*gotisch*, *gotik, *barock*, *romanisch*, *romanik, *renaissance*,
  *klassizis*, rokoko*, art déco, bauhaus, historismus, brutalis*, byzantinisch*`;
const MATERIALS = `*stein, *steine, *steinen, ziegel*, marmor*, granit*, holz,
  *beton, bronze, bronzen*, kupfer, kupfern*, eisen, gusseisen, stahl, metall, schiefer, fachwerk`;
const DAYS = `heute, morgen, jetzt, gerade, täglich, tag, tage*,
  montag*, dienstag*, mittwoch*, donnerstag*, freitag*, samstag*, sonntag*,
  woche*, feiertag*, morgens, abend*, *mittag*, nachts, winter, sommer`;
const ENTER =
  'rein, reingehen, reinkommen, reinzu*, hinein*, besichtig*, besuch*, betreten';
const THESE_DAYS = `heutzutage, aktuell, derzeit, zurzeit, zur zeit,
  gegenwärtig, dieser tage, in der heutigen zeit, inzwischen, mittlerweile`;
const RIGHT_NOW = 'im moment, momentan, im augenblick, jetzt gerade';
const WORLD_HERITAGE = 'unesco, welterbe*, weltkulturerbe*';
const STATUES =
  'Statue, Denkmal, Mahnmal, Skulptur, Kunstwerk, Werk, Standbild';

export const germanVocabulary: Vocabulary = {
  stemWord: stemmer,
  transliteration: /(?<=[aou])e/g,
  participle: /^(ab|an|auf|aus|ein|um)?ge(.{3,})(?<!ich)t$/,
  hasGenderedPossessives: true,
  hasInversion: true,
  hasCompounds: true,
  stopWords: [
    ...stopwords,
    'wurde',
    'wurden',
    'worden',
    'wer',
    'wen',
    'wem',
    'wessen',
    'wann',
    'warum',
    'wieso',
    'weshalb',
    'viele',
    'wieviel',
    'beim',
    'seit',
  ],
  fillerWords: `bitte, danke, hey, hallo, ok, okay, äh, ähm, hm, oh, ach, na, ja,
    entschuldigung, sag, sage*, erzähl*, weiß*, wissen, wüsste, frage*, ahnung,
    erklär*, verrat*, interessier*, kannst, könnt*, möcht*, gern*, hätte, hast,
    gib, gibt, gibts, gab, mal, eigentlich, genau, ungefähr, etwa, circa, ca,
    überhaupt, wohl, schon, eben, halt, bloß, vielleicht, zufällig, wirklich,
    echt, ganz*, ziemlich, eher, bisschen, nochmal, immer, je, jemals, jemand*,
    irgend*, art, sorte, schön*, riesig*, toll*, s, n, ne, nen, is, darüber,
    davon, daran, rein, geworden, drüben, stimmt, kurz, insgesamt, liegen,
    befinde*, rund, knapp, fast`,
  questionTags: `oder$, oder nicht$, oder was$, nicht wahr$, richtig$, gell$,
    stimmt's$, stimmts$`,
  idioms: {
    // `Zur Zeit des Kaisers` is not the present, so it is replaced first.
    während: 'zur zeit des, zur zeit der, zur zeit von',
    jetzt: THESE_DAYS,
    heute: RIGHT_NOW,
  },
  yesNoOpenings: '^ist, ^war, das ist, das war',
  subclauseOpenings: 'wo',
  synonyms: [
    'bauen, gebaut, erbaut, errichtet, Bau',
    'fertig, fertiggestellt, vollendet, vollendete',
    'eröffnet, eingeweiht',
    'begann, begonnen, Beginn',
    'zerstört, Zerstörung, beschädigt, Beschädigung, kaputt, bombardiert, Bombe',
    'Krieg, Weltkrieg',
    'Brand, Feuer, gebrannt, abgebrannt, brannte',
    'restauriert, renoviert, saniert, repariert, Reparatur',
    'starb, gestorben, Tod, getötet',
    'begraben, bestattet, beigesetzt, Grab',
    'bezahlt, finanziert',
    'Stufen, Treppe, Treppenstufen',
    'passen, Platz, Sitzplätze, fasst',
    'Menschen, Leute, Personen, Einwohner',
    'Spitzname, Volksmund',
    'leben, wohnen',
    'oben, drauf, Spitze, bekrönt, krönend',
    'groß, Größe, Fläche',
    'wiegt, Gewicht, schwer',
    'barrierefrei, Rollstuhl, rollstuhlgerecht',
  ],
  narrowerWords: { Krieg: 'Bombe' },
  practicalWords: `wetter, regne*, toilette*, klo, wc, wlan, parken, parkplatz,
    taxi, geldautomat, nächste*, morgen, heute abend, wie spät, essen, kaffee,
    mein*, dein*, bist du, uhr$, wie komme ich, wie kommen wir, warteschlange,
    anstehen, hier sicher, lohnt, wo ist der eingang, der ausgang,
    gibt es heute, gibt es hier heute`,
  smallTalkPhrases: `bist du$, heißt du, dein name, über dich, alt bin ich, groß bin ich, hat dich,
    ^stopp$, ^pause$, ^hilfe$, ^abbrechen$, ^test$, ^gut$, ^super$`,
  overviewPhrases: `was ist das, was ist dies*, was sehe ich, wo bin ich,
    wo sind wir, wie heißt, was über, etwas über`,
  presentVerbs: `ist, sind, hat, haben, gibt, steht, stehen, liegt, liegen,
    befindet, befinden, besteht, umfasst, wiegt, misst, zählt, bietet, beträgt`,
  pastVerbs: `war, waren, wurde, wurden, hatte, hatten, gab, gewesen,
    gestorben, gefallen, gekostet, begraben`,
  presentAdverbs: `jetzt, heute, ${THESE_DAYS}, ${RIGHT_NOW}`,
  existencePhrases: 'gibt es, gibts',
  noMoreSentences: [
    'Du hast jetzt alles gehört, was ich dir über diesen Ort erzählen kann.',
    'Du kannst mich noch nach einem bestimmten Detail fragen oder die Quellen öffnen und dort selbst in Ruhe nachlesen.',
  ],

  placeNouns: 'Ort, Ding, Teil, Stelle, Sehenswürdigkeit, Anlage, Gelände',
  structureNouns: 'Gebäude, Bauwerk, Bau, Denkmal, Mahnmal, Monument',
  categoryNouns: {
    worship: 'Kirche, Gotteshaus',
    castle: 'Schloss, Burg, Palast, Festung',
    ruins: 'Ruine, Ruinen',
    memorial: STATUES,
    artwork: STATUES,
    building: 'Haus',
    park: 'Park, Garten',
    street: 'Straße, Platz',
    area: 'Gegend, Stadt, Dorf, Viertel, Stadtteil, Bezirk',
  },
  singularEnding: /s$/,
  questionSubjects: `er$, sie$, wurde es$, war es$, ist es$, er wurde$, sie wurde$,
    ^der wurde$, ^die wurde$, ^das wurde$`,
  definitionPhrases: 'ist ein, ist eine, war ein, war eine',
  aspectNouns: 'Name, Namen, Bauarbeiten, Grundstein',
  subjectModifiers:
    'der, die, das, dieser, diese, dieses, heutige, seinen, ihren',
  subjectAttribute:
    /(?<=^(?:Der|Die|Das) )(?:\d|(?:vo[nm]|i[mn]|nach|zwischen|als) )[^,]*? \p{Ll}+(?:te|ene) (?=\p{Lu})/u,
  complementWords: 'des, der, von',
  foreignClause:
    /, (?:der|die|das|dessen|deren|welche[rs]?) |(?<= (?:beherbergt|enthält) \S+) /g,
  foreignHeadings: 'nachbau*, kopie*, vorgänger*, umgebung',
  subjectPronouns: `er, sie, es wurde, es ist, es war, wurde er, wurde sie,
    wurde es, ist er, ist sie, ist es, *t er, *t sie, *te er, *te sie, *te es,
    *tet es, dient es, beherbergt es`,
  possessivePronouns: 'sein, seine, seinen, ihr, ihre, ihren',
  anaphors: `er, sie, sein, seine*, ihr, ihre*, dies*, dessen, deren, beide*,
    solche*, dabei, dadurch, damit, danach, daher, dort, aber, und, letztere*`,

  answerTypes: {
    time: {
      question: `wann, welchem jahr*, welches jahr*, welcher zeit, welchem datum,
        welchem tag, welcher epoche, wie viel uhr`,
      evidence: 'jahrhundert*, jahr #, # v chr, # n chr, mittelalter*',
    },
    person: { question: 'wer, wen, wem, wessen', evidence: 'von, durch' },
    quantity: {
      question: `wie viel*, wieviel*, wie lang*, wie hoch, wie groß, wie breit,
        wie tief, wie weit, wie schwer, wie dick, wie alt, wie oft`,
      evidence: `zwei, drei, vier, fünf, sechs, sieben, acht, neun, *zehn, elf,
        zwölf, *zig, hundert*, *tausend*, million*, hälfte`,
    },
    location: {
      question: 'wo, wohin',
      evidence: 'in, im, an, am, auf, bei, unter, hinter, neben, aus, nach',
    },
    origin: {
      question: 'woher, wo … her$',
      evidence:
        'stamm*, kam* aus, kam* … aus, geschenk*, ursprünglich, gebracht',
    },
    reason: {
      question: 'warum, wieso, weshalb, weswegen, welchem grund',
      evidence:
        'weil, wegen, aufgrund, da, um, deshalb, daher, infolge, nachdem, denn, grund',
    },
    permission: {
      question:
        'kann ich, kann man, können wir, darf, dürfen, erlaubt, muss ich, muss man',
      evidence: 'erlaubt, verboten, gestattet, besucher*, zugänglich, führt zu',
    },
    any: { question: 'was, welche*, wie, woraus, wofür, wozu' },
  },

  intents: {
    date: {
      suggestion: 'Wann wurde das gebaut?',
      cues: [
        `wann, jahr, jahrhundert, zeit, epoche, wie lange & ${BUILD}, fertig*,
          vollendet, stammt, begonnen, eingeweiht, enthüllt, eröffnet`,
        `wie alt, alter, baudatum, wie weit zurück, baujahr, bauzeit, baubeginn, entstehungszeit,
          entstehungsjahr, erbauungs*, datier*, von wann ist, welchem jahr*,
          welches jahr*, aus welcher zeit, jahre alt`,
        'wie lange, seit wann, wie viele jahre & steht, gibt, gibts, existiert, besteht',
      ],
      yesNoCue:
        'ist, stammt & alt, älter, neu, modern, mittelalter*, antik, jahrhundert, neubau',
      neutralWords:
        'ursprünglich, erstmals, begann, angefangen, her, gedauert, dauerte, #, richtig',
      evidence: `erbaut*, gebaut, errichtet*, gegründet*, angelegt*, vollendet*,
        fertiggestellt*, entstand, entstanden, stammt aus, eröffnet*, eingeweiht*, enthüllt*,
        geschaffen*, gegossen, erstmals`,
      refinements: [
        {
          cue: 'wie lange, wie viele jahre & gedauert, dauerte, gebaut',
          evidence: `erbaut, gebaut, errichtet, bau, bauzeit & # bis #,
            # und #, # #, dauerte`,
        },
        {
          cue: 'wann, jahr & eröffnet, eingeweiht, enthüllt',
          evidence: `eröffnet*, eröffnung, eingeweiht*, einweihung, geweiht,
            enthüllt*, gegründet*`,
        },
      ],
    },
    creator: {
      suggestion: 'Von wem stammt das?',
      cues: [
        `wer, wem, wessen & ${BUILD}, entw*rf*, geplant, plante, pläne*, gestaltet*,
          gemalt, stammt, stammen, dahinter, hinter, verantwortlich, werk, idee,
          auftrag, bezahlt, finanziert, designt`,
        `architekt, architekten, architektin, *baumeister*, erbauer*, bauherr*,
          künstler*, bildhauer*, schöpfer*, gründer*, urheber*, von wem ist`,
      ],
      neutralWords:
        'hieß, heißt, name*, bekannt*, berühmt*, ursprünglich, ließ, lassen, steckt, gegeben, damals, ausgedacht',
      specificWords: 'bezahlt, finanziert, gemalt',
      evidence: `entworfen*, entwarf, nach … entw*rf*, plänen, erbaut, errichtet,
        geschaffen, schuf, gegründet, gestaltet, angelegt, werk
        & von, durch, unter, architekt*, *baumeister*, bildhauer*`,
      refinements: [
        {
          cue: 'wer, wessen, welcher könig & auftrag*, bauherr*, ließ, lassen',
          evidence: `auftrag, anweisung, befehl, veranlassung, geheiß,
            initiative, ließ, bauherr*`,
        },
        {
          cue: 'wer, wem, welcher & architekt, architekten, architektin, entw*rf*, geplant, plante',
          evidence: `entworfen*, entwarf, nach … entw*rf*, stammt von,
            plänen, geplant*, architekt, architekten,
            *baumeister*, erbaut, errichtet`,
        },
        {
          cue: 'wer & gegründet, gründete, gründer*',
          evidence: 'gegründet*, gründete, gründer*, gestiftet',
        },
      ],
    },
    subject: {
      suggestion: 'An wen oder was erinnert das?',
      cues: [
        `dargestellt, darstell*, dar, abgebildet, erinner*, gewidmet, geweiht,
          gedenk*, zu ehren, geehrt, ehrt, symbolisier*, verkörper*, verewigt,
          schutzpatron*, wofür steht, motiv`,
        `wer ist, wer war, wer sind, wer soll & das$, da$, hier$, der$, die$, sein$,
          mann, frau, typ, kerl, person*, figur*, reiter, dame, herr, oben, leute`,
        'wer, wen, wem, wessen & statue, büste, denkmal, pferd, sockel, gedacht, zu sehen',
        'was, wen & zeigt, zeigen',
      ],
      neutralWords:
        'stellt, stellen, ereignis, heilige*, steht, sitzt, woran, sieht, skulptur',
      evidence: `zeigt, erinnert an, gewidmet, zu ehren, zum gedenken,
        zur erinnerung, dar, denkmal für, heiligen * geweiht`,
    },
    nameOrigin: {
      suggestion: 'Woher kommt der Name?',
      cues: [
        'benannt, namensgeb*, namensherkunft, namensursprung, namenspatron*, etymolog*',
        'warum, wieso, weshalb, wie kommt & heißt, heißen, genannt, nennt',
        `name, namen, namens, bezeichnung & warum, wieso, woher, wo, wie kam,
          wie kommt, gekommen, ursprung, herkunft, bedeut*, hinter, auf sich,
          entstand*, geschichte, erklär*, bekommen, gegeben`,
      ],
      neutralWords:
        'stammt, her, wonach, steckt, trägt, komisch*, seltsam*, erhalten, leitet, ab, rührt',
      evidence: `benannt, seinen namen, ihren namen, seinen * namen,
        ihren * namen, den namen, name geht,
        name stammt, name leitet, name bedeutet, namensgeb*, volksmund`,
      headings: 'name*, etymologie',
      refinements: [
        {
          cue: 'hieß, name & früher, vorher, ursprünglich*',
          evidence: 'hieß, umbenannt, früher* name*, ursprünglich* name*',
        },
      ],
    },
    history: {
      suggestion: 'Was ist hier passiert?',
      cues: [
        `*geschicht*, histori*, geschah, geschehen, ereignis*, ereignet*, story,
          vergangenheit, hintergrund, zugetragen, abgespielt, stattgefunden,
          im laufe der, erlebt`,
        'ist, war & passiert, los',
        'passierte, hier passiert',
        `^wurde, ^hat, ^war, ^gab & *krieg*, bomb*, zerstört, beschädigt, brand,
          *gebrannt, wiederaufgebaut, schlacht, restauriert`,
      ],
      neutralWords: `wichtig*, bekannt*, berühmt*, interessant*, spannend*,
        besonder*, bedeut*, früher, damals, steckt, dahinter, zeit, jahr*, kurze*,
        fand*, statt`,
      specificWords:
        '*krieg*, bomb*, zerstört, beschädigt, brand, *gebrannt, wiederaufgebaut, schlacht, restauriert',
      evidence: 'wurde*, war, waren, ließ, kam, entstand*, begann, *te, *ten',
      headings: '*geschichte, entstehung',
      refinements: [
        {
          cue: 'mit dem, mit der, mit den & passiert*, geschah, geschehen',
          evidence: `zerstört*, abgerissen, abriss, gesprengt, *stürzt*, *brannt*,
            beschädigt, entfernt, ersetzt, versetzt, eingeschmolzen, verkauft`,
        },
      ],
    },
    height: {
      suggestion: 'Wie hoch ist das?',
      cues: [
        'hoch, *höhe, höher, höchste*, wie viele meter, wie viel meter, wieviel* meter',
      ],
      neutralWords:
        'ragt, geht, reicht, misst, spitze, oben, punkt, boden, meter*, hundert, #, hinauf, rauf',
      evidence:
        'meter*, m & hoch, hohe, hohen, hohes, höchste, *höhe, erhebt, ragt',
      refinements: [
        {
          cue: 'wie lang ist, länge',
          evidence: '# meter*, # m, # km, # kilometer* & lang, *länge',
        },
        {
          cue: 'wie breit, breite',
          evidence: '# meter*, # m & breit*',
        },
        {
          cue: 'wie groß, größe, fläche',
          evidence: `# hektar, # ha, # m2, # km2, # quadrat*, # * lang,
            # * breit, # * hoch`,
        },
      ],
    },
    hours: {
      suggestion: 'Wann ist geöffnet?',
      cues: [
        `geöffnet, offen, öffnet, öffnen, öffnungs*, geschlossen, schließ*,
          besuchszeit*, besichtigungszeit*, ruhetag, einlass, zumachen, aufmachen`,
        'macht, machen, hat, haben, ist & auf$, zu$',
        `wann, uhr, wie lange, ${DAYS} & ${ENTER}`,
      ],
      neutralWords:
        'ab, uhrzeit, zeit*, spät, früh, bald, gleich, letzte*, #, komm*, darf, jahr, öffentlich*',
      evidence: 'öffnungszeit*',
    },
    fee: {
      suggestion: 'Was kostet der Eintritt?',
      cues: [
        `eintritt*, kostet, kost, koste, entgelt, kosten*, gratis, umsonst, *ticket*, preis*, *gebühr*,
          zahlen, bezahlen, zahlt, zahle, teuer, ermäßig*, *rabatt*`,
        'brauch*, kaufen & karte*',
      ],
      neutralWords: `${ENTER}, frei*, geld, hoch, erwachsene*, kind*, student*,
        familie*, person, pro, euro, komm*, zugang, verlang*, nötig`,
      specificWords: 'ermäßig*, *rabatt*',
      evidence: 'eintritt*',
    },
    style: {
      suggestion: 'Welcher Stil ist das?',
      cues: [
        `*stil, *stils, stilrichtung, stilepoche, stilistisch, architektur*, architektonisch*, bauart, kunstepoche, ${STYLES}`,
        'epoche & gehört, zuordnen, zuzuordnen',
      ],
      neutralWords: `${BUILD}, nennt, heißt, gehalten, richtung, handelt, einordnen, zählt, gestaltet, sieht, lässt`,
      evidence: `*stil, *stils, ${STYLES}`,
    },
    material: {
      suggestion: 'Woraus besteht das?',
      cues: [
        `*material*, baustoff*, werkstoff*, woraus, aus was, *steinart, gold, glas, ${MATERIALS}`,
        `womit & ${BUILD}`,
      ],
      neutralWords:
        'besteh*, verwendet, benutzt, verbaut, echte*, massiv*, mauer*, wände, fassade, außen, hauptsächlich',
      evidence: MATERIALS,
    },
    purpose: {
      suggestion: 'Wozu dient das?',
      cues: [
        '*zweck*, funktion, verwendung, bestimmung, dient*, gedient, genutzt, benutzt, nutzung, nutzt, wozu, wofür, in betrieb, sinn, aufgabe',
        `warum, wieso, weshalb, grund & ${BUILD}, steht`,
        `für wen, für was & ${BUILD}, gut, da`,
        'was war & das$, das hier$, früher$, ursprünglich, vorher, früher mal',
        'was & drin, drinnen, untergebracht',
        'was passiert, was geschieht & da, dort, hier, jetzt, heute',
      ],
      neutralWords:
        'ursprünglich*, früher, damals, verwendet, gedacht, gebraucht, befindet, erfüllt*',
      evidence:
        'dient*, genutzt, beherbergt*, sitz, residenz, untergebracht, leitete, führte',
      refinements: [
        {
          cue: `warum, wieso, weshalb, grund & ${BUILD}, steht`,
          evidence: `erbaut*, gebaut, errichtet*, angelegt, gegründet,
            entstand & als, anlässlich, zur erinnerung, zum gedenken,
            zu ehren, zum schutz, weil`,
        },
        {
          cue: `wozu, wofür, was & diente, gedient, früher, ursprünglich
            & diente, gedient, genutzt, benutzt, war das, drin`,
          evidence: `diente*, beherbergte, ist * ehemalige*, war ursprünglich,
            ursprünglich als, ursprünglich ein*, war sitz, leitete, führte`,
        },
        {
          cue: `jetzt, heute, heutige*, noch genutzt, noch benutzt, noch in,
            was passiert, was geschieht`,
          requiresIntentCue: true,
          evidence: `dient, beherbergt, beheimatet, ist sitz, seit # sitz,
            heute als, heute ein*, wird … genutzt`,
        },
      ],
    },
    visitors: {
      suggestion: 'Wie viele Besucher kommen?',
      cues: [
        'wie viel*, wieviel* & besucher, touristen, gäste, besuchen',
        'besucherzahl*',
      ],
      neutralWords:
        'jahr, jährlich, pro, komm*, hierher, her, leute, menschen, hoch',
      evidence: '# besucher*, million* besucher*, million* touristen',
    },
    nearby: {
      suggestion: 'Was gibt es in der Nähe?',
      cues: [
        `nähe, nahe, nah, nachbarschaft, unweit, umgebung, umkreis, in der gegend, um die ecke, nebenan,
          drumherum, ringsum, rundherum, herum, fußläufig, gehweite, laufweite,
          zu fuß, nahegelegen*`,
        'wohin, was, wo & als nächstes, danach, anschließend, von hier',
        'noch, sonst, andere*, weitere* & sehen, ansehen, anschauen, angucken, besichtigen, sehenswürdigkeit*, sehenswert*, entdecken',
        'nächste* & sehenswürdigkeit*, attraktion*, ziel',
      ],
      neutralWords: `lohn*, interessant*, spannend*, empf*hl*, liegt, liegen,
        befinde*, geh*, hingehen, besuch*, orte, tipp*, direkt, gleich, erreich*,
        zeig*, finde*`,
    },
    heritage: {
      suggestion: 'Steht das unter Denkmalschutz?',
      cues: [
        `denkmalschutz, *geschützt*, baudenkmal, kulturdenkmal,
          historisches denkmal, ${WORLD_HERITAGE}`,
      ],
      neutralWords: 'steht, gehört, zählt, offiziell*, *liste',
      evidence: `denkmalschutz, denkmalgeschützt*, denkmalstatus, denkmalliste,
        baudenkmal, kulturdenkmal, gartendenkmal, unter schutz, welterbe*,
        weltkulturerbe*`,
      refinements: [
        { cue: WORLD_HERITAGE, evidence: 'welterbe*, weltkulturerbe*' },
      ],
    },
    more: {
      suggestion: 'Erzähl mir mehr',
      specificWords: 'heißt',
      cues: [
        `mehr, weiter*, fort, tiefer, war das alles, detail*, einzelheiten, fakt*, fun fact*, info*,
          interessant*, besonder*, ausführlich*, genauer*, wissenswert*, noch was,
          noch etwas, was noch, sonst noch, und dann`,
        'noch & wissen, weißt, erzählen, sagen',
        `was ist das, was ist dies*, was sehe ich, wo bin ich, wo sind wir,
          wie heißt, was über, etwas über`,
        'warum, wofür & bekannt, berühmt, wichtig',
      ],
      neutralWords:
        'erfahren, hören, mach, red*, sprich, spannend*, lustig*, paar, geh*, geben, berichten',
      refinements: [
        {
          cue: 'warum, wieso, wofür & bekannt, berühmt, wichtig',
          evidence: `bekannt für, bekannt durch, bekannteste*, bekanntheit,
            berühmt*, bedeutendste*, wichtigste*, wahrzeichen`,
        },
        {
          cue: 'wo liegt',
          evidence: 'liegt, befindet sich, ortsteil, stadtteil',
        },
      ],
    },
  },

  visit: {
    weekdayAbbreviations: ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'],
    everyDay: 'täglich',
    publicHolidays: 'an Feiertagen',
    allDay: 'rund um die Uhr',
    closed: 'geschlossen',
    formatDayRange: (first, last) => `${first} bis ${last}`,
    formatTimeRange: (start, end) => `von ${start} bis ${end} Uhr`,
    formatGuideHours: (hours) =>
      `Der Reiseführer nennt diese Öffnungszeiten: ${hours}.`,
    formatMapHours: (hours) =>
      `Die Karte nennt diese Öffnungszeiten: ${hours}.`,
    formatGuidePrice: (price) => `Zum Eintritt steht im Reiseführer: ${price}.`,
    formatMapPrice: (price) => `Laut Karte kostet der Eintritt ${price}.`,
  },
};
