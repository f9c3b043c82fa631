import { CATEGORIES, type Category } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/chip';
import { CATEGORY_ICONS } from '@/components/icon';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';
import { sizes, space } from '@/theme';

interface CategoryChipsProps {
  value: Category | undefined;
  onChange(category: Category | undefined): void;
}

export function CategoryChips({
  value,
  onChange,
}: CategoryChipsProps): ReactElement {
  const { t } = useLanguage();
  // A mouse cannot swipe, so on a wide window the chips wrap instead.
  const wraps = useWindowDimensions().width > sizes.column;

  // A category that came with a link or from the other view moves to the front, where it shows.
  const [tapped, setTapped] = useState<Category>();
  const [{ seen, front }, setOrder] = useState({ seen: value, front: value });
  if (value !== seen)
    setOrder({ seen: value, front: value && value !== tapped ? value : front });
  const ordered =
    front && !wraps
      ? [front, ...CATEGORIES.filter((each) => each !== front)]
      : CATEGORIES;

  function handlePress(category: Category): void {
    setTapped(category);
    onChange(category === value ? undefined : category);
  }

  const group = {
    role: 'radiogroup',
    'aria-label': t('browse.categories'),
  } as const;
  const chips = (
    <>
      <Chip
        label={t('browse.all')}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {ordered.map((category) => (
        <Chip
          key={category}
          icon={wraps ? undefined : CATEGORY_ICONS[category]}
          label={t(`terms.category.${category}`)}
          selected={category === value}
          onPress={() => handlePress(category)}
        />
      ))}
    </>
  );

  return wraps ? (
    <Row wrap {...group}>
      {chips}
    </Row>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      {...group}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.gutter },
});
