import { Component, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useFormatter();
  const { recorder } = useApplication();
  const hasRecording = useStore(recorder.store, (state) => state.session !== null);

  // The Meter may be the screen that fails, so the recording can be ended from here.
  async function stopRecording(): Promise<void> {
    await recorder.stop();
    onRetry();
  }

  return (
    <Screen>
      <StateView
        kind="error"
        title={t('storage:renderError.title')}
        message={t(hasRecording ? 'storage:renderError.recording' : 'storage:renderError.message')}
        action={{ label: t('retry'), onPress: onRetry }}
        secondaryAction={
          hasRecording
            ? { label: t('storage:renderError.stop'), icon: 'stop', onPress: stopRecording }
            : undefined
        }
      />
    </Screen>
  );
}

/** Replaces the routes after a rendering error. The recorder is outside React and keeps running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
