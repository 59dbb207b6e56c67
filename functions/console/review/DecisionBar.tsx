import {
  getMaxWordCount,
  type ReportReview,
  type Resolution,
} from '@hereabouts/contracts';
import { useState, type ReactElement } from 'react';
import { useBackend } from '../backend';
import { ErrorNotice } from '../components/ErrorNotice';
import { getErrorMessage } from '../getErrorMessage';
import { useAction } from '../useAction';
import {
  countDraftWords,
  findDraftError,
  isDraftChanged,
  listKeptSentences,
  type DraftSentence,
} from './draft';
import { RejectButton } from './RejectButton';
import { useUnloadWarning } from './useUnloadWarning';
import { WithdrawButton } from './WithdrawButton';

interface Props {
  review: ReportReview;
  draft: DraftSentence[];
  onReload(): void;
}

export function DecisionBar({ review, draft, onReload }: Props): ReactElement {
  const { api } = useBackend();
  const { isPending, errorCode, runAction } = useAction();
  const [changeIdsByResolution] = useState(() => new Map<string, string>());
  const { report, currentEpisodeId } = review;
  const [newest] = review.versions;
  const isChanged = isDraftChanged(draft, newest);
  const canConfirmFixed = !isChanged && report.episodeId !== currentEpisodeId;
  const draftError = findDraftError(draft, newest);
  const errorMessage = draftError ?? (errorCode && getErrorMessage(errorCode));
  useUnloadWarning(isChanged);

  /** A retry after a lost response must not conflict with its first attempt. */
  function getChangeId(resolution: Resolution): string {
    const key = JSON.stringify(resolution);
    const changeId = changeIdsByResolution.get(key) ?? crypto.randomUUID();
    changeIdsByResolution.set(key, changeId);
    return changeId;
  }

  function resolveReport(resolution: Resolution): void {
    runAction(async () => {
      await api.callFunction('resolveReport', {
        changeId: getChangeId(resolution),
        reportId: report.id,
        currentEpisodeId,
        resolution,
      });
      onReload();
    });
  }

  function getHint(): string {
    if (isPending) {
      return 'Saving your decision…';
    }
    if (canConfirmFixed) {
      return 'If the error remains, edit the newest version.';
    }
    return isChanged
      ? `Version ${newest.version + 1} gets new audio. ${countDraftWords(draft)} of at most ${getMaxWordCount(newest.kind)} words.`
      : 'To correct the episode, edit or remove a sentence.';
  }

  if (errorCode === 'conflict') {
    return (
      <section className="card toolbar decision-bar" aria-label="Decision">
        <ErrorNotice>{getErrorMessage(errorCode)}</ErrorNotice>
        <button className="button primary" autoFocus onClick={onReload}>
          Show the latest state
        </button>
      </section>
    );
  }
  return (
    <section className="card toolbar decision-bar" aria-label="Decision">
      {errorMessage ? (
        <ErrorNotice>{errorMessage}</ErrorNotice>
      ) : (
        <p className="muted">{getHint()}</p>
      )}
      <RejectButton
        isDisabled={isPending}
        onReject={(reason) => resolveReport({ action: 'reject', reason })}
      />
      {currentEpisodeId && (
        <WithdrawButton
          isDisabled={isPending}
          onWithdraw={() => resolveReport({ action: 'withdraw' })}
        />
      )}
      {canConfirmFixed ? (
        <button
          className="button primary"
          disabled={isPending}
          onClick={() => resolveReport({ action: 'confirmFixed' })}
        >
          Confirm as already fixed
        </button>
      ) : (
        <button
          className="button primary"
          disabled={isPending || !isChanged || draftError !== undefined}
          onClick={() =>
            resolveReport({
              action: 'correct',
              sentences: listKeptSentences(draft),
            })
          }
        >
          Confirm correction
        </button>
      )}
    </section>
  );
}
