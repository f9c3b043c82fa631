import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import type { Locale } from '@venue-booking/core';
import { loadAsync } from 'expo-font';
import { PixelRatio, type TextStyle } from 'react-native';

import { type FontWeight, lineSpacing } from '@/theme';

const FILES = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

const FAMILIES: Record<Locale, Record<FontWeight, keyof typeof FILES>> = {
  en: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
  },
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_600SemiBold',
  },
};

/** The files are on the phone, so both languages' load at once. */
export function loadFonts(_locale: Locale): Promise<void> {
  return loadAsync({ ...FILES, ...Feather.font });
}

/** A length that grows with the person's text size. */
export function textLength(points: number): number {
  return points * PixelRatio.getFontScale();
}

export function fontStyle(
  locale: Locale,
  size: number,
  weight: FontWeight,
): TextStyle {
  return {
    fontFamily: FAMILIES[locale][weight],
    fontSize: size,
    lineHeight: Math.round(size * lineSpacing[locale]),
  };
}
