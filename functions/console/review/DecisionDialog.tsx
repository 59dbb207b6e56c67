import type { ReactElement, ReactNode, RefObject, SubmitEvent } from 'react';

interface Props {
  ref: RefObject<HTMLDialogElement | null>;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** Stays mounted while closed, so that its fields keep their text. */
export function DecisionDialog({
  ref,
  title,
  submitLabel,
  isDestructive = false,
  onSubmit,
  children,
}: Props): ReactElement {
  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    ref.current?.close();
    onSubmit();
  }

  return (
    <dialog ref={ref} aria-label={title}>
      <form className="stack" onSubmit={submitForm}>
        <h2 className="title">{title}</h2>
        {children}
        <div className="toolbar">
          <button
            type="button"
            className="button"
            onClick={() => ref.current?.close()}
          >
            Cancel
          </button>
          <button
            className={isDestructive ? 'button destructive' : 'button primary'}
          >
            {submitLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}
