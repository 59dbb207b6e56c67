import { MAX_EMAIL_LENGTH } from '@hereabouts/contracts';
import type { ReactElement, SubmitEvent } from 'react';
import { ErrorNotice } from '../components/ErrorNotice';
import { getErrorMessage } from '../getErrorMessage';
import { useAction } from '../useAction';

interface Props {
  email: string;
  onChangeEmail(email: string): void;
  onRequestCode(): Promise<void>;
}

export function EmailForm({
  email,
  onChangeEmail,
  onRequestCode,
}: Props): ReactElement {
  const { isPending, errorCode, runAction } = useAction();

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    runAction(onRequestCode);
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
          readOnly={isPending}
          value={email}
          onChange={(event) => onChangeEmail(event.target.value)}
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
