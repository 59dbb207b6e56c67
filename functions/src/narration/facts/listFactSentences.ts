import type { PlaceSources } from '../../places/placeSources';
import { listSourceDocuments } from '../createScript';
import { TEMPLATES } from '../languages/templatesByLanguage';
import { cleanName } from '../names/cleanName';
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
import { createFactContext, getTypeNoun, type FactContext } from './renderFact';

function describeIdentity({
  sources,
  templates,
  renderFact,
}: FactContext): FactSentence[] {
  const { place, language } = sources;
  const value = TEMPLATES[language].describePlace(
    cleanName(sources.place.name),
    getTypeNoun(place, language),
  );
  return renderFact(
    'identity',
    templates.identity,
    listSourceDocuments(sources).map((source) => ({ value, source })),
  );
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
