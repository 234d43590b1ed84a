import { useFontScale } from './use-font-scale';

/** With large text a row has no room for a name and a value side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() > 1.3;
}
