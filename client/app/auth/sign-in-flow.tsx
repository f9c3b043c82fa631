import { type Instant, SECOND } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useUser } from '@/hooks/use-session';
import type { en } from '@/locales/en';
import { useRequestCodeMutation } from '@/services/api/accounts';

import { CodeStep } from './code-step';
import { PhoneStep } from './phone-step';

export type SignInReason = keyof typeof en.auth.reasons;

interface SentCode {
  typed: string;
  phone: string;
  resendAt: Instant;
}

export function SignInFlow({
  reason,
  onBack,
}: {
  reason: SignInReason;
  onBack?: () => void;
}): ReactElement {
  const { t, locale } = useLanguage();
  const knownPhone = useUser()?.phone;
  const [requestCode] = useRequestCodeMutation();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [step, setStep] = useState<'phone' | 'code'>('phone');

  function awaitCode(typed: string, phone: string, waitSec: number): void {
    setSent({ typed, phone, resendAt: Date.now() + waitSec * SECOND });
    setStep('code');
  }

  async function sendCode(typed: string): Promise<void> {
    // Someone who only went back to check the number still has a good code.
    if (sent?.typed !== typed || Date.now() >= sent.resendAt) {
      const { phone, retryAfterSec } = await requestCode({
        phone: typed,
        locale,
      }).unwrap();
      awaitCode(typed, phone, retryAfterSec);
    } else setStep('code');
  }

  return step === 'code' && sent ? (
    <CodeStep
      key={sent.resendAt}
      phone={sent.phone}
      resendAt={sent.resendAt}
      onResend={() => sendCode(sent.typed)}
      onChangeNumber={() => setStep('phone')}
    />
  ) : (
    <PhoneStep
      why={t(`auth.reasons.${reason}`)}
      initialPhone={sent?.typed ?? knownPhone ?? ''}
      onSubmit={sendCode}
      onUseEarlierCode={(typed, waitSec) => awaitCode(typed, typed, waitSec)}
      onBack={onBack}
    />
  );
}
