import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/hooks/use-language';
import { colors, space, tones } from '@/theme';

const TABS = ['services', 'hours', 'reviews'] as const;
export type VenueTab = (typeof TABS)[number];

interface VenueTabsProps {
  value: VenueTab;
  onChange(tab: VenueTab): void;
}

export function VenueTabs({ value, onChange }: VenueTabsProps): ReactElement {
  const { t } = useLanguage();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          style={[styles.tab, tab === value && styles.tabSelected]}
          onPress={() => onChange(tab)}
        >
          <Text
            variant="label"
            align="center"
            color={tab === value ? tones.blue.color : colors.muted}
          >
            {t(`venue.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  tabSelected: { borderBottomColor: tones.blue.color },
});
