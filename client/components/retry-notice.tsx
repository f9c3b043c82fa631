import type { ReactElement } from 'react';

import { useLanguage } from '@/hooks/use-language';

import { Button } from './button';
import { Notice } from './notice';

/** One part of a page failed to load, while the rest stands. */
export function RetryNotice({
  message,
  onRetry,
}: {
  message: string;
  onRetry(): unknown;
}): ReactElement {
  const { t } = useLanguage();
  return (
    <Notice icon="cloud-off" message={message}>
      <Button
        variant="outline"
        size="small"
        icon="refresh-cw"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </Notice>
  );
}
