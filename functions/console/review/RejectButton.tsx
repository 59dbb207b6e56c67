import { MAX_REJECTION_REASON_LENGTH } from '@hereabouts/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { DecisionDialog } from './DecisionDialog';

interface Props {
  isDisabled: boolean;
  onReject(reason: string): void;
}

export function RejectButton({ isDisabled, onReject }: Props): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [reason, setReason] = useState('');
  return (
    <>
      <button
        className="button"
        disabled={isDisabled}
        onClick={() => dialogRef.current?.showModal()}
      >
        Reject
      </button>
      <DecisionDialog
        ref={dialogRef}
        title="Reject this report?"
        submitLabel="Reject report"
        onSubmit={() => onReject(reason)}
      >
        <p className="muted">
          The episode stays as it is. The walker reads your reason in their
          Library, so write it in the episode’s language.
        </p>
        <label className="field">
          Reason
          <textarea
            required
            rows={4}
            maxLength={MAX_REJECTION_REASON_LENGTH}
            value={reason}
            onChange={(event) => setReason(event.target.value.trimStart())}
          />
          <span className="caption trailing" aria-hidden>
            {reason.length} / {MAX_REJECTION_REASON_LENGTH}
          </span>
        </label>
      </DecisionDialog>
    </>
  );
}
