import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../hooks/runtime/use-services';
import type { MenuProps } from '../../../ui/controls/controls';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';

interface TitleMenuProps extends Omit<MenuProps, 'children'> {
  title: string;
  variant?: 'headline' | 'title';
  /** A native menu takes the size of its content, so a long title needs a limit in points. */
  maxWidth?: number;
}

/** A title that opens a menu of its alternatives. */
export function TitleMenu({ title, variant = 'headline', maxWidth, ...menuProps }: TitleMenuProps): ReactElement {
  const { Menu } = useServices().controls;
  return (
    <Menu {...menuProps}>
      <View
        style={{ minHeight: MIN_TOUCH_SIZE, maxWidth, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs }}
      >
        <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.1} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        <Icon source={ICONS.chevronDown} color="accent" size={14} />
      </View>
    </Menu>
  );
}
