import { parseCodeInput } from './parseCodeInput';

test.each(['482 913', ' 482-913\n', '４８２９１３', 'Code: 482913 (10 min)'])(
  'extracts the code from the pasted text %j',
  (text) => {
    expect(parseCodeInput(text, '')).toBe('482913');
  },
);

test('appends a digit to an incomplete code', () => {
  expect(parseCodeInput('482', '48')).toBe('482');
});

test('starts a new code when a digit follows a complete code', () => {
  expect(parseCodeInput('4829137', '482913')).toBe('7');
});

test('replaces an incomplete code with a pasted one', () => {
  expect(parseCodeInput('11482 913', '11')).toBe('482913');
});
