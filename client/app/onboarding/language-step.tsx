import { type Locale, LOCALES } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { LANGUAGE_NAMES } from '@/components/language-switch';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-store';
import { changeLanguage } from '@/services/language/change-language';
import { colors } from '@/theme';

import { WelcomeFrame } from './welcome-frame';

export function LanguageStep({ onChosen }: { onChosen(): void }): ReactElement {
  const { t } = useLanguage();
  const store = useAppStore();

  function handleChoose(locale: Locale): void {
    void changeLanguage(store, locale);
    onChosen();
  }

  return (
    <WelcomeFrame
      icon="calendar"
      title={t('welcome.title')}
      lead={t('welcome.lead')}
      onBack={null}
    >
      <Text variant="label" color={colors.muted} align="center">
        {t('welcome.chooseLanguage')}
      </Text>
      {LOCALES.map((locale) => (
        <Card key={locale} onPress={() => handleChoose(locale)}>
          <Row justify="space-between">
            <Text variant="section" userText>
              {LANGUAGE_NAMES[locale]}
            </Text>
            <Icon name="chevron-right" />
          </Row>
        </Card>
      ))}
    </WelcomeFrame>
  );
}
