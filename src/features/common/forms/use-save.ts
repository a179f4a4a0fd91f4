import { getStorageFailure } from '@/application/ports/storage-error';
import { useConfirm } from '@/design-system/use-confirm';
import { useOfferRecovery } from '@/features/common/recovery/use-offer-recovery';
import { useFormatter } from '@/features/common/use-formatter';

/**
 * Returns a function that runs a write and resolves to whether it succeeded. After a failure a
 * dialog names the cause and offers to run it again; the screen behind it keeps its input.
 */
export function useSave(): (write: () => Promise<unknown>) => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useFormatter();
  const offerRecovery = useOfferRecovery();

  return async function save(write): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      const failure = getStorageFailure(error);
      if (failure === 'corrupt') {
        await offerRecovery(t('saveError.title'));
        return false;
      }
      const shouldRetry = await confirm({
        title: t('saveError.title'),
        message: t(failure === 'storageFull' ? 'saveError.storageFull' : 'saveError.other'),
        confirmLabel: t('retry'),
      });
      return shouldRetry && save(write);
    }
  };
}
