import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { findDevice, locationDeclined } from '@/services/store/place';

import { WelcomeFrame } from './welcome-frame';

export function LocationStep({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useLanguage();
  const dispatch = useAppDispatch();
  const locating = useAppSelector((state) => state.locating === 'locating');

  return (
    <WelcomeFrame
      icon="navigation"
      title={t('welcome.locationTitle')}
      lead={t('welcome.locationLead')}
      onBack={onBack}
    >
      <Text variant="caption" align="center">
        {t('welcome.locationPrivacy')}
      </Text>
      <Button
        size="large"
        label={t(locating ? 'browse.locating' : 'welcome.allow')}
        busy={locating}
        onPress={() => dispatch(findDevice())}
      />
      <Button
        variant="quiet"
        label={t('welcome.decline')}
        onPress={() => dispatch(locationDeclined())}
      />
    </WelcomeFrame>
  );
}
