import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Bounds } from '@hereabouts/contracts';
import type {
  OsmBounds,
  OsmElement,
  WikidataEntity,
} from '../providers/dataset';
import { convertFromOsmBounds } from '../providers/osmElements';

export interface OsmExtract {
  /** The file name without its extension. */
  name: string;
  bounds: Bounds;
  elements: OsmElement[];
}

/** A line of `articles/*.jsonl` or `wikivoyage/*.jsonl`. */
export interface CorpusArticle {
  title: string;
  /** The wiki's code: Norwegian is `no`. */
  language: string;
  format: 'textextracts' | 'plaintext' | 'wikitext';
  extent?: 'full' | 'lead' | 'excerpt' | 'first_2000_characters';
  text: string;
  lat?: number;
  lon?: number;
  wikidataId?: string;
  revisionId?: string;
  osmWikipediaTag?: string;
  /** Element keys such as `way/123`, per OSM file. */
  osmElements?: Record<string, string[]>;
  /** Present when the page is not about the place that links to it. */
  note?: 'generic_topic' | 'disambiguation_page';
}

const OSM_EXTENSION = '.json.gz';

/** Returns sorted paths. A corpus may omit any `subdirectory`. */
export function listCorpusFiles(
  directory: string,
  subdirectory: string,
  extension: string,
): string[] {
  if (!existsSync(directory)) {
    throw new Error(`corpus directory ${directory} does not exist`);
  }
  const parentPath = join(directory, subdirectory);
  return (existsSync(parentPath) ? readdirSync(parentPath) : [])
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => join(parentPath, fileName));
}

export function readJsonLines<Row>(filePath: string): Row[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));
}

/** The rows of every JSONL file in `subdirectory`. */
export function readCorpusRows<Row>(
  directory: string,
  subdirectory: string,
): Row[] {
  return listCorpusFiles(directory, subdirectory, '.jsonl').flatMap(
    (filePath) => readJsonLines<Row>(filePath),
  );
}

function readGzippedJson<Content>(filePath: string): Content {
  return JSON.parse(gunzipSync(readFileSync(filePath)).toString());
}

/** Returns at least one extract, in descending order of element count. */
export function readExtracts(directory: string): OsmExtract[] {
  const filePaths = listCorpusFiles(directory, 'osm', OSM_EXTENSION);
  if (filePaths.length === 0) {
    throw new Error(
      `corpus directory ${directory} has no osm/*${OSM_EXTENSION} file`,
    );
  }
  return filePaths
    .map((filePath) => {
      const { bounds, elements } = readGzippedJson<{
        bounds: OsmBounds;
        elements: OsmElement[];
      }>(filePath);
      return {
        name: basename(filePath, OSM_EXTENSION),
        bounds: convertFromOsmBounds(bounds),
        elements,
      };
    })
    .sort((first, second) => second.elements.length - first.elements.length);
}

/** City-wide sights in `out center` form. */
export function readPointElements(directory: string): OsmElement[] {
  return listCorpusFiles(directory, 'osm/points', OSM_EXTENSION).flatMap(
    (filePath) =>
      readGzippedJson<{ elements: OsmElement[] }>(filePath).elements,
  );
}

export function readArticles(directory: string): CorpusArticle[] {
  return readCorpusRows(directory, 'articles');
}

export function readTravelGuides(directory: string): CorpusArticle[] {
  return readCorpusRows(directory, 'wikivoyage');
}

export function readWikidataEntities(directory: string): WikidataEntity[] {
  return listCorpusFiles(directory, 'wikidata', '.json').map((filePath) =>
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
}
