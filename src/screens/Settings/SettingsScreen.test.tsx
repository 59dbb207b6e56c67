import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeBackend } from '../../../tests/support/FakeBackend';
import {
  pressControl,
  runUntilIdle,
  setConnectivity,
} from '../../../tests/support/interactions';
import { renderGuide } from '../../../tests/support/renderGuide';
import { failCalls, TEST_USER } from '../../../tests/support/stores';

let app;
let backend;
let phone;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = backend.createServices();
  app = await renderGuide(phone);
  await pressControl(phone, 'tab', 'Settings');
});

test('a new language applies at once', async () => {
  await app.pressButton('Language');

  await pressControl(phone, 'radio', 'Deutsch');

  expect(await screen.findByText('Textgröße')).toBeOnTheScreen();
});

test.each([
  ['switch', 'Auto-download on Wi-Fi only', { isWifiOnly: false }],
  ['radio', 'My own music', { betweenMode: 'music' }],
  ['radio', 'Extra large', { textSize: 'extraLarge' }],
])('the %s "%s" saves %j to the account', async (role, name, expected) => {
  await pressControl(phone, role, name);

  expect(backend.user).toMatchObject(expected);
});

describe('Voice', () => {
  beforeEach(() => app.pressButton('Voice'));

  test('saves the chosen voice', async () => {
    await pressControl(phone, 'radio', 'Basic voice');

    expect(backend.user.voice).toBe('server');
  });

  test('a sample plays until the sheet closes', async () => {
    phone.deviceSynthesizer.installedLanguages = ['en'];
    await app.pressButton('Listen: Phone voice');
    expect(phone.audioPlayer.activeRequest).toBeDefined();

    await app.pressButton('Close');

    expect(phone.audioPlayer.activeRequest).toBeUndefined();
  });

  test('says when the phone has no voice for the language', async () => {
    await app.pressButton('Listen: Phone voice');

    expect(screen.getByText(/This phone has no voice/)).toBeOnTheScreen();
  });
});

test("About shows the app's version", async () => {
  await app.pressButton('About and licences');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('About links to the page for fixing the map', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await app.pressButton('About and licences');

  await pressControl(phone, 'link', 'Fix the map');

  expect(openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/fixthemap',
  );
});

describe('Sign out', () => {
  test('leads to an empty sign-in form', async () => {
    await app.pressButton('Sign out');

    await app.pressButton('Sign out');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  test('warns about unsent changes', async () => {
    await setConnectivity(phone, { isOnline: false });
    await pressControl(phone, 'radio', 'My own music');

    await app.pressButton('Sign out');

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 change hasn’t/);
  });

  test('warns that it ends the walk', async () => {
    await runUntilIdle(phone, () => app.walkLifecycle.startWalk());

    await app.pressButton('Sign out');

    expect(screen.getByRole('alert')).toHaveTextContent('This ends your walk.');
  });
});

describe('Delete account', () => {
  test('says that it needs a connection', async () => {
    await setConnectivity(phone, { isOnline: false });

    await app.pressButton('Delete account');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  });

  test('shows a failure and keeps the user signed in', async () => {
    failCalls(app, 'deleteAccount', 'internal');
    await app.pressButton('Delete account');

    await app.pressButton('Delete for good');

    expect(screen.getByRole('alert')).toHaveTextContent(/ran into a problem/);
    expect(app.rootStore.session.user.email).toBe(TEST_USER.email);
  });
});
