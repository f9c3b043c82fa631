import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { useAccent } from '@/hooks/use-accent';
import { useLanguage } from '@/hooks/use-language';
import { fontStyle } from '@/services/device/fonts';
import { colors, radius, sizes, space } from '@/theme';

import { Icon, type IconName } from './icon';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  large?: boolean;
  invalid?: boolean;
  /** For phone numbers, codes and amounts, which run left to right in Arabic too, and are shown in the reader's digits. */
  figures?: boolean;
}

/** A link, or a comma that would be taken for thousands and may not mean that. */
const AS_WRITTEN = /[a-z]|\d,\d/i;

/** The bare input. `TextField` adds the label and the error. */
export function TextBox({
  icon,
  trailing,
  large,
  invalid,
  figures,
  value,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps): ReactElement {
  const { locale, direction, digits } = useLanguage();
  const accent = useAccent();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState<string>();
  const { lineHeight, ...font } = fontStyle(locale, 16, 'regular');
  const restingBorder = focused ? accent.color : colors.border;
  const writingDirection = figures ? 'ltr' : 'auto';
  // Changing what is being typed would move the caret.
  const inReadersDigits =
    figures && value && value !== typed && !AS_WRITTEN.test(value);

  return (
    <View
      style={[
        styles.box,
        { borderColor: invalid ? colors.danger : restingBorder },
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        {...Platform.select({
          web: {
            dir: value ? writingDirection : direction,
            'aria-invalid': invalid,
          },
        })}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          font,
          {
            minHeight: (large ? sizes.largeField : sizes.field) - 2,
            textAlign: direction === 'rtl' ? 'right' : 'left',
          },
          Platform.OS !== 'web' && { writingDirection },
          // On iOS a line height pushes a single line off centre.
          rest.multiline && [styles.inputMultiline, { lineHeight }],
          style,
        ]}
        value={inReadersDigits ? digits(value) : value}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          setTyped(undefined);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.default,
    backgroundColor: colors.field,
  },
  // The box's border shows the focus in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputMultiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
