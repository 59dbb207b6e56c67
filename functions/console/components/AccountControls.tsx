import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useBackend } from '../backend';
import { useQuery } from '../useQuery';

export function AccountControls(): ReactElement {
  const { auth } = useBackend();
  const { response } = useQuery('getProfile', {});
  return (
    <div className="toolbar trailing">
      <span className="caption">{response?.user.email}</span>
      <button className="text-button" onClick={() => signOut(auth)}>
        Sign out
      </button>
    </div>
  );
}
