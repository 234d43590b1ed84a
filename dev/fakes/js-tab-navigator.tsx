import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabNavigatorProps } from '../../src/ui/controls/controls';
import { Icon } from '../../src/ui/elements/icon';
import { useTheme } from '../../src/ui/theme/use-theme';

/** Stands in for the native tab bar in the browser and in screen tests. */
export function JsTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const { colors } = useTheme();
  const height = 56 + useSafeAreaInsets().bottom;
  return (
    <Tabs
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height, backgroundColor: colors.surface },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused }) => <Icon source={icon} color={focused ? 'accent' : 'textSecondary'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
