import { FakeBackend } from '../../../tests/support/FakeBackend';
import {
  delayReplies,
  restartOffline,
  setNetwork,
} from '../../../tests/support/stores';

test('keeps a preference over a restart', async () => {
  const phone = await new FakeBackend().launchPhone();
  await phone.stores.preferences.updatePreferences({ textSize: 'large' });

  const { stores } = await restartOffline(phone);

  expect(stores.preferences.values.textSize).toBe('large');
});

test('a late profile does not undo a newer preference', async () => {
  const phone = await new FakeBackend().launchPhone();
  const releaseReplies = delayReplies(phone, 'getProfile');
  phone.stores.preferences.refreshFromServer();

  await phone.stores.preferences.updatePreferences({ textSize: 'large' });
  await releaseReplies();

  expect(phone.stores.preferences.values.textSize).toBe('large');
});

test('two phones that change different preferences keep both', async () => {
  const backend = new FakeBackend();
  const firstPhone = await backend.launchPhone();
  const secondPhone = await backend.launchPhone();
  await setNetwork(firstPhone, { isOnline: false });
  await firstPhone.stores.preferences.updatePreferences({ textSize: 'large' });
  await secondPhone.stores.preferences.updatePreferences({ language: 'nb' });

  await setNetwork(firstPhone, { isOnline: true });

  expect(backend.user).toMatchObject({ textSize: 'large', language: 'nb' });
});
