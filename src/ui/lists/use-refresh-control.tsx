import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/use-theme';

export interface RefreshProps {
  refreshing?: boolean | null;
  onRefresh?: (() => void) | null;
}

/** Returns the `refreshControl` of a scroll view in the theme's colors, or undefined without `onRefresh`. */
export function useRefreshControl({
  refreshing,
  onRefresh,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return onRefresh ? (
    <RefreshControl
      refreshing={refreshing ?? false}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
