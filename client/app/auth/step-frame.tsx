import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useAccent } from '@/hooks/use-accent';
import { radius } from '@/theme';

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
  const accent = useAccent();
  return (
    <Screen title={title} hideTitle onBack={onBack}>
      <Stack gap="sm" align="center">
        <View style={[styles.emblem, { backgroundColor: accent.tint }]}>
          <Icon name={icon} size={28} color={accent.color} />
        </View>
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

const styles = StyleSheet.create({
  emblem: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
