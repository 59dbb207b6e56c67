import { signInWithCustomToken } from 'firebase/auth';
import { useState, type ReactElement, type SubmitEvent } from 'react';
import { useBackend } from '../backend';
import { ErrorNotice } from '../components/ErrorNotice';
import { getErrorMessage } from '../getErrorMessage';
import { useAction } from '../useAction';

interface Props {
  email: string;
  onRequestCode(): Promise<void>;
  onBack(): void;
}

export function CodeForm({
  email,
  onRequestCode,
  onBack,
}: Props): ReactElement {
  const { api, auth } = useBackend();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const { isPending, errorCode, runAction } = useAction();

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    runAction(async () => {
      const { customToken } = await api.callFunction('verifyLoginCode', {
        requestId: crypto.randomUUID(),
        email,
        code,
        language: 'en',
      });
      await signInWithCustomToken(auth, customToken);
    });
  }

  function resendCode(): void {
    runAction(async () => {
      await onRequestCode();
      setCode('');
      setIsResent(true);
    });
  }

  return (
    <form className="card stack" onSubmit={submitForm}>
      <h1 className="title">Check your email</h1>
      <p className="muted" role="status">
        We sent {isResent ? 'a new' : 'a'} code to <strong>{email}</strong>.
      </p>
      <label className="field">
        Six-digit code
        <input
          className="code-input"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          required
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
      </label>
      {errorCode && (
        <ErrorNotice>
          {errorCode === 'invalidRequest'
            ? 'Enter the six digits from the email.'
            : getErrorMessage(errorCode)}
        </ErrorNotice>
      )}
      <button className="button primary" disabled={isPending}>
        Sign in
      </button>
      <div className="toolbar">
        <button
          type="button"
          className="text-button"
          disabled={isPending}
          onClick={resendCode}
        >
          Send a new code
        </button>
        <button type="button" className="text-button trailing" onClick={onBack}>
          Change email
        </button>
      </div>
    </form>
  );
}
