import { buildEpisode } from './builders';
import { createTownServices } from './guide';
import { buildPlaceAt } from './positions';

export const MILL = buildPlaceAt('Mill', 0, 20);
export const GATE = buildPlaceAt('Gate', 150);
export const ANSWERED_QUESTION = 'When was this built?';
export const ANSWER_TEXT = 'It was built in 1620.';
export const ANSWER = buildEpisode({
  kind: 'answer',
  title: 'Answer',
  sentences: [
    {
      text: ANSWER_TEXT,
      spokenText: ANSWER_TEXT,
      sourceIndexes: [0],
      offsetMs: 0,
    },
  ],
});

/** A town that answers only `ANSWERED_QUESTION`, and sees `MILL` in every photo. */
export function createAnsweringServices() {
  const services = createTownServices({ places: [MILL, GATE] });
  Object.assign(services.api.handlers, {
    listSuggestedQuestions: () => ({ questions: [ANSWERED_QUESTION] }),
    askQuestion: ({ language, ...question }) => {
      const answer = question.text === ANSWERED_QUESTION ? ANSWER : null;
      const askedAt = new Date(services.clock.getTimeMs()).toISOString();
      return {
        question: { ...question, askedAt, answerEpisodeId: answer?.id },
        answer,
      };
    },
    prepareCamera: () => ({}),
    identifyPhoto: () => ({
      confidence: 0.9,
      match: { place: MILL, episode: ANSWER },
    }),
  });
  return services;
}
