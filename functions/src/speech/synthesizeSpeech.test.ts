import { LANGUAGES, splitIntoChunks } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { synthesizeSpeech } from './synthesizeSpeech';

const BYTES_PER_MS = 2;
const FRAME_BYTES = 72;
const FRAME_HEADER_BYTES = 4;

test.each(LANGUAGES)(
  'the %s MP3 is as long as its speech',
  async (language) => {
    const { mp3, durationMs } = await synthesizeSpeech(
      ['Paris, Oslo, Berlin, Madrid, London.'],
      language,
    );

    expect(mp3.length / BYTES_PER_MS / durationMs).toBeCloseTo(1, 1);
  },
);

test('all frames have one size, so a time maps to a byte offset', async () => {
  const { mp3 } = await synthesizeSpeech(['Look up.', 'Walk on.'], 'en');

  const headers = splitIntoChunks([...mp3], FRAME_BYTES).map((frame) =>
    frame.slice(0, FRAME_HEADER_BYTES).join(),
  );

  expect(new Set(headers).size).toBe(1);
});

test('a longer sentence moves the next offset further', async () => {
  const { offsetsMs } = await synthesizeSpeech(
    [
      'Look up.',
      'The tower above the market square is the tallest in the valley.',
      'Walk on.',
    ],
    'en',
  );

  expect(offsetsMs[2] - offsetsMs[1]).toBeGreaterThan(2 * offsetsMs[1]);
});

test('speaks the words after an angle bracket', async () => {
  const plain = await synthesizeSpeech(
    ['A b is carved above the old door.'],
    'en',
  );

  const marked = await synthesizeSpeech(
    ['A <b is carved above the old door.'],
    'en',
  );

  expect(marked.durationMs).toBeGreaterThan(0.9 * plain.durationMs);
});
