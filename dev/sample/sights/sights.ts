import type { MappedSubject } from '../subject';
import { ABBEY_CHURCH } from './abbeyChurch';
import { AMPHITHEATRE } from './amphitheatre';
import { AQUEDUCT } from './aqueduct';
import { BASILICA } from './basilica';
import { BATHS } from './baths';
import { BISHOPS_PALACE } from './bishopsPalace';
import { CATHEDRAL } from './cathedral';
import { LINDEN_PARK } from './lindenPark';
import { RIVER_PALACE } from './riverPalace';
import { ST_MARTIN } from './stMartin';
import { TOWN_WALLS } from './townWalls';

/** The places with articles, in the order of the tour. */
export const SIGHTS: MappedSubject[] = [
  RIVER_PALACE,
  CATHEDRAL,
  BISHOPS_PALACE,
  TOWN_WALLS,
  BASILICA,
  LINDEN_PARK,
  BATHS,
  ST_MARTIN,
  ABBEY_CHURCH,
  AQUEDUCT,
  AMPHITHEATRE,
];
