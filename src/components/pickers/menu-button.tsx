import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/runtime/use-services';
import type { MenuProps } from '../../ui/controls/controls';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICON_BUTTON_STYLE } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';

/** An icon button that opens a native menu. */
export function MenuButton({
  icon = ICONS.more,
  ...menuProps
}: Omit<MenuProps, 'children'> & { icon?: IconSource }): ReactElement {
  const { Menu } = useServices().controls;
  return (
    <Menu {...menuProps}>
      <View style={ICON_BUTTON_STYLE}>
        <Icon source={icon} color="accent" />
      </View>
    </Menu>
  );
}
