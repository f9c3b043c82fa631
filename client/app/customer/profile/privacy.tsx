import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';

const TOPICS = [
  'noAds',
  'kept',
  'shared',
  'location',
  'crashes',
  'leaving',
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useLanguage();
  return (
    <Screen title={t('profile.privacy.title')}>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`profile.privacy.${topic}.title`)}>
          <Text>{t(`profile.privacy.${topic}.text`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
