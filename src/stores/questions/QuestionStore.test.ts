import { randomUUID } from 'node:crypto';
import {
  ANSWER,
  ANSWERED_QUESTION,
  createAnsweringServices,
  MILL,
} from '../../../tests/support/answers';
import { launchWalk } from '../../../tests/support/guide';
import { restartOffline } from '../../../tests/support/stores';

async function launchWithQuestions(...texts: string[]) {
  const app = await launchWalk(createAnsweringServices());
  for (const text of texts) {
    await app.questions.askQuestion({
      id: randomUUID(),
      placeId: MILL.id,
      text,
    });
    await app.advanceSeconds(1);
  }
  return app;
}

test('restores the history of a continued walk, newest first', async () => {
  const { stores } = await restartOffline(
    await launchWithQuestions('First?', 'Second?'),
  );

  await stores.walkLifecycle.continueWalk();

  expect(stores.questions.history).toMatchObject([
    { text: 'Second?' },
    { text: 'First?' },
  ]);
});

test('has the answers offline after a restart', async () => {
  const { stores } = await restartOffline(
    await launchWithQuestions(ANSWERED_QUESTION),
  );

  await stores.questions.loadAnswers();

  expect(stores.episodes.getEpisodeById(ANSWER.id)).toEqual(ANSWER);
});

test('deletes the stored questions when the walk ends', async () => {
  const app = await launchWithQuestions(ANSWERED_QUESTION);

  await app.walkLifecycle.endWalk();

  expect(await app.services.keyValueStorage.listKeys()).not.toContainEqual(
    expect.stringContaining('/questions/'),
  );
});
