import { getPathLengthM, getSum } from '@hereabouts/contracts';
import type { IndexedElement } from './elementIndex';
import { QuerySyntaxError, type QueryScanner } from './QueryScanner';
import {
  createAroundPredicate,
  createBoxPredicate,
  type ElementPredicate,
} from './spatialPredicates';

export interface Filter {
  isMatch: ElementPredicate;
  /** A tag key that every match has, for the index lookup. */
  requiredTagKey?: string;
}

function readTagFilter(scanner: QueryScanner): Filter {
  const isKeyNegated = scanner.acceptToken(/!/) !== undefined;
  const key = scanner.readString();
  const [negation, operator] = scanner.acceptToken(/(!?)([=~])/) ?? [];
  const operand = operator ? scanner.readString() : '';
  scanner.expectToken(/]/);
  const isNegated = isKeyNegated || negation === '!';
  const pattern = new RegExp(operator === '~' ? operand : '');
  const isValueMatch = (value?: string): boolean =>
    value !== undefined &&
    (operator === '=' ? value === operand : pattern.test(value));
  return {
    isMatch: ({ element }) => isValueMatch(element.tags?.[key]) !== isNegated,
    requiredTagKey: isNegated ? undefined : key,
  };
}

/** Reads comma-separated numbers and the closing parenthesis. */
export function readArguments(
  scanner: QueryScanner,
  expectedCount: number,
): number[] {
  const [list] = scanner.expectToken(/([-\d.e,\s]+)\)/);
  const values = list.split(',').map(Number);
  if (values.length !== expectedCount) {
    throw new QuerySyntaxError(
      `${expectedCount} numbers expected - '${list}' found.`,
    );
  }
  return values;
}

/** The members of a way are its nodes. */
function countMembers({ element, paths }: IndexedElement): number {
  if (element.type === 'relation') {
    return element.members?.length ?? 0;
  }
  return element.type === 'way' ? paths.flat().length : 0;
}

function readParenthesizedFilter(scanner: QueryScanner): ElementPredicate {
  if (scanner.acceptToken(/around:/)) {
    const [radiusM, lat, lon] = readArguments(scanner, 3);
    return createAroundPredicate({ lat, lon }, radiusM);
  }
  if (scanner.acceptToken(/if:\s*length\(\)\s*</)) {
    const [maxLengthM] = readArguments(scanner, 1);
    return ({ paths }) => getSum(paths.map(getPathLengthM)) < maxLengthM;
  }
  if (scanner.acceptToken(/if:\s*count_members\(\)\s*</)) {
    const [maxMemberCount] = readArguments(scanner, 1);
    return (entry) => countMembers(entry) < maxMemberCount;
  }
  const [south, west, north, east] = readArguments(scanner, 4);
  if (north < south) {
    throw new QuerySyntaxError(`north ${north} is less than south ${south}.`);
  }
  return createBoxPredicate({ south, west, north, east });
}

export function readFilters(scanner: QueryScanner): Filter[] {
  if (scanner.acceptToken(/\[/)) {
    return [readTagFilter(scanner), ...readFilters(scanner)];
  }
  if (scanner.acceptToken(/\(/)) {
    return [
      { isMatch: readParenthesizedFilter(scanner) },
      ...readFilters(scanner),
    ];
  }
  return [];
}
