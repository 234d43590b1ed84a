import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action with `onPress` while the calling component is mounted on the focused screen. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (isEnabled && isFocused && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
      return () => subscription.remove();
    }
  }, [isEnabled, isFocused]);
}
