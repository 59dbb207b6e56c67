import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { launchStores } from '../../../tests/support/stores';
import { BottomSheet } from './BottomSheet';

function ScreenWithSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Text>Screen content</Text>
      <BottomSheet
        isVisible={isVisible}
        title="Title"
        onClose={() => setIsVisible(false)}
      >
        <Text>Sheet content</Text>
      </BottomSheet>
    </>
  );
}

beforeEach(async () => {
  const { rootStore } = await launchStores();
  render(<ScreenWithSheet />, { wrapper: createWrapper(rootStore) });
});

test('exposes only the open sheet to screen readers', () => {
  expect(screen.getByText(/content/)).toHaveTextContent('Sheet content');
});

test('returns to the screen after Close', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await screen.findByText('Screen content');
  expect(screen.queryByText('Sheet content')).toBeNull();
});
