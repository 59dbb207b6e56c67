import { countWords, joinSentences, LANGUAGES } from '@hereabouts/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildPlace, buildSourceRef } from '../../../tests/support/builders';
import {
  buildArticle,
  buildListing,
  buildMapFacts,
  buildPlaceSources,
  buildTypedPlace,
} from '../../../tests/support/narrationBuilders';
import type { PlaceSources } from '../places/placeSources';
import { composePlaceScript } from './composePlaceScript';

const DEFINITION =
  'The Old Mill is a watermill on the river Wend in Millbrook.';
const DETAILS = [
  'The mill was built in 1620 for a wealthy grain merchant from the coast who wanted flour for the fleet.',
  'The mill has a carved oak portal with two lions, a wheat sheaf and a small gilded sun above it.',
  'The mill is the oldest working machine anywhere along the valley, and still grinds rye on market days.',
  'The mill has a steep roof covered by seven thousand glazed green tiles from a local pottery.',
  'According to legend, the mill is haunted by a ghostly cat that warns villagers before every flood.',
  'The mill was bombed in 1944, when a stray aircraft missed the railway yard across the meadow.',
  'The mill has a hidden staircase that smugglers once climbed with barrels of brandy and bales of tobacco.',
  'The mill is famous among painters, who come each autumn for its reflection in the quiet pond.',
  'The mill has a bronze bell whose ringing told farmers that their sacks were ready for collection.',
];
const FULL_EXTRACT = [DEFINITION, ...DETAILS].join('\n');
const RICH_TAGS = {
  start_date: '1884',
  artist_name: 'Emil Hart',
  material: 'sandstone',
  height: '7',
  heritage: '4',
  old_name: 'Abbey Works',
};
const GERMAN_ARTICLE = buildSourceRef({
  language: 'de',
  url: 'https://de.wikipedia.org/wiki/M',
});

function composeText(overrides: Partial<PlaceSources>): string {
  return joinSentences(
    composePlaceScript(buildPlaceSources(overrides))?.sentences ?? [],
  );
}

function composeArticleText(...lines: string[]): string {
  return composeText({
    article: buildArticle([DEFINITION, ...lines].join('\n')),
  });
}

describe('a place with an article', () => {
  test('opens with the definition, even after a caption', () => {
    const text = composeText({
      article: buildArticle(`The wheel in winter.\n${FULL_EXTRACT}`),
    });

    expect(text.startsWith(DEFINITION)).toBe(true);
  });

  test('uses nearly 180 words for a major sight', () => {
    const text = composeText({
      place: buildPlace({ importance: 1 }),
      article: buildArticle(FULL_EXTRACT),
    });

    expect(countWords(text)).toBeGreaterThan(160);
  });

  test.each([
    ['a major sight tells', 1, true],
    ['a minor sight omits', 0, false],
  ])('%s a plain remark from a section', (_, importance, isExpected) => {
    const text = composeText({
      place: buildPlace({ importance }),
      article: buildArticle(
        [
          DEFINITION,
          ...DETAILS.slice(0, 3),
          '== Music ==',
          'The mill has a choir.',
        ].join('\n'),
      ),
    });

    expect(text.includes('choir')).toBe(isExpected);
  });

  test('stays short for a minor sight', () => {
    const text = composeText({
      place: buildPlace({ importance: 0 }),
      article: buildArticle(FULL_EXTRACT),
    });

    expect(countWords(text)).toBeLessThanOrEqual(100);
  });

  test.each([
    'He sold the mill in 1700.',
    'However, the mill was spared in 1700.',
    'Its owner bought the mill in 1700.',
    'The mill was sold that year, in 1700.',
  ])('omits a sentence whose antecedent was dropped: %s', (sentence) => {
    expect(
      composeArticleText(
        '== History ==',
        `The {broken} sentence is here. ${sentence}`,
      ),
    ).not.toContain('1700');
  });

  test('omits a surname whose full name was dropped', () => {
    const text = composeArticleText(
      '== Transport ==',
      'A ferry was run by Anna Brandt.',
      '== History ==',
      'In 1700, Brandt bought the mill.',
    );

    expect(text).not.toContain('Brandt');
  });

  test('tells a fact once when a section repeats the introduction', () => {
    const text = composeArticleText(
      DETAILS[0],
      '== History ==',
      'In 1620 a merchant had the mill built.',
    );

    expect(text.match(/1620/g)).toHaveLength(1);
  });

  test('does not repeat a phrase to fill a long episode', () => {
    const text = composeText({
      place: buildPlace({ importance: 1 }),
      article: buildArticle(
        [
          DEFINITION,
          ...DETAILS.slice(0, 4),
          'The mill is entered through a door inside the carved oak portal, past many flower pots.',
        ].join('\n'),
      ),
    });

    expect(text.match(/oak portal/g)).toHaveLength(1);
  });

  test('does not announce a list that it then omits', () => {
    expect(
      composeArticleText('The mill has three famous parts. One is open daily.'),
    ).not.toContain('three');
  });

  test('omits a person whose introduction was dropped', () => {
    const text = composeArticleText(
      '== Transport ==',
      'A ferry was run by the miller Anna Brandt.',
      '== History ==',
      'Anna Brandt bought the mill in 1700.',
    );

    expect(text).not.toContain('Brandt');
  });

  test('claims a record once', () => {
    const text = composeArticleText(
      DETAILS[2],
      DETAILS[1],
      'The mill has long been the oldest of its kind.',
    );

    expect(text.match(/oldest/g)).toHaveLength(1);
  });

  test('tells what there is to see after the story', () => {
    expect(
      composeArticleText(
        DETAILS[5],
        '== Exterior ==',
        'The mill has a marble statue from 1700.',
      ),
    ).toMatch(/1944.*1700/);
  });

  test('tells early history before the later events of the introduction', () => {
    expect(composeArticleText(DETAILS[5], '== History ==', DETAILS[0])).toMatch(
      /1620.*1944/,
    );
  });

  test('tells the events of different sections in the order of their years', () => {
    expect(
      composeArticleText(
        '== History ==',
        DETAILS[5],
        '== Origins ==',
        DETAILS[0],
      ),
    ).toMatch(/1620.*1944/);
  });

  test('omits the details of a history that the introduction tells', () => {
    const text = composeArticleText(
      ...DETAILS.slice(0, 2),
      DETAILS[5],
      '== History ==',
      'The mill was repaired in 1700.',
    );

    expect(text).not.toContain('1700');
  });

  test('omits an acronym that only a parenthesis explained', () => {
    const text = composeArticleText(
      'The mill belongs to the Wend Heritage Trust (WHT).',
      'The mill is where the WHT meets.',
    );

    expect(text).not.toContain('WHT');
  });

  test('omits opening hours', () => {
    expect(
      composeArticleText('The mill is open daily from 9 am to 5 pm.'),
    ).not.toContain('daily');
  });

  test('adds what the travel guide says', () => {
    const guide = {
      source: buildListing('Look for the otter sculpture beneath the sluice.'),
    };

    expect(
      composeText({ article: buildArticle(FULL_EXTRACT), guide }),
    ).toContain('otter');
  });

  test('fills a small gap without referring to its sources', () => {
    expect(composeArticleText(...DETAILS.slice(0, 2))).not.toMatch(
      /Wikipedia|volunteers/,
    );
  });

  test('extends a stub with facts', () => {
    expect(
      composeText({
        article: buildArticle(DEFINITION),
        map: buildMapFacts(RICH_TAGS),
      }),
    ).toContain('sandstone');
  });

  test('does not contradict the date of a stub with a map tag', () => {
    const article = buildArticle(`${DEFINITION} It was built in 1620.`);

    expect(
      composeText({ article, map: buildMapFacts(RICH_TAGS) }),
    ).not.toContain('1884');
  });
});

describe('a place without an article in the language', () => {
  test('names the place before its travel guide listing', () => {
    const text = composeText({
      guide: { source: buildListing('It has a fine wheel.') },
    });

    expect(text).toMatch(/^[^.]+ Old Mill\. It has a fine wheel\./);
  });

  test('names the nearer neighbor first', () => {
    const neighbors = [
      { place: buildTypedPlace('Salt Museum', 'museum'), distanceM: 40 },
      {
        place: { ...buildTypedPlace('Clock Tower', 'tower'), importance: 1 },
        distanceM: 120,
      },
    ].map((neighbor) => ({ ...neighbor, bearingDeg: 0 }));

    expect(
      composeText({
        map: buildMapFacts({}, { neighbors }),
        foreignSources: [GERMAN_ARTICLE],
      }),
    ).toMatch(/Salt Museum.*Clock Tower/);
  });

  test('opens with a listing that names the place', () => {
    const text = composeText({
      guide: {
        source: buildListing('The Old Mill grinds rye on market days.'),
      },
    });

    expect(text).toMatch(/^The Old Mill grinds/);
  });

  test.each(LANGUAGES)(
    'reaches 60 words from a foreign article alone in %s',
    (language) => {
      const text = composeText({
        language,
        place: buildTypedPlace('塔', 'tower', language),
        foreignSources: [GERMAN_ARTICLE],
      });

      expect(countWords(text)).toBeGreaterThanOrEqual(60);
    },
  );

  test('lists the cited sources, then the foreign article as a link', () => {
    const map = buildMapFacts(RICH_TAGS);

    const script = composePlaceScript(
      buildPlaceSources({ map, foreignSources: [GERMAN_ARTICLE] }),
    );

    expect(script?.sources).toEqual([
      map.source,
      { ...GERMAN_ARTICLE, extract: '' },
    ]);
  });

  test('replaces a repeated subject with a pronoun', () => {
    expect(composeText({ map: buildMapFacts(RICH_TAGS) })).toContain(
      'The mill is made of sandstone. It is 7 metres high.',
    );
  });

  test('has no episode when its tags give fewer than 30 words', () => {
    const map = buildMapFacts(
      { start_date: '1884' },
      { street: 'High Street', town: 'Millbrook' },
    );

    expect(composePlaceScript(buildPlaceSources({ map }))).toBeUndefined();
  });

  test('introduces a linked article as the subject of a statue', () => {
    const definition =
      'Anna Brandt was a local ferry pilot and innkeeper who saved two hundred people from the river during the great flood of 1784.';

    const text = composeText({
      place: buildTypedPlace('Brandt Statue', 'statue'),
      map: buildMapFacts({}),
      subjects: [
        {
          relation: 'subject',
          name: 'Anna Brandt',
          source: buildArticle(definition, 'Anna Brandt'),
        },
      ],
    });

    expect(text).toContain(`It depicts Anna Brandt. ${definition}`);
  });
});

test('composes 60 to 180 words from arbitrary names, tags and article text', () => {
  const anyText = fc.string({ unit: 'binary' });
  const lines = fc.array(
    fc.oneof(anyText, fc.constantFrom(DEFINITION, '== History ==', ...DETAILS)),
    { maxLength: 20 },
  );
  const tags = fc.dictionary(
    fc.constantFrom(...Object.keys(RICH_TAGS), 'old_name', 'subject'),
    anyText,
  );

  fc.assert(
    fc.property(
      fc.oneof(anyText, fc.string()),
      lines,
      tags,
      fc.constantFrom(...LANGUAGES),
      (name, articleLines, mapTags, language) => {
        const wordCount = countWords(
          composeText({
            language,
            place: buildTypedPlace(name, 'mill', language),
            article: buildArticle(articleLines.join('\n')),
            map: buildMapFacts(mapTags),
          }),
        );

        expect(wordCount).toBeGreaterThanOrEqual(60);
        expect(wordCount).toBeLessThanOrEqual(180);
      },
    ),
    { seed: 20270108, numRuns: 60 },
  );
});
