import type { Language } from '@hereabouts/contracts';
import { answerQuestion } from '../../functions/src/questions/answerQuestion';
import { createChurchBase } from './knowledgeBases';

/** The first sentence of the answer at a church whose article contains `text`. */
export function getLead(
  language: Language,
  question: string,
  text: string,
  tags?: Record<string, string>,
) {
  return answerQuestion(question, createChurchBase(language, text, tags))
    ?.sentences[0].text;
}
