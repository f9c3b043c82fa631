import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/theme';

import { Icon, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The way out: usually one button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" style={styles.state}>
      <Icon name={icon} size={48} />
      <Text variant="section" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.muted} align="center">
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl, paddingHorizontal: space.sm },
});
