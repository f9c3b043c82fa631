import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useOnline } from '@/hooks/use-online';
import { space, tones } from '@/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useLanguage();
  if (useOnline()) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={styles.banner}
    >
      <Icon name="wifi-off" size={14} color={tones.warning.color} />
      <Text variant="caption" weight="semibold" color={tones.warning.color}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: tones.warning.tint,
  },
});
