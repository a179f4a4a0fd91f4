import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PressHandler } from './app-pressable';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { sizes, spacing } from './tokens';

type HeaderProps = {
  title: string;
  caption?: string;
  /** 1 where the screen must not scroll. */
  maxTitleLineCount?: number;
  onBack?: PressHandler;
  /** `close` where leaving cancels a mode or a form. */
  backIcon?: 'back' | 'close';
  action?: {
    icon: IconName;
    accessibilityLabel: string;
    onPress: PressHandler;
    isDisabled?: boolean;
  };
};

/** The header does not scroll, so its text scales less and leaves room for the content. */
const MAX_FONT_SCALE = 1.3;

export function Header({
  title,
  caption,
  maxTitleLineCount = 2,
  onBack,
  backIcon = 'back',
  action,
}: HeaderProps) {
  const { t } = useTranslation('common');
  const sideStyle = onBack || action ? styles.buttonSlot : styles.emptySlot;

  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {onBack && <IconButton icon={backIcon} accessibilityLabel={t(backIcon)} onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={onBack || caption ? 'heading' : 'title'}
          align="center"
          numberOfLines={maxTitleLineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            color="tertiary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
      <View style={sideStyle}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  buttonSlot: { width: sizes.touchTarget },
  emptySlot: { width: spacing.md },
  titles: { flex: 1 },
});
