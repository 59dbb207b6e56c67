import type { Palette } from '@hereabouts/contracts';
import type { FeatureKind } from '../providers/vectorTilesSchema';

export interface ShapeStyle {
  kind: FeatureKind;
  color: keyof Palette;
  minZoom: number;
  /** The line width at zoom 16. A shape without one is filled. */
  widthPt?: number;
  opacity?: number;
}

export interface LabelStyle {
  kind: FeatureKind;
  zoomRange: [min: number, max: number];
  fontSizePt: number;
  color: keyof Palette;
  haloColor: keyof Palette;
}

/** In drawing order. */
export const SHAPE_STYLES: ShapeStyle[] = [
  { kind: 'park', color: 'mapPark', minZoom: 7 },
  { kind: 'stream', color: 'mapWater', minZoom: 13, widthPt: 1.5 },
  { kind: 'river', color: 'mapWater', minZoom: 8, widthPt: 5 },
  { kind: 'water', color: 'mapWater', minZoom: 0 },
  { kind: 'deck', color: 'mapLand', minZoom: 13 },
  { kind: 'plaza', color: 'mapStreet', minZoom: 15, opacity: 0.5 },
  { kind: 'building', color: 'mapBuilding', minZoom: 14 },
  {
    kind: 'railway',
    color: 'textMuted',
    minZoom: 11,
    widthPt: 1,
    opacity: 0.25,
  },
  // The schema does not tell park paths from pavements, so both are faint.
  {
    kind: 'footway',
    color: 'mapStreet',
    minZoom: 15,
    widthPt: 1.2,
    opacity: 0.5,
  },
  { kind: 'trail', color: 'mapStreet', minZoom: 14, widthPt: 1.6 },
  { kind: 'alley', color: 'mapStreet', minZoom: 15, widthPt: 2.4 },
  { kind: 'minorStreet', color: 'mapStreet', minZoom: 12, widthPt: 4.6 },
  { kind: 'mediumStreet', color: 'mapStreet', minZoom: 9, widthPt: 7.5 },
  { kind: 'majorStreet', color: 'mapStreet', minZoom: 5, widthPt: 10 },
];

const PLACE_LABEL = { color: 'textMuted', haloColor: 'mapLand' } as const;
const STREET_LABEL = { color: 'textMuted', haloColor: 'mapStreet' } as const;
const WATER_LABEL = { color: 'textMuted', haloColor: 'mapWater' } as const;

/** In order of priority: a label that would overlap an earlier one is omitted. */
export const LABEL_STYLES: LabelStyle[] = [
  { kind: 'country', zoomRange: [2, 6], fontSizePt: 12, ...PLACE_LABEL },
  { kind: 'city', zoomRange: [5, 12], fontSizePt: 14, ...PLACE_LABEL },
  { kind: 'town', zoomRange: [9, 12], fontSizePt: 12, ...PLACE_LABEL },
  { kind: 'district', zoomRange: [12, 14], fontSizePt: 11, ...PLACE_LABEL },
  {
    kind: 'mainStreetName',
    zoomRange: [16, 18],
    fontSizePt: 11,
    ...STREET_LABEL,
  },
  { kind: 'river', zoomRange: [16, 18], fontSizePt: 11, ...WATER_LABEL },
  {
    kind: 'minorStreetName',
    zoomRange: [16, 18],
    fontSizePt: 10.5,
    ...STREET_LABEL,
  },
  { kind: 'pathName', zoomRange: [17, 18], fontSizePt: 10, ...STREET_LABEL },
];

/** Below 2, so that streets stay visible when zoomed out. */
const WIDTH_FACTOR_PER_ZOOM = 1.7;
const MIN_WIDTH_PT = 0.6;

export function scaleWidthPt(widthAtZoom16Pt: number, zoom: number): number {
  return Math.max(
    MIN_WIDTH_PT,
    widthAtZoom16Pt * WIDTH_FACTOR_PER_ZOOM ** (zoom - 16),
  );
}
