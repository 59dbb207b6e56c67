import type { Street } from './mainStreets';
import { getLengthM } from './planGeometry';
import type { Cut } from './subdivision';

const OLD_TOWN_STEMS =
  `Bäcker Böttcher Brauer Färber Fischer Glocken Goldschmied Hafner
  Kannen Korn Krämer Kürschner Leder Löwen Metzger Münz Nagel Pfauen Pilger Raben
  Salz Sattler Schiffer Schmiede Schuster Schwanen Seiler Spiegel Spital Stern
  Tuch Waag Wachs Weber Wein Brunnen Engel Hirsch Kronen Laternen Apotheker
  Kapellen Sonnen Mond Adler Bären Honig Kessel Ritter Zinn`.split(/\s+/);
const NEW_TOWN_STEMS =
  `Ahorn Akazien Amsel Bach Beethoven Birken Brahms Buchen Dürer
  Eichen Erlen Eschen Falken Feld Finken Flieder Fontane Garten Goethe Gutenberg
  Händel Haydn Heine Herder Holunder Humboldt Kant Kastanien Kepler Kirsch Kleist
  Lerchen Lessing Mozart Nelken Pappel Quellen Rosen Schiller Schubert Schul
  Tannen Tulpen Uhland Ulmen Wald Weiden Wiesen Winzer Ziegel`.split(/\s+/);
const QUALIFIERS = ['', 'Kleine ', 'Alte ', 'Obere ', 'Untere ', 'Neue '];
/** A shorter street of the old town is a pedestrian lane. */
const MAX_LANE_LENGTH_M = 75;

function createName(stems: string[], suffix: string, index: number): string {
  const qualifierIndex = Math.floor(index / stems.length) % QUALIFIERS.length;
  return QUALIFIERS[qualifierIndex] + stems[index % stems.length] + suffix;
}

export function createSideStreets(cuts: Cut[]): Street[] {
  const oldTownStreets = cuts
    .filter(({ zone }) => zone === 'oldTown')
    .map(({ path }, index) => ({
      path,
      tags: {
        highway:
          getLengthM([path[0], path[1]]) < MAX_LANE_LENGTH_M
            ? 'pedestrian'
            : 'living_street',
        name: createName(OLD_TOWN_STEMS, 'gasse', index),
      },
    }));
  const newTownStreets = cuts
    .filter(({ zone }) => zone === 'newTown' || zone === 'suburb')
    .map(({ path }, index) => ({
      path,
      tags: {
        highway: 'residential',
        name: createName(NEW_TOWN_STEMS, 'straße', index),
      },
    }));
  const tracks = cuts
    .filter(({ zone }) => zone === 'country')
    .map(({ path }) => ({ path, tags: { highway: 'track' } }));
  return [...oldTownStreets, ...newTownStreets, ...tracks];
}
