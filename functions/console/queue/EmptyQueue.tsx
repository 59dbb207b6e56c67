import type { ReactElement } from 'react';
import { StateMessage } from '../../src/web/StateMessage';
import type { ConsoleRoute } from '../route';

function getDescription({ state, language, cursors }: ConsoleRoute): string {
  if (cursors.length > 0) {
    return 'None are left on this page.';
  }
  if (language) {
    return 'There are none in this language. Choose All languages to see the rest.';
  }
  return state === 'open'
    ? 'Everything has been checked. New reports from walkers appear here.'
    : `Reports appear here once a reviewer has ${state} them.`;
}

export function EmptyQueue({ route }: { route: ConsoleRoute }): ReactElement {
  return (
    <StateMessage
      icon="check"
      title={`No ${route.state} reports`}
      description={getDescription(route)}
    />
  );
}
