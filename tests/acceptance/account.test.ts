import { screen } from '@testing-library/react-native';
import { createTestEmail } from '../../dev/testEmail';
import { buildWalk } from '../support/builders';
import {
  pressControl,
  runUntilIdle,
  setConnectivity,
} from '../support/interactions';
import { createPhone, launchSignedInApp } from '../support/launchApp';
import { fetchPlace, saveRoute } from '../support/sampleTown';

const STOP_NAMES = ['River Palace', 'Lindenfurt Cathedral'];

test('acceptance check 12: after deleting the account, the same address starts with empty Saved and Routes', async () => {
  const email = createTestEmail();
  const phone = await createPhone();
  const { rootStore, killApp } = await launchSignedInApp(phone, email);
  await runUntilIdle(phone, () =>
    saveRoute(phone, rootStore.stores, 'Old Town', STOP_NAMES),
  );
  expect(rootStore.stores.outbox.pendingCount).toBe(0);

  await pressControl(phone, 'tab', 'Settings');
  await pressControl(phone, 'button', 'Delete account');
  await pressControl(phone, 'button', 'Delete for good');
  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  killApp();
  await launchSignedInApp(phone, email);

  await pressControl(phone, 'tab', 'Saved');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  await pressControl(phone, 'tab', 'Routes');
  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

test('changes made offline appear on a second phone', async () => {
  const email = createTestEmail();
  const phone = await createPhone();
  const { rootStore, killApp } = await launchSignedInApp(phone, email);
  const { preferences, routes, savedPlaces, walkHistory } = rootStore.stores;
  await runUntilIdle(phone, async () => {
    const stops = await Promise.all(
      STOP_NAMES.map((name) => fetchPlace(phone, name)),
    );
    phone.connectivity.setState({ isOnline: false });
    await savedPlaces.savePlace(stops[0]);
    await routes.createRoute({ name: 'Old Town', stops });
    await walkHistory.saveWalk(buildWalk({ title: 'Morning walk' }));
    await preferences.updatePreferences({ betweenMode: 'music' });
  });
  await setConnectivity(phone, { isOnline: true });
  killApp();

  const secondPhone = await createPhone();
  await launchSignedInApp(secondPhone, email);

  await pressControl(secondPhone, 'tab', 'Saved');
  expect(screen.getByText('River Palace')).toBeOnTheScreen();
  await pressControl(secondPhone, 'tab', 'Routes');
  expect(screen.getByText('Old Town')).toBeOnTheScreen();
  await pressControl(secondPhone, 'tab', 'Library');
  expect(screen.getByText('Morning walk')).toBeOnTheScreen();
  await pressControl(secondPhone, 'tab', 'Settings');
  expect(screen.getByRole('radio', { name: 'My own music' })).toBeChecked();
});
