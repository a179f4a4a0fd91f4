import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/design-system/app-text';
import { Gutter } from '@/design-system/gutter';
import { spacing, typography } from '@/design-system/tokens';

import { ArticleTable } from './article-table';
import { getNodeText } from './node-text';

// The library's default parser has the typographer on, which turns "dB(C)" into "dB©".
const MARKDOWN_PARSER = MarkdownIt({ typographer: false });

/** Blocks are inset one by one, because tables are full-bleed. */
const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <AppText key={node.key} role="heading" variant="heading" style={styles.heading}>
      {children}
    </AppText>
  ),
  paragraph: (node, children) => (
    <Gutter key={node.key}>
      <AppText color="secondary">{children}</AppText>
    </Gutter>
  ),
  bullet_list: (node, children) => (
    <Gutter key={node.key} role="list" style={styles.list}>
      {children}
    </Gutter>
  ),
  ordered_list: (node, children) => (
    <Gutter key={node.key} role="list" style={styles.list}>
      {children}
    </Gutter>
  ),
  list_item: (node, children, [list]) => (
    <View key={node.key} role="listitem" style={styles.listItem}>
      {list?.type === 'ordered_list' ? (
        <AppText variant="bodyStrong" color="primary" isTabular style={styles.listMarker}>
          {`${node.index + 1}.`}
        </AppText>
      ) : (
        <AppText aria-hidden color="tertiary" style={styles.listMarker}>
          •
        </AppText>
      )}
      <AppText color="secondary" style={styles.listText}>
        {children}
      </AppText>
    </View>
  ),
  table: (node) => <ArticleTable key={node.key} node={node} />,
  strong: (node, children) => (
    <AppText key={node.key} variant="bodyStrong" style={styles.inlineText}>
      {children}
    </AppText>
  ),
  textgroup: (_node, children) => children,
  text: getNodeText,
  // The app is offline: a link is plain text and an image is never requested.
  link: (_node, children) => children,
  blocklink: (_node, children) => children,
  image: () => null,
};

export function ArticleBody({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  listMarker: { minWidth: spacing.lg + spacing.xs, lineHeight: typography.body.lineHeight },
  listText: { flex: 1 },
  inlineText: { lineHeight: typography.body.lineHeight },
});
