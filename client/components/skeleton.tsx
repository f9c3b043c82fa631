import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { colors, radius } from '@/theme';

import { Stack } from './layout';

export interface SkeletonProps {
  /** The height of each grey block that stands in for what is coming. */
  heights?: readonly number[];
}

export function Skeleton({
  heights = [112, 112, 112],
}: SkeletonProps): ReactElement {
  const { t } = useLanguage();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.default, backgroundColor: colors.disabled },
});
