import { getBounds, type Position } from '@hereabouts/contracts';
import type { OsmElement, OsmTags, OsmWay } from '../../providers/dataset';
import { convertToOsmBounds } from '../../providers/osmElements';

/** Collects OSM elements. Vertices at one position share a node id. */
export class MapBuilder {
  readonly elements: OsmElement[] = [];
  private readonly nodeIds = new Map<string, number>();

  addNode(position: Position, tags: OsmTags): void {
    this.elements.push({
      type: 'node',
      id: this.getNodeId(position),
      ...position,
      tags,
    });
  }

  addWay(geometry: Position[], tags?: OsmTags): OsmWay {
    const way: OsmWay = {
      type: 'way',
      id: this.elements.length + 1,
      bounds: convertToOsmBounds(getBounds(geometry)),
      nodes: geometry.map((position) => this.getNodeId(position)),
      geometry,
      tags,
    };
    this.elements.push(way);
    return way;
  }

  /** The first of `rings` is the outer ring; the others are its holes. */
  addRelation(rings: Position[][], tags: OsmTags): void {
    const ways = rings.map((ring) => this.addWay(ring));
    this.elements.push({
      type: 'relation',
      id: this.elements.length + 1,
      bounds: ways[0].bounds,
      members: ways.map(({ id, geometry }, index) => ({
        type: 'way',
        ref: id,
        role: index === 0 ? 'outer' : 'inner',
        geometry,
      })),
      tags,
    });
  }

  private getNodeId({ lat, lon }: Position): number {
    const key = `${lat},${lon}`;
    const id = this.nodeIds.get(key) ?? this.nodeIds.size + 1;
    this.nodeIds.set(key, id);
    return id;
  }
}
