import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet, type TextStyle } from 'react-native';

/** Makes a style once for each set of arguments. The web then reuses a class, where it would compile an inline style on every render. */
export function styleFrom<Args extends unknown[], Style extends TextStyle>(
  make: (...args: Args) => Style,
): (...args: Args) => Style {
  return weakMapMemoize(
    (...args: Args) => StyleSheet.create({ style: make(...args) }).style,
  );
}
