import { estimateRouteGeometry } from '@hereabouts/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlaceAt } from '../../../tests/support/positions';
import { renderWithSavedPlaces } from '../../../tests/support/renderWithSavedPlaces';
import { failCalls } from '../../../tests/support/stores';

const stops = [buildPlaceAt('Mill', 500), buildPlaceAt('Tower', 900)];

async function openStoredRoute() {
  const app = await renderWithSavedPlaces('Routes');
  await act(() => app.routes.createRoute({ name: 'Stroll', stops }));
  await app.pressButton('Stroll');
  return app;
}

async function openSuggestionForm() {
  const app = await renderWithSavedPlaces('Routes');
  app.services.api.handlers.suggestRoute = () => ({
    stops,
    geometry: estimateRouteGeometry(stops),
    requestedStopCount: 2,
    areaName: 'Old Town',
  });
  await app.pressButton('Suggest a route');
  return app;
}

describe('a stored route', () => {
  test('a screen reader action moves a stop', async () => {
    const app = await openStoredRoute();
    await app.pressButton('Edit');

    fireEvent(screen.getByLabelText('Move Tower'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(screen.getByText('1. Tower')).toBeOnTheScreen();
  });

  test('a blank name is refused beside its field', async () => {
    const app = await openStoredRoute();
    await app.pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Route name'), ' ');

    await app.pressButton('Save route');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Give the route a name.',
    );
  });

  test('leaving the editor with changes asks first', async () => {
    const app = await openStoredRoute();
    await app.pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Hike');

    await app.pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Back returns from Add stops to the form', async () => {
    const app = await openStoredRoute();
    await app.pressButton('Edit');
    await app.pressButton('Add stops');

    await app.pressButton('Back');

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Stroll');
  });

  test('saving an edit returns to the route', async () => {
    const app = await openStoredRoute();
    await app.pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Hike');

    await app.pressButton('Save route');

    expect(screen.getByRole('heading', { name: 'Hike' })).toBeOnTheScreen();
  });

  test('is deleted only after a confirmation', async () => {
    const app = await openStoredRoute();
    await app.pressButton('Delete route');
    expect(app.routes.items).toHaveLength(1);

    await app.pressButton('Delete route');

    expect(app.routes.items).toEqual([]);
  });

  test('Start adds the route to a walk in progress', async () => {
    const app = await openStoredRoute();
    await act(() => app.walkLifecycle.startWalk());
    const { id } = app.walk.record;

    fireEvent.press(screen.getByLabelText('Start'));
    await app.advanceSeconds(0);

    expect(app.walk.record).toMatchObject({ id, title: 'Stroll' });
  });
});

describe('a suggestion', () => {
  test('is stored when it is accepted', async () => {
    const app = await openSuggestionForm();
    await app.pressButton('Plan my walk');

    await app.pressButton('Accept route');

    expect(app.routes.items).toMatchObject([
      { name: 'Old Town highlights', origin: 'suggested' },
    ]);
  });

  test('opens in the editor', async () => {
    const app = await openSuggestionForm();
    await app.pressButton('Plan my walk');

    await app.pressButton('Edit');

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue(
      'Old Town highlights',
    );
  });

  test('Discard returns to the form with the chosen duration', async () => {
    const app = await openSuggestionForm();
    fireEvent.press(screen.getByRole('radio', { name: '2 h' }));
    await app.pressButton('Plan my walk');

    await app.pressButton('Discard');

    expect(screen.getByRole('radio', { name: '2 h' })).toBeChecked();
  });

  test('starts at a searched place', async () => {
    const app = await openSuggestionForm();
    const { api } = app.services;
    api.handlers.searchPlaces = () => ({ places: stops });
    fireEvent.press(screen.getByRole('radio', { name: 'Search a place' }));
    fireEvent.changeText(screen.getByLabelText('Sight or town'), 'tower');
    await app.advanceSeconds(1);
    await app.pressButton('Tower');

    await app.pressButton('Plan my walk');

    expect(api.listRequests('suggestRoute')).toMatchObject([
      { position: { lon: stops[1].lon } },
    ]);
  });

  test('says when the area has too few places', async () => {
    const app = await openSuggestionForm();
    failCalls(app, 'suggestRoute', 'tooFewPlaces');

    await app.pressButton('Plan my walk');

    expect(screen.getByRole('alert')).toHaveTextContent(/too few places/);
  });
});
