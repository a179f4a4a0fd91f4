import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/design-system/app-pressable';
import { AppText } from '@/design-system/app-text';
import { Icon } from '@/design-system/icon';
import { colors, sizes, spacing, tones } from '@/design-system/tokens';
import { useSettings } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { TIP_ARTICLE_IDS } from './article-ids';
import { openArticle } from './open-article';

/** The tip for the current business mode, which opens its article. Place it in a `Gutter`. */
export function FieldTip() {
  const { businessMode } = useSettings();
  const { t } = useFormatter();
  const title = t('knowledge:tip.title');
  const text = t(`knowledge:tip.${businessMode}`);

  return (
    <AppPressable
      accessibilityLabel={`${title}, ${text}`}
      feedback="highlight"
      onPress={() => openArticle(TIP_ARTICLE_IDS[businessMode])}
      style={styles.tip}
    >
      <Icon name="tip" color="primary" />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="primary">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {text}
        </AppText>
      </View>
      <Icon name="chevronRight" color="tertiary" size={sizes.iconSmall} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderLeftWidth: sizes.rail,
    borderColor: tones.primary.foreground,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
