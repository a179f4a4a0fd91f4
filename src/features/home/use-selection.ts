import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useHardwareBack } from '@/design-system/use-hardware-back';
import { MAX_COMPARED_SESSION_COUNT } from '@/domain/comparison/session-comparison';

export type Selection = ReturnType<typeof useSelection>;

/** The sessions chosen for a comparison. `sessionIds` is null outside selection mode. */
export function useSelection() {
  const [sessionIds, setSessionIds] = useState<string[] | null>(null);
  const isFocused = useIsFocused();
  const cancel = () => setSessionIds(null);
  useHardwareBack(cancel, isFocused && sessionIds !== null);

  // Other screens can delete a selected session, so a selection does not outlive Home's focus.
  if (!isFocused && sessionIds !== null) cancel();

  /** Also enters selection mode. */
  const toggleSession = useCallback((sessionId: string) => {
    setSessionIds((current) =>
      current?.includes(sessionId)
        ? current.filter((id) => id !== sessionId)
        : [...(current ?? []), sessionId].slice(0, MAX_COMPARED_SESSION_COUNT),
    );
  }, []);

  return { sessionIds, toggleSession, start: () => setSessionIds([]), cancel };
}
