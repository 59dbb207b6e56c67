import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { launchStores } from '../../../tests/support/stores';
import type { Toast } from '../../stores/ToastStore';
import { ToastHost } from './ToastHost';

async function renderToast(toast: Toast) {
  const { rootStore, services } = await launchStores();
  rootStore.toasts.showToast(toast);
  render(<ToastHost>{null}</ToastHost>, { wrapper: createWrapper(rootStore) });
  return services;
}

test('dismisses a confirmation after 4 seconds', async () => {
  const { clock } = await renderToast({ message: 'Saved' });
  const toast = screen.getByText('Saved');

  await act(() => clock.advanceTime(4000));

  expect(toast).not.toBeOnTheScreen();
});

test('runs the action when it is pressed', async () => {
  const onPress = jest.fn();
  await renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
