import type { Route } from 'playwright-core';

/** Answers an intercepted callable as the server does when its providers fail. */
export function refuseCall(route: Route): Promise<void> {
  return route.fulfill({
    status: 503,
    json: {
      error: { status: 'UNAVAILABLE', details: { code: 'sourcesUnavailable' } },
    },
  });
}
