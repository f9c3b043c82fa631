import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useLanguage } from '@/hooks/use-language';

export function NotFoundScreen(): ReactElement {
  const { t } = useLanguage();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.notFound')} hideTitle>
      <EmptyState icon="compass" title={t('common.notFound')}>
        <Button
          label={t('common.goHome')}
          onPress={() => navigation.reset({ routes: [{ name: 'Customer' }] })}
        />
      </EmptyState>
    </Screen>
  );
}
