import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../src/web/Icon';

export function ErrorNotice({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <p className="notice danger" role="alert">
      <Icon name="alert" />
      {children}
    </p>
  );
}
