import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useLanguage } from '@/hooks/use-language';

/** In the header of every staff tab. */
export function ScanButton(): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  return (
    <Button
      size="small"
      variant="tinted"
      icon="maximize"
      label={t('staff.scan.short')}
      aria-label={t('staff.scan.title')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
}
