import { useState, type ReactElement } from 'react';
import { useBackend } from '../backend';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInPage(): ReactElement {
  const { api } = useBackend();
  const [recipientEmail, setRecipientEmail] = useState<string>();

  async function requestCode(email: string): Promise<void> {
    await api.callFunction('requestLoginCode', {
      requestId: crypto.randomUUID(),
      email,
      language: 'en',
    });
    setRecipientEmail(email);
  }

  return (
    <main className="sign-in stack">
      <span className="brand">Hereabouts</span>
      {recipientEmail ? (
        <CodeForm
          email={recipientEmail}
          onRequestCode={requestCode}
          onChangeEmail={() => setRecipientEmail(undefined)}
        />
      ) : (
        <EmailForm onRequestCode={requestCode} />
      )}
    </main>
  );
}
