import type { WalkSession } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Banner } from '../../../components/feedback/Banner';
import { useAction } from '../../../hooks/useAction';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';

export const ShareControls = observer(function ShareControls({
  walk,
}: {
  walk: WalkSession;
}) {
  const { t } = useTranslation();
  const { toasts, walkHistory } = useStores();
  const isShared = walkHistory.isShared(walk.id);
  const sharing = useAction(() => walkHistory.shareWalk(walk));
  const revocation = useAction(async () => {
    await walkHistory.stopSharingWalk(walk.id);
    toasts.showToast({ message: t('share.stopped') });
  });
  const errorCode = sharing.errorCode ?? revocation.errorCode;

  function shareWalk(): void {
    revocation.clearError();
    sharing.runAction();
  }

  function stopSharing(): void {
    sharing.clearError();
    revocation.runAction();
  }

  return (
    <View style={styles.controls}>
      <ButtonRow>
        <Button
          icon="share-variant-outline"
          label={t('share.share')}
          isBusy={sharing.isBusy}
          onPress={shareWalk}
        />
        {isShared && (
          <Button
            variant="muted"
            label={t('share.stop')}
            isBusy={revocation.isBusy}
            onPress={stopSharing}
          />
        )}
      </ButtonRow>
      {errorCode && <Banner tone="danger" message={t(`errors.${errorCode}`)} />}
      {isShared && <Banner icon="link-variant" message={t('share.active')} />}
    </View>
  );
});

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });
