import { init } from '@sentry/react-native';
import { startCrashReporting } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions() {
  startCrashReporting('https://key@sentry.test/1');
  return init.mock.lastCall[0];
}

test.each([
  ['an email address', 'anna@example.com'],
  ['a position', '{"lat":48.8529,"lon":2.3499}'],
  ['a signed URL', 'https://functions.test/tiles/17/66391/45092?token=abc'],
  ['a tile path', '/documents/tiles/light/17/66391/45092'],
  ['a place id', 'way/201'],
  ['a login code', '482913'],
])('removes %s from an error message', (_description, text) => {
  const event = getSentryOptions().beforeSend({
    exception: { values: [{ value: `failed with ${text} after 8000 ms` }] },
  });

  expect(event.exception.values[0].value).toBe(
    'failed with [redacted] after 8000 ms',
  );
});

test('drops the breadcrumbs, user, request and extra data of an event', () => {
  const event = getSentryOptions().beforeSend({
    release: '1.0.0',
    breadcrumbs: [{ data: { url: 'https://functions.test/tiles/17/1/1' } }],
    extra: { lat: 48.8529 },
    request: { url: 'https://functions.test' },
    user: { email: 'anna@example.com' },
  });

  expect(event).toEqual({ release: '1.0.0' });
});

test('keeps the stack trace', () => {
  const stacktrace = { frames: [{ filename: 'app:///main.jsbundle' }] };

  const event = getSentryOptions().beforeSend({
    exception: { values: [{ stacktrace }] },
  });

  expect(event.exception.values[0].stacktrace).toEqual(stacktrace);
});

test('records no breadcrumb for a native crash to carry', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});
