import type { ComponentProps, ReactElement } from 'react';
import { useIsStacked } from '../../theme/textScale';
import { ScreenTitle } from './ScreenTitle';

type NameTitleProps = ComponentProps<typeof ScreenTitle>;

/** A longer name takes more than two lines in the `display` variant. */
const MAX_DISPLAY_LENGTH = 36;
/** In a stacked layout, a longer name wraps in the `title` variant. */
const MAX_STACKED_TITLE_LENGTH = 16;

function selectVariant(
  { title, variant }: NameTitleProps,
  isStacked: boolean,
): NameTitleProps['variant'] {
  if (isStacked) {
    return title.length > MAX_STACKED_TITLE_LENGTH ? 'heading' : 'title';
  }
  return title.length > MAX_DISPLAY_LENGTH ? 'title' : variant;
}

/** The name of a place, route or walk, which shrinks to leave room for the actions. */
export function NameTitle(props: NameTitleProps): ReactElement {
  const isStacked = useIsStacked();
  return <ScreenTitle {...props} variant={selectVariant(props, isStacked)} />;
}
