import type { ReactElement } from 'react';
import { ListGroup } from '../lists/ListGroup';
import type { ListRowProps } from '../lists/ListRow';
import { RadioRow } from '../lists/RadioRow';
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
        {options.map((option) => (
          <RadioRow
            key={option.value}
            isChecked={option.value === value}
            title={option.label}
            subtitle={option.description}
            action={option.action}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
