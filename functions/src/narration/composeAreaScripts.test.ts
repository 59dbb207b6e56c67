import { countWords, joinSentences } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import {
  buildArticle,
  buildPlaceSources,
  buildTypedPlace,
} from '../../../tests/support/narrationBuilders';
import { composeAreaScripts } from './composeAreaScripts';
import type { Script } from './script';

const DEFINITION =
  'Millbrook is a market town on the river Wend, halfway between the northern hills and the sea.';
const EXTRACT = `${DEFINITION}
The town is famous for its gingerbread, which bakers still press into wooden moulds shaped like horses and soldiers.
The town has the longest covered footbridge of the county, linking both banks beside the ancient fish weir.
Every June the town holds a regatta where crews race in washtubs before cheering crowds.
== History ==
The town was founded in 1150 by monks who drained the marsh and planted orchards along its edge.
The town was besieged in 1644, and its defenders survived a whole winter on turnips and eels.
In 1820 the town opened a canal that brought coal, cotton and hundreds of Irish weavers.
The town was rebuilt in 1902 after lightning set a timber warehouse ablaze.
== Politics ==
The town is governed by a council of twelve members.`;

function composeParts(extract: string): Script[] {
  return composeAreaScripts(
    buildPlaceSources({
      place: buildTypedPlace('Millbrook', 'town'),
      article: buildArticle(extract, 'Millbrook'),
    }),
  );
}

test('composes a part for the introduction and for each chapter of interest', () => {
  expect(composeParts(EXTRACT).map(({ title }) => title)).toEqual([
    'Millbrook',
    'Millbrook: History',
  ]);
});

test('names the area in the first sentence of each part', () => {
  expect(
    composeParts(EXTRACT).map(({ sentences }) => sentences[0].text),
  ).toEqual([DEFINITION, 'Here is a little more about Millbrook.']);
});

test('uses no sentence in two parts', () => {
  const texts = composeParts(EXTRACT).flatMap(({ sentences }) =>
    sentences.map(({ text }) => text),
  );

  expect(new Set(texts).size).toBe(texts.length);
});

test('gives each part at least 60 words', () => {
  const wordCounts = composeParts(EXTRACT).map(({ sentences }) =>
    countWords(joinSentences(sentences)),
  );

  expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(60);
});

test('has no part for a stub', () => {
  expect(composeParts(DEFINITION)).toEqual([]);
});
