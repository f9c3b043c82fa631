import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useDesktop } from '@/hooks/use-desktop';
import { colors, space } from '@/theme';

interface PanelProps {
  title?: string;
  lead?: string;
  /** Shown at the far end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

/** A white card that holds one group of a page's fields. */
export function Panel({
  title,
  lead,
  action,
  children,
}: PanelProps): ReactElement {
  return (
    <Card style={[styles.panel, useDesktop() && styles.panelWide]}>
      {Boolean(title ?? lead) && (
        <Row justify="space-between">
          <Stack fill gap="xs">
            {title && (
              <Text variant="section" role="heading" aria-level={3}>
                {title}
              </Text>
            )}
            {lead && <Text color={colors.muted}>{lead}</Text>}
          </Stack>
          {action}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg },
  panelWide: { padding: space.xl },
});
