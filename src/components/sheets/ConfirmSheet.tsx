import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Typography } from '../Typography';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  errorMessage?: string;
  /** The sheet stays open until the caller hides it. */
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  errorMessage,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'accent'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            variant="muted"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Typography color="textMuted">{message}</Typography>
    </BottomSheet>
  );
}
