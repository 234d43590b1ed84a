import { createContext, use } from 'react';

/** A context, because `useWindowDimensions` would add a subscription for each text and icon. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}
