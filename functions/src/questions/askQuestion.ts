import {
  joinSentences,
  questionSchema,
  type ApiResponse,
  type Episode,
  type ParsedRequest,
  type Question,
} from '@hereabouts/contracts';
import { runUserTransaction } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION, getUserReference } from '../core/firebase';
import { computeHash } from '../core/hashes';
import { getCachedEpisode } from '../episodes/getCachedEpisode';
import { getEpisodesById } from '../episodes/getEpisodesById';
import { GENERATOR_VERSION } from '../narration/generatorVersion';
import type { Script } from '../narration/script';
import { answerQuestion, asksForMore } from './answerQuestion';
import { composeContinuation, composeNoMoreAnswer } from './continuation';
import { loadHeardTexts } from './loadHeardTexts';
import { loadKnowledgeBase } from './loadKnowledgeBase';

async function composeReply(
  dependencies: Dependencies,
  request: ParsedRequest<'askQuestion'>,
  userId: string,
): Promise<{ script?: Script; isRepeatable: boolean }> {
  const { placeId, language, text } = request;
  const base = await loadKnowledgeBase(dependencies, placeId, language);
  if (!asksForMore(text, base)) {
    return { script: answerQuestion(text, base), isRepeatable: false };
  }
  const heardTexts = await loadHeardTexts(
    dependencies,
    request,
    userId,
    base.sources.place.category,
  );
  const script = composeContinuation(heardTexts, base);
  return script
    ? { script, isRepeatable: true }
    : { script: composeNoMoreAnswer(base), isRepeatable: false };
}

/** The episode is shared by all users, so nothing in it derives from `text`. */
async function getAnswerEpisode(
  dependencies: Dependencies,
  { placeId, language }: ParsedRequest<'askQuestion'>,
  script: Script,
): Promise<Episode | null> {
  const { episode } = await getCachedEpisode(dependencies, {
    placeId,
    language,
    kind: 'answer',
    partIndex: 0,
    variant: computeHash(joinSentences(script.sentences)),
    generatorVersion: GENERATOR_VERSION,
    composeContent: async () => ({ script, partCount: 1, facts: [] }),
  });
  return episode;
}

/** Returns the stored question, which is an earlier one if its id is taken. */
function storeQuestion(
  dependencies: Dependencies,
  userId: string,
  question: Question,
): Promise<Question> {
  const reference = getUserReference(dependencies, userId)
    .collection('questions')
    .doc(question.id);
  return runUserTransaction(dependencies, userId, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) {
      return questionSchema.parse(snapshot.data());
    }
    transaction.create(reference, {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      ...question,
    });
    return question;
  });
}

export async function askQuestion(
  dependencies: Dependencies,
  request: ParsedRequest<'askQuestion'>,
  userId: string,
): Promise<ApiResponse<'askQuestion'>> {
  const { id, walkId, placeId, text } = request;
  const askedAt = new Date().toISOString();
  const { script, isRepeatable } = await composeReply(
    dependencies,
    request,
    userId,
  );
  const answer = script
    ? await getAnswerEpisode(dependencies, request, script)
    : null;
  const question = await storeQuestion(dependencies, userId, {
    id,
    walkId,
    placeId,
    text,
    answerEpisodeId: answer?.id,
    isRepeatable,
    askedAt,
  });
  if (question.answerEpisodeId === answer?.id) {
    return { question, answer };
  }
  // A repeated id gets the answer of its first request.
  const { results } = await getEpisodesById(dependencies, {
    episodeIds: question.answerEpisodeId ? [question.answerEpisodeId] : [],
  });
  return { question, answer: results.at(0)?.episode ?? null };
}
