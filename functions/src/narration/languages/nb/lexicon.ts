import {
  createPrefixPattern,
  createWordPattern,
  parseWordList,
} from '../../text/wordPatterns';
import type { Lexicon } from '../lexicon';

export const norwegianLexicon: Lexicon = {
  abbreviations: parseWordList(`st, dr, prof, ca, kl, nr, f.eks, bl.a, dvs,
    pga, jf, evt, ev, inkl, iht, ifm, hhv, tidl, oppr, pr, gnr, bnr, mht`),
  hasDottedOrdinals: true,
  functionWords: parseWordList(`den, det, de, denne, dette, disse, en, et, ei,
    han, hun, jeg, vi, du, man, her, der, i, på, av, til, fra, for, med, mot,
    ved, om, etter, under, siden, da, når, og, men, alle, mange, flere, også,
    er, var, ble, har, som, ikke, så, nå`),
  finiteVerb: createWordPattern(`er, var, ble, blir, har, hadde, kan, kunne,
    skal, skulle, vil, ville, må, måtte, ligger, lå, står, sto, stod, består,
    bestod, besto, utgjør, finnes, fikk, får, går, gikk, kom, kommer, tok, ga,
    gir, gjør, gjorde, viser, huser, rommer, brukes, regnes, kalles, omfatter,
    fører, stammer, strekker, renner, binder`),
  inflectedVerb: createWordPattern('*te, *de, *et, *er, *es'),
  optionalClausePrefix: createPrefixPattern(`men, mens, og, hvor, noe som,
    selv om, blant annet, deriblant, samt`),
  subordinatorPrefix: createPrefixPattern(
    'da, når, selv om, mens, fordi, hvis, etter at, siden, ettersom',
  ),

  appendixHeading: createPrefixPattern(`referanser, noter, fotnoter, kilder,
    litteratur, bibliografi, eksterne lenker, se også, galleri, bildegalleri,
    bilder`),
  offTopicHeading: createWordPattern(`samferdsel, transport, kommunikasjon*,
    adkomst, atkomst, åpningstider, populærkultur*, film*, medier, media,
    demografi, befolkning*, politikk, administra*, *valg, *valget, klima,
    utdanning, skoler, sport, idrett, vennskaps*, kjente, infrastruktur,
    bakgrunn, forhistorie`),
  preferredHeading: createWordPattern(`*historie, historikk, opprinnelse,
    bygging*, navn*, etymologi, arkitektur, beskrivelse, eksteriør, utforming,
    bygning*, sagn, kultur, severdigheter`),
  offTopicPhrase: createWordPattern(`denne artikkelen, se også, se nedenfor,
    andre betydninger, pekerside, kan vise til, i bildet, på bildet, i
    bakgrunnen, i forgrunnen, kart over, åpningstid*, åpent daglig, åpen daglig,
    mandager, mandag til, tirsdag til, kl. #, inngangspenger, billett*,
    adresse*, postnummer, nettside*, nærmeste holdeplass, nærmeste stasjon,
    busslinje*, bussrute*, betjenes av, koordinat*`),

  connectivePrefix: createPrefixPattern(`men, og, eller, så, slik, til slutt, i
    tillegg, for eksempel, til gjengjeld, på den annen side, begge, andre,
    ellers, videre, der, da ble, da var, siden har, resten`),
  backReference: createWordPattern(`han, ham, hans, hun, henne, hennes, denne,
    dette, disse, slike, imidlertid, likevel, derfor, dermed, derimot, dessuten,
    deretter, derved, således, samtidig, etterpå, i stedet, igjen, sistnevnte,
    førstnevnte, samme, året etter, året før, år senere, dagen etter, den gang,
    en annen, et annet, de andre, de øvrige, prosjektet, planen, planene,
    forslaget, vedtaket, konkurransen, brannen, angrepet, kongen, familien`),
  pronoun: createWordPattern(`den er, den ble, den var, den har, den ligger, de
    er, de ble, de var, de har, dem, dens, dets, deres, også, senere`),
  determiners: parseWordList('den, det, en, et, ei'),
  placeNouns: parseWordList(`kirke, katedral, kapell, kloster, tempel, moské,
    synagoge, slott, borg, palass, festning, tårn, port, mur, bro, bru, museum,
    teater, opera, bibliotek, hus, gård, stasjon, verft, verk, gruve, selskap,
    torg, plass, gate, vei, park, hage, gravlund, fontene, statue, skulptur,
    minnesmerke, øy, øygruppe, kanal, elv, by, bygd, bydel, kommune, tettsted,
    kvartal, strøk, fylke`),
  listDefiniteForms: (noun) => {
    // The definite suffix replaces a final `e` or `um`: kirken, museet.
    const stem = noun.replace(/(e|um)$/, '');
    return `${stem}en, ${stem}ens, ${stem}et, ${stem}ets, ${stem}a`;
  },
  selfReferences: `bygningen, bygningens, bygget er, bygget har, byggverket,
    anlegget, monumentet, stedet, fasaden, hovedfasaden, interiøret,
    hovedinngangen, kuppelen, spiret, samlingen, besøkende, du`,

  storyPhrase: createWordPattern(`bygget, bygd, oppført, reist, grunnlagt,
    anlagt, tegnet, åpnet, innviet, avduket, ferdig, fullført, gjenreist,
    gjenoppbyg*, ødelagt, brant, bombet, opprinnelig, oppkalt, *krig, *krigen,
    middelalderen`),
  sightPhrase: createWordPattern(`*fasade*, kuppel*, spir, spiret, *tårn*,
    portal*, *vindu*, søyle*, buer, statue*, skulptur*, relieff*, utskjær*,
    mosaikk*, freske*, *maleri*, taket, trapp*, marmor, bronse, tegl*, granitt,
    *stein, forgylt, dekorert, utsmykk*, synlig*, utsikt*`),
  surprisePhrase: createWordPattern(`eldste, største, høyeste, lengste, minste,
    nordligste, eneste, første, unik*, uvanlig*, sjelden, berømt*, sagn*, myte*,
    legende*, kallenavn*, folkemunne, navnet, hemmelig*, skjult, verdens*`),
  administrativePhrase: createWordPattern(`administra*, prosent, budsjett*,
    kroner, forvalt*, drives av, datterselskap*, vedtak, vedtatt, resolusjon,
    per #, ansatte, sammenslå*, slått sammen, grenser, registrert, valgkrets`),
};
