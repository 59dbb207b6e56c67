/** @jsxRuntime automatic */
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  /** `h1` when the message is the whole page. */
  headingTag?: 'h1' | 'h2';
  /** Actions. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StateMessage({
  icon,
  title,
  description,
  headingTag: Heading = 'h2',
  children,
}: Props): ReactElement {
  return (
    <section className="state-message">
      <div className="state-illustration">
        <Icon name={icon} />
      </div>
      <Heading className="title">{title}</Heading>
      <p className="muted">{description}</p>
      {children}
    </section>
  );
}
