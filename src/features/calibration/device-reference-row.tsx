import { useState } from 'react';

import { Dialog } from '@/design-system/dialog';
import { MenuRow } from '@/design-system/menu-row';
import { TextField } from '@/design-system/text-field';
import { DEFAULT_DEVICE_REFERENCE_DB } from '@/domain/calibration/calibration';
import { deviceReferenceFormSchema } from '@/domain/calibration/calibration-form';
import { useApplication, useSettings } from '@/features/common/application-context';
import { useForm } from '@/features/common/forms/use-form';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';

/** The dialog is also the confirmation: its message names the reset. */
function DeviceReferenceDialog({ onClose }: { onClose: () => void }) {
  const { calibration } = useApplication();
  const { deviceReferenceDb } = useSettings();
  const { t, formatNumber } = useFormatter();
  const save = useSave();
  const form = useForm(deviceReferenceFormSchema, {
    deviceReferenceDb: formatNumber(deviceReferenceDb),
  });

  async function changeDeviceReference(): Promise<void> {
    const newReferenceDb = form.submit()?.deviceReferenceDb;
    if (newReferenceDb === undefined) return;
    if (newReferenceDb === deviceReferenceDb) return onClose();
    if (await save(() => calibration.changeDeviceReference(newReferenceDb))) onClose();
  }

  return (
    <Dialog
      isVisible
      title={t('calibration:deviceReference.dialogTitle')}
      message={t('calibration:deviceReference.message')}
      confirmLabel={t('calibration:deviceReference.confirm')}
      isDestructive
      onConfirm={changeDeviceReference}
      onCancel={onClose}
    >
      <TextField
        label={t('calibration:deviceReference.title')}
        hint={t('calibration:deviceReference.hint', { defaultDb: DEFAULT_DEVICE_REFERENCE_DB })}
        unit={t('units.db')}
        keypad="decimal"
        {...form.getFieldProps('deviceReferenceDb')}
      />
    </Dialog>
  );
}

export function DeviceReferenceRow() {
  const { deviceReferenceDb } = useSettings();
  const { t, formatNumber } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="microphone"
        title={t('calibration:deviceReference.title')}
        caption={`${formatNumber(deviceReferenceDb)} ${t('units.db')}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeviceReferenceDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
