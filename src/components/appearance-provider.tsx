import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { APPEARANCE } from '../core/settings/appearance';
import { useServices } from '../hooks/use-services';
import { useSetting } from '../hooks/use-setting';
import { ColorSchemeContext } from '../ui/use-theme';

/** Applies the Appearance setting to the app's own views and to native controls. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeAppearance } = useServices();
  const [appearance] = useSetting(APPEARANCE);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => {
    setNativeAppearance(appearance);
  }, [setNativeAppearance, appearance]);
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>{children}</ColorSchemeContext>
  );
}
