import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { Row } from './layout';
import { Text } from './text';

/** A label at the start of a line and its value at the end. */
export const SummaryRow = memo(function SummaryRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap align="flex-start" justify="space-between">
      <Text color={colors.muted}>{label}</Text>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <Text variant="label" align="end" userText>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
