import { joinSentences, type Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createChurchBase } from '../../../tests/support/knowledgeBases';
import { buildArticle } from '../../../tests/support/narrationBuilders';
import { answerQuestion } from './answerQuestion';
import { createKnowledgeBase } from './knowledgeBase';

type Case = [description: string, Language, question: string, text: string];

function getLead(language: Language, question: string, text: string) {
  return answerQuestion(question, createChurchBase(language, text))
    ?.sentences[0].text;
}

test.each<Case>([
  [
    'a motive',
    'en',
    'why was it built',
    'It was built to house a relic of the saint.',
  ],
  [
    'a duration',
    'en',
    'how long did it take to build',
    'It was built between 1820 and 1831.',
  ],
  [
    'a length',
    'fr',
    'elle fait combien de long',
    'Elle a une longueur de 64 mètres.',
  ],
  [
    'a patron',
    'es',
    'que rey la mando construir',
    'Fue construida por orden del rey Carlos III.',
  ],
  [
    'a visitor count',
    'en',
    'how many people visit every year',
    'The church received 90,000 visitors in 2022.',
  ],
  [
    'an architect after a title',
    'es',
    'quien la hizo',
    'Es obra del arquitecto Juan de Soto.',
  ],
  [
    'a pronoun that opens a paragraph',
    'fr',
    'ca date de quand',
    '\nElle est construite en 1831 par la commune.',
  ],
  [
    'a pronoun after its verb',
    'de',
    'wann gebaut',
    'Errichtet 1831 von Karl Roth, wurde sie später erweitert.',
  ],
  [
    'a subject after its attribute',
    'de',
    'wer hat das entworfen',
    'Die von Karl Roth entworfene Kirche hat drei Schiffe.',
  ],
  [
    'the head of the place’s name',
    'nb',
    'nar ble kapellet bygd',
    'Den ble bygget i 1831 av byens borgere.',
  ],
  [
    'the head of a compound',
    'de',
    'wie hoch ist der turm',
    'Der Glockenturm ist 61 Meter hoch.',
  ],
  [
    'a former name',
    'nb',
    'hva het den før',
    'Kirken het tidligere Strandkirken.',
  ],
  [
    'its fame',
    'fr',
    'pourquoi elle est connue',
    'Elle est célèbre pour ses vitraux du Moyen Âge.',
  ],
  ['its location', 'es', 'donde esta', 'Está situada junto al puente viejo.'],
  [
    'an origin',
    'en',
    'where does the altar come from',
    'The altar was a gift of the queen.',
  ],
  [
    'an agent without a name',
    'en',
    'who owns it now',
    'It is owned by a local charity.',
  ],
  [
    'the fate of a part',
    'nb',
    'hva skjedde med tårnet',
    'Tårnet ble revet i 1902.',
  ],
  [
    'a pronoun after a date',
    'de',
    'was ist da heute drin',
    'Seit 1990 beherbergt sie eine Bibliothek.',
  ],
  [
    'the root of a participle',
    'de',
    'wurde hier etwas ausgestellt',
    'Die erste Ausstellung fand 1950 statt.',
  ],
  [
    'a narrower word',
    'en',
    'was it damaged in the war',
    'It was bombed in 1941.',
  ],
  [
    'a past opening',
    'en',
    'when did it open to the public',
    'It was opened in 1831.',
  ],
  [
    'a count after its keyword',
    'en',
    'what is the population',
    'The population of the parish is about 900.',
  ],
])('answers with %s', (_description, language, question, text) => {
  expect(getLead(language, question, text)).toBe(text.trim());
});

test.each<Case>([
  [
    'a later use for a motive',
    'en',
    'why was it built',
    'It was used as a stable in the war.',
  ],
  [
    'a patron for an architect',
    'es',
    'quien fue el arquitecto',
    'La iglesia fue construida por orden de Felipe Quinto.',
  ],
  [
    'a past event for a count',
    'en',
    'how many bells are there',
    'In 1917, two bells were melted down.',
  ],
  [
    'a past event for a location',
    'en',
    'where is the altarpiece',
    'The altarpiece was painted in Antwerp in 1520.',
  ],
  [
    'a year for a count',
    'de',
    'wie viele glocken gibt es',
    'Die Glocken sind seit 1950 außer Betrieb.',
  ],
  [
    'an exhibit’s size for its own',
    'en',
    'how big is it',
    'A 2-metre candlestick stands in the nave.',
  ],
  [
    'a mere mention for a material',
    'de',
    'aus was sind die bänke',
    'Die Bänke stehen in zwei Reihen.',
  ],
  [
    'another clause’s date',
    'en',
    'how old is the clock',
    'A porch was built in 1850; the clock was cleaned too.',
  ],
  [
    'the date of a relative clause',
    'en',
    'how old is it',
    'It has an altar, which was created in 1520.',
  ],
  [
    'the date of a participle',
    'en',
    'how old is it',
    'It was built beside Mill Abbey, destroyed in 1734.',
  ],
  [
    'a predecessor’s style',
    'fr',
    'quel style',
    'Elle est construite sur une ancienne chapelle romane.',
  ],
  [
    'the verb of a relative clause',
    'en',
    'who owns it',
    'It was founded by Ada Field, who also owned the Grand Hotel.',
  ],
  [
    'its name for a height',
    'en',
    'how tall is it',
    'High Church is 30 metres from the river.',
  ],
  [
    'prose for directions',
    'en',
    'how do i get to the station',
    'The station blocked its view in 1890.',
  ],
  ['prose for a command', 'en', 'stop', 'Pilgrims used to stop at the church.'],
  [
    'a replica’s motive',
    'en',
    'why was it built',
    '\n== Replicas ==\nThe church was built for a film in 1990.',
  ],
  [
    'a model for a designer',
    'en',
    'who designed the pulpit',
    'The design of the pulpit follows that of York Minster.',
  ],
  [
    'a part’s weight for its own',
    'en',
    'how much does it weigh',
    'The largest bell weighs 4 tonnes.',
  ],
  [
    'a location for an origin',
    'en',
    'where does the altar come from',
    'The altar stands in the north aisle.',
  ],
  [
    'a time adverb for a present use',
    'en',
    'whats inside it now',
    'The vicarage is now called Mill House.',
  ],
  [
    'a past event for a present existence',
    'en',
    'is there a garden',
    'A garden was proposed in 1890.',
  ],
  [
    'another noun’s count',
    'en',
    'how many windows are there',
    'The windows show twelve apostles.',
  ],
  [
    'a month for a builder',
    'en',
    'who built it',
    'It was built by March 1831.',
  ],
  [
    'a building for an owner',
    'en',
    'who owns it',
    'Its owner also restored Mill Abbey.',
  ],
  [
    'a construction date for a fate',
    'fr',
    'qu’est-il arrivé au clocher',
    'Le clocher est édifié en 1551.',
  ],
  [
    'a construction date for a missing part',
    'fr',
    'il est passé où le clocher',
    'Le clocher est édifié en 1551.',
  ],
  [
    'a namesake for the origin of its name',
    'fr',
    'pourquoi ce nom',
    'Elle a donné son nom au quartier.',
  ],
  [
    'an exhibit’s date',
    'en',
    'how old is it',
    'It houses a font created in 1520.',
  ],
  [
    'a plural for the place',
    'en',
    'how old is it',
    'The buildings were erected in 1908 for the clergy.',
  ],
  [
    'a passive verb for the place',
    'nb',
    'når ble den bygget',
    'Orgelet ble bygget i 1930.',
  ],
  ['a broader word', 'en', 'was it bombed', 'It was a hospital in the war.'],
  [
    'the ending of a simple word for a compound',
    'de',
    'wo ist der turm',
    'Ein Sturm ist im Chor dargestellt.',
  ],
  [
    'prose for the day’s programme',
    'en',
    'is there a concert today',
    'Its nave is a popular concert venue.',
  ],
])('does not take %s', (_description, language, question, text) => {
  expect(getLead(language, question, text)).toBeUndefined();
});

test('reads a pronoun of the introduction as the place', () => {
  const text =
    'Two large halls remain. It was built in 1831.\n== Use ==\nConcerts are held on Sundays.';

  expect(getLead('en', 'how old is it', text)).toBe('It was built in 1831.');
});

test('reads the noun of the definition as the place', () => {
  const article = buildArticle(
    'High Church is a minster in York. The minster was built in 1831.',
  );
  const { sources } = createChurchBase('en', '');

  const answer = answerQuestion(
    'how old is it',
    createKnowledgeBase({ ...sources, article }),
  );

  expect(answer?.sentences[0].text).toBe('The minster was built in 1831.');
});

test('does not give the opening hours for a question in the past tense', () => {
  const base = createChurchBase('en', '', {
    opening_hours: 'Mo-Fr 09:00-17:00',
  });

  expect(answerQuestion('when was it closed', base)).toBeUndefined();
});

test('reads the noun of the definition as the place in a question', () => {
  const article = buildArticle(
    'High Church is a small Gothic basilica in York. It is 40 metres long.',
  );
  const { sources } = createChurchBase('en', '');

  const answer = answerQuestion(
    'how long is the basilica',
    createKnowledgeBase({ ...sources, article }),
  );

  expect(answer?.sentences[0].text).toBe('It is 40 metres long.');
});

test('prefers the introduction for a question with one keyword', () => {
  const introduction = 'Visitors can reach the belfry by lift.';
  const text = `${introduction}\n== Lifts ==\nIn 1900, a new lift replaced the first lift.`;

  expect(getLead('en', 'is there a lift', text)).toBe(introduction);
});

test.each([
  ['a fact', 'Die Kirche wurde von 1820 bis 1831 errichtet.'],
  [
    'another section',
    'Die Kirche wurde 1831 erbaut.\n== Geschichte ==\nDie Kirche wurde 1831 nach langem Streit vollendet.',
  ],
])('does not repeat the year of a German answer from %s', (_origin, text) => {
  const base = createChurchBase('de', text, { start_date: '1831' });

  const { sentences } = answerQuestion('Wann wurde das gebaut?', base);

  expect(joinSentences(sentences).match(/1831/g)).toHaveLength(1);
});
