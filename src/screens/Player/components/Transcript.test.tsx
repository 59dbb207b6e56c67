import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createTownServices } from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';
import { renderWalk } from '../../../../tests/support/renderGuide';

/** They last 2, 11 and 3 s, after a lead-in of 0.5 s. */
const SENTENCES = [
  'The mill is old.',
  'It ground grain for the whole valley.',
  'Its wheel still turns.',
];
/** React Native's Jest preset makes this method a mock function. */
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function renderNarration() {
  return renderWalk(createTownServices({ places: [buildPlaceAt('Mill', 20)] }));
}

function getCurrentSentence() {
  return screen.getByRole('button', { selected: true });
}

function dragTranscript() {
  fireEvent(screen.getByTestId('transcript'), 'scrollBeginDrag');
  fireEvent(screen.getByTestId('transcript'), 'scrollEndDrag');
  scrollTo.mockClear();
}

function listHostElements(root) {
  return root.findAll(({ type }) => typeof type === 'string');
}

test('highlights the second sentence after a seek to 12 s', async () => {
  await renderNarration();

  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 12_000);

  expect(getCurrentSentence()).toHaveTextContent(SENTENCES[1]);
});

test('seeks to a sentence that is tapped', async () => {
  const app = await renderNarration();

  await app.pressButton(SENTENCES[2]);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0:13 of 0:16',
  });
});

test('lets a screen reader seek in steps of 10 s', async () => {
  await renderNarration();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0:10 of 0:16',
  });
});

test('scrolls when the next sentence begins', async () => {
  const app = await renderNarration();
  scrollTo.mockClear();

  await app.advanceSeconds(3);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('stops following after a drag', async () => {
  const app = await renderNarration();

  dragTranscript();
  await app.advanceSeconds(4.9);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('follows again 5 s after a drag', async () => {
  const app = await renderNarration();

  dragTranscript();
  await app.advanceSeconds(5);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('progress renders only the seek bar and the two sentences whose highlight changes', async () => {
  const app = await renderNarration();
  app.walker.stopFixes();
  // Each render gives an element a new props object.
  const previousProps = new Map(
    listHostElements(screen.root).map((element) => [element, element.props]),
  );

  await app.advanceSeconds(3);

  const expectedElements = [
    screen.getByRole('button', { name: SENTENCES[0] }),
    screen.getByRole('button', { name: SENTENCES[1] }),
    screen.getByRole('adjustable'),
  ].flatMap(listHostElements);
  const renderedElements = listHostElements(screen.root).filter(
    (element) => element.props !== previousProps.get(element),
  );
  expect(
    renderedElements.map((element) => expectedElements.indexOf(element)),
  ).toEqual([...expectedElements.keys()]);
});
