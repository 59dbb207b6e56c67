import type { Place } from '@hereabouts/contracts';
import { act } from '@testing-library/react-native';
import { FakeBackend } from './FakeBackend';
import { pressControl } from './interactions';
import { renderGuide } from './renderGuide';

/** The whole app on the tab `tabName`, for a user who has saved `places`. */
export async function renderWithSavedPlaces(
  tabName: string,
  places: Place[] = [],
) {
  const app = await renderGuide(new FakeBackend().createServices());
  await act(() =>
    Promise.all(places.map((place) => app.savedPlaces.savePlace(place))),
  );
  await pressControl(app.services, 'tab', tabName);
  return app;
}
