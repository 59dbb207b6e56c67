import type { OsmTags } from '../../providers/dataset';
import { transformPoint, type Point, type Polygon } from './planGeometry';

export interface Street {
  path: Point[];
  tags: OsmTags;
}

export type Zone = 'oldTown' | 'newTown' | 'suburb' | 'country';

/** The land between neighbouring ring roads and radial roads. */
export interface Sector {
  polygon: Polygon;
  zone: Zone;
}

/** The sign of y: 1 north of the river, -1 south of it. */
export type Bank = 1 | -1;

interface Ring {
  radiusM: number;
  /** The zone between this ring and the next smaller one. */
  zone: Zone;
  highway: string;
  names: [north: string, south: string];
  bridgeNames?: { east?: string; west?: string };
}

export const PLAN_RADIUS_M = 2300;
const QUAY_OFFSET_M = 52;
const BANKS: Bank[] = [1, -1];

const RINGS: Ring[] = [
  {
    radiusM: 210,
    zone: 'oldTown',
    highway: 'tertiary',
    names: ['Alter Graben', 'Martinsgraben'],
    bridgeNames: { east: 'Fährbrücke' },
  },
  {
    radiusM: 430,
    zone: 'oldTown',
    highway: 'tertiary',
    names: ['Palaststraße', 'Abteistraße'],
    bridgeNames: { west: 'Mühlenbrücke' },
  },
  {
    radiusM: 660,
    zone: 'oldTown',
    highway: 'primary',
    names: ['Nordwall', 'Südwall'],
    bridgeNames: { east: 'Hafenbrücke', west: 'Lindenbrücke' },
  },
  {
    radiusM: 960,
    zone: 'newTown',
    highway: 'tertiary',
    names: ['Kaiserallee', 'Luisenallee'],
  },
  {
    radiusM: 1250,
    zone: 'suburb',
    highway: 'residential',
    names: ['Am Weinberg', 'Am Wiesengrund'],
    bridgeNames: { east: 'Neue Brücke' },
  },
  {
    radiusM: PLAN_RADIUS_M,
    zone: 'country',
    highway: 'track',
    names: ['Höhenweg', 'Grenzweg'],
  },
];
const WALL_RING_INDEX = 2;

/** North and south names from east to west. The first and last are the quays. */
const RADIAL_NAMES = [
  ['Hafenufer', 'Fährufer'],
  ['Zollstraße', 'Gerberstraße'],
  ['Bischofstraße', 'Arenastraße'],
  ['Hauptstraße', 'Römerstraße'],
  ['Parkstraße', 'Klosterstraße'],
  ['Thermenstraße', 'Mühlenstraße'],
  ['Schlossufer', 'Martinsufer'],
];
const MIDDLE_RADIAL_INDEX = 3;
const LAST_RADIAL_INDEX = RADIAL_NAMES.length - 1;

function getJunction(
  bank: Bank,
  ringIndex: number,
  radialIndex: number,
): Point {
  const isOnQuay = radialIndex % LAST_RADIAL_INDEX === 0;
  const deviation = isOnQuay
    ? 0
    : Math.sin(ringIndex * 1.3 + radialIndex * 2.3 + bank);
  const [x, y] = transformPoint(
    [RINGS[ringIndex].radiusM * (1 + 0.03 * deviation), 0],
    (180 * radialIndex) / LAST_RADIAL_INDEX + 3 * deviation,
  );
  return [x, bank * (QUAY_OFFSET_M + 0.9 * y)];
}

function getRingPath(bank: Bank, ringIndex: number): Point[] {
  return RADIAL_NAMES.map((_, radialIndex) =>
    getJunction(bank, ringIndex, radialIndex),
  );
}

/** The land inside the former walls, up to the middle of the river. */
export function getQuarterBoundary(bank: Bank): Point[] {
  const { radiusM } = RINGS[WALL_RING_INDEX];
  return [[radiusM, 0], ...getRingPath(bank, WALL_RING_INDEX), [-radiusM, 0]];
}

function listBankStreets(bank: Bank, bankIndex: number): Street[] {
  const rings = RINGS.map(({ highway, names }, ringIndex) => ({
    path: getRingPath(bank, ringIndex),
    tags: { highway, name: names[bankIndex] },
  }));
  const radials = RADIAL_NAMES.map((names, radialIndex): Street => {
    const name = names[bankIndex];
    const path = RINGS.map((_, ringIndex) =>
      getJunction(bank, ringIndex, radialIndex),
    );
    const isFromCentralBridge = radialIndex % MIDDLE_RADIAL_INDEX === 0;
    return isFromCentralBridge
      ? {
          path: [[0, bank * QUAY_OFFSET_M], ...path],
          tags: { highway: 'secondary', name },
        }
      : { path, tags: { highway: 'tertiary', name } };
  });
  return [...rings, ...radials];
}

function createBridge(x: number, highway: string, name: string): Street {
  return {
    path: [
      [x, -QUAY_OFFSET_M],
      [x, QUAY_OFFSET_M],
    ],
    tags: { highway, name, bridge: 'yes' },
  };
}

export function listMainStreets(): Street[] {
  const ringBridges = RINGS.flatMap(({ radiusM, highway, bridgeNames = {} }) =>
    Object.entries(bridgeNames).map(([side, name]) =>
      createBridge(side === 'east' ? radiusM : -radiusM, highway, name),
    ),
  );
  return [
    ...BANKS.flatMap(listBankStreets),
    createBridge(0, 'secondary', 'Römerbrücke'),
    ...ringBridges,
  ];
}

function listRingPolygons(bank: Bank, ringIndex: number): Polygon[] {
  const outer = getRingPath(bank, ringIndex);
  if (ringIndex === 0) {
    const bridgehead: Point = [0, bank * QUAY_OFFSET_M];
    return [
      [bridgehead, ...outer.slice(0, MIDDLE_RADIAL_INDEX + 1)],
      [bridgehead, ...outer.slice(MIDDLE_RADIAL_INDEX)],
    ];
  }
  const inner = getRingPath(bank, ringIndex - 1);
  return inner
    .slice(1)
    .map((_, index) => [
      inner[index],
      outer[index],
      outer[index + 1],
      inner[index + 1],
    ]);
}

export function listSectors(): Sector[] {
  return RINGS.flatMap(({ zone }, ringIndex) => [
    ...listRingPolygons(1, ringIndex).map((polygon) => ({ zone, polygon })),
    // Mirroring to the south bank makes a polygon clockwise.
    ...listRingPolygons(-1, ringIndex).map((polygon) => ({
      zone,
      polygon: polygon.reverse(),
    })),
  ]);
}
