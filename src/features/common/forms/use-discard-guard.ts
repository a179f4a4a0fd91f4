import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmDiscard } from './use-confirm-discard';

/**
 * Asks before any kind of back navigation discards typed input.
 * @returns A function to call after a save, so that the navigation that follows is not questioned.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasChanges);
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirmDiscard(() => navigation.dispatch(data.action));
  });

  return () => {
    isSaved.current = true;
  };
}
