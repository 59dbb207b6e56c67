import { PROPERTIES } from '../../places/itemProperties';
import type { LinkedSubject, PlaceSources } from '../../places/placeSources';
import { cleanName } from '../names/cleanName';
import { findNameNoun } from '../names/findNameNoun';
import { isDistinctName } from '../names/isDistinctName';
import type { FactSentence } from './factSentence';
import { parseDateTag } from './parsePeriod';
import { getExactYear } from './period';
import {
  convertValues,
  joinValues,
  readLabels,
  readMatchingTags,
  readNames,
  readNameTags,
  readStatements,
  readTags,
  readTerms,
  type SourcedValue,
} from './readValues';
import { MUSEUM_WORD, type FactContext } from './renderFact';

/** World Heritage Site, and part of one. */
const WORLD_HERITAGE_IDS = ['Q9259', 'Q43113623'];
/** Capitalized words and particles. Any other name may be a foreign phrase. */
const PERSONAL_NAME = /^(?:(?:\p{Lu}\S*|de|von|van|der|da|di|of|av)(?: |$))+$/u;

/** The names of the people or events in `relation` to the place. */
function readSubjectNames(
  sources: PlaceSources,
  relation: LinkedSubject['relation'],
  propertyId: string,
  tagKey: string,
): SourcedValue<string>[] {
  const localizedNames = [
    ...readLabels(sources, propertyId),
    ...sources.subjects
      .filter((subject) => subject.relation === relation)
      .map(({ name, source }) => ({
        value: name,
        source: sources.map?.source ?? source,
      })),
  ];
  const otherNames = [
    ...readNames(sources, propertyId),
    ...readNameTags(sources, tagKey),
  ];
  return [
    // The article of a common noun is unknown unless the noun is listed.
    ...convertValues(localizedNames, cleanName).filter(
      ({ value }) => /^\p{Lu}/u.test(value) || findNameNoun(value),
    ),
    // A patron saint has a different name in each language.
    ...otherNames.filter(
      ({ value }) =>
        sources.place.category !== 'worship' && PERSONAL_NAME.test(value),
    ),
  ];
}

export function describeSubject({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const names = readSubjectNames(
    sources,
    'subject',
    PROPERTIES.commemorates,
    'subject',
  );
  if (names.length === 0) {
    const wars = readTerms(sources, 'conflict', 'memorial:conflict');
    return renderFact(
      'subject',
      templates.conflict,
      joinValues(wars, sources.language),
    );
  }
  const [{ value: name }] = names;
  if (
    templates.quotedSubject &&
    !PERSONAL_NAME.test(name) &&
    !findNameNoun(name)
  ) {
    return renderFact('subject', templates.quotedSubject, names);
  }
  const { category } = sources.place;
  if (category === 'memorial' || names[0].source === sources.wikidata?.source) {
    return renderFact('subject', templates.commemoration, names);
  }
  return renderFact(
    'subject',
    category === 'artwork' ? templates.depiction : templates.dedication,
    names,
  );
}

/** Splits `Anna Brandt, Emil Hart`, but not `Brandt, Anna`. */
function splitFullNames({
  value,
  source,
}: SourcedValue<string>): SourcedValue<string>[] {
  return value
    .split(/(?<= \S+), (?=\p{Lu}\S* \p{Lu})/u)
    .map((name) => ({ value: name, source }));
}

function getSurname(name: string): string {
  return name.slice(name.lastIndexOf(' ') + 1);
}

export function describeCreators({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const readCreators = (
    propertyId: string,
    tagKey: string,
  ): SourcedValue<string>[] =>
    joinValues(
      // A lowercase value is a placeholder such as `unknown`.
      [
        ...readNames(sources, propertyId),
        ...readNameTags(sources, tagKey).flatMap(splitFullNames),
      ].filter(({ value }) => /\p{Lu}/u.test(value)),
      sources.language,
    );
  const architects = readCreators(PROPERTIES.architect, 'architect');
  const artists = readCreators(PROPERTIES.creator, 'artist_name').filter(
    ({ value }) => getSurname(value) !== getSurname(architects[0]?.value ?? ''),
  );
  // An institution would need an article, so only people are named.
  const readPeople = (propertyId: string): SourcedValue<string>[] =>
    joinValues(
      readNames(sources, propertyId).filter(({ value }) =>
        PERSONAL_NAME.test(value),
      ),
      sources.language,
    );
  return [
    ...renderFact(
      'founder',
      templates.founder,
      readPeople(PROPERTIES.foundedBy),
    ),
    ...renderFact(
      'founder',
      templates.commissioner,
      readPeople(PROPERTIES.commissionedBy),
    ),
    ...renderFact(
      'creator',
      sources.place.category === 'artwork' && artists.length === 0
        ? templates.artist
        : templates.architect,
      architects,
    ),
    ...renderFact('creator', templates.artist, artists),
  ];
}

export function describeNames({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const nameOrigins = [
    ...renderFact(
      'nameOrigin',
      templates.namedAfter,
      readSubjectNames(
        sources,
        'namedAfter',
        PROPERTIES.namedAfter,
        'name:etymology',
      ),
    ),
    ...renderFact(
      'nameOrigin',
      templates.dedication,
      readLabels(sources, PROPERTIES.dedicatedTo),
    ),
  ];
  // Its other name may be that of the building, which is a place of its own.
  const isMuseumInBuilding =
    sources.place.category === 'museum' && !sources.map?.tags.building;
  const readOtherNames = (...keys: string[]): SourcedValue<string>[] =>
    readNameTags(
      sources,
      ...keys.flatMap((key) => [`${key}:${sources.language}`, key]),
    ).filter(
      ({ value }) =>
        isDistinctName(value, sources.place.name) &&
        !sources.map?.neighbors.some(({ place }) => place.name === value) &&
        (!isMuseumInBuilding || MUSEUM_WORD.test(value)),
    );
  return [
    ...nameOrigins.slice(0, 1),
    ...renderFact(
      'otherName',
      templates.formerName,
      readOtherNames('old_name'),
    ),
    ...renderFact(
      'otherName',
      templates.alternativeName,
      readOtherNames('loc_name', 'alt_name'),
    ),
  ];
}

export function describeHeritage({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const designationIds = convertValues(
    readStatements(sources, PROPERTIES.heritageDesignation, 'item'),
    ({ id }) => id,
  );
  const worldHeritage = [
    ...designationIds.filter(({ value }) => WORLD_HERITAGE_IDS.includes(value)),
    ...readMatchingTags(sources, 'heritage:operator', /^whc$/),
  ];
  const dateKeys = readTags(sources, 'heritage:operator').map(
    ({ value }) => `${value}:inscription_date`,
  );
  const years = convertValues(readTags(sources, ...dateKeys), (date) =>
    getExactYear(parseDateTag(date)),
  );
  return [
    ...renderFact('heritage', templates.worldHeritage, worldHeritage),
    ...renderFact('heritage', templates.heritageYear, years),
    ...renderFact('heritage', templates.heritage, [
      ...designationIds,
      ...readMatchingTags(sources, 'heritage', /^(yes|\d+)$/),
    ]),
  ].slice(0, 1);
}
