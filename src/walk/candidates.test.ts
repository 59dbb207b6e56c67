import {
  buildPark,
  buildPlaceAt,
  getPosition,
} from '../../tests/support/positions';
import {
  mergePlaces,
  rankCandidates,
  selectCurrentCandidate,
} from './candidates';

const street = buildPlaceAt('Street', 0, 0, { category: 'street' });

test('ranks a monument before the park that contains it', () => {
  const monument = buildPlaceAt('Monument', 0);

  const [first] = rankCandidates([buildPark(-500), monument], getPosition(0));

  expect(first.place).toBe(monument);
});

test.each([
  [60, 'Church'],
  [200, 'Street'],
])(
  'with a church %d m from the street, the current place is the %s',
  (eastM, expectedName) => {
    const places = [street, buildPlaceAt('Church', eastM)];

    const current = selectCurrentCandidate(
      rankCandidates(places, getPosition(0)),
    );

    expect(current?.place.name).toBe(expectedName);
  },
);

test('merges two records that share a Wikidata id', () => {
  const element = buildPlaceAt('Mill', 0, 0, { wikidataId: 'Q1' });

  expect(mergePlaces([{ ...element, id: 'wikidata/Q1' }, element])).toEqual([
    element,
  ]);
});
