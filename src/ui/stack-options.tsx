import { router, type NativeStackNavigationOptions } from 'expo-router';
import { HeaderButton } from './header-button';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // A screen that crashes before it sets its title would show its route name.
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  presentation: 'modal',
  headerTitleAlign: 'center',
  headerLeft: () => <HeaderButton label="Cancel" onPress={() => router.back()} />,
};
