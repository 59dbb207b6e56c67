import { afterEach, expect, test, vi } from 'vitest';
import { SourceCollector } from './SourceCollector';

afterEach(() => {
  vi.useRealTimers();
});

test('records a source that is pending at the deadline as missing', async () => {
  vi.useFakeTimers();
  const collector = new SourceCollector(5000);

  const result = collector.collectResult('details', new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(5000);
  await result;

  expect([...collector.missingSources]).toEqual(['details']);
});

test('rethrows an error that is not a provider failure', async () => {
  const result = new SourceCollector(5000).collectResult(
    'map',
    Promise.reject(new TypeError('defect')),
  );

  await expect(result).rejects.toThrow(TypeError);
});
