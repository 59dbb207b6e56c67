import { normalizeText } from '@hereabouts/contracts';
import type { LinkedSubject, PlaceSources } from '../../places/placeSources';
import type { SourcedSentence } from '../script';
import { findDefinition } from '../selection/findDefinition';
import { shortenSentence } from '../selection/shortenSentence';
import { removeBracketedText } from '../text/cleanParagraph';
import { parseArticle } from '../text/parseArticle';
import type { FactSentence, FactTopic } from './factSentence';

const TOPICS: Record<LinkedSubject['relation'], FactTopic> = {
  subject: 'subject',
  namedAfter: 'nameOrigin',
  architect: 'creator',
  creator: 'creator',
  style: 'style',
};

/** The opening sentence about the first linked subject that `fact` names. */
export function findSubjectDefinition(
  fact: FactSentence,
  { subjects, language }: PlaceSources,
): SourcedSentence | undefined {
  const subject = subjects.find(
    ({ relation, name }) =>
      TOPICS[relation] === fact.topic &&
      normalizeText(fact.text).includes(
        normalizeText(removeBracketedText(name)),
      ),
  );
  if (!subject) {
    return undefined;
  }
  const definition = findDefinition(
    parseArticle(subject.source.extract, language),
    subject.source.title,
    language,
  );
  const text = definition && shortenSentence(definition.text, language);
  return text ? { text, source: subject.source } : undefined;
}
