import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { APPEARANCE } from '../../core/storage/settings/appearance';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { FontScaleContext } from '../../ui/theme/use-font-scale';
import { ColorSchemeContext } from '../../ui/theme/use-theme';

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
