import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  SECOND_MS,
} from '@hereabouts/contracts';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { StackScreen } from '../../components/layout/StackScreen';
import { Typography } from '../../components/Typography';
import { useAction } from '../../hooks/useAction';
import { useRootStore } from '../../hooks/useStores';
import { formatClockTime } from '../../i18n/format';
import type { SignInParamList } from '../../navigation/types';
import { CodeField } from './components/CodeField';
import { useCountdown } from './useCountdown';

/** Most mail arrives within this time, and a new code invalidates the old one. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function LoginCodeScreen({
  route,
}: NativeStackScreenProps<SignInParamList, 'LoginCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const rootStore = useRootStore();
  const [code, setCode] = useState('');
  const { remainingMs, restartCountdown } = useCountdown(RESEND_DELAY_MS);

  const verification = useAction((digits: string) =>
    rootStore.signIn(email, digits),
  );
  const resend = useAction(async () => {
    await rootStore.session.requestLoginCode(email);
    setCode('');
    verification.clearError();
    restartCountdown();
    rootStore.toasts.showToast({ message: t('signIn.codeResent') });
  });

  function changeCode(digits: string): void {
    if (digits === code || verification.isBusy) {
      return;
    }
    setCode(digits);
    verification.clearError();
    resend.clearError();
    if (digits.length === LOGIN_CODE_LENGTH) {
      verification.runAction(digits);
    }
  }

  const errorCode = resend.errorCode ?? verification.errorCode;
  const needsNewCode =
    verification.errorCode === 'expiredCode' ||
    verification.errorCode === 'tooManyAttempts';
  const [textBeforeEmail, textAfterEmail] = t('signIn.codeSent', {
    email,
    digitCount: LOGIN_CODE_LENGTH,
    minutes: LOGIN_CODE_LIFETIME_MINUTES,
  }).split(email);

  return (
    <StackScreen
      title={t('signIn.codeTitle')}
      subtitle={
        <>
          {textBeforeEmail}
          <Typography variant="bodyStrong">{email}</Typography>
          {textAfterEmail}
        </>
      }
    >
      <CodeField
        code={code}
        isInvalid={needsNewCode || errorCode === 'wrongCode'}
        onChange={changeCode}
      />
      {errorCode && <Banner tone="danger" message={t(`errors.${errorCode}`)} />}
      <Button
        label={t('signIn.submit')}
        isBusy={verification.isBusy}
        isDisabled={code.length < LOGIN_CODE_LENGTH || needsNewCode}
        onPress={() => verification.runAction(code)}
      />
      {remainingMs > 0 && !needsNewCode ? (
        <Typography variant="caption" color="textMuted" isCentered>
          {t('signIn.resendCountdown', { time: formatClockTime(remainingMs) })}
        </Typography>
      ) : (
        <Button
          variant="text"
          label={t('signIn.resend')}
          isBusy={resend.isBusy}
          onPress={resend.runAction}
        />
      )}
    </StackScreen>
  );
}
