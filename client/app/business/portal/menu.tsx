import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDesktop } from '@/hooks/use-desktop';
import { textLength } from '@/services/device/fonts';
import { colors, radius, space, tones } from '@/theme';

import { useWords } from '../use-words';
import { PAGES } from './pages';

function reveal(tab: unknown): void {
  (tab as HTMLElement | null)?.scrollIntoView({
    block: 'nearest',
    inline: 'center',
  });
}

/** A column beside the page on a desktop, and a strip above it on a phone. */
export function Menu({ current }: { current?: string }): ReactElement {
  const w = useWords();
  const navigation = useNavigation();
  const desktop = useDesktop();

  return (
    <ScrollView
      key={String(desktop)}
      role="tablist"
      aria-label={w('pages.title')}
      horizontal={!desktop}
      showsHorizontalScrollIndicator={false}
      style={[styles.menu, desktop ? styles.column : styles.strip]}
      contentContainerStyle={[styles.items, desktop && styles.itemsInColumn]}
    >
      {PAGES.map(({ name, icon }) => {
        const selected = name === current;
        const color = selected ? colors.onAccent : colors.body;
        return (
          <Touchable
            key={name}
            ref={selected ? reveal : undefined}
            role="tab"
            aria-selected={selected}
            style={[styles.item, selected && styles.itemSelected]}
            onPress={() => navigation.navigate('Business', { screen: name })}
          >
            <Icon name={icon} size={18} color={color} />
            <Text variant="label" color={color}>
              {w(`pages.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 0, flexShrink: 0 },
  column: { width: textLength(200) },
  strip: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
  items: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  itemsInColumn: { paddingEnd: space.xs, paddingVertical: space.gutter },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.default,
  },
  itemSelected: { backgroundColor: tones.green.color },
});
