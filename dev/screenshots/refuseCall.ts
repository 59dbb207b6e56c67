import type { ApiErrorCode } from '@hereabouts/contracts';
import type { Route } from 'playwright-core';

export function refuseCallWithCode(
  route: Route,
  code: ApiErrorCode,
): Promise<void> {
  return route.fulfill({
    status: 503,
    json: { error: { status: 'UNAVAILABLE', details: { code } } },
  });
}

/** Answers an intercepted callable as the server does when its providers fail. */
export function refuseCall(route: Route): Promise<void> {
  return refuseCallWithCode(route, 'sourcesUnavailable');
}
