import { selectVoice } from './selectVoice';

function buildVoice(overrides) {
  return {
    id: 'a',
    localeTag: 'en-US',
    quality: 1,
    isDefault: false,
    ...overrides,
  };
}

test.each([
  ['quality to the default voice', { quality: 2 }, { isDefault: true }],
  [
    'the default voice to the region',
    { isDefault: true },
    { localeTag: 'en-GB' },
  ],
  ['the region to any other', { localeTag: 'en-GB' }, {}],
])('prefers %s', (_description, better, worse) => {
  const voices = [buildVoice(worse), buildVoice({ ...better, id: 'better' })];

  expect(selectVoice(voices, 'en').id).toBe('better');
});

test.each(['nb-NO', 'no-NO', 'nob'])('accepts %s as Norwegian', (localeTag) => {
  expect(selectVoice([buildVoice({ localeTag })], 'nb')).toBeDefined();
});

test('never reads a language in the voice of another', () => {
  expect(selectVoice([buildVoice({ isDefault: true })], 'nb')).toBeUndefined();
});

test.each([
  'com.apple.speech.synthesis.voice.Bubbles',
  'com.apple.eloquence.en-US.Grandpa',
])('skips the unnatural voice %s', (id) => {
  expect(selectVoice([buildVoice({ id })], 'en')).toBeUndefined();
});
