import type { ReactNode } from 'react';
import { fetchInbox } from '../../controlClient';
import { usePolledValue } from './usePolledValue';

export function InboxSection(): ReactNode {
  const message = usePolledValue(fetchInbox)?.at(-1);
  return (
    <section>
      <h2>Inbox</h2>
      {message ? (
        <details>
          <summary>{message.subject}</summary>
          <p>To: {message.to}</p>
          <p>{message.text}</p>
        </details>
      ) : (
        <p>Sign in with any address. The code arrives here.</p>
      )}
    </section>
  );
}
