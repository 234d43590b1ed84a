import { createContext, use } from 'react';

/** A context, because `useWindowDimensions` would add a subscription for each text and icon. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** Returns whether the font scale leaves a row no room for a name and a value side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() > 1.3;
}
