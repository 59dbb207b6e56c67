import type { Gender } from '../../../places/placeTypes';
import { createPrefixPattern } from '../../text/wordPatterns';

/** A noun that also ends surnames, such as `burg`, matches only as a whole. */
export const germanNameNouns: [Gender, RegExp][] = [
  [
    'feminine',
    createPrefixPattern(`*kirche, *kapelle, *kathedrale, *basilika, *synagoge,
    *moschee, *abtei, burg, *festung, zitadelle, *mauer, *brücke, *säule,
    *galerie, *oper, *bühne, *bibliothek, *schule, *universität,
    *halle, *mühle, *fabrik, *residenz, *wache, villa, *statue, *skulptur,
    *büste, *tafel, *stätte, *ruine, *anlage, *zeituhr, *insel, *treppe,
    *straße, *strasse, *gasse, *allee, *promenade, *chaussee, *altstadt,
    *warte, *lung, *tung, *erei, *ktur, *schaft, *eiche,
    *linde, *schlacht, *revolution, *flut`),
  ],
  [
    'masculine',
    createPrefixPattern(`dom, *tempel, *palast, *turm, *brunnen, *bahnhof,
    *friedhof, *garten, *park, *platz, *markt, *weg, *damm, *graben, *hafen,
    ring, *bogen, gedenkstein, stolperstein, *weltkrieg, krieg, *aufstand,
    holocaust`),
  ],
  [
    'neuter',
    createPrefixPattern(`*museum, *haus, *gebäude, *schloss, *kloster, *theater,
    *denkmal, *ehrenmal, *mahnmal, *grabmal, *standbild, *forum, *zentrum,
    *stadion, *kreuz, *ufer, *viertel, tor, *stadttor, *palais, *kabinett,
    *gefängnis, *arium, *orium, *eum, *hochwasser`),
  ],
];
