import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Gutter } from './gutter';
import { spacing } from './tokens';

/** Small print below a full-bleed section, table or chart. */
export function Footnotes({ notes }: { notes: readonly string[] }) {
  return (
    <Gutter style={styles.footnotes}>
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="tertiary">
          {note}
        </AppText>
      ))}
    </Gutter>
  );
}

const styles = StyleSheet.create({
  footnotes: { paddingTop: spacing.sm, gap: spacing.xs },
});
