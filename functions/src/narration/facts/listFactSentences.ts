import type { PlaceSources } from '../../places/placeSources';
import { listSourceDocuments } from '../createScript';
import { includesType, isType } from '../names/includesType';
import { describeLocation, describeNeighbors } from './contextFacts';
import type { FactSentence } from './factSentence';
import {
  describeCreators,
  describeDates,
  describeHeritage,
  describeNames,
  describeSubject,
} from './historyFacts';
import {
  describeAppearance,
  describeDesign,
  describePurpose,
  describeSize,
  describeVisit,
} from './presentFacts';
import {
  createFactContext,
  describePlace,
  getTypeNoun,
  type FactContext,
} from './renderFact';

function describeIdentity({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { place, language } = sources;
  const type = getTypeNoun(place, language);
  const value = describePlace(place, language);
  const facts = renderFact(
    'identity',
    templates.identity,
    listSourceDocuments(sources).map((source) => ({ value, source })),
  );
  // Once the type noun has been said, the next sentence can use its pronoun.
  return includesType(value, type) && !isType(type, 'sight')
    ? facts.map((fact) => ({ ...fact, pronounText: fact.text }))
    : facts;
}

/** States the known facts in speaking order. Wikidata wins over map tags. */
export function listFactSentences(sources: PlaceSources): FactSentence[] {
  const context = createFactContext(sources);
  return [
    describeIdentity,
    describePurpose,
    describeSubject,
    describeDates,
    describeCreators,
    describeDesign,
    describeSize,
    describeAppearance,
    describeNames,
    describeHeritage,
    describeVisit,
    describeLocation,
    describeNeighbors,
  ].flatMap((describeFacts) => describeFacts(context));
}
