import {
  LANGUAGE_NAMES,
  LANGUAGES,
  queuedReportSchema,
} from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { REPORT_STATE_LABELS } from '../labels';
import { formatRoute, type ConsoleRoute } from '../route';

export function QueueFilters({ route }: { route: ConsoleRoute }): ReactElement {
  return (
    <div className="toolbar queue-filters">
      <nav className="segments" aria-label="State">
        {queuedReportSchema.shape.state.options.map((state) => (
          <a
            key={state}
            href={formatRoute({ ...route, state, cursors: [] })}
            aria-current={state === route.state}
          >
            {REPORT_STATE_LABELS[state]}
          </a>
        ))}
      </nav>
      <nav className="chips" aria-label="Language">
        {[undefined, ...LANGUAGES].map((language) => (
          <a
            key={language ?? 'all'}
            className="chip"
            href={formatRoute({ ...route, language, cursors: [] })}
            aria-current={language === route.language}
            lang={language}
          >
            {language ? LANGUAGE_NAMES[language] : 'All languages'}
          </a>
        ))}
      </nav>
    </div>
  );
}
