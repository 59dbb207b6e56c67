import {
  encodePath,
  findMinimum,
  getBounds,
  getDistanceM,
  getPathLengthM,
  padBounds,
  type Position,
} from '@hereabouts/contracts';
import { Router } from 'express';
import type { Dataset } from '../dataset';
import {
  buildStreetGraph,
  findShortestPath,
  type StreetNode,
} from './streetGraph';

/** The speed of OSRM's foot profile: 5 km/h. */
const WALKING_SPEED_MPS = 5 / 3.6;

interface Measurement {
  distance: number;
  duration: number;
}

interface RouteResponse {
  code: 'Ok' | 'InvalidQuery' | 'NoSegment' | 'NoRoute';
  routes?: (Measurement & { geometry: string; legs: Measurement[] })[];
}

function parseCoordinates(coordinates: string): Position[] {
  return coordinates.split(';').map((pair) => {
    const [lon, lat] = pair.split(',').map(Number);
    return { lat, lon };
  });
}

function snapToGraph(
  graph: StreetNode[],
  position: Position,
  radiusM: number,
): StreetNode | undefined {
  const { south, north } = padBounds(getBounds([position]), radiusM);
  const candidates = graph.filter(({ lat }) => lat >= south && lat <= north);
  const node = findMinimum(candidates, (other) =>
    getDistanceM(position, other),
  );
  return node && getDistanceM(position, node) <= radiusM ? node : undefined;
}

function measurePath(path: Position[]): Measurement {
  const distance = getPathLengthM(path);
  return { distance, duration: distance / WALKING_SPEED_MPS };
}

function findRoute(
  graph: StreetNode[],
  positions: Position[],
  radiusesM: number[],
): RouteResponse {
  if (
    positions.length < 2 ||
    positions.some(({ lat, lon }) => !Number.isFinite(lat + lon))
  ) {
    return { code: 'InvalidQuery' };
  }
  const nodes = positions.map((position, index) =>
    snapToGraph(graph, position, radiusesM[index] || Infinity),
  );
  if (!nodes.every((node) => node !== undefined)) {
    return { code: 'NoSegment' };
  }
  const legs = nodes
    .slice(1)
    .map((end, index) => findShortestPath(nodes[index], end));
  if (!legs.every((leg) => leg !== undefined)) {
    return { code: 'NoRoute' };
  }
  const path = [legs[0][0], ...legs.flatMap((leg) => leg.slice(1))];
  const route = {
    ...measurePath(path),
    geometry: encodePath(path),
    legs: legs.map(measurePath),
  };
  return { code: 'Ok', routes: [route] };
}

/** OSRM's route service, as for `overview=full&geometries=polyline`. */
export function createOsrmRouter({
  osmElements,
}: Pick<Dataset, 'osmElements'>): Router {
  let graph: StreetNode[] | undefined;
  return Router().get('/route/v1/foot/:coordinates', (request, response) => {
    graph ??= buildStreetGraph(osmElements);
    const body = findRoute(
      graph,
      parseCoordinates(request.params.coordinates),
      String(request.query.radiuses).split(';').map(Number),
    );
    response.status(body.code === 'Ok' ? 200 : 400).json(body);
  });
}
