import {
  DAY_MS,
  questionSchema,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/firebase';
import { readEpisodeDocuments } from '../episodes/readEpisodeDocuments';

/** A visitor who returns on another day starts again. */
const MAX_ANSWER_AGE_MS = DAY_MS;
/** Bounds the reads. This many answers hold about 15,000 words. */
const MAX_QUESTION_COUNT = 300;

/** The sentences of the user's recent answers about the place of `request`. */
export async function loadHeardTexts(
  dependencies: Dependencies,
  request: ParsedRequest<'askQuestion'>,
  userId: string,
): Promise<string[]> {
  const { docs } = await getUserReference(dependencies, userId)
    .collection('questions')
    .where('placeId', '==', request.placeId)
    .where(
      'askedAt',
      '>',
      new Date(Date.now() - MAX_ANSWER_AGE_MS).toISOString(),
    )
    .orderBy('askedAt', 'desc')
    .limit(MAX_QUESTION_COUNT)
    .get();
  const episodeIds = docs
    .map((snapshot) => questionSchema.parse(snapshot.data()))
    // A retry must compose the answer of its first attempt.
    .filter(({ id }) => id !== request.id)
    .flatMap(({ answerEpisodeId }) => answerEpisodeId ?? []);
  const episodes = await readEpisodeDocuments(dependencies, [
    ...new Set(episodeIds),
  ]);
  return episodes
    .flatMap((episode) =>
      episode?.language === request.language ? episode.sentences : [],
    )
    .map(({ text }) => text);
}
