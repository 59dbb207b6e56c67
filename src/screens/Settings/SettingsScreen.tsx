import { preferencesSchema } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Section } from '../../components/layout/Section';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListGroup } from '../../components/lists/ListGroup';
import { SettingRow } from '../../components/lists/SettingRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { LanguageRow } from './components/LanguageRow';
import { SignOutRow } from './components/SignOutRow';
import { VoiceRow } from './components/VoiceRow';

export const SettingsScreen = observer(function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { preferences } = useStores();
  const { values } = preferences;
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ListGroup>
        <LanguageRow />
        <VoiceRow />
        <SwitchRow
          icon="wifi"
          title={t('settings.wifiOnly')}
          isOn={values.isWifiOnly}
          onChange={(isWifiOnly) =>
            preferences.updatePreferences({ isWifiOnly })
          }
        />
      </ListGroup>
      <Section title={t('settings.betweenPlaces')}>
        <SegmentedControl
          label={t('settings.betweenPlaces')}
          options={preferencesSchema.shape.betweenMode.options.map((value) => ({
            value,
            label: t(`settings.betweenModes.${value}`),
          }))}
          value={values.betweenMode}
          onChange={(betweenMode) =>
            preferences.updatePreferences({ betweenMode })
          }
        />
      </Section>
      <Section title={t('settings.textSize')}>
        <SegmentedControl
          label={t('settings.textSize')}
          options={preferencesSchema.shape.textSize.options.map((value) => ({
            value,
            label: t(`settings.textSizes.${value}`),
          }))}
          value={values.textSize}
          onChange={(textSize) => preferences.updatePreferences({ textSize })}
        />
      </Section>
      <Section title={t('settings.account')}>
        <ListGroup>
          <SettingRow
            icon="information-outline"
            title={t('settings.about.title')}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
      </Section>
    </TabScreen>
  );
});
