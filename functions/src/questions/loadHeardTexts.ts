import {
  DAY_MS,
  questionSchema,
  type ParsedRequest,
  type PlaceCategory,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/firebase';
import { getSlotCollection, getSlotId } from '../episodes/episodeDocuments';
import { readEpisodeDocuments } from '../episodes/readEpisodeDocuments';

/** A visitor who returns on another day starts again. */
const MAX_ANSWER_AGE_MS = DAY_MS;
/** Bounds the reads. This many answers hold about 15,000 words. */
const MAX_QUESTION_COUNT = 300;

async function listRecentAnswerIds(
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
  return (
    docs
      .map((snapshot) => questionSchema.parse(snapshot.data()))
      // A retry must compose the answer of its first attempt.
      .filter(({ id }) => id !== request.id)
      .flatMap(({ answerEpisodeId }) => answerEpisodeId ?? [])
  );
}

async function findFirstEpisodeId(
  dependencies: Dependencies,
  { placeId, language }: ParsedRequest<'askQuestion'>,
  category: PlaceCategory,
): Promise<string | undefined> {
  const kind = category === 'area' ? 'area' : 'place';
  const slot = await getSlotCollection(dependencies)
    .doc(getSlotId({ placeId, language, kind, partIndex: 0 }))
    .get();
  return slot.data()?.episodeId ?? undefined;
}

/**
 * The sentences of the user's recent answers about the place of `request`, and
 * of its stored first episode, which a reviewer may have changed.
 */
export async function loadHeardTexts(
  dependencies: Dependencies,
  request: ParsedRequest<'askQuestion'>,
  userId: string,
  category: PlaceCategory,
): Promise<string[]> {
  const [firstEpisodeId, answerIds] = await Promise.all([
    findFirstEpisodeId(dependencies, request, category),
    listRecentAnswerIds(dependencies, request, userId),
  ]);
  const episodes = await readEpisodeDocuments(
    dependencies,
    [firstEpisodeId, ...new Set(answerIds)].filter((id) => id !== undefined),
  );
  return episodes
    .flatMap((episode) =>
      episode?.language === request.language ? episode.sentences : [],
    )
    .map(({ text }) => text);
}
