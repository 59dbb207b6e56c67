import { useRef, type ReactElement } from 'react';
import { DecisionDialog } from './DecisionDialog';

interface Props {
  isDisabled: boolean;
  onWithdraw(): void;
}

export function WithdrawButton({
  isDisabled,
  onWithdraw,
}: Props): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  return (
    <>
      <button
        className="button destructive"
        disabled={isDisabled}
        onClick={() => dialogRef.current?.showModal()}
      >
        Withdraw
      </button>
      <DecisionDialog
        ref={dialogRef}
        title="Withdraw this episode?"
        submitLabel="Withdraw episode"
        isDestructive
        onSubmit={onWithdraw}
      >
        <p className="muted">
          The report is confirmed. The episode stops playing in this language,
          disappears from past and shared walks, and isn’t generated again.
        </p>
      </DecisionDialog>
    </>
  );
}
