/** @jsxRuntime automatic */
import type { ReactElement } from 'react';

/** Outlines on a 24 × 24 grid. The app's icon font would add 1.3 MB to a page. */
const ICON_PATHS = {
  alert: 'M12 3.5 2.5 20h19zM12 10v4.5M12 17.2v.1',
  book: 'M12 6.5c-2-1.6-5-2-9-1.5v13c4-.5 7 0 9 1.5 2-1.5 5-2 9-1.5V5c-4-.5-7-.1-9 1.5v13',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  chevronDown: 'm6 9.5 6 6 6-6',
  chevronLeft: 'm14.5 6-6 6 6 6',
  chevronRight: 'm9.5 6 6 6-6 6',
  compass: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM15.5 8.5l-2 5-5 2 2-5z',
  externalLink: 'M14 4h6v6M20 4l-9 9M18 14v6H4V6h6',
  flag: 'M5.5 21V4h8l.5 2h5.5v9.5H13l-.5-2h-7',
  lock: 'M5 10.5h14V20H5zM8 10.5V8a4 4 0 0 1 8 0v2.5M12 14.5V16',
  map: 'm3.5 6.5 5.5-2 6 2 5.5-2v13l-5.5 2-6-2-5.5 2zM9 4.5v13M15 6.5v13',
  shield:
    'M12 3 4.5 6v5.5c0 4.5 3 8 7.5 9.5 4.5-1.5 7.5-5 7.5-9.5V6zM9 12l2.2 2.2L15 10',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }): ReactElement {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
