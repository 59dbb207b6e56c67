import {
  createPrefixPattern,
  createWordPattern,
  parseWordList,
} from '../../text/wordPatterns';
import type { Lexicon } from '../lexicon';

export const englishLexicon: Lexicon = {
  abbreviations: parseWordList(`st, ste, mt, mr, mrs, dr, prof, rev, gen, col,
    capt, lt, c, ca, approx, e.g, i.e, cf, vs, vol, pp`),
  hasDottedOrdinals: false,
  functionWords: parseWordList(`the, a, an, it, its, he, his, she, her, they,
    their, this, these, that, there, in, on, at, of, to, by, from, for, with,
    after, during, since, when, today, however, and, but, is, was, are, were,
    which, who, you, we, not, as`),
  finiteVerb: createWordPattern(`is, are, was, were, has, have, had, can, could,
    will, would, may, did, it's, there's, stands, stand, stood, lies, lie,
    became, began, remains, contains, includes, consists, houses, holds, shows,
    features, serves, runs, rises, leads, lead, offers, marks, dates, covers,
    connects, crosses, forms, comes, commemorates, depicts, took, gave, came,
    went, grew, fell, rose`),
  inflectedVerb: createWordPattern(`*ed, built, made, held, led, left, lost,
    won, brought, bought, found, kept, *s the, *s a, *s an, *s its`),
  optionalClausePrefix: createPrefixPattern(`which, where, while, although,
    though, but, including, making, and it, and was, and is, and has, as well as`),
  subordinatorPrefix: createPrefixPattern(`although, though, while, when,
    because, if, as, after, before, since, once, whereas`),

  appendixHeading: createPrefixPattern(`references, notes, footnotes, citations,
    sources, bibliography, further reading, external links, see also, gallery,
    works cited, explanatory notes`),
  offTopicHeading: createWordPattern(`transport*, access*, visiting, opening
    hours, admission, popular culture, in fiction, film*, media, replicas,
    demograph*, population, politic*, govern*, administrat*, management,
    directors, organists, climate, education, sport*, twin*, sister, notable
    people, infrastructure, predecessor*, background, get in, get around, buy,
    eat, drink, sleep, connect, cope, stay safe, stay healthy, go next, talk`),
  preferredHeading: createWordPattern(`history, origin*, construction, name,
    etymology, architecture, design, description, exterior, facade*, façade*,
    legend*, trivia, culture, cityscape, landmarks, sights, understand, see`),
  offTopicPhrase: createWordPattern(`this article, this page, see also, see
    below, see above, listed below, pictured, as follows, not to be confused,
    may refer to, opening hours, open daily, open every day, open from #,
    mondays, tuesdays, monday to, tuesday to, closed on monday, #am, #pm, # am,
    # pm, # a.m, # p.m, admission is, entrance fee, tickets, located at #,
    situated at #, postcode, postal code, telephone number, website, nearest
    metro, nearest métro, closest metro, closest métro, nearest station, metro
    stations, métro stations, is served by, bus line*, bus route*, coordinates`),

  connectivePrefix: createPrefixPattern(`but, and, or, yet, so, still, next,
    finally, eventually, soon, further, in addition, additionally, as a result,
    in response, in contrast, by contrast, in fact, indeed, in turn, for example,
    for instance, on the other hand, both, each, others, other, that, neither`),
  backReference: createWordPattern(`he, him, his, she, her, this, these, such,
    however, nevertheless, nonetheless, therefore, thus, hence, moreover,
    furthermore, consequently, meanwhile, likewise, similarly, instead,
    subsequently, afterward*, thereafter, then, again, another, the latter, the
    same, the following, the next, the previous, the other, that year, that
    time, that day, that period, that date, at the time, years later, year
    later, months later, days later, century later, the project, the plan, the
    plans, the proposal, the competition, the decision, the event, the attack,
    the fire, the battle, the ceremony, the king, the queen, the emperor, the
    company, the committee, the commission, the family, the group`),
  pronoun: createWordPattern('it, its, they, them, their, also, later'),
  determiners: parseWordList('the, a, an'),
  placeNouns: parseWordList(`church, cathedral, basilica, chapel, abbey,
    monastery, temple, mosque, synagogue, castle, palace, château, fort,
    fortress, tower, gate, wall, walls, arch, column, bridge, museum, gallery,
    theatre, opera, library, hall, house, station, market, store, square,
    street, avenue, park, garden, gardens, cemetery, fountain, statue,
    sculpture, memorial, island, canal, river, city, town, village, district,
    neighbourhood, neighborhood, quarter, borough`),
  listDefiniteForms: (noun) => `the ${noun}, this ${noun}`,
  selfReferences: `the building, this building, the monument, the site, the
    structure, the facade, the façade, the main facade, the main façade, the west
    front, the exterior, the interior, the main entrance, the nave, the dome,
    the spire, the roof, the collection, visitors, here, you`,

  storyPhrase: createWordPattern(`built, rebuilt, founded, erected, constructed,
    commissioned, designed, created, completed, opened, inaugurated, unveiled,
    consecrated, destroyed, burned, burnt, bombed, besieged, originally, named
    after, named for, war, revolution`),
  sightPhrase: createWordPattern(`facade*, façade*, dome*, spire*, towers,
    portal*, window*, column*, arches, statue*, sculpture*, relief*, carv*,
    mosaic*, fresco*, mural*, ceiling*, roof*, courtyard*, staircase*, clock,
    bell*, marble, bronze, brick, sandstone, granite, gilded, decorated,
    adorned, depict*, visible, be seen, look, view, views`),
  surprisePhrase: createWordPattern(`oldest, largest, tallest, highest, longest,
    smallest, the only, the first, unique, unusual*, rare, famous*, legend*,
    nickname*, its name, said to, secret*, hidden, survived, stolen, in the
    world, world heritage`),
  administrativePhrase: createWordPattern(`administrat*, municipalit*, census,
    percent, per cent, budget, euros, managed by, operated by, subsidiary,
    institution, contract, decree, as of, member of, employees, ranked`),
};
