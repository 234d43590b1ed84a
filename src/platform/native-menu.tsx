import { MenuView, type MenuAction as NativeMenuAction } from '@expo/ui/community/menu';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuAction, MenuProps } from '../ui/controls';
import { useTheme } from '../ui/use-theme';

export function NativeMenu({ label, sections, children }: MenuProps): ReactElement {
  const { colorScheme } = useTheme();
  const nativeSections = sections.map((actions, index) => ({
    id: `section-${index}`,
    title: '',
    displayInline: true,
    subactions: actions.map(toNativeAction),
  }));
  const selectAction = (title: string): void =>
    sections
      .flat()
      .find((action) => action.title === title)
      ?.onSelect();
  return (
    <MenuView
      actions={nativeSections}
      colorScheme={colorScheme}
      onPressAction={({ nativeEvent }) => selectAction(nativeEvent.event)}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}

function toNativeAction({ title, icon, isChecked, isDestructive }: MenuAction): NativeMenuAction {
  return {
    id: title,
    title,
    image: icon?.ios,
    attributes: { destructive: isDestructive },
    ...(isChecked !== undefined && { state: isChecked ? 'on' : 'off' }),
  };
}
