import {
  type Instant,
  leftToRight,
  LIMITS,
  SECOND,
  toAsciiDigits,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { TextField } from '@/components/text-field';
import { useCountdown } from '@/hooks/use-countdown';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import { useVerifyCodeMutation } from '@/services/api/accounts';
import { failureOf } from '@/services/api/failure';
import { showToast } from '@/services/toast';

import { StepFrame } from './step-frame';

interface CodeStepProps {
  phone: string;
  resendAt: Instant;
  onResend(): Promise<void>;
  onChangeNumber(): void;
}

/** Finds the code in whatever was typed or pasted, even the whole text message. */
function codeIn(typed: string): string {
  const wholeCode = new RegExp(
    `(?:^|\\D)(\\d{${LIMITS.codeDigits}})(?!\\d)`,
  ).exec(typed)?.[1];
  return wholeCode ?? typed.replace(/\D/g, '').slice(0, LIMITS.codeDigits);
}

export function CodeStep({
  phone,
  resendAt,
  onResend,
  onChangeNumber,
}: CodeStepProps): ReactElement {
  const { t, locale, failure, timeLeft } = useLanguage();
  const toastFailure = useFailureToast();
  const [verifyCode, { error, isLoading, reset }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [resending, setResending] = useState(false);
  const secondsToResend = useCountdown(resendAt);

  function handleChange(text: string): void {
    const typed = toAsciiDigits(text);
    // Typing or pasting after a refused code starts a new one.
    const startsOver =
      error && typed.length > code.length && typed.startsWith(code);
    const next = codeIn(startsOver ? typed.slice(code.length) : typed);
    if (next === code) return;
    setCode(next);
    if (next.length === LIMITS.codeDigits)
      void verifyCode({ phone, code: next, locale });
    else reset();
  }

  function handleResend(): void {
    setResending(true);
    void onResend()
      .then(() => showToast('success', t('auth.resent')), toastFailure)
      .finally(() => setResending(false));
  }

  return (
    <StepFrame
      icon="message-square"
      title={t('auth.codeTitle')}
      lead={t('auth.codeSentTo', { phone: leftToRight(phone) })}
      onBack={onChangeNumber}
    >
      <TextField
        label={t('auth.code')}
        value={code}
        onChangeText={handleChange}
        error={error && failure(failureOf(error))}
        large
        figures
        autoFocus
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        style={styles.code}
      />
      <Button
        size="large"
        label={t('auth.verify')}
        busy={isLoading}
        disabled={code.length < LIMITS.codeDigits}
        needsConnection
        onPress={() => verifyCode({ phone, code, locale })}
      />
      <Row wrap justify="center">
        <Button
          variant="quiet"
          size="small"
          label={
            secondsToResend > 0
              ? t('auth.resendIn', { time: timeLeft(secondsToResend * SECOND) })
              : t('auth.resend')
          }
          disabled={secondsToResend > 0}
          needsConnection
          busy={resending}
          onPress={handleResend}
        />
        <Button
          variant="quiet"
          size="small"
          label={t('auth.changeNumber')}
          onPress={onChangeNumber}
        />
      </Row>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 8 },
});
