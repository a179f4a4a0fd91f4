import { type ComponentProps, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from './tokens';
import { useTextStyle } from './use-text-style';

export type InputBoxProps = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered input inside `TextField` and `SearchField`. */
export function InputBox({
  value,
  onChangeText,
  onFocus,
  onBlur,
  isInvalid,
  leading,
  trailing,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A line height misaligns single-line text on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('body');

  // Inside an overlay, `value` arrives one commit after the keystroke. Showing the typed text for
  // that commit stops TextInput from restoring the old text, which would break IME composition.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- must share a commit with OverlayPortal's update
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textDisabled}
        cursorColor={tones.primary.foreground}
        {...inputProps}
        value={typedText ?? value}
        onChangeText={(text) => {
          setTypedText(text);
          onChangeText(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textStyle,
          inputProps.multiline && [styles.multiline, { lineHeight }],
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.controlBorder,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.primary.foreground },
  invalid: { borderColor: tones.overLimit.foreground },
  leading: { paddingLeft: spacing.md },
  // The box's border is the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 192, textAlignVertical: 'top' },
});
