import { LANGUAGE_NAMES, LANGUAGES, LOCALE_TAGS } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Typography } from '../../../components/Typography';
import { useRootStore } from '../../../hooks/useStores';
import { getFloatingStyle, TONES } from '../../../theme/surfaces';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

export const LanguagePicker = observer(function LanguagePicker() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { session } = useRootStore();
  return (
    <View
      role="radiogroup"
      aria-label={t('common.language')}
      style={[styles.picker, getFloatingStyle(palette)]}
    >
      {LANGUAGES.map((language) => {
        const isSelected = language === session.signInLanguage;
        const { background, foreground } =
          TONES[isSelected ? 'inverse' : 'surface'];
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={LOCALE_TAGS[language]}
            onPress={() => session.setSignInLanguage(language)}
            style={styles.target}
          >
            <View
              style={[styles.option, { backgroundColor: palette[background] }]}
            >
              <Typography variant="label" color={foreground} isCentered>
                {LANGUAGE_NAMES[language]}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  target: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
