import { screen } from '@testing-library/react-native';
import { runUntilIdle } from '../../../tests/support/interactions';
import { renderGuide } from '../../../tests/support/renderGuide';
import { failCalls, TEST_USER } from '../../../tests/support/stores';

describe('after Auth has lost the session', () => {
  beforeEach(async () => {
    const app = await renderGuide();
    app.services.auth.isSessionLost = async () => true;
    failCalls(app, 'getProfile', 'unauthenticated');
    await runUntilIdle(app.services, () => app.rootStore.refreshFromServer());
  });

  test('the form has the user’s address', () => {
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
  });

  test('the screen says why the user must sign in again', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/session has expired/);
  });
});
