import { expect, test } from 'vitest';
import { getOwnLinks } from './elementLinks';

test('reads the edition and title of a wikipedia tag', () => {
  expect(getOwnLinks({ wikipedia: 'nb:Akershus_festning' }).article).toEqual({
    wikiCode: 'no',
    title: 'Akershus festning',
  });
});

test.each(['eng:Big Ben', 'cmn:天坛', 'en:London#Sights'])(
  'ignores the wikipedia tag %s',
  (wikipedia) => {
    expect(getOwnLinks({ wikipedia }).article).toBeUndefined();
  },
);
