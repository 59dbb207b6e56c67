import type { Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { splitSentences } from './splitSentences';

test.each<[Language, string]>([
  ['en', 'St. Mary was painted by J. M. Turner c. 1800.'],
  ['nb', 'Den åpnet 17. mai med bl.a. Munch som gjest.'],
  ['de', 'St. Olav wurde am 3. Mai geweiht.'],
  ['de', 'Im 19. Jahrhundert ließ Ludwig II. Türme bauen.'],
  ['fr', 'Il date de 50 av. J.-C. environ.'],
  ['es', 'Data del año 200 a. C. según el Dr. Ruiz.'],
])(
  'keeps abbreviations and ordinals inside a sentence in %s: %s',
  (language, text) => {
    expect(splitSentences(text, language)).toEqual([text]);
  },
);

test.each<[string, Language, string, string]>([
  [
    'before a year',
    'de',
    'Der Turm brannte nieder.',
    '1850 entstand ein neuer.',
  ],
  [
    'after a regnal number',
    'de',
    'Bauherr war Otto III.',
    'Die Burg steht noch.',
  ],
  ['after an era', 'es', 'Data del año 200 a. C.', 'La torre es nueva.'],
  ['after a short word', 'nb', 'Ingen visste om det.', 'Kirken brant ned.'],
  [
    'after a grouped number',
    'nb',
    'Folketallet er 21 988.',
    'Byens motto er kort.',
  ],
  ['after a unit', 'en', 'It grew by 18.7 m.', 'Work ended in 1900.'],
  [
    'after a quoted phrase',
    'en',
    'It reads "bread and art."',
    'Built of oak, it stands.',
  ],
  ['after a quotation', 'fr', 'Il dit « adieu. »', 'La foule partit.'],
])('splits %s', (_, language, first, second) => {
  expect(splitSentences(`${first} ${second}`, language)).toEqual([
    first,
    second,
  ]);
});
