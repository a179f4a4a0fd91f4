import { getStorageFailure } from '@/application/ports/storage-error';
import { useConfirm } from '@/design-system/use-confirm';

import { useFormatter } from './use-formatter';

/**
 * Returns a function that runs a write and resolves to whether it succeeded. After a failure a
 * dialog names the cause and offers to run it again; the screen behind it keeps its input.
 */
export function useSave(): (write: () => Promise<unknown>) => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useFormatter();

  return async function save(write): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      const isStorageFull = getStorageFailure(error) === 'storageFull';
      const shouldRetry = await confirm({
        title: t('saveError.title'),
        message: t(isStorageFull ? 'saveError.storageFull' : 'saveError.other'),
        confirmLabel: t('retry'),
      });
      return shouldRetry && save(write);
    }
  };
}
