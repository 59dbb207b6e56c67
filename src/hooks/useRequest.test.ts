import { ApiError } from '@hereabouts/contracts';
import { act, renderHook } from '@testing-library/react-native';
import { createWrapper } from '../../tests/support/createWrapper';
import { launchStores } from '../../tests/support/stores';
import { useRequest } from './useRequest';

async function renderRequest(loadData: () => Promise<string>) {
  const { rootStore, services } = await launchStores();
  const hook = renderHook(useRequest, {
    initialProps: loadData,
    wrapper: createWrapper(rootStore),
  });
  await act(() => services.clock.advanceTime(0));
  return { ...hook, services };
}

function createLoaderThatFailsOnce() {
  return jest
    .fn()
    .mockRejectedValueOnce(new ApiError('offline', 'no connection'))
    .mockResolvedValue('loaded');
}

test('exposes the error code of a failed request', async () => {
  const { result } = await renderRequest(createLoaderThatFailsOnce());

  expect(result.current).toMatchObject({
    isLoading: false,
    errorCode: 'offline',
  });
});

test('loads again on retry', async () => {
  const { result } = await renderRequest(createLoaderThatFailsOnce());

  await act(async () => result.current.retryRequest());

  expect(result.current.data).toBe('loaded');
});

test('repeats a failed request when the connection returns', async () => {
  const { result, services } = await renderRequest(createLoaderThatFailsOnce());
  services.connectivity.setState({ isOnline: false });

  await act(async () => services.connectivity.setState({ isOnline: true }));

  expect(result.current.data).toBe('loaded');
});

test('ignores the result of a superseded request', async () => {
  let resolveFirstRequest;
  const { result, rerender } = await renderRequest(
    () => new Promise((resolve) => (resolveFirstRequest = resolve)),
  );
  await act(async () => rerender(async () => 'second'));

  await act(async () => resolveFirstRequest('first'));

  expect(result.current.data).toBe('second');
});

test('reports an error that is not an ApiError', async () => {
  const error = new TypeError('unexpected value');

  const { services } = await renderRequest(() => Promise.reject(error));

  expect(services.crashReporter.errors).toEqual([error]);
});
