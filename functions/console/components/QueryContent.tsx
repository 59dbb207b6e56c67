import type { ReactElement } from 'react';
import { StateMessage } from '../../src/web/StateMessage';
import { getErrorMessage } from '../getErrorMessage';
import type { Query } from '../useQuery';
import { LoadingSkeleton } from './LoadingSkeleton';

interface Props<Response> {
  query: Query<Response>;
  children(response: Response): ReactElement;
}

/** Renders the loading and error states of `query`, or else `children`. */
export function QueryContent<Response>({
  query: { response, errorCode, refetchQuery },
  children: renderResponse,
}: Props<Response>): ReactElement {
  if (errorCode === 'permissionDenied') {
    return (
      <StateMessage
        icon="lock"
        title="This account isn’t a reviewer"
        description="Ask the operator to give your address the reviewer role, or sign out to use another account."
      >
        <button className="button primary" onClick={refetchQuery}>
          Check again
        </button>
      </StateMessage>
    );
  }
  if (errorCode) {
    return (
      <StateMessage
        icon="alert"
        title="Couldn’t load this page"
        description={getErrorMessage(errorCode)}
      >
        {errorCode !== 'notFound' && (
          <button className="button primary" onClick={refetchQuery}>
            Try again
          </button>
        )}
      </StateMessage>
    );
  }
  return response ? renderResponse(response) : <LoadingSkeleton />;
}
