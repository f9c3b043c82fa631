import { LIMITS } from '@venue-booking/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { space } from '@/theme';

import { IconButton } from './icon-button';
import { TextBox } from './text-box';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({
  label,
  value,
  onChange,
}: SearchBoxProps): ReactElement {
  const { t } = useLanguage();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.searchQuery}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label={t('places.clearSearch')}
            style={styles.clear}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginHorizontal: -space.md },
});
