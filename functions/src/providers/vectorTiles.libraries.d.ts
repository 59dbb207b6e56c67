declare module 'pbf' {
  export default class Pbf {
    constructor(bytes: Uint8Array);
  }
}

declare module '@mapbox/vector-tile' {
  import type Pbf from 'pbf';

  export interface VectorTileFeature {
    type: 0 | 1 | 2 | 3;
    extent: number;
    properties: Record<string, string | number | boolean | undefined>;
    loadGeometry(): { x: number; y: number }[][];
  }

  export class VectorTile {
    constructor(pbf: Pbf);
    layers: Record<
      string,
      { length: number; feature(index: number): VectorTileFeature }
    >;
  }
}
