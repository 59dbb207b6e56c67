import type { OsmElement } from '../dataset';
import type { ElementIndex, IndexedElement } from './elementIndex';
import { formatElement } from './formatElement';
import { listMemberWays } from './memberWays';
import { QueryScanner } from './QueryScanner';
import { readArguments, readFilters } from './readFilters';
import {
  createEnclosingPredicate,
  type ElementPredicate,
} from './spatialPredicates';

interface Execution {
  scanner: QueryScanner;
  index: ElementIndex;
  sets: Map<string, IndexedElement[]>;
}

const DEFAULT_SET_NAME = '_';
const OUTPUT_TYPE_ORDER: OsmElement['type'][] = ['node', 'way', 'relation'];
const TYPES_BY_SELECTOR: Record<string, OsmElement['type'][]> = {
  node: ['node'],
  way: ['way'],
  rel: ['relation'],
  relation: ['relation'],
  wr: ['way', 'relation'],
  nwr: OUTPUT_TYPE_ORDER,
};

function getSet(
  { sets }: Execution,
  name = DEFAULT_SET_NAME,
): IndexedElement[] {
  return sets.get(name) ?? [];
}

/** Reads `.set`, `(pivot.set)` or the recursion `(r.set)`, if one follows. */
function readInputSet(execution: Execution): IndexedElement[] | undefined {
  // `is_in` yields ways and relations here, so `pivot` only names an input set.
  const [setName, pivotSetName, relationSetName] =
    execution.scanner.acceptToken(/\.(\w+)|\(pivot\.(\w+)\)|\(r\.(\w+)\)/) ??
    [];
  if (relationSetName) {
    return getSet(execution, relationSetName).flatMap(listMemberWays);
  }
  const inputSetName = setName ?? pivotSetName;
  return inputSetName ? getSet(execution, inputSetName) : undefined;
}

/** Reads the recursion `(bw.set)`. Without one, every element matches. */
function readParentFilter(execution: Execution): ElementPredicate {
  const [setName] = execution.scanner.acceptToken(/\(bw\.(\w+)\)/) ?? [];
  if (!setName) {
    return () => true;
  }
  const wayIds = new Set(
    getSet(execution, setName).map(({ element }) => element.id),
  );
  return (entry) =>
    listMemberWays(entry).some(({ element }) => wayIds.has(element.id));
}

function evaluateSelection(execution: Execution): IndexedElement[] {
  const { scanner, index } = execution;
  const [selector] = scanner.expectToken(/(node|way|relation|rel|wr|nwr)\b/);
  const inputEntries = readInputSet(execution);
  const isParent = readParentFilter(execution);
  const filters = readFilters(scanner);
  const tagKey = filters.find(
    (filter) => filter.requiredTagKey,
  )?.requiredTagKey;
  const indexedEntries = tagKey
    ? (index.entriesByTagKey.get(tagKey) ?? [])
    : index.entries;
  return (inputEntries ?? indexedEntries).filter(
    (entry) =>
      TYPES_BY_SELECTOR[selector].includes(entry.element.type) &&
      isParent(entry) &&
      filters.every(({ isMatch }) => isMatch(entry)),
  );
}

/** Evaluates a union `(a; b;)` or a difference `(a; - b;)`. */
function evaluateBlock(execution: Execution): IndexedElement[] {
  const result = new Set<IndexedElement>();
  while (!execution.scanner.acceptToken(/\)/)) {
    const isSubtracted = execution.scanner.acceptToken(/-/) !== undefined;
    for (const entry of runSetStatement(execution)) {
      if (isSubtracted) {
        result.delete(entry);
      } else {
        result.add(entry);
      }
    }
  }
  return [...result];
}

function evaluateExpression(execution: Execution): IndexedElement[] {
  const { scanner, index } = execution;
  if (scanner.acceptToken(/\(/)) {
    return evaluateBlock(execution);
  }
  if (scanner.acceptToken(/is_in\(/)) {
    const [lat, lon] = readArguments(scanner, 2);
    return index.entries.filter(createEnclosingPredicate({ lat, lon }));
  }
  const [setName] = scanner.acceptToken(/\.(\w+)/) ?? [];
  return setName ? getSet(execution, setName) : evaluateSelection(execution);
}

function runSetStatement(execution: Execution): IndexedElement[] {
  const result = evaluateExpression(execution);
  const [setName = DEFAULT_SET_NAME] = execution.scanner.expectToken(
    /(?:->\s*\.(\w+))?\s*;/,
  );
  execution.sets.set(setName, result);
  return result;
}

function compareOutputOrder(
  { element: first }: IndexedElement,
  { element: second }: IndexedElement,
): number {
  return (
    OUTPUT_TYPE_ORDER.indexOf(first.type) -
      OUTPUT_TYPE_ORDER.indexOf(second.type) || first.id - second.id
  );
}

function formatSet(entries: IndexedElement[], modes: string[]): object[] {
  return [...entries]
    .sort(compareOutputOrder)
    .map((entry) => formatElement(entry, modes));
}

/** Returns the elements that the statement prints. */
function runStatement(execution: Execution): object[] {
  const { scanner } = execution;
  const separator = scanner.acceptToken(/make (\w+) name="(\w+)";\s*out;/);
  if (separator) {
    const [type, name] = separator;
    execution.sets.delete(DEFAULT_SET_NAME);
    return [{ type, id: 1, tags: { name } }];
  }
  const output = scanner.acceptToken(
    /(?:\.(\w+)\s+)?out((?: (?:body|tags|center|bb|geom))*);/,
  );
  if (output) {
    const [setName, modes] = output;
    return formatSet(getSet(execution, setName), modes.split(' '));
  }
  runSetStatement(execution);
  return [];
}

/** Interprets the Overpass QL subset that the functions send. */
export function runQuery(index: ElementIndex, query: string): object[] {
  const scanner = new QueryScanner(query);
  const execution: Execution = { scanner, index, sets: new Map() };
  scanner.expectToken(/\[out:json](?:\[(?:timeout|maxsize):\d+])*;/);
  const outputs: object[][] = [];
  while (!scanner.isAtEnd) {
    outputs.push(runStatement(execution));
  }
  return outputs.flat();
}
