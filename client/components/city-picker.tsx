import { CITIES, type City, nameMatches } from '@venue-booking/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { colors, space } from '@/theme';

import { Dialog } from './dialog';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { SearchBox } from './search-box';
import { Text } from './text';
import { Touchable } from './touchable';

interface CityPickerProps {
  selectedId?: string;
  onChoose(city: City): void;
  onClose(): void;
  /** Shown above the search field. */
  children?: ReactNode;
}

export function CityPicker({
  selectedId,
  onChoose,
  onClose,
  children,
}: CityPickerProps): ReactElement {
  const { t, locale } = useLanguage();
  const accent = useAccent();
  const [query, setQuery] = useState('');
  const cities = CITIES.filter(({ name }) => nameMatches(name, query));

  return (
    <Dialog title={t('places.chooseCity')} onClose={onClose}>
      {children}
      <SearchBox
        label={t('places.searchCities')}
        value={query}
        onChange={setQuery}
      />
      {cities.length === 0 ? (
        <EmptyState
          icon="map-pin"
          title={t('places.noCity')}
          message={t('places.noCityHint')}
        />
      ) : (
        <View role="radiogroup" aria-label={t('places.chooseCity')}>
          {cities.map((city) => {
            const selected = city.id === selectedId;
            return (
              <Touchable
                key={city.id}
                role="radio"
                aria-checked={selected}
                style={styles.city}
                onPress={() => onChoose(city)}
              >
                <Text
                  variant="cardTitle"
                  weight={selected ? 'semibold' : 'regular'}
                  color={selected ? accent.color : undefined}
                >
                  {city.name[locale]}
                </Text>
                {selected && <Icon name="check" color={accent.color} />}
              </Touchable>
            );
          })}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  city: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.disabled,
  },
});
