import type { PlaceCategory } from '@hereabouts/contracts';
import { PROPERTIES } from '../../places/itemProperties';
import type { PlaceSources } from '../../places/placeSources';
import type { FactSentence } from './factSentence';
import { convertTimeToPeriod, parseDateTag } from './parsePeriod';
import { getExactYear, type Period } from './period';
import {
  convertValues,
  readMatchingTags,
  readStatements,
  readTags,
  type SourcedValue,
} from './readValues';
import type { FactContext } from './renderFact';

/** The date of any other place may be that of an institution or a garden. */
const STRUCTURE_CATEGORIES: PlaceCategory[] = [
  'worship',
  'castle',
  'ruins',
  'bridge',
];
const OLD_STYLE = /^(romanesque|gothic|renaissance|baroque|rococo)$/;
const MIN_RECONSTRUCTION_YEAR = 1945;

/** A recent date on a building in an old style is that of a reconstruction. */
function isReconstruction(period: Period, sources: PlaceSources): boolean {
  const year =
    period.unit === 'range' ? period.startYear : getExactYear(period);
  return (
    (year ?? 0) >= MIN_RECONSTRUCTION_YEAR &&
    readMatchingTags(sources, 'building:architecture', OLD_STYLE).length > 0
  );
}

function describeOrigin(
  { sources: { place, map }, templates, renderFact }: FactContext,
  origins: readonly SourcedValue<Period>[],
): FactSentence[] {
  const ranges = convertValues(origins, (period) =>
    period.unit === 'range' ? period : undefined,
  );
  if (ranges.length > 0 && STRUCTURE_CATEGORIES.includes(place.category)) {
    return renderFact('date', templates.construction, ranges);
  }
  const years = convertValues(origins, getExactYear);
  // The map dates a monument by its erection, also an ancient obelisk.
  if (map && years[0]?.source === map.source && place.category === 'memorial') {
    return renderFact('date', templates.erection, years);
  }
  // `Dates from` would sound like the age of the museum's building.
  return years.length > 0 && place.category === 'museum' && !map?.tags.building
    ? renderFact('date', templates.establishment, years)
    : renderFact('date', templates.origin, origins);
}

export function describeDates(context: FactContext): FactSentence[] {
  const { sources, templates, renderFact } = context;
  const readPeriods = (propertyId: string): SourcedValue<Period>[] =>
    convertValues(
      readStatements(sources, propertyId, 'time').sort(
        (first, second) => first.value.year - second.value.year,
      ),
      convertTimeToPeriod,
    );
  const origins = [
    ...readPeriods(PROPERTIES.inception),
    ...convertValues(
      readTags(
        sources,
        'start_date',
        'year_of_construction',
        'construction_date',
      ),
      parseDateTag,
    ),
  ]
    .slice(0, 1)
    .filter(({ value }) => !isReconstruction(value, sources));
  const openingYears = convertValues(
    readPeriods(PROPERTIES.officialOpening),
    getExactYear,
  ).filter(({ value }) => value !== getExactYear(origins[0]?.value));
  const recordYears =
    origins.length === 0
      ? convertValues(readPeriods(PROPERTIES.earliestRecord), getExactYear)
      : [];
  return [
    ...describeOrigin(context, origins),
    ...renderFact('date', templates.earliestRecord, recordYears),
    ...renderFact('date', templates.opening, openingYears),
  ];
}
