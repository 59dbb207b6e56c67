import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../../components/lists/SettingRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAction } from '../../../hooks/useAction';
import { useRootStore, useStores } from '../../../hooks/useStores';

export const SignOutRow = observer(function SignOutRow() {
  const { t } = useTranslation();
  const rootStore = useRootStore();
  const { network, outbox, user, walk, walkLifecycle } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const signOut = useAction(() => rootStore.endWalkAndSignOut());

  const warnings: string[] = [];
  if (walk.isActive || walkLifecycle.interruptedWalk) {
    warnings.push(
      network.isOnline
        ? t('settings.signOut.walkEnds')
        : t('settings.signOut.walkLost'),
    );
  }
  if (outbox.pendingCount > 0) {
    warnings.push(
      t('settings.signOut.unsentChanges', { count: outbox.pendingCount }),
    );
  }

  return (
    <>
      <SettingRow
        icon="logout"
        title={t('settings.signOut.label')}
        subtitle={user.email}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        // Signing out queues the ended walk, which is no reason for a warning.
        errorMessage={signOut.isBusy ? undefined : warnings.join(' ')}
        confirmLabel={t('settings.signOut.label')}
        isDestructive
        isBusy={signOut.isBusy}
        onConfirm={signOut.runAction}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
