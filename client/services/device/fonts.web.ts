import Feather from '@expo/vector-icons/Feather';
import plexRegular from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-400-normal.woff2';
import plexSemibold from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-600-normal.woff2';
import interRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import interSemibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import interBold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import type { Locale } from '@venue-booking/core';
import type { TextStyle } from 'react-native';

import { type FontWeight, lineSpacing } from '@/theme';

const WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;
const ARABIC_LETTERS = 'U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC';

function declare(
  family: string,
  url: string,
  descriptors: FontFaceDescriptors,
): FontFace {
  const face = new FontFace(family, `url("${url}")`, {
    display: 'swap',
    ...descriptors,
  });
  document.fonts.add(face);
  return face;
}

const latin = (url: string, weight: FontWeight): FontFace =>
  declare('Inter', url, { weight: WEIGHTS[weight] });

const arabic = (url: string, weight: FontWeight): FontFace =>
  declare('IBM Plex Sans Arabic', url, {
    weight: WEIGHTS[weight],
    unicodeRange: ARABIC_LETTERS,
  });

/** Starts on the language's own faces, and waits for none. The browser fetches the rest when some text needs them. */
export async function loadFonts(locale: Locale): Promise<void> {
  const shared = [
    latin(interRegular, 'regular'),
    latin(interSemibold, 'semibold'),
  ];
  const own = {
    en: [latin(interBold, 'bold')],
    ar: [arabic(plexRegular, 'regular'), arabic(plexSemibold, 'semibold')],
  };
  // Fetched while the first screen renders, they spare it a second layout.
  void Promise.allSettled([
    ...[...shared, ...own[locale]].map((face) => face.load()),
    Feather.loadFont(),
  ]);
}

/** Lengths in rem follow the browser's text size, as text on a phone follows the phone's. */
export function textLength(pixels: number): number {
  return `${pixels / 16}rem` as unknown as number;
}

export function fontStyle(
  locale: Locale,
  size: number,
  weight: FontWeight,
): TextStyle {
  return {
    fontFamily: 'Inter, "IBM Plex Sans Arabic", system-ui, sans-serif',
    fontWeight:
      WEIGHTS[locale === 'ar' && weight === 'bold' ? 'semibold' : weight],
    fontSize: textLength(size),
    lineHeight: textLength(Math.round(size * lineSpacing[locale])),
  };
}
