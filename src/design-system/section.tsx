import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footnotes } from './footnotes';
import { SectionHeader, type SectionHeaderProps } from './section-header';
import { colors, sizes } from './tokens';

type SectionProps = Partial<SectionHeaderProps> & {
  /** Rows. Each direct child is followed by a hairline. */
  children: ReactNode;
  footnote?: string;
};

export function Section({ title, children, footnote, ...headerProps }: SectionProps) {
  return (
    <View>
      {title ? <SectionHeader title={title} {...headerProps} /> : null}
      <View style={styles.rows}>
        {Children.map(children, (row) => (row ? <View style={styles.row}>{row}</View> : null))}
      </View>
      {footnote ? <Footnotes notes={[footnote]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: { borderBottomWidth: sizes.hairline, borderColor: colors.hairline },
});
