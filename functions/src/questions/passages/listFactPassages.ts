import { findSubjectDefinition } from '../../narration/facts/findSubjectDefinition';
import { listFactSentences } from '../../narration/facts/listFactSentences';
import type { PlaceSources } from '../../places/placeSources';
import { listVisitSentences } from '../visit/listVisitSentences';
import { createPassage, type Passage } from './passage';

/** Each fact, followed by who or what it names, then hours and admission. */
export function listFactPassages(sources: PlaceSources): Passage[] {
  const visitPassages = listVisitSentences(sources).map((sentence) =>
    createPassage(sentence, 'fact', sources),
  );
  const otherPassages = listFactSentences(sources)
    .filter((fact) => !visitPassages.some(({ topic }) => topic === fact.topic))
    .flatMap((fact): Passage[] => {
      const passage = createPassage(fact, 'fact', sources);
      const definition = findSubjectDefinition(fact, sources);
      if (!definition) {
        return [passage];
      }
      return [
        passage,
        {
          ...createPassage(definition, 'linkedSubject', sources),
          paragraphId: passage.paragraphId,
          subject: 'other',
          isSelfContained: false,
          isContinuation: true,
        },
      ];
    });
  return [...otherPassages, ...visitPassages];
}
