import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import { spacing } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';

/** `onCompare` is omitted while there are too few sessions to compare. */
export function HomeTools({ onCompare }: { onCompare?: () => void }) {
  const { t } = useFormatter();

  return (
    <View style={styles.tools}>
      <Button
        variant="text"
        icon="tasks"
        label={t('home:dailyExposure')}
        onPress={() => router.push('/assessments')}
      />
      {onCompare && (
        <Button variant="text" icon="compare" label={t('home:compare')} onPress={onCompare} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
});
