import type { ReactElement, ReactNode } from 'react';

import { type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

interface StepFrameProps {
  icon: IconName;
  title: string;
  lead: string;
  onBack?: () => void;
  children: ReactNode;
}

export function StepFrame({
  icon,
  title,
  lead,
  onBack,
  children,
}: StepFrameProps): ReactElement {
  return (
    <Screen title={title} hideTitle onBack={onBack}>
      <Stack gap="sm" align="center">
        <IconTile large icon={icon} />
        <Text variant="title" align="center" role="heading" aria-level={1}>
          {title}
        </Text>
        <Text variant="lead" align="center">
          {lead}
        </Text>
      </Stack>
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
