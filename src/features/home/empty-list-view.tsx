import { router } from 'expo-router';

import { StateView } from '@/design-system/state-view';
import { useFormatter } from '@/features/common/use-formatter';

type EmptyListViewProps = { hasSessions: boolean; isRecording: boolean; onClearFilter: () => void };

export function EmptyListView({ hasSessions, isRecording, onClearFilter }: EmptyListViewProps) {
  const { t } = useFormatter();

  if (hasSessions) {
    return (
      <StateView
        kind="notFound"
        title={t('home:noResults.title')}
        message={t('home:noResults.message')}
        secondaryAction={{ label: t('home:noResults.action'), onPress: onClearFilter }}
      />
    );
  }

  const startAction = {
    icon: 'add',
    label: t('home:empty.action'),
    onPress: () => router.push('/new-session'),
  } as const;
  return (
    <StateView
      title={t('home:empty.title')}
      message={t(isRecording ? 'home:empty.recording' : 'home:empty.message')}
      action={isRecording ? undefined : startAction}
      secondaryAction={{
        icon: 'tasks',
        label: t('home:dailyExposure'),
        onPress: () => router.push('/assessments'),
      }}
    />
  );
}
