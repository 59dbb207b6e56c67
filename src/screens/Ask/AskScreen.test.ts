import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  ANSWER_TEXT,
  ANSWERED_QUESTION,
  createAnsweringServices,
} from '../../../tests/support/answers';
import { createTownServices } from '../../../tests/support/guide';
import { renderWalk } from '../../../tests/support/renderGuide';
import { failCalls } from '../../../tests/support/stores';

async function renderAsk(services = createAnsweringServices()) {
  const app = await renderWalk(services);
  await app.pressButton('Ask');
  return app;
}

function typeQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

test('an answer can be reported', async () => {
  const app = await renderAsk();
  await app.pressButton(ANSWERED_QUESTION);

  await app.pressButton('Report');

  expect(screen.getByRole('checkbox', { name: ANSWER_TEXT })).toBeOnTheScreen();
});

test('says when the sources have no answer', async () => {
  const app = await renderAsk();

  typeQuestion('Is it raining?');
  await app.pressButton('Send');

  expect(screen.getByRole('alert')).toHaveTextContent('The sources do not say');
});

test('names the limit when the question is too long', async () => {
  await renderAsk();

  typeQuestion('a'.repeat(301));

  expect(screen.getByRole('alert')).toHaveTextContent(/300 characters/);
});

test('keeps the text and offers a retry after a failure', async () => {
  const app = await renderAsk();
  failCalls(app, 'askQuestion', 'timeout');

  typeQuestion('Who built it?');
  await app.pressButton('Send');

  expect(screen.getByDisplayValue('Who built it?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  const app = await renderAsk();

  typeQuestion('Who');
  await app.pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('plays an earlier answer after the screen is opened again', async () => {
  const app = await renderAsk();
  await app.pressButton(ANSWERED_QUESTION);
  await app.pressButton('Close');
  await app.pressButton('Ask');

  await app.pressButton(`Play: ${ANSWERED_QUESTION}`);

  expect(app.services.audioPlayer.activeRequest?.title).toBe('Answer');
});

test('explains a denied microphone', async () => {
  const app = await renderAsk();
  app.services.permissions.statuses.microphone = 'requestable';
  app.services.permissions.promptResult = 'blocked';

  await app.pressButton('Speak');
  await act(async () => app.permissions.answerExplanation(true));

  expect(await screen.findByText(/^Allow the microphone/)).toBeOnTheScreen();
});

test('says when there is no place to ask about', async () => {
  await renderAsk(createTownServices());

  expect(screen.getByText('No place nearby yet')).toBeOnTheScreen();
});
