import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { launchStores } from '../../../tests/support/stores';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

// React logs every error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function renderFailingChild() {
  const { rootStore, services } = await launchStores();
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <ErrorBoundary crashReporter={services.crashReporter}>
      <Child />
    </ErrorBoundary>,
    { wrapper: createWrapper(rootStore) },
  );
  return { Child, services };
}

test('reports a render error', async () => {
  const { services } = await renderFailingChild();

  expect(services.crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('renders its children again on retry', async () => {
  const { Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
