import { screen } from '@testing-library/react-native';
import { buildPlace } from '../../../tests/support/builders';
import { renderWithSavedPlaces } from '../../../tests/support/renderWithSavedPlaces';

test('shows the empty state after the last place is deleted', async () => {
  const app = await renderWithSavedPlaces('Saved', [buildPlace()]);

  await app.pressButton('Delete Old Mill');

  expect(
    screen.getByText('Save places from the player or map.'),
  ).toBeOnTheScreen();
});

test('Undo restores a deleted place', async () => {
  const app = await renderWithSavedPlaces('Saved', [buildPlace()]);
  await app.pressButton('Delete Old Mill');

  await app.pressButton('Undo');

  expect(screen.getByText('Old Mill')).toBeOnTheScreen();
});
