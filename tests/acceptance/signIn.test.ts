import { ApiError, type ApiErrorCode } from '@hereabouts/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fetchInbox, findLoginCode } from '../../dev/controlClient';
import { createTestEmail } from '../../dev/testEmail';
import { advanceSeconds, pressControl } from '../support/interactions';
import {
  createPhone,
  launchApp,
  launchSignedInApp,
} from '../support/launchApp';
import { createTestServices } from '../support/stores';

async function submitEmail(phone, email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl(phone, 'button', 'Send me a code');
}

async function enterCode(phone, code: string) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
  await advanceSeconds(phone, 0);
}

async function openCodeScreen(phone, emailText = createTestEmail()) {
  await launchApp(phone);
  await submitEmail(phone, emailText);
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
}

async function fetchCode(email: string) {
  return findLoginCode(await fetchInbox(), email);
}

function createRejectingHandler(code: ApiErrorCode) {
  return () => Promise.reject(new ApiError(code, 'scripted refusal'));
}

describe('against the backend', () => {
  test('acceptance check 1: a new user who picks German gets Home in German', async () => {
    const email = createTestEmail();
    const phone = await createPhone('River Palace');
    await launchApp(phone);

    await pressControl(phone, 'radio', 'Deutsch');
    fireEvent.changeText(screen.getByLabelText('E-Mail'), email);
    await pressControl(phone, 'button', 'Code senden');
    fireEvent.changeText(
      screen.getByLabelText('Anmeldecode'),
      await fetchCode(email),
    );
    await advanceSeconds(phone, 0);

    expect(
      screen.getByRole('heading', { name: 'Flussschloss' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Schloss · Deutschland')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Spaziergang starten' }),
    ).toBeOnTheScreen();
    expect(
      screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel),
    ).toEqual([
      'Start',
      'Gespeichert',
      'Routen',
      'Bibliothek',
      'Einstellungen',
    ]);
  });

  test('accepts an address with capitals and surrounding spaces', async () => {
    const email = createTestEmail();
    const phone = await createPhone();
    await openCodeScreen(phone, ` ${email.toUpperCase()} `);

    await enterCode(phone, await fetchCode(email));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('accepts a pasted code that contains a space', async () => {
    const email = createTestEmail();
    const phone = await createPhone();
    await openCodeScreen(phone, email);
    const code = await fetchCode(email);

    await enterCode(phone, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('accepts the correct code after refusing a wrong one', async () => {
    const email = createTestEmail();
    const phone = await createPhone();
    await openCodeScreen(phone, email);
    const code = await fetchCode(email);

    await enterCode(phone, code === '000000' ? '111111' : '000000');
    expect(
      screen.getByText('That code isn’t right. Check it and try again.'),
    ).toBeOnTheScreen();
    await enterCode(phone, code);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('opens Home on an offline restart', async () => {
    const phone = await createPhone();
    const { killApp } = await launchSignedInApp(phone);
    killApp();
    phone.connectivity.setState({ isOnline: false });

    await launchApp(phone);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('returns to the sign-in screen after sign-out', async () => {
    const { rootStore } = await launchSignedInApp(await createPhone());

    await act(() => rootStore.signOut());

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });
});

describe('against a scripted API', () => {
  test('explains an invalid address', async () => {
    const services = createTestServices();
    await launchApp(services);

    await submitEmail(services, 'anna@example');

    expect(
      screen.getByText('Enter an address like name@example.com.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['offline', /You’re offline/],
    ['rateLimited', /Too many requests/],
    ['mailFailed', /We couldn’t send the email/],
  ] as const)(
    'explains a code request that fails with %s',
    async (errorCode, expectedMessage) => {
      const services = createTestServices({
        requestLoginCode: createRejectingHandler(errorCode),
      });
      await launchApp(services);

      await submitEmail(services, 'anna@example.com');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  test.each([
    ['expiredCode', /That code has expired/],
    ['tooManyAttempts', /Too many wrong tries/],
  ] as const)(
    'offers a new code at once after %s',
    async (errorCode, expectedMessage) => {
      const services = createTestServices({
        requestLoginCode: () => ({}),
        verifyLoginCode: createRejectingHandler(errorCode),
      });
      await openCodeScreen(services);

      await enterCode(services, '482913');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(
        screen.getByRole('button', { name: 'Send a new code' }),
      ).toBeEnabled();
    },
  );

  test('counts down to the next code request', async () => {
    const services = createTestServices({ requestLoginCode: () => ({}) });
    await openCodeScreen(services);

    await act(() => services.clock.advanceTime(1000));

    expect(screen.getByText('Send a new code in 0:29')).toBeOnTheScreen();
  });

  test('sends a new code after the countdown', async () => {
    const services = createTestServices({ requestLoginCode: () => ({}) });
    await openCodeScreen(services);
    for (let elapsedSec = 0; elapsedSec < 30; elapsedSec += 1) {
      await act(() => services.clock.advanceTime(1000));
    }

    await pressControl(services, 'button', 'Send a new code');

    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
    expect(services.api.listRequests('requestLoginCode')).toHaveLength(2);
  });
});
