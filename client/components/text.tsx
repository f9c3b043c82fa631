import type { Locale } from '@venue-booking/core';
import { Children, memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { fontStyle } from '@/services/device/fonts';
import { type FontWeight, typeScale } from '@/theme';

import { styleFrom } from './style-from';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  weight?: FontWeight;
  color?: string;
  align?: 'start' | 'center' | 'end';
  /** Something a person wrote, which runs in its own script's direction. */
  userText?: boolean;
  /** A link or a code, whose digits must stay as they are. */
  verbatim?: boolean;
}

function textAlign(
  align: TextProps['align'],
  rightToLeft: boolean,
): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  // A phone mirrors left and right with the layout; a browser does not.
  const mirrored = rightToLeft && Platform.OS === 'web';
  return (align === 'end') === mirrored ? 'left' : 'right';
}

const typeStyle = styleFrom(
  (
    locale: Locale,
    size: number,
    weight: FontWeight,
    color: string,
    align: TextStyle['textAlign'],
    writingDirection: TextStyle['writingDirection'],
  ) => ({
    ...fontStyle(locale, size, weight),
    ...(Platform.OS !== 'web' && { writingDirection }),
    color,
    flexShrink: 1,
    textAlign: align,
  }),
);

/** All text goes through here, for its font, its direction and the reader's choice of digits. */
export const Text = memo(function Text({
  variant = 'body',
  weight,
  color,
  align,
  userText,
  verbatim,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const { locale, direction, digits } = useLanguage();
  const type = typeScale[variant];
  const writingDirection = userText ? 'auto' : direction;

  return (
    <NativeText
      {...Platform.select({ web: { dir: writingDirection } })}
      style={[
        typeStyle(
          locale,
          type.size,
          weight ?? type.weight,
          color ?? type.color,
          textAlign(align, direction === 'rtl'),
          writingDirection,
        ),
        style,
      ]}
      {...rest}
    >
      {verbatim
        ? children
        : Children.map(children, (child) =>
            typeof child === 'string' || typeof child === 'number'
              ? digits(String(child))
              : child,
          )}
    </NativeText>
  );
});
