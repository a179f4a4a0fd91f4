import { useConfirm } from '@/design-system/use-confirm';
import { useFormatter } from '@/features/common/use-formatter';

/** Returns a function that calls `onDiscard`, after a question if there is unsaved input. */
export function useConfirmDiscard(hasChanges: boolean): (onDiscard: () => void) => Promise<void> {
  const confirm = useConfirm();
  const { t } = useFormatter();

  return async (onDiscard) => {
    const isConfirmed =
      !hasChanges ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.action'),
        isDestructive: true,
      }));
    if (isConfirmed) onDiscard();
  };
}
