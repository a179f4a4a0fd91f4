import { use } from 'react';

import { useConfirm } from '@/design-system/use-confirm';

import { ShowRecoveryOptionsContext } from './recovery-context';
import { useFormatter } from './use-formatter';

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
