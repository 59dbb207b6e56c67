import {
  countWords,
  EPISODE_WORD_RANGE,
  joinSentences,
  LANGUAGES,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { buildSourceRef } from '../../../../tests/support/builders';
import {
  buildArticle,
  buildPlaceSources,
  buildTypedPlace,
} from '../../../../tests/support/narrationBuilders';
import {
  listClosingSentences,
  listPaddingSentences,
} from './listClosingSentences';

const MIN_IDENTITY_WORD_COUNT = 3;
const foreignSources = [buildSourceRef({ language: 'it' })];

test.each(LANGUAGES)('fills an episode in any wording in %s', (language) => {
  const wordCounts = Array.from({ length: 200 }, (_, index) => {
    const type = (['church', 'statue', 'park'] as const)[index % 3];
    const place = {
      ...buildTypedPlace('Anna', type, language),
      id: `node/${index}`,
    };
    const sources = buildPlaceSources({ language, place, foreignSources });
    return countWords(joinSentences(listPaddingSentences(sources)));
  });

  expect(
    Math.min(...wordCounts) + MIN_IDENTITY_WORD_COUNT,
  ).toBeGreaterThanOrEqual(EPISODE_WORD_RANGE.min);
});

test('names the language of a foreign article', () => {
  const sources = buildPlaceSources({ foreignSources });

  expect(joinSentences(listClosingSentences(sources))).toContain('Italian');
});

test('does not name the language of the episode', () => {
  const sources = buildPlaceSources({ article: buildArticle('') });

  expect(joinSentences(listClosingSentences(sources))).not.toContain('English');
});
