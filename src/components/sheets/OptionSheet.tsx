import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { ListGroup } from '../lists/ListGroup';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  action?: ListRowProps['action'];
}

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Followed by `onClose`. */
  onChange(value: Value): void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              isChecked={isSelected}
              title={option.label}
              titleVariant={isSelected ? 'bodyStrong' : 'body'}
              subtitle={option.description}
              action={option.action}
              leading={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'accentText' : 'textMuted'}
                />
              }
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
            />
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}
