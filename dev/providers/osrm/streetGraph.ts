import {
  getDistanceM,
  listSegments,
  type Position,
} from '@hereabouts/contracts';
import type { OsmElement, OsmWay } from '../dataset';

export interface StreetNode extends Position {
  neighbors: StreetNode[];
}

/** Coordinates snap to nodes, so long segments get intermediate ones. */
const MAX_EDGE_LENGTH_M = 15;
/** Like OSRM, avoid snapping to a courtyard path that leads nowhere. */
const MIN_COMPONENT_NODE_COUNT = 1000;
const CLOSED_HIGHWAY_PATTERN = /^(motorway|construction|proposed|raceway)/;

function isWalkable(element: OsmElement): element is OsmWay {
  const { highway, foot } = element.tags ?? {};
  return (
    element.type === 'way' &&
    Boolean(highway) &&
    !CLOSED_HIGHWAY_PATTERN.test(highway) &&
    foot !== 'no'
  );
}

function subdivideSegment(from: Position, to: Position): Position[] {
  const edgeCount = Math.ceil(getDistanceM(from, to) / MAX_EDGE_LENGTH_M);
  const edgeStarts = Array.from({ length: edgeCount }, (_, index) => ({
    lat: from.lat + ((to.lat - from.lat) * index) / edgeCount,
    lon: from.lon + ((to.lon - from.lon) * index) / edgeCount,
  }));
  return [...edgeStarts, to];
}

function listEdges({ geometry = [] }: OsmWay): [Position, Position][] {
  return geometry.slice(1).flatMap((to, index) => {
    const from = geometry[index];
    return from && to ? listSegments(subdivideSegment(from, to)) : [];
  });
}

function listComponents(nodes: Iterable<StreetNode>): StreetNode[][] {
  const unvisitedNodes = new Set(nodes);
  const components: StreetNode[][] = [];
  for (const firstNode of unvisitedNodes) {
    const component = new Set([firstNode]);
    for (const node of component) {
      unvisitedNodes.delete(node);
      node.neighbors.forEach((neighbor) => component.add(neighbor));
    }
    components.push([...component]);
  }
  return components;
}

export function buildStreetGraph(elements: OsmElement[]): StreetNode[] {
  const nodesByKey = new Map<string, StreetNode>();
  function getNode({ lat, lon }: Position): StreetNode {
    const key = `${lat},${lon}`;
    const node = nodesByKey.get(key) ?? { lat, lon, neighbors: [] };
    nodesByKey.set(key, node);
    return node;
  }
  for (const edge of elements.filter(isWalkable).flatMap(listEdges)) {
    const [from, to] = edge.map(getNode);
    from.neighbors.push(to);
    to.neighbors.push(from);
  }
  return listComponents(nodesByKey.values())
    .sort((left, right) => right.length - left.length)
    .filter(
      (nodes, index) => index === 0 || nodes.length >= MIN_COMPONENT_NODE_COUNT,
    )
    .flat();
}

function tracePath(
  end: StreetNode,
  previousNodes: Map<StreetNode, StreetNode>,
): Position[] {
  const path: Position[] = [];
  let node: StreetNode | undefined = end;
  while (node) {
    path.push({ lat: node.lat, lon: node.lon });
    node = previousNodes.get(node);
  }
  return path.reverse();
}

/** A* search. Returns `undefined` when the nodes are not connected. */
export function findShortestPath(
  start: StreetNode,
  end: StreetNode,
): Position[] | undefined {
  const previousNodes = new Map<StreetNode, StreetNode>();
  const distancesM = new Map([[start, 0]]);
  // Sorted by descending `estimateM`.
  const queue = [{ node: start, distanceM: 0, estimateM: 0 }];
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (entry.node === end) {
      return tracePath(end, previousNodes);
    }
    for (const node of entry.node.neighbors) {
      const distanceM = entry.distanceM + getDistanceM(entry.node, node);
      if (distanceM < (distancesM.get(node) ?? Infinity)) {
        distancesM.set(node, distanceM);
        previousNodes.set(node, entry.node);
        const estimateM = distanceM + getDistanceM(node, end);
        const index = queue.findLastIndex(
          (other) => other.estimateM >= estimateM,
        );
        queue.splice(index + 1, 0, { node, distanceM, estimateM });
      }
    }
  }
  return undefined;
}
