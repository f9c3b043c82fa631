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

/** Only declares the faces: the browser fetches each when some text first needs it. */
export async function loadFonts(): Promise<void> {
  const declare = (
    family: string,
    url: string,
    descriptors: FontFaceDescriptors,
  ): void =>
    void document.fonts.add(
      new FontFace(family, `url("${url}")`, {
        display: 'swap',
        ...descriptors,
      }),
    );

  // Asked for here, the icons draw with the first screen, and do not each render a second time.
  Feather.loadFont().catch(() => undefined);
  declare('Inter', interRegular, { weight: WEIGHTS.regular });
  declare('Inter', interSemibold, { weight: WEIGHTS.semibold });
  declare('Inter', interBold, { weight: WEIGHTS.bold });
  declare('IBM Plex Sans Arabic', plexRegular, {
    weight: WEIGHTS.regular,
    unicodeRange: ARABIC_LETTERS,
  });
  declare('IBM Plex Sans Arabic', plexSemibold, {
    weight: WEIGHTS.semibold,
    unicodeRange: ARABIC_LETTERS,
  });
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
