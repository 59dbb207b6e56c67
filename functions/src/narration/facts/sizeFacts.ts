import { LOCALE_TAGS } from '@hereabouts/contracts';
import { PROPERTIES } from '../../places/itemProperties';
import type { PlaceSources } from '../../places/placeSources';
import type { FactSentence } from './factSentence';
import {
  convertValues,
  readMatchingTags,
  readStatements,
  readTags,
  type SourcedValue,
} from './readValues';
import type { FactContext } from './renderFact';

/** Smaller values are unremarkable, and would need singular templates. */
const MIN_MEASUREMENT = 2;
const MIN_REMARKABLE_COUNT = 2000;
const HECTARE_M2 = 10_000;

function readCounts(
  sources: PlaceSources,
  propertyId: string,
): SourcedValue<number>[] {
  return convertValues(
    readStatements(sources, propertyId, 'quantity'),
    ({ amount }) => amount,
  );
}

function readLengthsM(
  sources: PlaceSources,
  propertyId: string,
  ...tagKeys: string[]
): SourcedValue<number>[] {
  return [
    ...convertValues(
      readStatements(sources, propertyId, 'quantity'),
      ({ amount, unit }) => (unit === 'm' ? amount : undefined),
    ),
    ...convertValues(readTags(sources, ...tagKeys), (text) =>
      /^\d{1,4}(\.\d+)?( ?m)?$/.test(text) ? parseFloat(text) : undefined,
    ),
  ];
}

export function describeSize({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { place, language, map } = sources;
  const formatMeasurements = (
    values: SourcedValue<number>[],
  ): SourcedValue<string>[] =>
    convertValues(values, (value) =>
      value >= MIN_MEASUREMENT
        ? value.toLocaleString(LOCALE_TAGS[language], {
            maximumFractionDigits: 1,
          })
        : undefined,
    );
  const areas =
    map && place.category === 'park'
      ? [{ value: Math.round(place.areaM2 / HECTARE_M2), source: map.source }]
      : [];
  const capacities = readCounts(sources, PROPERTIES.capacity);
  const floorCounts = convertValues(
    readMatchingTags(sources, 'building:levels', /^\d{1,3}$/),
    Number,
  ).filter(
    // Mappers give churches and monuments a level count only for 3D rendering.
    ({ value }) =>
      value >= MIN_MEASUREMENT &&
      ['building', 'castle', 'museum'].includes(place.category),
  );
  // The tag often leaves out a church's towers, and may be a bridge's clearance.
  const heightKeys = ['worship', 'bridge'].includes(place.category)
    ? []
    : ['height'];
  const heights = formatMeasurements(
    readLengthsM(sources, PROPERTIES.height, ...heightKeys),
  );
  return [
    ...renderFact('height', templates.height, heights),
    ...renderFact(
      'size',
      templates.length,
      formatMeasurements(readLengthsM(sources, PROPERTIES.length)),
    ),
    ...renderFact('size', templates.capacity, formatMeasurements(capacities)),
    ...renderFact('size', templates.areaHectares, formatMeasurements(areas)),
    ...renderFact(
      'size',
      templates.floorCount,
      heights.length > 0 ? [] : floorCounts,
    ),
  ];
}

/** These counts change, so they are rounded to two digits. */
export function describeCounts({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const formatCounts = (propertyId: string): SourcedValue<string>[] =>
    convertValues(readCounts(sources, propertyId).slice(0, 1), (count) =>
      count >= MIN_REMARKABLE_COUNT
        ? count.toLocaleString(LOCALE_TAGS[sources.language], {
            maximumSignificantDigits: 2,
          })
        : undefined,
    );
  return [
    ...renderFact(
      'collection',
      templates.collectionSize,
      formatCounts(PROPERTIES.collectionSize),
    ),
    ...renderFact(
      'visitors',
      templates.visitorCount,
      formatCounts(PROPERTIES.visitorsPerYear),
    ),
  ];
}
