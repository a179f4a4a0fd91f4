import { Button } from '@/design-system/button';
import { ButtonRow } from '@/design-system/button-row';
import { useIsStacked } from '@/design-system/use-is-stacked';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { useResumeRecording } from './use-resume-recording';
import { useStopRecording } from './use-stop-recording';

type RecordingControlsProps = { isPaused: boolean; onMark: () => void };

export function RecordingControls({ isPaused, onMark }: RecordingControlsProps) {
  const { recorder } = useApplication();
  const { t } = useFormatter();
  const stopRecording = useStopRecording();
  const resumeRecording = useResumeRecording();
  const iconPosition = useIsStacked() ? 'top' : 'start';

  return (
    <ButtonRow canStack={false}>
      <Button
        variant="secondary"
        icon="mark"
        iconPosition={iconPosition}
        label={t('meter:controls.mark')}
        isDisabled={isPaused}
        onPress={onMark}
      />
      <Button
        icon={isPaused ? 'play' : 'pause'}
        iconPosition={iconPosition}
        label={t(isPaused ? 'meter:controls.resume' : 'meter:controls.pause')}
        onPress={isPaused ? resumeRecording : () => recorder.pause('user')}
      />
      <Button
        variant="danger"
        icon="stop"
        iconPosition={iconPosition}
        label={t('meter:controls.stop')}
        onPress={stopRecording}
      />
    </ButtonRow>
  );
}
