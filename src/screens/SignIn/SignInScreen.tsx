import { emailSchema } from '@hereabouts/contracts';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { Banner } from '../../components/feedback/Banner';
import { Logo } from '../../components/Logo';
import { Typography } from '../../components/Typography';
import { useAction } from '../../hooks/useAction';
import { useRootStore } from '../../hooks/useStores';
import type { SignInParamList } from '../../navigation/types';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { LanguagePicker } from './components/LanguagePicker';
import { MapArtwork } from './components/MapArtwork';
import { PhotoMarkers } from './components/PhotoMarkers';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<SignInParamList, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useRootStore();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const [emailText, setEmailText] = useState(session.expiredEmail ?? '');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);

  const request = useAction(async () => {
    const email = emailSchema.safeParse(emailText).data;
    setIsEmailInvalid(!email);
    if (email) {
      await session.requestLoginCode(email);
      navigation.navigate('LoginCode', { email });
    }
  });

  function changeEmail(text: string): void {
    setEmailText(text);
    setIsEmailInvalid(false);
    request.clearError();
  }

  /** Keeps the button and any error above the keyboard. */
  function revealForm(): void {
    if (inputRef.current?.isFocused()) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealForm}
        onContentSizeChange={revealForm}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        <View style={[styles.artwork, { paddingTop: insets.top + SPACING.sm }]}>
          <MapArtwork />
          <LanguagePicker />
          <PhotoMarkers />
        </View>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Logo />
            <Typography variant="display">Hereabouts</Typography>
          </View>
          <Typography variant="lead" color="textMuted">
            {t('signIn.tagline')}
          </Typography>
        </View>
        <View style={styles.form}>
          {session.expiredEmail ? (
            <Banner message={t('sync.sessionExpired')} />
          ) : null}
          <TextField
            ref={inputRef}
            label={t('signIn.emailLabel')}
            placeholder={t('signIn.emailPlaceholder')}
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={emailText}
            errorMessage={isEmailInvalid ? t('signIn.invalidEmail') : undefined}
            onChangeText={changeEmail}
            onSubmitEditing={() => request.runAction()}
          />
          {request.errorCode && (
            <Banner tone="danger" message={t(`errors.${request.errorCode}`)} />
          )}
          <Button
            label={t('signIn.sendCode')}
            isBusy={request.isBusy}
            onPress={request.runAction}
          />
          <Typography variant="caption" color="textMuted" isCentered>
            {t('signIn.footnote')}
          </Typography>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  artwork: { flexGrow: 2 },
  introduction: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  form: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
