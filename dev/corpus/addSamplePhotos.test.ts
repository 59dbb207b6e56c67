import { expect, test } from 'vitest';
import type { Dataset, OsmTags, WikiPage } from '../providers/dataset';
import { addSamplePhotos } from './addSamplePhotos';

const POSITION = { lat: 50, lon: 8 };

function buildDataset(tagSets: OsmTags[], wikiPages: WikiPage[] = []): Dataset {
  return {
    osmElements: tagSets.map((tags, id) => ({
      type: 'node',
      id,
      tags,
      ...POSITION,
    })),
    wikiPages,
    wikidataEntities: [],
    imageFiles: [],
    tour: { destinations: [], path: [] },
  };
}

test('gives each linked element its own file, beyond the number of sample photos', () => {
  const tagSets = Array.from({ length: 20 }, (_, index) => ({
    wikidata: `Q${index}`,
  }));

  const { imageFiles } = addSamplePhotos(buildDataset(tagSets));

  expect(new Set(imageFiles.map(({ name }) => name)).size).toBe(20);
});

test('gives no photo to an element without a link', () => {
  const dataset = buildDataset([{ historic: 'memorial' }]);

  expect(addSamplePhotos(dataset)).toEqual(dataset);
});

test('gives an element and its article the same file', () => {
  const article: WikiPage = {
    site: 'wikipedia',
    language: 'en',
    title: 'Mill',
    extract: 'The mill is old.',
    position: POSITION,
  };

  const { osmElements, wikiPages } = addSamplePhotos(
    buildDataset([{ wikipedia: 'en:Mill' }], [article]),
  );

  expect(osmElements[0].tags?.wikimedia_commons).toBe(
    `File:${wikiPages[0].imageName}`,
  );
});
