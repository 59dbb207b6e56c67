import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canSkipSystemPrompt } from '../../../components/canSkipSystemPrompt';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { IconName } from '../../../components/Icon';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { SearchButton } from '../../../components/place/SearchButton';
import { useStores } from '../../../hooks/useStores';
import type { LocationProblem } from '../../../stores/guide/location/LocationStore';

type Reason = LocationProblem | 'noSignal';

const REASON_ICONS: Record<Reason, IconName> = {
  requestable: 'map-marker-radius-outline',
  blocked: 'map-marker-off-outline',
  approximate: 'map-marker-question-outline',
  servicesOff: 'crosshairs-off',
  noSignal: 'crosshairs-question',
};

export function LocationNeeded({ reason }: { reason: Reason }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useStores();
  const needsSettings = reason !== 'requestable' && reason !== 'noSignal';
  return (
    <ScreenFrame>
      <ScreenBody>
        <EmptyState
          icon={REASON_ICONS[reason]}
          title={t(`home.location.${reason}.title`)}
          message={t(`home.location.${reason}.message`)}
        >
          {reason === 'requestable' && (
            <Button
              label={t('common.continue')}
              onPress={() => permissions.showSystemPrompt('location')}
            />
          )}
          {needsSettings && (
            <Button
              icon="cog-outline"
              label={t('common.openSettings')}
              onPress={() => permissions.openSettings()}
            />
          )}
          {(reason !== 'requestable' || canSkipSystemPrompt()) && (
            <SearchButton />
          )}
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}
