import type { NativeStackNavigationOptions } from 'expo-router';
import { dismissToast } from '../feedback/show-toast';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // A screen that crashes before it sets its title would show its route name.
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // With Liquid Glass the default is a translucent header, under which a screen's content starts.
  headerTransparent: false,
  // From iOS 26 a drag to the right anywhere goes back, which cancels chart drags and row swipes. The edge swipe remains.
  fullScreenGestureEnabled: false,
};

/**
 * Dismisses the toast when another screen or tab opens. A stack calls no listener for a screen that it has removed, so
 * the toast of a form that saves and closes stays.
 */
export const STACK_LISTENERS = { blur: dismissToast };
