import type { ReactElement, ReactNode } from 'react';

import { Row, Stack } from './layout';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Shown at the far end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Stack>
      <Row wrap justify="space-between">
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
