import { getErrorCode } from '@hereabouts/contracts';

/** Resolves with `accepted`, or with the error code of a refused call. */
export function getOutcome(call: Promise<unknown>) {
  return call.then(() => 'accepted', getErrorCode);
}
