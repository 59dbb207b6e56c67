import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useStores } from '../hooks/useStores';
import type { PermissionName } from '../services/permissions';
import { useIsStacked } from '../theme/textScale';
import { canSkipSystemPrompt } from './canSkipSystemPrompt';
import { Button } from './controls/Button';
import { Banner } from './feedback/Banner';
import { RingedIcon } from './feedback/RingedIcon';
import type { IconName } from './Icon';
import { BottomSheet } from './sheets/BottomSheet';
import { Typography } from './Typography';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  location: 'map-marker-radius-outline',
  backgroundLocation: 'cellphone-lock',
  notifications: 'bell-outline',
  camera: 'camera-outline',
  microphone: 'microphone-outline',
};

/** Explains a permission before the system's prompt or its settings open. */
export const PermissionSheet = observer(function PermissionSheet() {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { permissions } = useStores();
  const explanation = permissions.pendingExplanation;
  // The default never shows, because a closing sheet keeps its last content.
  const { name = 'location', needsSettings } = explanation ?? {};
  const canDecline = needsSettings || canSkipSystemPrompt();
  return (
    <BottomSheet
      isVisible={explanation !== undefined}
      title={t(`permissions.${name}.title`)}
      onClose={() => permissions.answerExplanation(!canDecline)}
      footer={
        <>
          <Button
            label={t(needsSettings ? 'common.openSettings' : 'common.continue')}
            onPress={() => permissions.answerExplanation(true)}
          />
          {canDecline && (
            <Button
              variant="muted"
              label={t('permissions.notNow')}
              onPress={() => permissions.answerExplanation(false)}
            />
          )}
        </>
      }
    >
      {!isStacked && <RingedIcon icon={PERMISSION_ICONS[name]} size={140} />}
      <Typography color="textMuted">
        {t(`permissions.${name}.message`)}
      </Typography>
      {needsSettings && (
        <Banner icon="cog-outline" message={t('permissions.settingsHint')} />
      )}
    </BottomSheet>
  );
});
