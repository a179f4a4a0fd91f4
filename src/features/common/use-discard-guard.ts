import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from '@/design-system/use-confirm';

import { useFormatter } from './use-formatter';

/**
 * Asks before any kind of back navigation discards typed input.
 * @returns A function to call after a save, so that the navigation that follows is not questioned.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useFormatter();
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isSaved.current = true;
  };
}
