import { useState, type ReactElement } from 'react';
import { useBackend } from '../backend';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInPage(): ReactElement {
  const { api } = useBackend();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(): Promise<void> {
    await api.callFunction('requestLoginCode', {
      requestId: crypto.randomUUID(),
      email,
      language: 'en',
    });
    setIsCodeSent(true);
  }

  return (
    <main className="sign-in stack">
      <span className="brand">Hereabouts</span>
      {isCodeSent ? (
        <CodeForm
          email={email}
          onRequestCode={requestCode}
          onBack={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailForm
          email={email}
          onChangeEmail={setEmail}
          onRequestCode={requestCode}
        />
      )}
    </main>
  );
}
