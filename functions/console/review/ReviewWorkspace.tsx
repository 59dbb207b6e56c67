import type { ReportReview } from '@hereabouts/contracts';
import { useState, type ReactElement } from 'react';
import type { ConsoleRoute } from '../route';
import { DecisionBar } from './DecisionBar';
import { createDraftSentence } from './draft';
import { EpisodeCard, type SentenceSelection } from './EpisodeCard';
import { OtherReports } from './OtherReports';
import { ReportSummary } from './ReportSummary';
import { SentenceEditor } from './SentenceEditor';
import { SourcePanel } from './SourcePanel';
import { VersionHistory } from './VersionHistory';

interface Props {
  review: ReportReview;
  route: ConsoleRoute;
  onReload(): void;
}

export function ReviewWorkspace({
  review,
  route,
  onReload,
}: Props): ReactElement {
  const { report, versions, extractsByEpisodeId } = review;
  const [newest, ...olderVersions] = versions;
  const olderReportedVersion = olderVersions.find(
    ({ id }) => id === report.episodeId,
  );
  const isOpen = report.state === 'open';
  const [draft, setDraft] = useState(newest.sentences.map(createDraftSentence));
  const [selection, setSelection] = useState<SentenceSelection>({
    episode: olderReportedVersion ?? newest,
    sentenceIndex: report.sentenceIndexes[0],
  });
  const cardProps = { report, selection, onSelect: setSelection };

  function renderEditor(
    sentenceIndex: number,
    isSelected: boolean,
  ): ReactElement {
    return (
      <SentenceEditor
        episode={newest}
        sentenceIndex={sentenceIndex}
        sentence={draft[sentenceIndex]}
        isSelected={isSelected}
        onChange={(sentence) => setDraft(draft.with(sentenceIndex, sentence))}
      />
    );
  }

  return (
    <>
      <ReportSummary review={review} />
      <div className="review-columns">
        <div className="stack sections">
          {olderReportedVersion && (
            <EpisodeCard
              {...cardProps}
              heading="Reported version"
              episode={olderReportedVersion}
            />
          )}
          <EpisodeCard
            {...cardProps}
            heading={olderReportedVersion ? 'Newest version' : 'Episode'}
            episode={newest}
            renderEditor={isOpen ? renderEditor : undefined}
          />
        </div>
        <SourcePanel
          {...selection}
          extracts={extractsByEpisodeId[selection.episode.id]}
        />
        <div className="stack sections">
          <OtherReports reports={review.otherReports} route={route} />
          <VersionHistory review={review} />
        </div>
      </div>
      {isOpen && (
        <DecisionBar review={review} draft={draft} onReload={onReload} />
      )}
    </>
  );
}
