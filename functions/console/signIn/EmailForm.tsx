import { MAX_EMAIL_LENGTH } from '@hereabouts/contracts';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { ErrorNotice } from '../components/ErrorNotice';
import { getErrorMessage } from '../labels';
import { useAction } from '../useAction';

interface Props {
  onRequestCode(email: string): Promise<void>;
}

export function EmailForm({ onRequestCode }: Props): ReactElement {
  const [email, setEmail] = useState('');
  const { isPending, errorCode, runAction } = useAction();

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    runAction(() => onRequestCode(email));
  }

  return (
    <form className="card stack" onSubmit={submitForm}>
      <h1 className="title">Reviewer console</h1>
      <p className="muted">
        Check walkers’ reports against the sources. We’ll email you a code to
        sign in.
      </p>
      <label className="field">
        Email
        <input
          type="email"
          autoComplete="email"
          autoFocus
          required
          maxLength={MAX_EMAIL_LENGTH}
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        />
      </label>
      {errorCode && (
        <ErrorNotice>
          {errorCode === 'invalidRequest'
            ? 'Enter a complete email address.'
            : getErrorMessage(errorCode)}
        </ErrorNotice>
      )}
      <button className="button primary" disabled={isPending}>
        {isPending ? 'Sending…' : 'Send code'}
      </button>
    </form>
  );
}
