import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { APPEARANCE } from '../core/settings/appearance';
import { useServices } from '../hooks/use-services';
import { useSetting } from '../hooks/use-setting';
import { FontScaleContext } from '../ui/use-font-scale';
import { ColorSchemeContext } from '../ui/use-theme';

/** Applies the Appearance setting to the app's own views and to native controls, and provides the text size. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeAppearance } = useServices();
  const [appearance] = useSetting(APPEARANCE);
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => {
    setNativeAppearance(appearance);
  }, [setNativeAppearance, appearance]);
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorSchemeContext>
  );
}
