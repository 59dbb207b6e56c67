import { useEffect } from 'react';

export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    const requestConfirmation = (event: Event): void => event.preventDefault();
    if (isEnabled) {
      window.addEventListener('beforeunload', requestConfirmation);
    }
    return () =>
      window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}
