import { Button } from '@/design-system/button';
import { ButtonRow } from '@/design-system/button-row';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useConfirm } from '@/design-system/use-confirm';
import { useIsLargeText } from '@/design-system/use-is-stacked';
import { useToast } from '@/design-system/use-toast';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';

type CalibrationActionsProps = { canReset: boolean; onSave: () => Promise<void> };

export function CalibrationActions({ canReset, onSave }: CalibrationActionsProps) {
  const { calibration } = useApplication();
  const { t } = useFormatter();
  const confirm = useConfirm();
  const isLargeText = useIsLargeText();
  const save = useSave();
  const showToast = useToast();

  async function resetCalibration(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('calibration:reset.title'),
      message: t('calibration:reset.message'),
      confirmLabel: t('calibration:reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await save(calibration.resetCalibration))) {
      showToast(t('calibration:reset.done'));
    }
  }

  return (
    <StickyActionBar>
      <ButtonRow canStack={isLargeText}>
        <Button
          variant="secondary"
          label={t('calibration:reset.action')}
          isDisabled={!canReset}
          onPress={resetCalibration}
        />
        <Button label={t('save')} onPress={onSave} />
      </ButtonRow>
    </StickyActionBar>
  );
}
