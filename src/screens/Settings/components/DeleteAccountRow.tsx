import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../../components/lists/SettingRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAction } from '../../../hooks/useAction';
import { useRootStore } from '../../../hooks/useStores';

export const DeleteAccountRow = observer(function DeleteAccountRow() {
  const { t } = useTranslation();
  const rootStore = useRootStore();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deletion = useAction(async () => {
    await rootStore.deleteAccount();
    rootStore.toasts.showToast({ message: t('settings.deleteAccount.done') });
  });
  const failureMessage =
    deletion.errorCode && t(`errors.${deletion.errorCode}`);

  function closeSheet(): void {
    deletion.clearError();
    setIsSheetVisible(false);
  }

  return (
    <>
      <SettingRow
        icon="trash-can-outline"
        title={t('settings.deleteAccount.label')}
        isDestructive
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        errorMessage={
          rootStore.network.isOnline
            ? failureMessage
            : t('settings.deleteAccount.offline')
        }
        confirmLabel={t('settings.deleteAccount.confirm')}
        isDestructive
        isBusy={deletion.isBusy}
        onConfirm={deletion.runAction}
        onClose={closeSheet}
      />
    </>
  );
});
