import { use } from 'react';

import { useConfirm } from '@/design-system/use-confirm';
import { useFormatter } from '@/features/common/use-formatter';

import { ShowRecoveryOptionsContext } from './recovery-context';

/** Returns a function that reports corruption in a dialog, which leads to the recovery options. */
export function useOfferRecovery(): (title: string) => Promise<void> {
  const confirm = useConfirm();
  const { t } = useFormatter();
  const showRecoveryOptions = use(ShowRecoveryOptionsContext);

  return async function offerRecovery(title) {
    const isConfirmed = await confirm({
      title,
      message: t('storage:damaged'),
      confirmLabel: t('storage:recoveryOptions'),
    });
    if (isConfirmed) showRecoveryOptions();
  };
}
