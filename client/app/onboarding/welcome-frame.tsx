import { CATEGORIES } from '@venue-booking/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS, Icon, type IconName } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { colors, shadows, tones } from '@/theme';

interface WelcomeFrameProps {
  icon: IconName;
  title: string;
  lead: string;
  onBack: (() => void) | null;
  children: ReactNode;
}

const ORBIT = 200;
const SATELLITE = 48;
const CENTRE = 88;

/** The seven kinds of venue, circling the step's own icon, over the step's words and choices. */
export function WelcomeFrame({
  icon,
  title,
  lead,
  onBack,
  children,
}: WelcomeFrameProps): ReactElement {
  return (
    <Screen title={title} hideTitle onBack={onBack}>
      <Stack gap="xxl" align="center" style={styles.introduction}>
        <View aria-hidden style={styles.orbit}>
          <View style={styles.centre}>
            <Icon name={icon} size={36} color={colors.onAccent} />
          </View>
          {CATEGORIES.map((category, index) => {
            const angle = (2 * Math.PI * index) / CATEGORIES.length;
            const transform = [
              { translateX: (Math.sin(angle) * ORBIT) / 2 },
              { translateY: (-Math.cos(angle) * ORBIT) / 2 },
            ];
            return (
              <View key={category} style={[styles.satellite, { transform }]}>
                <Icon
                  name={CATEGORY_ICONS[category]}
                  size={22}
                  color={tones.blue.color}
                />
              </View>
            );
          })}
        </View>
        <Stack gap="sm">
          <Text variant="title" align="center" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text variant="lead" align="center">
            {lead}
          </Text>
        </Stack>
      </Stack>
      <Stack>{children}</Stack>
    </Screen>
  );
}

const circle = (size: number) =>
  ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
  }) as const;

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
  orbit: {
    ...circle(ORBIT),
    margin: SATELLITE / 2,
    backgroundColor: tones.blue.tint,
  },
  centre: { ...circle(CENTRE), backgroundColor: tones.blue.color },
  satellite: {
    ...circle(SATELLITE),
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
  },
});
