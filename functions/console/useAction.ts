import { getErrorCode, type ApiErrorCode } from '@hereabouts/contracts';
import { useState } from 'react';

interface ActionState {
  isPending: boolean;
  errorCode?: ApiErrorCode;
}

interface Action extends ActionState {
  /** Never rejects: a failure sets `errorCode`. */
  runAction(performAction: () => Promise<void>): Promise<void>;
}

export function useAction(): Action {
  const [state, setState] = useState<ActionState>({ isPending: false });
  return {
    ...state,
    async runAction(performAction) {
      setState({ isPending: true });
      try {
        await performAction();
        setState({ isPending: false });
      } catch (error) {
        setState({ isPending: false, errorCode: getErrorCode(error) });
      }
    },
  };
}
