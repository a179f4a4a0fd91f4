import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './app-text';
import { Icon } from './icon';
import { spacing, tones } from './tokens';

type SwipeToDeleteProps = {
  /** A row with an opaque background, which must also offer deletion without a gesture. */
  children: ReactNode;
  isEnabled: boolean;
  /** The row must ignore presses meanwhile: its Pressable is outside the gesture system. */
  onSwipingChange: (isSwiping: boolean) => void;
  /** Asks for confirmation. The row stays open until the promise settles. */
  onDelete: () => Promise<unknown>;
};

function DeleteIndicator() {
  const { t } = useTranslation('common');
  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name="delete" color="overLimit" />
      <AppText variant="captionStrong" color="overLimit">
        {t('delete')}
      </AppText>
    </View>
  );
}

const renderDeleteIndicator = () => <DeleteIndicator />;

export function SwipeToDelete({
  children,
  isEnabled,
  onSwipingChange,
  onDelete,
}: SwipeToDeleteProps) {
  const swipeable = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={() => onDelete().finally(() => swipeable.current?.close())}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minWidth: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.overLimit.tint,
  },
});
