import { expect, test } from 'vitest';
import { listFactTexts } from '../../../../tests/support/listFactTexts';
import {
  buildMapFacts,
  buildTypedPlace,
} from '../../../../tests/support/narrationBuilders';

test('tells the present use of a converted building', () => {
  const map = buildMapFacts({ building: 'church', 'building:use': 'museum' });

  expect(listFactTexts('purpose', { map })).toEqual([
    'The church now houses a museum.',
  ]);
});

test('says that a place is a ruin when its opening omits the type', () => {
  expect(
    listFactTexts('appearance', {
      language: 'fr',
      place: buildTypedPlace('Pont des Moines', 'ruin', 'fr'),
      map: buildMapFacts({ historic: 'ruins' }),
    }),
  ).toEqual(['Il n’en reste aujourd’hui que des ruines.']);
});

test('does not take the fee of a guest house for admission', () => {
  const map = buildMapFacts({ tourism: 'guest_house', fee: 'yes' });

  expect(listFactTexts('admission', { map })).toEqual([]);
});
