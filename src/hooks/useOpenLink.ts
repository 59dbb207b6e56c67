import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useRootStore } from './useStores';

/** The function opens a URL in the browser, or shows a toast if that fails. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { toasts } = useRootStore();
  return (url) => {
    Linking.openURL(url).catch(() =>
      toasts.showToast({ message: t('common.linkFailed'), isError: true }),
    );
  };
}
