import { stemmer } from '@orama/stemmers/norwegian';
import { stopwords } from '@orama/stopwords/norwegian';
import type { Vocabulary } from './vocabulary';

const BUILD = `bygget, bygd, bygde, bygga, bygge, bygging*, oppfør*, reist*, laget,
  lagd*, laga, lage, skapt*, grunnla*, anlagt, anla, satt opp, satte opp,
  konstruer*, etabler*, opprettet`;
const STYLES = `*gotisk*, *gotikk*, *barokk*, *romansk*, *renessanse*, *klassisis*,
  *klassisk*, rokokko*, jugend*, art deco, funkis*, modernis*, brutalis*`;
const MATERIALS = `*stein, *steinen, tegl*, marmor*, granitt*, av tre, i tre,
  treverk, tømmer, betong*, bronse, bronsen, kobber*, jern, støpejern, stål, metall*,
  skifer`;
const DAYS = `i dag, i kveld, i morgen, nå, daglig, dag, dager, dagen,
  mandag*, tirsdag*, onsdag*, torsdag*, fredag*, lørdag*, søndag*, helg*,
  helligdag*, hverdag*, ukedag*, morgenen, kveld*, ettermiddag*, vinter*, sommer*`;
const ENTER = 'komme inn, kommer inn, gå inn, slippe inn, slipper inn, besøk*';
const THESE_DAYS = `nå for tiden, nå for tida, for tiden, for tida, nå om dagen,
  nå til dags, nåtildags, i våre dager, i disse dager, i vår tid, per i dag,
  den dag i dag`;
const RIGHT_NOW = 'akkurat nå, for øyeblikket, i øyeblikket, idag';
const WORLD_HERITAGE = 'unesco*, verdensarv*';
const STATUES = 'statue, monument, minnesmerke, skulptur, kunstverk, verk';

export const norwegianVocabulary: Vocabulary = {
  stemWord: stemmer,
  transliteration: /(?<=a)a|(?<=o)e/g,
  hasGenderedPossessives: true,
  hasInversion: true,
  hasCompounds: true,
  stopWords: [...stopwords, 'mye', 'hvilket', 'under', 'gjennom', 'hos'],
  fillerWords: `takk, hei, hallo, ok, okei, eh, øh, hm, oi, unnskyld, vær, snill,
    vennligst, fortell*, vet, vite, veit, lurer, lurte, nysgjerrig, aner, anelse,
    peiling, spørre, forklar*, gjerne, lyst, gi, få, får, fikk, fått, egentlig,
    nøyaktig, akkurat, omtrent, cirka, ca, liksom, altså, vel, jo, nok, kanskje,
    forresten, faktisk, virkelig, veldig, ganske, helt, hele, litt, igjen, slags,
    type, sort, fortsatt, fremdeles, ennå, enda, gang, noensinne, flott*, fin,
    fine, vakre, svære, digre, foran, inne, finnes, fins, tror, herre, derre, sant, må,
    rundt, nesten`,
  questionTags: 'eller$, ikke sant$, eller hva$, eller ikke$, stemmer det$',
  idioms: { nå: THESE_DAYS, 'i dag': RIGHT_NOW },
  yesNoOpenings: '^er, ^var, ^ble, det er, det var, dette er, dette var',
  subclauseOpenings: 'når den, når det, når de, hvor de, hvor han, hvor hun',
  synonyms: [
    'bygge, bygget, bygd, bygde, oppført, reist',
    'ferdig, fullført',
    'åpnet, innviet',
    'begynte, startet',
    'ødelagt, ødela, skadet, bombet, bombe',
    'krig, verdenskrig',
    'nedlagt, nedleggelse',
    'utvunnet, utvant, utvinning',
    'brann, brant, brent',
    'restaurert, reparert, reparasjon, gjenoppbygd',
    'døde, død',
    'begravet, gravlagt, grav',
    'betalte, finansiert, bekostet',
    'trinn, trapp, trappetrinn',
    'sitteplasser, rommer, kapasitet',
    'mennesker, personer, folk, sitteplasser',
    'kallenavn, kalles, folkemunne',
    'innbyggere, befolkning, bor',
    'lang, langt, lengde',
    'størrelse, areal',
    'jobbet, arbeidet, ansatte, arbeidere',
    'bred, bredt, bredde',
    'veier, vekt, tung',
  ],
  narrowerWords: { krig: 'bombe' },
  practicalWords: `været, regn, regne, toalett*, do, wifi, parker, parkere,
    parkering*, taxi, drosje, minibank, nærmeste, i morgen, i kveld, er klokka,
    er klokken, spise, kaffe, lunsj, middag, min, mitt, din, er du, neste buss,
    kommer jeg, kommer vi, kø, er det trygt, verdt det, hvor er inngangen,
    utgangen, er det … i dag`,
  smallTalkPhrases: `er du$, heter du, navnet ditt, deg selv, gammel er jeg, høy er jeg, laget deg, lagde deg,
    ^stopp$, ^pause$, ^gjenta$, ^hjelp$, ^avbryt$, ^test$, ^bra$, ^supert$`,
  overviewPhrases: `hva er dette, hva er det, hva er denne, hva ser jeg,
    hvor er jeg, hvor er vi, fortell om, fortell meg om, hva heter`,
  presentVerbs: `er, har, finnes, ligger, står, består, rommer, huser, veier,
    måler`,
  pastVerbs: 'var, ble, hadde, fikk, begravet, gravlagt',
  presentAdverbs: `nå, i dag, ${THESE_DAYS}, ${RIGHT_NOW}`,
  existencePhrases: 'finnes, fins',
  noMoreSentences: [
    'Nå har du hørt alt jeg kan fortelle deg om dette stedet.',
    'Du kan fortsatt spørre meg om en bestemt detalj, eller åpne kildene og lese dem selv i ro og mak.',
  ],

  placeNouns: 'sted, greie, greia, ting, severdighet',
  structureNouns: 'bygning, bygg, anlegg, byggverk, monument',
  categoryNouns: {
    worship: 'kirke, kirka, tempel',
    castle: 'slott, borg, festning, palass',
    museum: 'museum, museet',
    ruins: 'ruin, ruinene',
    memorial: STATUES,
    artwork: STATUES,
    building: 'hus',
    bridge: 'bro, bru, brua, broa',
    park: 'park, hage',
    street: 'gate, vei, torg, plass',
    area: 'område, by, byen, bydel, strøk, nabolag, tettsted',
  },
  singularEnding: /(?:en|et|a)s?$/,
  falseSubjects: 'ble bygget, er bygget, var bygget',
  questionSubjects:
    'ble den$, har den$, ble det$, har det$, den ble$, den har$',
  definitionPhrases: 'er en, er ei, er et, var en, var ei, var et',
  aspectNouns: 'navnet, byggingen',
  subjectModifiers: 'den, det, de, denne, dette, dagens, nåværende',
  complementWords: 'til',
  foreignClause:
    /\bsom (?:ble|var|er|sto|stod)\b|(?<= (?:huser|inneholder) \S+) /g,
  foreignHeadings: 'kopi*, forgjenger*, populærkultur*, omgivelser',
  subjectPronouns: 'den ble, den er, den var, den har, det ble, det har',
  possessivePronouns: 'dens, dets',
  anaphors: `den ble, den er, den var, den har, de ble, de er, de var, han, hans,
    hun, hennes, deres, dens, dets, denne, dette, disse, begge, slike, men, og`,

  answerTypes: {
    time: {
      question: `når, hvilket år, hvilket århundre, hvilket årstall, hvilken dato,
        hvilken tid, hva tid, hvilken periode, hvor lenge siden`,
      evidence:
        'århundre*, tallet, år #, # f kr, # e kr, år siden, middelalder*',
    },
    person: { question: 'hvem', evidence: 'av, arkitekt, arkitekten, kong' },
    quantity: {
      question: `hvor mange, hvor mye, hvor lang*, hvor lenge, hvor høy*,
        hvor stor*, hvor bred*, hvor dyp*, hvor tung*, hvor tykk*, hvor gam*,
        hvor dyr*, hvor sen*, hvor tidlig, hvor ofte, hvor høg*`,
      evidence: `to, tre, fire, fem, seks, sju, syv, åtte, ni, ti, elleve, tolv,
        atten, tjue, tretti, hundre*, tusen*, million*, halvparten`,
    },
    location: {
      question: 'hvor, hvorfra',
      evidence: 'i, på, ved, under, bak, nær, fra, rundt',
    },
    origin: {
      question: 'hvorfra, hvor … fra$',
      evidence: 'kom* fra, kom* * fra, stamme*, hentet, gave, opprinnelig',
    },
    reason: {
      question: 'hvorfor, hva er grunnen, hva var grunnen, hva skyldes',
      evidence:
        'fordi, på grunn av, for å, derfor, skyldes, som følge, etter at, så',
    },
    permission: {
      question:
        'kan jeg, kan vi, kan man, får jeg, får man, lov, tillatt, må jeg, må man',
      evidence:
        'tillatt, forbudt, besøkende, tilgjengelig, åpen for, fører opp',
    },
    any: { question: 'hva, hvilken, hvilket, hvilke, hvordan' },
  },

  intents: {
    date: {
      suggestion: 'Når ble dette bygget?',
      cues: [
        `når, år, årstall*, århundre*, tid, periode, epoke, hvor lenge, hvor lang tid
          & ${BUILD}, ferdig*, fullført, fra, påbegynt, innvi*, avduk*, åpnet`,
        `hvor gam*, alder*, byggedato, byggetid*, byggeår*, årstall*, dater*, hvilket år,
          hvilket århundre, hvor langt tilbake`,
        'hvor lenge, hvor mange år, siden når & stått, vært her, eksister*, ligget',
      ],
      yesNoCue: `er, var, stammer & gammel*, gamle, eldre, ny, nytt, nyere,
        moderne, middelalder*, tallet, vikingtid*`,
      neutralWords:
        'først*, opprinnelig, sto, stod, stammer, begynte, startet, tok, publikum, #',
      evidence: `bygget, bygd, oppført, reist, grunnlagt, anlagt, ferdig,
        fullført, stammer fra, er fra, åpnet, innviet, avduket, påbegynt,
        etablert, opprettet, støpt, første gang nevnt`,
      refinements: [
        {
          cue: 'hvor lang tid, hvor mange år & tok',
          evidence: `bygget, bygd, oppført, reist, byggingen & # til #,
            # og #, # #, tok`,
        },
        {
          cue: 'når, år & åpnet, innvi*, avduk*',
          evidence: 'åpnet, åpningen, innviet, vigslet, avduket, grunnlagt',
        },
      ],
    },
    creator: {
      suggestion: 'Hvem står bak dette?',
      cues: [
        `hvem & ${BUILD}, tegn*, design*, utform*, malt*, hugg*, planla*, bak,
          ansvar*, verk, idé*, bestil*, betalte, finansier*`,
        `arkitekt, arkitekten*, arkitekter, byggmester*, byggherre*, kunstner*,
          billedhugge*, skulptør*, opphavs*, skaper*, grunnlegger*, designer*`,
        'tegnet av, designet av',
      ],
      neutralWords:
        'het, heter, navn*, kjent, berømt, opprinnelig, sto, stod, står, person*',
      specificWords: 'bestil*, betalte, finansier*, malt*',
      evidence: `tegnet, bygget, bygd, oppført, laget, grunnlagt, utført, utformet,
        anlagt, reist*, malt & av, arkitekt*, billedhugger*, ingeniør*, kunstner*`,
      refinements: [
        {
          cue: 'hvem, hvilken & arkitekt, arkitekten*, tegn*, design*',
          evidence: 'tegnet, tegninger, arkitekt, arkitekten*, utformet',
        },
        {
          cue: 'hvem & grunnla*, grunnlegger*',
          evidence: 'grunnla*, grunnlegger*, stiftet, opprettet, etablert',
        },
      ],
    },
    subject: {
      suggestion: 'Hvem eller hva er dette til minne om?',
      cues: [
        `forestill*, avbild*, fremstill*, framstill*, fremstilt, framstilt,
          represent*, symboliser*, til minne, til ære, minnes, hedre*, viet,
          dedi*, tilegnet, motiv*, skytshelgen*, portrett*`,
        `hvem er, hvem var & dette$, det$, der$, her$, han, hun, mann*, dame*, dama,
          kvinne*, fyr*, person*, figur*, rytter*, karen, oppe`,
        'hvem & statue*, byste*, skulptur*, hest*, sokkel*, minnesmerke*',
        'hva & statue av, skulptur av, minnesmerke over, monument over',
        'hva, hvem & viser, vises, skal det være, skal dette være, minner',
      ],
      neutralWords: 'hendelse*, helgen, står, sitter, toppen, reist, satt',
      evidence: `forestiller, fremstiller, framstiller, viser, til minne om,
        til ære for, viet til, tilegnet, minnesmerke over, hedrer`,
    },
    nameOrigin: {
      suggestion: 'Hvor kommer navnet fra?',
      cues: [
        'oppkalt, kalt opp, navngitt, etymolog*, navneopp*',
        'hvorfor, hvordan, grunnen & heter, het, hete, kalles, kalt, kaller',
        `navn* & hvorfor, hvor, hvordan, opprinnelse*, opphav*, bety*, bak, fra,
          etter, historie*, bakgrunn*, ga, forklar*, med`,
      ],
      neutralWords: 'kommer, stammer, rare, rart, ligger, person, spesiel*',
      evidence: `oppkalt etter, navn etter, navnet etter, sitt navn, navnet sitt,
        navnet kommer, navnet betyr, navnet stammer, gitt * navn, kalles den,
        kalte den, ga * navnet, fikk * navnet`,
      headings: 'navn*, etymologi',
      refinements: [
        {
          cue: 'het, navn* & før, tidligere, opprinnelig*',
          evidence: 'het, opprinnelig kalt, tidligere kalt, omdøpt',
        },
      ],
    },
    history: {
      suggestion: 'Hva har skjedd her?',
      cues: [
        `*histori*, skjedd*, hendt*, hendelse*, fortid*, bakgrunn*, begivenhet*,
          foregått, foregikk, funnet sted, fant sted, gjennom tidene,
          gjennom årene, utspil*`,
        `^ble, ^har, ^var, ^overlevde & krig*, bombe*, ødelagt, skadet, brann,
          brent, gjenopp*, slag, restaurert`,
      ],
      neutralWords: `viktig*, kjent*, berømt*, interessant*, spennende, spesiel*,
        dramatisk*, kort*, bak, stor*, tidligere, gamle, dager, endret, tiden`,
      specificWords:
        'krig*, bombe*, ødelagt, skadet, brann, brent, gjenopp*, slag, restaurert',
      evidence: 'ble, var, hadde, fikk, kom, sto, *te, *et',
      headings: 'histori*, bakgrunn',
      refinements: [
        {
          cue: 'skjedde med, skjedd med',
          evidence: `ødelagt, revet, raste, brant, *brent, skadet, fjernet,
            erstattet, flyttet, smeltet, stjålet, solgt`,
        },
      ],
    },
    height: {
      suggestion: 'Hvor høyt er det?',
      cues: [
        'høy, høyt, høye, høg*, *høyde*, høyere, høyest*, hvor mange meter, hvor langt opp',
      ],
      neutralWords:
        'rager, går, strekker, rekker, topp*, total*, måler, bakken, punkt*, hundre, #, sammen',
      evidence: 'meter, m, fot & høy, høyt, høye, høyde*, rager',
      refinements: [
        {
          cue: 'hvor lang er, hvor langt er det$, lengde*',
          evidence:
            '# meter, # m, # km, # kilometer & lang, langt, lange, leng*',
        },
        {
          cue: 'hvor bred*, bredde*',
          evidence: '# meter, # m & bred*',
        },
        {
          cue: 'hvor stor, hvor stort, størrelse*, areal*',
          evidence: `# hektar, # dekar, # mål, # m2, # km2, # kvadrat*,
            # * lang*, # * bred*, # * høy*`,
        },
      ],
    },
    hours: {
      suggestion: 'Når er det åpent?',
      cues: [
        'åpen, åpent, åpne, åpner, *åpningstid*, steng*, lukke*, besøkstid*, oppe til, holder oppe, siste inn*',
        `når, hvor sent, hvor tidlig, ${DAYS} & ${ENTER}`,
      ],
      neutralWords: `lenge, holder, klokka, klokken, klokkeslett, tid*, snart,
        publikum, dør*, hver, året, rundt, vanlig*, #, mulig, går, an, sent`,
      evidence: 'åpningstid*',
    },
    fee: {
      suggestion: 'Hva koster det å komme inn?',
      cues: [
        `koster, koste, kostnad*, gratis, *billett*, *pris, *prisen, *priser, *prisene,
          inngangspenge*, *avgift*, entré, betale, betaler, betaling, dyrt,
          *rabatt*, fri inngang, fri adgang`,
        `hvor mye & ${ENTER}, inngang*`,
      ],
      neutralWords: `penger, kjøpe, trenger, voksne, voksen, barn*, student*,
        honnør, familie*, person, per, se, kroner, tar, kreves, adgang`,
      specificWords: '*rabatt*',
      evidence: 'inngang*',
    },
    style: {
      suggestion: 'Hvilken stil er dette?',
      cues: [
        `*stil, *stilen, stilart*, stilretning*, stilperiode*, stilepoke*, arkitektur*, arkitektonisk*, ${STYLES}`,
      ],
      neutralWords: `${BUILD}, tegnet, kalles, kaller, heter, periode, epoke,
        tilhører, hører, retning, preg*, regnes, representerer, ser`,
      evidence: `*stil, *stilen, ${STYLES}`,
    },
    material: {
      suggestion: 'Hva er det laget av?',
      cues: [
        `*material*, stein*, bergart*, tre$, tre eller, mur$, gull, glass, ${MATERIALS}`,
        `hva & ${BUILD}, består, støpt, hugget & av, i$, med$`,
      ],
      neutralWords:
        'brukt*, ekte, massiv*, mest, vegg*, mur*, fasade*, utsiden',
      evidence: MATERIALS,
    },
    purpose: {
      suggestion: 'Hva brukes det til?',
      cues: [
        'formål*, funksjon*, bruken, rolle, meningen, tjener, hensikt*, brukes, i bruk, bruksområde*, poenget, vitsen, tjent*, fungert*, ment',
        'hva, hvordan & brukt*, bruker, benytte*',
        'hva er dette til, hva er det til, hva er denne til',
        'hva & til$, til for, godt for',
        `hvorfor, grunnen & ${BUILD}, står, ligger`,
        'hvem, hva & bygget for, bygd for',
        'hva & skjer, foregår, gjør de, gjør man, holder til, inni, opprinnelig, før$, tidligere',
      ],
      neutralWords:
        'dag*, opprinnelig*, tidligere, folk, inne, gamle, tiden, utgangspunktet',
      evidence: `brukes, brukt som, brukt til, tjente som, fungerer som,
        fungerte som, huser, rommer, sete for, bygget som, bygget for, førte`,
      refinements: [
        {
          cue: `hvorfor, grunnen & ${BUILD}, står, ligger`,
          evidence: `bygget, bygd, oppført, reist, anlagt, grunnlagt & for å,
            *et som, bygd som, oppført som, reist som, til minne, til ære,
            i forbindelse med, fordi`,
        },
        {
          cue: `nå, i dag, dagens, fortsatt, fremdeles, ennå, skjer, foregår,
            holder til, er inni, er det inni`,
          requiresIntentCue: true,
          evidence: `brukes, benyttes, fungerer som, huser, rommer, er sete for,
            er i bruk, er * i bruk`,
        },
      ],
    },
    visitors: {
      suggestion: 'Hvor mange besøker stedet?',
      cues: ['hvor mange & besøk*, turister', 'besøkstall*'],
      neutralWords: 'år, året, årlig, hvert, kommer, hit, folk, mennesker',
      evidence: '# besøkende, million* besøkende, million* turister',
    },
    nearby: {
      suggestion: 'Hva finnes i nærheten?',
      cues: [
        `nærhet*, nerheten, narheten, nærområde*, i området, i nabolaget, rundt her,
          her rundt, omkring, like ved, rett ved, gangavstand, gåavstand,
          rundt hjørnet, rundt meg, nær, ved siden av`,
        'hvor, hva & gå, går, se, besøke, dra & neste, etterpå, videre, herfra, etter dette, nå$',
        'annet, andre, mer, flere, ellers & se, besøke, severdighet*, steder, attraksjon*',
        'nærmeste, neste & severdighet*, attraksjon*, stopp',
      ],
      neutralWords: `verdt, verd, interessant*, spennende, gøy, kult, fint, bra,
        anbefal*, ligger, bør, burde, gjøre, oppleve, tips, severdig*, besøk, vis`,
    },
    heritage: {
      suggestion: 'Er stedet fredet?',
      cues: [`*fredet, freda, *vernet, verna, kulturminne*, ${WORLD_HERITAGE}`],
      neutralWords: 'historisk, offisiel*, status, står, liste*, lista, del',
      evidence: '*fredet, vernet, vernede, kulturminne, verdensarv*',
      refinements: [{ cue: WORLD_HERITAGE, evidence: 'verdensarv*' }],
    },
    more: {
      suggestion: 'Fortell mer',
      specificWords: 'heter',
      cues: [
        `mer, mere, flere, var det alt, fortsett, fortsette, videre, utdyp*, detalj*, fakta, funfact*,
          fun fact*, info*, interessant*, spesielt, noe annet, hva annet,
          hva ellers, kjent for, dybden, noe spennende`,
        `hva er dette, hva er det, hva er denne, hva ser jeg, hvor er jeg,
          hvor er vi, fortell om, fortell meg om, hva heter`,
        'hvorfor & kjent, berømt, viktig',
      ],
      neutralWords:
        'høre, lære, flere, andre, morsom*, artig*, gøy, gå, snakk*, bør, verdt, gjør',
      refinements: [
        {
          cue: 'hvorfor, hva & kjent, berømt, så viktig',
          evidence: `kjent for, kjent som, mest kjente, berømt*, viktigste,
            symbol, største, eldste`,
        },
        {
          cue: 'hvor ligger',
          evidence: 'ligger, beliggende, er en * i, er et * i, kommune',
        },
      ],
    },
  },

  visit: {
    weekdayAbbreviations: ['man', 'tir', 'ons', 'tor', 'fre', 'lør', 'søn'],
    everyDay: 'hver dag',
    publicHolidays: 'helligdager',
    allDay: 'hele døgnet',
    closed: 'stengt',
    formatDayRange: (first, last) => `${first} til ${last}`,
    formatTimeRange: (start, end) => `fra ${start} til ${end}`,
    formatGuideHours: (hours) =>
      `Reiseguiden oppgir disse åpningstidene: ${hours}.`,
    formatMapHours: (hours) => `Kartet oppgir disse åpningstidene: ${hours}.`,
    formatGuidePrice: (price) =>
      `Reiseguiden oppgir denne inngangsprisen: ${price}.`,
    formatMapPrice: (price) => `Ifølge kartet koster inngangen ${price}.`,
  },
};
