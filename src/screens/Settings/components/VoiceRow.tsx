import { preferencesSchema, type Preferences } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconActionProps } from '../../../components/controls/IconAction';
import { SettingRow } from '../../../components/lists/SettingRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStores } from '../../../hooks/useStores';

export const VoiceRow = observer(function VoiceRow() {
  const { t } = useTranslation();
  const { preferences, voiceSample } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { sample } = voiceSample;
  const unavailableVoice =
    sample?.status === 'unavailable' ? sample.voice : undefined;
  useAnnouncement(
    unavailableVoice && t(`settings.voices.${unavailableVoice}.unavailable`),
  );

  function getSampleAction(voice: Preferences['voice']): IconActionProps {
    const status = sample?.voice === voice ? sample.status : undefined;
    const isPlaying = status === 'playing';
    const label = isPlaying ? t('settings.stopSample') : t('settings.listen');
    return {
      icon: isPlaying ? 'stop' : 'play-outline',
      label,
      accessibilityLabel: `${label}: ${t(`settings.voices.${voice}.name`)}`,
      color: 'accentText',
      isBusy: status === 'preparing',
      onPress: () =>
        isPlaying ? voiceSample.stopSample() : voiceSample.playSample(voice),
    };
  }

  function closeSheet(): void {
    voiceSample.stopSample();
    setIsSheetVisible(false);
  }

  return (
    <>
      <SettingRow
        icon="account-voice"
        title={t('settings.voice')}
        value={t(`settings.voices.${preferences.values.voice}.name`)}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.voice')}
        options={preferencesSchema.shape.voice.options.map((voice) => ({
          value: voice,
          label: t(`settings.voices.${voice}.name`),
          description:
            voice === unavailableVoice
              ? t(`settings.voices.${voice}.unavailable`)
              : t(`settings.voices.${voice}.description`),
          action: getSampleAction(voice),
        }))}
        value={preferences.values.voice}
        onChange={(voice) => preferences.updatePreferences({ voice })}
        onClose={closeSheet}
      />
    </>
  );
});
