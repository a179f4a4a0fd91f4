import type { Settings } from '@/domain/settings';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';

/** Returns a function that saves `changes`, reports a failure, and resolves to whether it saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useApplication();
  const save = useSave();
  return (changes) => save(() => settings.updateSettings(changes));
}
