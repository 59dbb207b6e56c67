import { LANGUAGES, type Language } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { getLead } from '../../../tests/support/getLead';

const USES = {
  en: {
    formerUse: 'The church served as a stable in 1810.',
    presentUse: 'At present it houses a library.',
    questions: [
      'what happens in there these days',
      'What’s in there at the moment?',
      'what’s going on in there right now',
      'WHAT IS ITS FUNCTION NOWADAYS',
      'is it still used',
    ],
  },
  nb: {
    formerUse: 'Kirken ble brukt som stall i 1810.',
    presentUse: 'I dag brukes kirken som bibliotek.',
    questions: [
      'Hva skjer der inne nå om dagen?',
      'hva foregar her na til dags',
      'hvilken funksjon har den i våre dager',
      'er den fortsatt i bruk',
    ],
  },
  de: {
    formerUse: 'Die Kirche diente 1810 als Stall.',
    presentUse: 'Zurzeit beherbergt sie eine Bibliothek.',
    questions: [
      'Was passiert hier heutzutage?',
      'was ist da zur Zeit drin',
      'welche funktion hat das im moment',
      'wird die noch genutzt',
    ],
  },
  fr: {
    formerUse: 'L’église a servi d’écurie en 1810.',
    presentUse: 'De nos jours elle abrite une bibliothèque.',
    questions: [
      'Qu’est-ce qui s’y passe de nos jours ?',
      'ca sert a quoi a l heure actuelle',
      'quelle est sa fonction ces temps-ci',
      'elle sert encore',
    ],
  },
  es: {
    formerUse: 'La iglesia sirvió de establo en 1810.',
    presentUse: 'En la actualidad alberga una biblioteca.',
    questions: [
      '¿Qué pasa ahí dentro hoy en día?',
      'para que sirve a dia de hoy',
      'qué función tiene en la actualidad',
      'todavía se usa',
    ],
  },
};

describe.each(LANGUAGES)('in %s', (language) => {
  const { formerUse, presentUse, questions } = USES[language];

  test.each(questions)('answers "%s" with the present use', (question) => {
    expect(getLead(language, question, `${formerUse} ${presentUse}`)).toBe(
      presentUse,
    );
  });

  test.each(questions)('does not answer "%s" with a former use', (question) => {
    expect(getLead(language, question, formerUse)).toBeUndefined();
  });
});

test.each<[Language, question: string, text: string]>([
  ['en', 'who owns it at the moment', 'It is owned by a local charity.'],
  ['nb', 'hvor mange klokker har den nå til dags', 'Kirken har tre klokker.'],
  ['de', 'wie viele Glocken hat sie zur Zeit', 'Die Kirche hat drei Glocken.'],
  ['fr', 'combien de cloches à ce jour', 'L’église possède trois cloches.'],
  ['es', 'quién la gestiona ahora mismo', 'Es gestionada por los vecinos.'],
])('does not look for the idiom’s words in %s', (language, question, text) => {
  expect(getLead(language, question, text)).toBe(text);
});

test.each<[Language, string]>([
  ['en', 'can we go in at the moment'],
  ['nb', 'kan vi gå inn for øyeblikket'],
  ['de', 'kann man im Moment rein'],
  ['fr', 'on peut entrer en ce moment'],
  ['es', 'se puede entrar en este momento'],
])('gives the opening hours in %s for "%s"', (language, question) => {
  expect(
    getLead(language, question, '', { opening_hours: 'Mo-Fr 09:00-17:00' }),
  ).toContain('17');
});

test('does not take prose for the current programme', () => {
  expect(
    getLead(
      'en',
      'is there a concert right now',
      'Its nave is a popular concert venue.',
    ),
  ).toBeUndefined();
});
