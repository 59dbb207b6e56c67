import { ApiError, type ApiErrorCode } from '@hereabouts/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fetchInbox, findLoginCode } from '../../dev/controlClient';
import { createTestEmail } from '../../dev/testEmail';
import {
  createPhone,
  launchApp,
  launchSignedInApp,
} from '../support/launchApp';
import { createTestServices } from '../support/stores';
import { waitForTabTransition } from '../support/waitForTabTransition';

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
}

async function openCodeScreen(phone, emailText = createTestEmail()) {
  await launchApp(phone);
  submitEmail(emailText);
  await screen.findByText('Check your email');
}

async function fetchCode(email: string) {
  return findLoginCode(await fetchInbox(), email);
}

function createRejectingHandler(code: ApiErrorCode) {
  return () => Promise.reject(new ApiError(code, 'scripted refusal'));
}

describe('against the backend', () => {
  // These tests end as soon as the tabs appear.
  afterEach(waitForTabTransition);

  test('acceptance check 1: a new user who picks German gets Home in German', async () => {
    const email = createTestEmail();
    await launchApp(await createPhone('River Palace'));

    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
    fireEvent.changeText(await screen.findByLabelText('E-Mail'), email);
    fireEvent.press(screen.getByRole('button', { name: 'Code senden' }));
    fireEvent.changeText(
      await screen.findByLabelText('Anmeldecode'),
      await fetchCode(email),
    );

    await screen.findByRole('heading', { name: 'Flussschloss' });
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
    await openCodeScreen(await createPhone(), ` ${email.toUpperCase()} `);

    enterCode(await fetchCode(email));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('accepts a pasted code that contains a space', async () => {
    const email = createTestEmail();
    await openCodeScreen(await createPhone(), email);
    const code = await fetchCode(email);

    enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('accepts the correct code after refusing a wrong one', async () => {
    const email = createTestEmail();
    await openCodeScreen(await createPhone(), email);
    const code = await fetchCode(email);

    enterCode(code === '000000' ? '111111' : '000000');
    await screen.findByText('That code isn’t right. Check it and try again.');
    enterCode(code);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('opens Home on an offline restart', async () => {
    const phone = await createPhone();
    const { killApp } = await launchSignedInApp(phone);
    killApp();
    phone.connectivity.setState({ isOnline: false });

    await launchApp(phone);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('returns to the sign-in screen after sign-out', async () => {
    const { rootStore } = await launchSignedInApp(await createPhone());

    await act(() => rootStore.signOut());

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });
});

describe('against a scripted API', () => {
  test('explains an invalid address', async () => {
    await launchApp(createTestServices());

    submitEmail('anna@example');

    expect(
      await screen.findByText('Enter an address like name@example.com.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['offline', /You’re offline/],
    ['rateLimited', /Too many requests/],
    ['mailFailed', /We couldn’t send the email/],
  ] as const)(
    'explains a code request that fails with %s',
    async (errorCode, expectedMessage) => {
      await launchApp(
        createTestServices({
          requestLoginCode: createRejectingHandler(errorCode),
        }),
      );

      submitEmail('anna@example.com');

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
    },
  );

  test.each([
    ['expiredCode', /That code has expired/],
    ['tooManyAttempts', /Too many wrong tries/],
  ] as const)(
    'offers a new code at once after %s',
    async (errorCode, expectedMessage) => {
      await openCodeScreen(
        createTestServices({
          requestLoginCode: () => ({}),
          verifyLoginCode: createRejectingHandler(errorCode),
        }),
      );

      enterCode('482913');

      await screen.findByText(expectedMessage);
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

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    await screen.findByText('A new code is on its way.');
    expect(services.api.listRequests('requestLoginCode')).toHaveLength(2);
  });
});
