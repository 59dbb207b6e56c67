import { LANGUAGES } from '@hereabouts/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { convertToSpokenText } from './convertToSpokenText';

const CONVERSIONS = {
  en: [
    ['on 3 May', 'on the third of May'],
    ['on May 2–3', 'on May the second to the third'],
    ['the 1860-70s', 'the eighteen sixties to eighteen seventies'],
    ['£12 million', '12 million pounds'],
    ['a 1:50 model', 'a one to 50 model'],
    ['a 150 m tower', 'a 150 metre tower'],
    ['a 700 m² hall', 'a 700 square metre hall'],
    ['in March/April', 'in March, April'],
    ['Rue Henri-IV', 'Rue Henri quatre'],
    ['Quai Albert 1er', 'Quai Albert premier'],
    ['Ev. Dorfkirche', 'Evangelische Dorfkirche'],
    ['Hart & Sons', 'Hart and Sons'],
    ['in 1814', 'in eighteen fourteen'],
    ['in 1066', 'in ten sixty-six'],
    ['c. 1300', 'around thirteen hundred'],
    ['the 1890s', 'the eighteen nineties'],
    ['1814–1905', 'eighteen fourteen to nineteen oh five'],
    ['between 1914–18', 'between nineteen fourteen and nineteen eighteen'],
    ['the 19th century', 'the nineteenth century'],
    ['Louis XIV’s court', 'Louis the fourteenth’s court'],
    ['World War II.', 'World War 2.'],
    ['St. Olav', 'Saint Olav'],
    ['in 1840–43', 'between eighteen forty and eighteen forty-three'],
    ['resulted in 300–400 deaths', 'resulted in 300 to 400 deaths'],
    ['and/or', 'and or'],
    ['Madison Square Garden II', 'Madison Square Garden the second'],
    ['1 km and 45 m', 'one kilometre and 45 metres'],
    ['1250 m2', '1250 square metres'],
  ],
  nb: [
    ['Otto II. von Wend', 'Otto den andre von Wend'],
    ['i 1814', 'i atten fjorten'],
    ['i 1905', 'i nitten hundre og fem'],
    ['på 1800-tallet', 'på atten hundre-tallet'],
    ['i 1890-årene', 'i atten nitti-årene'],
    ['21. mai', 'tjueførste mai'],
    ['det 20. århundre', 'det tjuende århundre'],
    ['30. juni', 'trettiende juni'],
    ['Haakon VIIs gate', 'Haakon den sjuendes gate'],
    ['under Christian 4.', 'under Christian den fjerde.'],
    ['bl.a. 20 000 m²', 'blant annet 20000 kvadratmeter'],
  ],
  de: [
    ['eine Tiefe von 1 Meter.', 'eine Tiefe von 1 Meter.'],
    [
      'das Standbild Otto II. von Ulm',
      'das Standbild Ottos des zweiten von Ulm',
    ],
    ['eine Fläche von 800 m².', 'eine Fläche von 800 Quadratmetern.'],
    ['mit 30 m hohen Türmen', 'mit 30 Meter hohen Türmen'],
    ['des deutschen Königs Otto II.', 'des deutschen Königs Otto des zweiten.'],
    ['die Lagerhalle IV.', 'die Lagerhalle 4.'],
    ['die Rue Albert II im Süden', 'die Rue Albert deux im Süden'],
    [
      'für den damaligen König Otto I. gebaut',
      'für den damaligen König Otto den ersten gebaut',
    ],
    ['in den 70er Jahren', 'in den siebziger Jahren'],
    ['im Maßstab 1:25', 'im Maßstab eins zu 25'],
    ['um 4° geneigt', 'um 4 Grad geneigt'],
    ['seit 1814', 'seit achtzehnhundertvierzehn'],
    ['die 1920er Jahre', 'die neunzehnhundertzwanziger Jahre'],
    ['im 19. Jahrhundert', 'im neunzehnten Jahrhundert'],
    ['das 18. und 19. Jh.', 'das achtzehnte und neunzehnte Jahrhundert.'],
    ['am 3. Mai', 'am dritten Mai'],
    ['war der 3. Mai', 'war der dritte Mai'],
    ['in der 2. Hälfte', 'in der zweiten Hälfte'],
    ['Dort wohnte Ludwig XIV.', 'Dort wohnte Ludwig der vierzehnte.'],
    ['Unter König Otto II. erbaut', 'Unter König Otto dem zweiten erbaut'],
    ['der Tod Ottos II. im Krieg', 'der Tod Ottos des zweiten im Krieg'],
    ['für Katharina II. gebaut', 'für Katharina die zweite gebaut'],
    ['z. B. St. Martin', 'zum Beispiel Sankt Martin'],
  ],
  fr: [
    ['à l’échelle 1/20', 'à l’échelle 1 sur 20'],
    ['à 6h30', 'à 6 heures 30'],
    ['30 km/h', '30 kilomètres-heure'],
    ['le quai Henri-IV', 'le quai Henri quatre'],
    ['au XIXe siècle', 'au dix-neuvième siècle'],
    ['Louis XIV', 'Louis quatorze'],
    ['François Ier', 'François premier'],
    ['la 1re fois', 'la première fois'],
    ['le 4e arrondissement', 'le quatrième arrondissement'],
    ['en 52 av. J.-C.', 'en 52 avant Jésus-Christ.'],
    ['1914-1918', '1914 à 1918'],
    ['1963/1964', '1963 et 1964'],
    ['3,5 km', '3,5 kilomètres'],
  ],
  es: [
    ['St. Peter und Paul', 'Sankt Peter und Paul'],
    ['la St. Annenkirche', 'la Sankt Annenkirche'],
    ['St. Martin Nr. 2', 'San Martin número 2'],
    ['el III conde', 'el tercer conde'],
    ['la IV duquesa', 'la cuarta duquesa'],
    ['Carlos III', 'Carlos tercero'],
    ['Isabel II', 'Isabel segunda'],
    ['Alfonso XIII', 'Alfonso 13'],
    ['los siglos XVI y XVII', 'los siglos 16 y 17'],
    ['la II República', 'la segunda República'],
    ['el s. I a. C.', 'el siglo primero antes de Cristo.'],
    ['la 3.ª planta', 'la tercera planta'],
    ['118 ha', '118 hectáreas'],
  ],
};

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(CONVERSIONS[language])('speaks "%s" as "%s"', (text, expected) => {
    expect(convertToSpokenText(text, language)).toBe(expected);
  });

  test('never throws on arbitrary Unicode', () => {
    const token = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.nat(3000).map(String),
      fc.constantFrom(
        ' ',
        ' ',
        '.',
        '–',
        'XIV',
        'I',
        'Karl',
        'e',
        'th',
        's',
        'm',
        'º',
      ),
    );

    fc.assert(
      fc.property(fc.array(token, { maxLength: 20 }), (tokens) => {
        expect(() =>
          convertToSpokenText(tokens.join(''), language),
        ).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.each([
  ['en', 'When I saw it'],
  ['en', 'John V. Lindsay'],
  ['en', '21,500 people'],
  ['de', '1200 Sitzplätze'],
  ['fr', 'Ver-sur-Mer'],
  ['es', 'desde 1985 ha sido un museo'],
])('leaves the %s text "%s" unchanged', (language, text) => {
  expect(convertToSpokenText(text, language)).toBe(text);
});
