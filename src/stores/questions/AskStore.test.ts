import {
  ANSWERED_QUESTION,
  createAnsweringServices,
  GATE,
  MILL,
} from '../../../tests/support/answers';
import {
  launchWalk,
  listAudioTitles,
  NARRATION_SEC,
  stallForever,
} from '../../../tests/support/guide';
import { delayReplies, failCalls } from '../../../tests/support/stores';
import { AskStore } from './AskStore';

let app;
let ask: AskStore;

beforeEach(async () => {
  app = await launchWalk(createAnsweringServices());
  ask = new AskStore(app);
  ask.start();
});

async function submitText(text: string) {
  ask.editText(text);
  ask.submitQuestion();
  await app.advanceSeconds(0);
}

function listSentQuestions() {
  return app.services.api.listRequests('askQuestion');
}

test.each([true, false])(
  'a question with isRepeatable %s stays suggested accordingly',
  async (isRepeatable) => {
    const { handlers } = app.services.api;
    const { askQuestion } = handlers;
    handlers.askQuestion = (request) => {
      const { question, answer } = askQuestion(request);
      return { question: { ...question, isRepeatable }, answer };
    };

    await submitText(ANSWERED_QUESTION);

    expect(ask.wasAsked(ANSWERED_QUESTION)).toBe(!isRepeatable);
  },
);

describe('the narration', () => {
  test('pauses while a question is pending', async () => {
    delayReplies(app, 'askQuestion');

    await submitText(ANSWERED_QUESTION);

    expect(app.player.status).toBe('paused');
  });

  test('resumes after the answer', async () => {
    await submitText(ANSWERED_QUESTION);
    await app.advanceSeconds(NARRATION_SEC);

    expect(listAudioTitles(app.services)).toEqual(['Mill', 'Answer', 'Mill']);
  });

  test('resumes when the sources have no answer', async () => {
    await submitText('Is it raining?');

    expect(app.player.status).toBe('playing');
  });

  test('resumes after a failure', async () => {
    failCalls(app, 'askQuestion', 'timeout');

    await submitText(ANSWERED_QUESTION);

    expect(app.player.status).toBe('playing');
  });

  test('resumes when the screen closes during the answer', async () => {
    await submitText(ANSWERED_QUESTION);

    ask.stop();

    expect(app.player.status).toBe('playing');
  });

  test('is not interrupted by an answer that arrives after closing', async () => {
    const releaseReplies = delayReplies(app, 'askQuestion');
    await submitText(ANSWERED_QUESTION);

    ask.stop();
    await releaseReplies();

    expect(listAudioTitles(app.services)).toEqual(['Mill', 'Mill']);
  });
});

test.each([
  ['blank', '  '],
  ['301-character', 'a'.repeat(301)],
])('does not send a %s question', async (_description, text) => {
  await submitText(text);

  expect(listSentQuestions()).toEqual([]);
});

test('sends one question for two taps', async () => {
  delayReplies(app, 'askQuestion');

  await submitText(ANSWERED_QUESTION);
  await submitText(ANSWERED_QUESTION);

  expect(listSentQuestions()).toHaveLength(1);
});

test('retries with the same id', async () => {
  failCalls(app, 'askQuestion', 'timeout');
  await submitText(ANSWERED_QUESTION);

  await ask.retryQuestion();

  const [request] = listSentQuestions();
  expect(listSentQuestions()).toEqual([request, request]);
});

test('clears the field after the reply', async () => {
  await submitText(` ${ANSWERED_QUESTION} `);

  expect(ask.text).toBe('');
});

test('keeps typed text when a suggestion is asked', async () => {
  ask.editText('Who');

  await ask.submitQuestion(ANSWERED_QUESTION);

  expect(ask.text).toBe('Who');
});

test('follows the guide to the next place', async () => {
  await app.moveTo(150);

  expect(ask.place?.id).toBe(GATE.id);
});

test('keeps its place while the user types', async () => {
  ask.editText('Who');

  await app.moveTo(150);

  expect(ask.place?.id).toBe(MILL.id);
});

describe('dictation', () => {
  async function startDictation() {
    ask.dictation.startDictation();
    await app.advanceSeconds(0);
    return app.services.speechRecognizer;
  }

  test('plays nothing between the spoken question and its answer', async () => {
    const recognizer = await startDictation();

    recognizer.dictateText(ANSWERED_QUESTION);
    await app.advanceSeconds(0);

    expect(listAudioTitles(app.services)).toEqual(['Mill', 'Answer']);
  });

  test.each([
    [
      'nothing is heard',
      () => app.services.speechRecognizer.listener.onError('noSpeech'),
    ],
    ['it is finished without a word', () => ask.dictation.finishDictation()],
    ['the user types', () => ask.editText('Who')],
    ['the screen closes', () => ask.stop()],
    [
      'the app leaves the foreground',
      () => app.services.appLifecycle.setForeground(false),
    ],
  ])(
    'releases the microphone and the guide when %s',
    async (_description, endDictation) => {
      const recognizer = await startDictation();

      endDictation();
      await app.advanceSeconds(0);

      expect([recognizer.listener, app.player.status]).toEqual([
        undefined,
        'playing',
      ]);
    },
  );

  test('holds the guide until the microphone is released', async () => {
    const recognizer = await startDictation();
    recognizer.stopListening = stallForever;

    ask.stop();
    await app.advanceSeconds(0);

    expect(app.player.status).toBe('paused');
  });

  test('is unavailable when the recogniser does not start', async () => {
    app.services.speechRecognizer.startListening = () =>
      Promise.reject(new Error('no speech service'));

    await startDictation();

    expect(ask.dictation.status).toBe('unavailable');
  });

  test('does not start after the screen has closed', async () => {
    ask.dictation.startDictation();

    ask.stop();
    await app.advanceSeconds(0);

    expect(app.services.speechRecognizer.listener).toBeUndefined();
  });
});
