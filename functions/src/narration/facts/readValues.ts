import { LOCALE_TAGS, type Language } from '@hereabouts/contracts';
import type {
  PlaceSources,
  SourceDocument,
  StatementValue,
} from '../../places/placeSources';
import { TEMPLATES } from '../languages/templatesByLanguage';
import type { TermGroup } from '../languages/terms';
import { cleanName } from '../names/cleanName';

export interface SourcedValue<Value> {
  value: Value;
  source: SourceDocument;
}

/** A listener does not retain a longer enumeration. */
const MAX_LIST_LENGTH = 4;

/** Converts each value, and omits those for which `convert` returns undefined. */
export function convertValues<Input, Output>(
  values: readonly SourcedValue<Input>[],
  convert: (value: Input) => Output | undefined,
): SourcedValue<Output>[] {
  return values.flatMap(({ value: input, source }) => {
    const value = convert(input);
    return value === undefined ? [] : [{ value, source }];
  });
}

/** The semicolon-separated values of the tags `keys`. */
export function readTags(
  { map }: PlaceSources,
  ...keys: string[]
): SourcedValue<string>[] {
  if (!map) {
    return [];
  }
  return keys
    .flatMap((key) => map.tags[key]?.split(';') ?? [])
    .map((value) => ({ value: value.trim(), source: map.source }));
}

export function readMatchingTags(
  sources: PlaceSources,
  key: string,
  pattern: RegExp,
): SourcedValue<string>[] {
  return readTags(sources, key).filter(({ value }) => pattern.test(value));
}

/** Translates the values of the tags `keys`, and omits unknown ones. */
export function readTerms(
  sources: PlaceSources,
  group: TermGroup,
  ...keys: string[]
): SourcedValue<string>[] {
  const terms = new Map(
    Object.entries(TEMPLATES[sources.language].terms[group]),
  );
  return convertValues(readTags(sources, ...keys), (value) =>
    terms.get(value.toLowerCase().replace(/[- ]/g, '_')),
  );
}

export function readStatements<Type extends StatementValue['type']>(
  { wikidata }: PlaceSources,
  propertyId: string,
  type: Type,
): SourcedValue<Extract<StatementValue, { type: Type }>>[] {
  if (!wikidata) {
    return [];
  }
  return (wikidata.statements[propertyId] ?? [])
    .filter(
      (value): value is Extract<StatementValue, { type: Type }> =>
        value.type === type,
    )
    .map((value) => ({ value, source: wikidata.source }));
}

/** Labels in the listener's language, for common nouns such as materials. */
export function readLabels(
  sources: PlaceSources,
  propertyId: string,
): SourcedValue<string>[] {
  return convertValues(
    readStatements(sources, propertyId, 'item'),
    ({ label = '' }) => cleanName(label),
  );
}

/** Proper names, which may come from a label in another language. */
export function readNames(
  sources: PlaceSources,
  propertyId: string,
): SourcedValue<string>[] {
  return convertValues(
    readStatements(sources, propertyId, 'item'),
    ({ label, name = '' }) => cleanName(label ?? name),
  );
}

export function readNameTags(
  sources: PlaceSources,
  ...keys: string[]
): SourcedValue<string>[] {
  return convertValues(readTags(sources, ...keys), cleanName);
}

/** Joins the values of the first source into one enumeration. */
export function joinValues(
  values: readonly SourcedValue<string>[],
  language: Language,
): SourcedValue<string>[] {
  const source = values[0]?.source;
  const texts = new Set(
    values.filter((value) => value.source === source).map(({ value }) => value),
  );
  return texts.size > 0 && texts.size <= MAX_LIST_LENGTH
    ? [
        {
          value: new Intl.ListFormat(LOCALE_TAGS[language]).format(texts),
          source,
        },
      ]
    : [];
}
