import { normalizeText, type Language } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { getLead } from '../../../tests/support/getLead';
import { createChurchBase } from '../../../tests/support/knowledgeBases';
import { answerQuestion } from './answerQuestion';
import { parseQuestion } from './parseQuestion';

type Case = [Language, question: string, text: string];

const CONSTRUCTIONS: Record<Language, string> = {
  en: 'The church was built in 1831.',
  nb: 'Kirken ble oppført i 1831.',
  de: 'Die Kirche wurde 1831 erbaut.',
  fr: 'L’église est construite en 1831.',
  es: 'La iglesia fue construida en 1831.',
};

describe.each<Case>([
  ['en', 'It’s a historic monument?', 'It is a Grade II listed building.'],
  ['nb', 'Dette er et historisk kulturminne?', 'Kirken ble fredet i 1950.'],
  [
    'de',
    'Das ist ein historisches Denkmal?',
    'Sie steht seit 1950 unter Denkmalschutz.',
  ],
  [
    'fr',
    'C’est un monument historique ?',
    'Elle est inscrite au titre des monuments historiques depuis 1950.',
  ],
  [
    'es',
    '¿Es un monumento histórico?',
    'Fue declarada bien de interés cultural en 1950.',
  ],
])('in %s, "%s"', (language, question, listing) => {
  const construction = CONSTRUCTIONS[language];

  test.each([question, normalizeText(question)])(
    'gets the listing when typed as "%s"',
    (text) => {
      expect(getLead(language, text, `${construction} ${listing}`)).toBe(
        listing,
      );
    },
  );

  test('gets the map’s heritage fact', () => {
    const base = createChurchBase(language, construction, { heritage: '2' });
    const fact = base.passages.find(({ topic }) => topic === 'heritage');

    expect(answerQuestion(question, base).sentences[0].text).toBe(fact.text);
  });

  test('gets no answer from the history of an unlisted place', () => {
    expect(getLead(language, question, construction)).toBeUndefined();
  });
});

test('does not take a national listing for a World Heritage Site', () => {
  expect(
    getLead('en', 'it’s a UNESCO site', '', { heritage: '2' }),
  ).toBeUndefined();
});

test('does not take the place’s listing for that of a part', () => {
  expect(
    getLead('en', 'is the organ listed', '', { heritage: '2' }),
  ).toBeUndefined();
});

test.each<[Language, string]>([
  ['en', 'so the church is medieval, isn’t it?'],
  ['en', 'its pretty old right'],
  ['nb', 'Kirken er gammel, ikke sant?'],
  ['de', 'Die Kirche ist alt, nicht wahr?'],
  ['de', 'die ist neu oder was'],
  ['fr', 'Elle est ancienne, non ?'],
  ['es', 'Es antigua, ¿cierto?'],
])('reads a statement with a tag as a question in %s: %s', (language, text) => {
  const construction = CONSTRUCTIONS[language];

  expect(getLead(language, text, construction)).toBe(construction);
});

test.each<Case>([
  ['en', 'this is a church, right', 'is a parish church'],
  ['nb', 'dette er en kirke', 'er en kirke'],
  ['de', 'das ist eine Kirche, oder', 'ist eine Kirche'],
  ['fr', 'c’est une église', 'est une église'],
  ['es', 'esto es una iglesia, no', 'es una iglesia'],
])('confirms the type with the definition in %s', (language, text, type) => {
  expect(getLead(language, text, CONSTRUCTIONS[language])).toContain(type);
});

test.each<[Language, string]>([
  ['en', 'is there a monument'],
  ['de', 'war das immer eine Kirche'],
])('does not give the definition in %s for "%s"', (language, question) => {
  expect(getLead(language, question, '')).toBeUndefined();
});

test.each<Case>([
  ['en', 'it was bombed', 'The old vicarage was bombed in 1941.'],
  ['nb', 'den ble bombet', 'Prestegården ble bombet i 1941.'],
  ['de', 'die wurde zerstört', 'Das Pfarrhaus wurde 1941 zerstört.'],
  ['fr', 'elle a brûlé', 'Le presbytère a brûlé en 1941.'],
  ['es', 'esto fue bombardeado', 'La escuela fue bombardeada en 1937.'],
])('does not confirm "%s: %s" with another subject', (language, text, fact) => {
  expect(getLead(language, text, fact)).toBeUndefined();
});

test('does not confirm a present state with another subject’s past', () => {
  expect(
    getLead('en', 'the army is here', 'The army left the town in 1859.'),
  ).toBeUndefined();
});

test('answers a present state with the place’s own past', () => {
  const text = 'It was a prison until 1859.';

  expect(getLead('en', 'this is a prison', text)).toBe(text);
});

test.each<Case>([
  ['en', 'this is where Ada Field preached', 'Ada Field often preached here.'],
  [
    'fr',
    'c’est Vauban qui l’a construite',
    'Elle est construite par Vauban en 1690.',
  ],
  ['es', 'fue Herrera quien la diseñó', 'Fue diseñada por Herrera en 1580.'],
])('answers a statement with a subclause in %s', (language, question, text) => {
  expect(getLead(language, question, text)).toBe(text);
});

test.each<[Language, question: string, answerType: string]>([
  ['en', 'did people protest when it was built', 'any'],
  ['en', 'do you know when it was built', 'time'],
  ['en', 'it’s huge, when was it built', 'time'],
  ['nb', 'var det krig når den ble bygget', 'any'],
  ['de', 'ist das der Saal, wo Luther predigte', 'any'],
  ['fr', 'le clocher, qui l’a construit', 'person'],
  ['fr', 'c’est qui qui l’a construite', 'person'],
  ['fr', 'c’est dédié à qui cette église', 'person'],
])('in %s, "%s" has the answer type %s', (language, question, answerType) => {
  const { sources } = createChurchBase(language, '');

  expect(parseQuestion(question, sources).answerType).toBe(answerType);
});

test('confirms the maker of a part with its past', () => {
  const text = 'The organ was built in 1902 by Emil Hart.';

  expect(getLead('en', 'Is the organ by Emil Hart?', text)).toBe(text);
});

test.each(['the', 'my'])(
  'does not take "on %s right" for a question tag',
  (word) => {
    const text = 'The tomb on the right holds Lord Wend.';

    expect(
      getLead(
        'en',
        `Tell me about the tomb on ${word} right`,
        `The tomb on the left holds Lady Grey. ${text}`,
      ),
    ).toBe(text);
  },
);

test('does not take the end of "Qu’est-ce que c’est, ça ?" for a question tag', () => {
  expect(
    getLead('fr', 'Qu’est-ce que c’est, ça ?', 'Le clocher est haut.'),
  ).toContain('église');
});
