import { StyleSheet, View } from 'react-native';

import { AppText, type ForegroundColor } from './app-text';
import { Icon, type IconName } from './icon';
import { sizes, spacing } from './tokens';

type NoteProps = {
  text: string;
  icon?: IconName;
  color?: ForegroundColor;
  /** Limits text scaling where the note does not scroll. */
  maxFontSizeMultiplier?: number;
};

/** Small print with an icon: a disclaimer, a tip or a field's error. */
export function Note({
  text,
  icon = 'info',
  color = 'tertiary',
  maxFontSizeMultiplier,
}: NoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
