import {
  createAxialFootprint,
  createEllipse,
  createWallFootprint,
} from './footprints';
import type { Point } from './planGeometry';

/** Where a place lies on the plan. */
export interface Site {
  center: Point;
  angleDeg?: number;
  /** Relative to `center`. A site without one is a point, or a whole park. */
  footprint?: Point[];
  /** The open block that is reserved around `center`. */
  precinct?: {
    surface: 'paved' | 'grass' | 'park';
    lengthM: number;
    widthM: number;
    name?: string;
  };
}

export const SITES = {
  riverPalace: {
    center: [-110, 6],
    angleDeg: 90,
    footprint: createAxialFootprint([52, 13], [5, 32], [14, 25], [5, 32]),
  },
  cathedral: {
    center: [78, 140],
    footprint: createAxialFootprint(
      [14, 50],
      [16, 38],
      [26, 58],
      [14, 38],
      [8, 24],
      [6, 22, 9],
    ),
    precinct: { surface: 'paved', lengthM: 116, widthM: 84, name: 'Domplatz' },
  },
  marketSquare: {
    center: [-32, 140],
    precinct: { surface: 'paved', lengthM: 56, widthM: 60, name: 'Marktplatz' },
  },
  bishopsPalace: {
    center: [226, 256],
    angleDeg: -45,
    footprint: createAxialFootprint(
      [13, 52],
      [16, 40],
      [10, 46],
      [16, 40],
      [13, 52],
    ),
    precinct: { surface: 'grass', lengthM: 104, widthM: 88 },
  },
  townWalls: {
    center: [150, 570],
    angleDeg: -15,
    footprint: createWallFootprint(4, [30, 5], [12, 14]),
    precinct: { surface: 'grass', lengthM: 260, widthM: 56 },
  },
  basilica: {
    center: [-70, 325],
    angleDeg: 15,
    footprint: createAxialFootprint([56, 28], [6, 20, 17], [5, 16, 6]),
    precinct: {
      surface: 'paved',
      lengthM: 92,
      widthM: 54,
      name: 'Konstantinplatz',
    },
  },
  lindenPark: {
    center: [-375, 390],
    angleDeg: 45,
    precinct: { surface: 'park', lengthM: 340, widthM: 240 },
  },
  baths: {
    center: [-315, 120],
    angleDeg: -10,
    footprint: createAxialFootprint(
      [34, 44],
      [14, 28],
      [8, 36, 54],
      [12, 56],
      [8, 54, 30],
      [10, 26, 12],
    ),
    precinct: { surface: 'grass', lengthM: 122, widthM: 96 },
  },
  stMartin: {
    center: [-90, -135],
    footprint: createAxialFootprint([8, 9], [24, 17], [6, 11, 6]),
    precinct: {
      surface: 'paved',
      lengthM: 62,
      widthM: 42,
      name: 'Martinsplatz',
    },
  },
  abbeyChurch: {
    center: [-83, -330],
    angleDeg: -15,
    footprint: createAxialFootprint([38, 24], [13, 44], [14, 30], [9, 28, 10]),
    precinct: { surface: 'grass', lengthM: 108, widthM: 78 },
  },
  aqueduct: {
    center: [141, -526],
    angleDeg: 15,
    footprint: createWallFootprint(9, [14, 6], [5, 11]),
    precinct: { surface: 'grass', lengthM: 250, widthM: 54 },
  },
  amphitheatre: {
    center: [226, -256],
    angleDeg: -45,
    footprint: createEllipse(104, 82),
    precinct: { surface: 'grass', lengthM: 140, widthM: 118 },
  },
  ferrySteps: { center: [110, -44] },
  floodMemorial: { center: [320, 44] },
  untaggedBuilding: {
    center: [780, 235],
    angleDeg: 15,
    footprint: createAxialFootprint([36, 20]),
    precinct: { surface: 'grass', lengthM: 70, widthM: 54 },
  },
} satisfies Record<string, Site>;
