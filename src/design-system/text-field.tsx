import { Platform, StyleSheet, type TextInputProps, View } from 'react-native';

import { AppText } from './app-text';
import { InputBox, type InputBoxProps } from './input-box';
import { Note } from './note';
import { spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

// On iOS, `returnKeyType` adds the Done button that the number pads lack.
const KEYPADS = {
  text: {},
  integer: { keyboardType: 'number-pad', returnKeyType: 'done' },
  decimal: { keyboardType: 'decimal-pad', returnKeyType: 'done' },
  signedDecimal: {
    // No iOS number pad has a minus sign.
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    returnKeyType: 'done',
    autoCorrect: false,
  },
} satisfies Record<string, TextInputProps>;

type TextFieldProps = Omit<
  InputBoxProps,
  'accessibilityLabel' | 'isInvalid' | 'leading' | 'trailing'
> & {
  label: string;
  hint?: string;
  /** Replaces the hint, and is announced. */
  error?: string;
  unit?: string;
  keypad?: keyof typeof KEYPADS;
};

export function TextField({
  label,
  hint,
  error,
  unit,
  keypad = 'text',
  ...inputProps
}: TextFieldProps) {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <InputBox
        {...KEYPADS[keypad]}
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        trailing={
          unit ? (
            <AppText color="tertiary" style={styles.unit}>
              {unit}
            </AppText>
          ) : null
        }
      />
      {error ? <Note icon="error" color="overLimit" text={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="tertiary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  unit: { paddingRight: spacing.md },
});
