import {
  getBoundsCenter,
  positionSchema,
  type Position,
} from '@hereabouts/contracts';
import { z } from 'zod';
import type { Dependencies } from '../core/dependencies';
import { fetchJson, ProviderError } from './httpClient';

export type Tags = Record<string, string>;

export interface OsmElement {
  /** As in `way/123`. */
  id: string;
  tags: Tags;
  /** The centre of the bounding box, which can lie outside the shape. */
  center: Position;
  /** A way's line, or a relation's outer ways. Empty without geometry. */
  lines: Position[][];
  /** The ways around a relation's holes. Absent when it has none. */
  innerLines?: Position[][];
}

/** A very large relation is output with its tags only, so it has no `center`. */
export type ReplyElement = Omit<OsmElement, 'center'> & { center?: Position };

/** The output sections of the queries in overpassQueries.ts. */
export interface OverpassResult {
  matches: OsmElement[];
  /** The areas that contain the centre of the box. */
  enclosing: ReplyElement[];
  settlements: OsmElement[];
  /** Boundaries that cross the box, including every such one in `enclosing`. */
  borders: ReplyElement[];
}

/** A vertex that the server's database lacks is `null`. */
const geometrySchema = z
  .array(positionSchema.nullable())
  .default([])
  .transform((vertices) => vertices.filter((vertex) => vertex !== null));

const elementSchema = z.object({
  type: z.string(),
  id: z.number(),
  tags: z.record(z.string(), z.string()).default({}),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: positionSchema.optional(),
  bounds: z
    .object({
      minlat: z.number(),
      minlon: z.number(),
      maxlat: z.number(),
      maxlon: z.number(),
    })
    .transform(({ minlat, minlon, maxlat, maxlon }) => ({
      south: minlat,
      west: minlon,
      north: maxlat,
      east: maxlon,
    }))
    .optional(),
  geometry: geometrySchema,
  members: z
    .array(z.object({ role: z.string(), geometry: geometrySchema }))
    .default([]),
});

const replySchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

function convertElement(element: z.infer<typeof elementSchema>): ReplyElement {
  const { type, id, tags, lat, lon, bounds, geometry, members } = element;
  const nodePosition =
    lat !== undefined && lon !== undefined ? { lat, lon } : undefined;
  const center =
    nodePosition ?? element.center ?? (bounds && getBoundsCenter(bounds));
  const outerWays = members
    .filter(({ role }) => role !== 'inner')
    .map((member) => member.geometry);
  const lines = [geometry, ...outerWays].filter((line) => line.length > 1);
  const innerLines = members
    .filter((member) => member.role === 'inner' && member.geometry.length > 1)
    .map((member) => member.geometry);
  return {
    id: `${type}/${id}`,
    tags,
    center,
    lines,
    ...(innerLines.length > 0 && { innerLines }),
  };
}

function hasCenter(element: ReplyElement): element is OsmElement {
  return element.center !== undefined;
}

export async function fetchElements(
  dependencies: Dependencies,
  query: string,
): Promise<OverpassResult> {
  const { elements, remark } = await fetchJson(
    dependencies,
    {
      provider: 'overpass',
      url: dependencies.config.providerUrls.overpass,
      form: { data: query },
    },
    replySchema,
  );
  // A timeout or memory limit arrives as HTTP 200 with truncated `elements`.
  if (remark?.startsWith('runtime error')) {
    throw new ProviderError('overpass', 'runtime error');
  }
  const sections: Record<keyof OverpassResult, ReplyElement[]> = {
    matches: [],
    enclosing: [],
    settlements: [],
    borders: [],
  };
  let section = sections.matches;
  for (const element of elements) {
    if (element.type === 'section') {
      section = sections[element.tags.name as keyof OverpassResult];
    } else {
      section.push(convertElement(element));
    }
  }
  return {
    ...sections,
    matches: sections.matches.filter(hasCenter),
    settlements: sections.settlements.filter(hasCenter),
  };
}
