import type { Position } from '@hereabouts/contracts';
import type { Feature, Geometry } from 'geojson';
import type { OsmElement, OsmGeometry, OsmRelation, OsmWay } from '../dataset';
import { assembleOcean, assemblePolygons, type Polygon } from './polygons';
import {
  classifyArea,
  classifyLine,
  classifyPoint,
  type Classification,
} from './schema';

type MapFeature = Feature<Geometry, Classification>;

const OCEAN = { layer: 'water', minZoom: 0, fields: { class: 'ocean' } };

function getCoordinates({ lat, lon }: Position): number[] {
  return [lon, lat];
}

/** Omits the vertices and the ways that lie outside the extract. */
function listPaths(ways: { geometry?: OsmGeometry }[]): Position[][] {
  return ways
    .map(({ geometry = [] }) => geometry.filter((vertex) => vertex !== null))
    .filter((path) => path.length > 1);
}

function createFeature(
  properties: Classification,
  geometry: Geometry,
): MapFeature {
  return { type: 'Feature', properties, geometry };
}

function createPolygonFeatures(
  classification: Classification,
  polygons: Polygon[],
): MapFeature[] {
  return polygons.map((rings) =>
    createFeature(classification, {
      type: 'Polygon',
      coordinates: rings.map((ring) => ring.map(getCoordinates)),
    }),
  );
}

function convertWay(way: OsmWay): MapFeature[] {
  const { tags = {}, nodes = [] } = way;
  const paths = listPaths([way]);
  const [area] = nodes[0] === nodes.at(-1) ? classifyArea(tags) : [];
  if (area) {
    return createPolygonFeatures(area, assemblePolygons(paths, []));
  }
  return classifyLine(tags).flatMap((line) =>
    paths.map((path) =>
      createFeature(line, {
        type: 'LineString',
        coordinates: path.map(getCoordinates),
      }),
    ),
  );
}

function convertRelation({
  tags = {},
  members = [],
}: OsmRelation): MapFeature[] {
  const areas = tags.type === 'multipolygon' ? classifyArea(tags) : [];
  return areas.flatMap((area) =>
    createPolygonFeatures(
      area,
      assemblePolygons(
        listPaths(members.filter(({ role }) => role !== 'inner')),
        listPaths(members.filter(({ role }) => role === 'inner')),
      ),
    ),
  );
}

function convertElement(element: OsmElement): MapFeature[] {
  switch (element.type) {
    case 'way':
      return convertWay(element);
    case 'relation':
      return convertRelation(element);
    case 'node':
      return classifyPoint(element.tags ?? {}).map((point) =>
        createFeature(point, {
          type: 'Point',
          coordinates: getCoordinates(element),
        }),
      );
  }
}

export function listMapFeatures(elements: OsmElement[]): MapFeature[] {
  const coastlines = elements
    .filter((element) => element.type === 'way')
    .filter(({ tags }) => tags?.natural === 'coastline');
  return [
    ...createPolygonFeatures(OCEAN, assembleOcean(listPaths(coastlines))),
    ...elements.flatMap(convertElement),
  ];
}
