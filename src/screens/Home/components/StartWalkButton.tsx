import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { useIsStacked } from '../../../theme/textScale';

interface StartWalkButtonProps {
  /** Continues the interrupted walk instead of starting a new one. */
  isContinuation?: boolean;
  variant?: 'accent' | 'muted';
}

export function StartWalkButton({
  isContinuation = false,
  variant = 'accent',
}: StartWalkButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStacked = useIsStacked();
  const { walkLifecycle } = useStores();
  const { runAction, isBusy } = useAction(async () => {
    const isActive = await (isContinuation
      ? walkLifecycle.continueWalk()
      : walkLifecycle.startWalk());
    if (isActive) {
      navigation.navigate('Player');
    }
  });
  return (
    <Button
      variant={variant}
      size={variant === 'accent' && !isStacked ? 'large' : 'regular'}
      icon="headphones"
      label={t(isContinuation ? 'home.walk.continue' : 'home.startWalk')}
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}
