import type { Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { LEXICONS } from '../languages/lexicons';
import { isFragment } from './isFragment';

test.each<[Language, string]>([
  ['en', 'The mill in winter.'],
  ['en', 'On the spot where the first mill was built.'],
  ['nb', 'Mølla ved elva, med kirken til venstre.'],
  ['de', 'Blick auf die Mühle im Winter.'],
  ['fr', 'À l’étage, des poutres qui portent le plafond.'],
  ['es', 'Sobre el solar donde se encontraba el primer molino.'],
])('finds no main verb in %s: %s', (language, text) => {
  expect(isFragment(text, LEXICONS[language])).toBe(true);
});

test.each<[Language, string]>([
  ['en', 'A wall encloses the yard.'],
  ['nb', 'I 1850 kjøpte han mølla.'],
  ['de', '1850 erwarb Müller die Mühle.'],
  ['fr', 'Les saules qui bordent le bief sont protégés.'],
  ['fr', 'En 1793, dix meuniers dont Jean Roux sont arrêtés.'],
  ['es', 'En su patio crece un olivo.'],
])('finds a main verb in %s: %s', (language, text) => {
  expect(isFragment(text, LEXICONS[language])).toBe(false);
});
