import type { PlaceSources } from '../../places/placeSources';
import { listSourceDocuments } from '../createScript';
import { TEMPLATES } from '../languages/templatesByLanguage';
import { findNameNoun } from '../names/findNameNoun';
import { includesType } from '../names/includesType';
import { describeDates } from './dateFacts';
import type { FactSentence } from './factSentence';
import {
  describeCreators,
  describeHeritage,
  describeNames,
  describeSubject,
} from './historyFacts';
import { describeLocation } from './locationFacts';
import { describeNeighbors } from './neighborFacts';
import {
  describeAppearance,
  describeDesign,
  describePurpose,
  describeVisit,
} from './presentFacts';
import {
  createFactContext,
  describePlace,
  type FactContext,
} from './renderFact';
import { describeCounts, describeSize } from './sizeFacts';
import { getTypeNoun, isVagueType } from './typeNouns';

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
  const { pronouns, getDefiniteNoun } = TEMPLATES[language];
  const nameGender = findNameNoun(place.name)?.gender;
  // After `le Palacio Real, une demeure`, neither `il` nor `elle` sounds right.
  const hasOneGender = nameGender
    ? pronouns[nameGender] === pronouns[type.gender]
    : !includesType(place.name, type) || language === 'en';
  // Once the type noun has been said, the next sentence can use its pronoun.
  const canUsePronoun =
    value.startsWith(getDefiniteNoun(type)) ||
    (includesType(value, type) && hasOneGender);
  return canUsePronoun && !isVagueType(type)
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
    describeCounts,
    describeVisit,
    describeLocation,
    describeNeighbors,
  ].flatMap((describeFacts) => describeFacts(context));
}
