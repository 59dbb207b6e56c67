import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeBackend } from './FakeBackend';
import { renderGuide } from './renderGuide';
import { waitForTabTransition } from './waitForTabTransition';
import type { Place } from '@hereabouts/contracts';

/** The whole app on the tab `tabName`, for a user who has saved `places`. */
export async function renderWithSavedPlaces(
  tabName: string,
  places: Place[] = [],
) {
  const app = await renderGuide(new FakeBackend().createServices());
  await act(() =>
    Promise.all(places.map((place) => app.savedPlaces.savePlace(place))),
  );
  fireEvent.press(screen.getByRole('tab', { name: tabName }));
  await waitForTabTransition();
  return app;
}
