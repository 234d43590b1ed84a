import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Mounts its children when it first becomes visible, and keeps their state while it is hidden. */
export function RetainedView({ isVisible, style, ...props }: ViewProps & { isVisible: boolean }): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? <View {...props} style={[style, !isVisible && { display: 'none' }]} /> : null;
}
