import { CATEGORIES } from '@venue-booking/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Chip } from '@/components/chip';
import { CATEGORY_ICONS } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row, Stack } from '@/components/layout';
import { SearchBox } from '@/components/search-box';
import { useLanguage } from '@/hooks/use-language';
import type { VenueFilters } from '@/services/api/browsing';
import { sizes, space } from '@/theme';

const TYPING_PAUSE_MS = 200;

interface FilterBarProps {
  filters: VenueFilters;
  onChange(change: VenueFilters): void;
  /** The other view, which the button beside the search field switches to. */
  otherView: 'map' | 'list';
  onSwitchView(): void;
}

/** The search field and the category chips, which Home and the map share. */
export function FilterBar({
  filters: { q = '', category },
  onChange,
  otherView,
  onSwitchView,
}: FilterBarProps): ReactElement {
  const { t } = useLanguage();
  // A mouse cannot swipe, so on a wide window the chips wrap instead.
  const wide = useWindowDimensions().width > sizes.column;
  /** What has been typed since the search was last changed from outside. */
  const [draft, setDraft] = useState({ text: q, searched: q });
  if (draft.searched !== q)
    setDraft({ text: draft.text.trim() === q ? draft.text : q, searched: q });

  const wanted = draft.text.trim();
  const search = useEffectEvent(() => onChange({ q: wanted || undefined }));
  useEffect(() => {
    if (wanted === q) return;
    const timer = setTimeout(() => search(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted, q]);

  const chips = (
    <Row wrap={wide} role="radiogroup" aria-label={t('browse.categories')}>
      <Chip
        label={t('browse.all')}
        selected={category === undefined}
        onPress={() => onChange({ category: undefined })}
      />
      {CATEGORIES.map((each) => (
        <Chip
          key={each}
          icon={CATEGORY_ICONS[each]}
          label={t(`terms.category.${each}`)}
          selected={each === category}
          onPress={() =>
            onChange({ category: each === category ? undefined : each })
          }
        />
      ))}
    </Row>
  );

  return (
    <Stack>
      <Row>
        <View style={styles.search}>
          <SearchBox
            label={t('browse.search')}
            value={draft.text}
            onChange={(text) => setDraft({ text, searched: q })}
          />
        </View>
        <IconButton
          tinted
          icon={otherView}
          label={t(otherView === 'map' ? 'browse.showMap' : 'browse.showList')}
          style={styles.toggle}
          onPress={onSwitchView}
        />
      </Row>
      {wide ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {chips}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  toggle: { width: sizes.field, height: sizes.field },
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter },
});
