import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useStores } from '../../../hooks/useStores';
import type { DictationStore } from '../../../stores/questions/DictationStore';

export const DictationBanner = observer(function DictationBanner({
  dictation,
}: {
  dictation: DictationStore;
}) {
  const { t } = useTranslation();
  const { permissions } = useStores();
  const { status } = dictation;

  if (status === 'noSpeech' || status === 'unavailable') {
    return (
      <Banner
        tone="accentSoft"
        icon={status === 'noSpeech' ? 'microphone-question' : 'microphone-off'}
        message={t(`ask.dictation.${status}`)}
      />
    );
  }
  if (status === 'denied' && !permissions.isGranted('microphone')) {
    const settingsAction = {
      label: t('common.openSettings'),
      onPress: () => permissions.openSettings(),
    };
    return (
      <Banner
        tone="accentSoft"
        icon="microphone-off"
        message={t('ask.dictation.denied')}
        action={
          permissions.statuses.microphone === 'blocked'
            ? settingsAction
            : undefined
        }
      />
    );
  }
  return null;
});
