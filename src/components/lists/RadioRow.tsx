import { type ReactElement } from 'react';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow(
  props: ListRowProps & { isChecked: boolean },
): ReactElement {
  const { isChecked } = props;
  return (
    <ListRow
      role="radio"
      titleVariant={isChecked ? 'bodyStrong' : 'body'}
      leading={
        <Icon
          name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
          color={isChecked ? 'accentText' : 'textMuted'}
        />
      }
      {...props}
    />
  );
}
