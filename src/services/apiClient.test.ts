import { ApiError } from '@hereabouts/contracts';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeConnectivity } from '../../dev/fakes/systemFakes';
import { createApiClient } from './apiClient';

const stallForever = () => new Promise(() => undefined);

function callWithTransport(transport, connectivity = new FakeConnectivity()) {
  const clock = new FakeClock();
  const result = createApiClient(transport, connectivity, clock)
    .callFunction('listRoutes', {})
    .catch((error) => error.code);
  return { clock, result };
}

test('retries a call that has not answered after 8 s', async () => {
  const transport = jest
    .fn()
    .mockImplementationOnce(stallForever)
    .mockResolvedValue({ routes: [] });
  const { clock, result } = callWithTransport(transport);

  await clock.advanceTime(8000);

  expect(await result).toEqual({ routes: [] });
});

test('fails with timeout when the retry stalls too', async () => {
  const { clock, result } = callWithTransport(stallForever);

  await clock.advanceTime(16_000);

  expect(await result).toBe('timeout');
});

test('does not retry a refused call', async () => {
  const transport = jest
    .fn()
    .mockRejectedValue(new ApiError('rateLimited', 'limit exceeded'));

  await callWithTransport(transport).result;

  expect(transport).toHaveBeenCalledTimes(1);
});

test('fails at once while offline', async () => {
  const connectivity = new FakeConnectivity();
  connectivity.setState({ isOnline: false });

  expect(await callWithTransport(stallForever, connectivity).result).toBe(
    'offline',
  );
});
