import { useOverlayHost } from './overlay-context';

/** Returns a function that shows a success message for 2 s. Failures belong in a `Banner`. */
export function useToast(): (message: string) => void {
  return useOverlayHost().showToast;
}
