import { goBack } from '@/features/common/go-back';

import { useDiscardGuard } from './use-discard-guard';
import { useSave } from './use-save';

/**
 * Guards a form screen as `useDiscardGuard` does. Returns a function that runs a write as `useSave`
 * does, closes the screen if it succeeded, and resolves to whether it did.
 */
export function useSaveAndGoBack(
  hasChanges: boolean,
): (write: () => Promise<unknown>) => Promise<boolean> {
  const save = useSave();
  const allowLeaving = useDiscardGuard(hasChanges);

  return async function saveAndGoBack(write) {
    if (!(await save(write))) return false;
    allowLeaving();
    goBack();
    return true;
  };
}
