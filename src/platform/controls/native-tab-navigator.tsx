import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { TabNavigatorProps } from '../../ui/controls/controls';
import { useTheme } from '../../ui/theme/use-theme';

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeTabs
      backBehavior="initialRoute"
      tintColor={colors.accent}
      backgroundColor={colors.surface}
      indicatorColor={colors.accentFill}
      labelVisibilityMode="labeled"
      // iOS 18 uses the scroll edge appearance, transparent by default, whenever it does not find a screen's scroll view.
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ name, title, icon }) => (
        // Screens apply the safe area themselves, so automatic insets would double it on iOS.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === 'ios'}>
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={icon.ios} md={icon.material} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
