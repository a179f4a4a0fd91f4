import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { useFormatter } from '@/features/common/use-formatter';

export function OpenFailureScreen({ onRetry }: { onRetry: () => Promise<void> }) {
  const { t } = useFormatter();
  return (
    <Screen>
      <StateView
        kind="error"
        title={t('storage:openFailure.title')}
        message={t('storage:openFailure.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
