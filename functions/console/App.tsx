import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState, type ReactElement } from 'react';
import { useBackend } from './backend';
import { AccountControls } from './components/AccountControls';
import { LoadingSkeleton } from './components/LoadingSkeleton';
import { QueuePage } from './queue/QueuePage';
import { ReviewPage } from './review/ReviewPage';
import { parseRoute } from './route';
import { SignInPage } from './signIn/SignInPage';

type SessionState = 'restoring' | 'signedIn' | 'signedOut';

export function App(): ReactElement {
  const { auth } = useBackend();
  const [sessionState, setSessionState] = useState<SessionState>('restoring');
  useEffect(
    () =>
      onAuthStateChanged(auth, (user) =>
        setSessionState(user ? 'signedIn' : 'signedOut'),
      ),
    [auth],
  );

  if (sessionState === 'signedOut') {
    return <SignInPage />;
  }
  const isSignedIn = sessionState === 'signedIn';
  const route = parseRoute(window.location.search);
  const page = route.reportId ? (
    <ReviewPage route={route} reportId={route.reportId} />
  ) : (
    <QueuePage route={route} />
  );
  return (
    <>
      <header className="top-bar">
        <div className="container toolbar">
          <a className="brand" href="?">
            Hereabouts
          </a>
          <span className="badge secondary">Reviewer console</span>
          {isSignedIn && <AccountControls />}
        </div>
      </header>
      <main className="container stack">
        {isSignedIn ? page : <LoadingSkeleton />}
      </main>
    </>
  );
}
