import { LANGUAGE_NAMES, LANGUAGES } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../../components/lists/SettingRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useStores } from '../../../hooks/useStores';

export const LanguageRow = observer(function LanguageRow() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingRow
        icon="translate"
        title={t('common.language')}
        value={LANGUAGE_NAMES[preferences.values.language]}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('common.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={preferences.values.language}
        onChange={(language) => preferences.updatePreferences({ language })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
