import type { ReactElement } from 'react';

const ROW_COUNT = 5;

export function LoadingSkeleton(): ReactElement {
  return (
    <div className="card divided" role="status" aria-label="Loading">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <div key={index} className="skeleton-row" />
      ))}
    </div>
  );
}
