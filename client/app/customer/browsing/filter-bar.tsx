import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row, Stack } from '@/components/layout';
import { SearchBox } from '@/components/search-box';
import { useLanguage } from '@/hooks/use-language';
import type { VenueFilters } from '@/services/api/browsing';
import { sizes } from '@/theme';

import { CategoryChips } from './category-chips';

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
      <CategoryChips
        value={category}
        onChange={(chosen) => onChange({ category: chosen })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  toggle: { width: sizes.field, height: sizes.field },
});
