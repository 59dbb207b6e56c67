import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/Icon';
import { useStores } from './useStores';

/**
 * The button that resolves `location.problem`; absent without a problem. The
 * caller must be an `observer`.
 */
export function useLocationAction():
  { icon: IconName; label: string; onPress(): void } | undefined {
  const { t } = useTranslation();
  const { location, permissions } = useStores();
  if (!location.problem) {
    return undefined;
  }
  return location.problem === 'requestable'
    ? {
        icon: 'crosshairs-gps',
        label: t('home.allowLocation'),
        onPress: () => permissions.showSystemPrompt('location'),
      }
    : {
        icon: 'cog-outline',
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
      };
}
