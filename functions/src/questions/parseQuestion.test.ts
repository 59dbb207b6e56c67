import { LANGUAGES, normalizeText, type Language } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import {
  buildPlaceSources,
  buildTypedPlace,
} from '../../../tests/support/narrationBuilders';
import { INTENTS } from './intents';
import { MATCHERS } from './languages/matchers';
import { parseQuestion } from './parseQuestion';

/** One question per intent, in the order of `INTENTS`. */
const QUESTIONS = {
  en: [
    'How old is this thing?',
    'Who came up with the design?',
    'Who’s the man on the horse?',
    'Why’s it called that?',
    'Did anything important happen here?',
    'How high does it go?',
    'Is it open on Sundays?',
    'Do I have to pay?',
    'Is that Baroque?',
    'What did they build it with?',
    'Why did they build it?',
    'How many tourists come every year?',
    'Where should I go next?',
    'Is it protected?',
    'Any fun facts?',
  ],
  nb: [
    'Når er den fra?',
    'Hvem tegnet kirken?',
    'Hvem er han der?',
    'Hvorfor heter den det?',
    'Hva skjedde her?',
    'Hvor høy er den?',
    'Er det åpent på søndager?',
    'Må jeg betale?',
    'Er den gotisk?',
    'Hva slags stein er dette?',
    'Er den fortsatt i bruk?',
    'Hvor mange turister kommer hit i året?',
    'Hvor bør jeg gå etterpå?',
    'Er den freda?',
    'Kan du si litt mer?',
  ],
  de: [
    'Seit wann steht das hier?',
    'Wie hieß der Baumeister?',
    'Was soll das darstellen?',
    'Warum heißt das so?',
    'Was war hier früher los?',
    'Ist die höher als 100 Meter?',
    'Hat das heute auf?',
    'Kostet das was?',
    'Ist das Gotik?',
    'Aus was ist das gebaut?',
    'Wofür wurde das genutzt?',
    'Wie viele Touristen kommen pro Jahr?',
    'Was kann man hier noch sehen?',
    'Ist das ein Baudenkmal?',
    'Erzähl noch was!',
  ],
  fr: [
    'Ça date de quand ?',
    'C’est qui l’architecte ?',
    'Qui est ce monsieur ?',
    'Pourquoi ce nom ?',
    'Qu’est-ce qui s’est passé ici ?',
    'Elle mesure combien ?',
    'Ça ferme à quelle heure ?',
    'C’est gratuit ?',
    'C’est du roman ou du gothique ?',
    'C’est en quoi ?',
    'Ça servait à quoi ?',
    'Il y a combien de visiteurs par an ?',
    'Où aller ensuite ?',
    'C’est protégé ?',
    'Tu peux développer ?',
  ],
  es: [
    '¿De qué siglo es?',
    '¿Quién la diseñó?',
    '¿Quién es el del caballo?',
    '¿Por qué se llama así?',
    '¿Pasó algo importante aquí?',
    '¿Cuánto mide?',
    '¿Abre los domingos?',
    '¿Hay que pagar?',
    '¿Es gótica?',
    '¿Es de mármol?',
    '¿Todavía se usa?',
    '¿Cuántos turistas vienen al año?',
    '¿Qué más hay por aquí?',
    '¿Está catalogada?',
    '¿Algún dato curioso?',
  ],
};

function parseAtChurch(text: string, language: Language = 'en') {
  const place = buildTypedPlace('Sankt Olav', 'church', language);
  return parseQuestion(text, buildPlaceSources({ place, language }));
}

describe.each(LANGUAGES)('in %s', (language) => {
  const expectedResults = INTENTS.map((intent) => ({ intent, keywords: [] }));
  const parseAll = (texts: string[]) =>
    texts.map((text) => parseAtChurch(text, language));

  test('recognizes a colloquial question of each intent', () => {
    expect(parseAll(QUESTIONS[language])).toMatchObject(expectedResults);
  });

  test('needs no accents, capitals or punctuation', () => {
    expect(parseAll(QUESTIONS[language].map(normalizeText))).toMatchObject(
      expectedResults,
    );
  });

  test('recognizes each suggested question', () => {
    const { intents } = MATCHERS[language].vocabulary;

    expect(
      parseAll(INTENTS.map((intent) => intents[intent].suggestion)),
    ).toMatchObject(expectedResults);
  });
});

test.each([
  ['de', 'Oeffnungszeiten?', 'hours'],
  ['nb', 'Hvor hoey er den?', 'height'],
] as const)('reads transliterated letters in %s', (language, text, intent) => {
  expect(parseAtChurch(text, language).intent).toBe(intent);
});

test('ignores hesitation and politeness', () => {
  expect(
    parseAtChurch(
      'um, could you please tell me how old this church actually is',
    ),
  ).toMatchObject({ intent: 'date', keywords: [] });
});

test('keeps a part of the place as a keyword', () => {
  expect(parseAtChurch('When was the organ built?').keywords).toEqual([
    'organ',
  ]);
});

test('keeps a word that narrows the intent as a keyword', () => {
  expect(parseAtChurch('Who paid for it?').keywords).toEqual(['paid']);
});

test('rejects an intent whose answer is of another type', () => {
  expect(parseAtChurch('Where is the architect from?').intent).toBeUndefined();
});
