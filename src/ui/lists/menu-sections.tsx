import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuAction } from '../controls/controls';
import { createStyles } from '../theme/create-styles';
import { Icon } from '../elements/icon';
import { ICONS } from '../elements/icons';
import { Section } from './section';
import { Text } from '../elements/text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/theme';
import { Touchable } from '../controls/touchable';

interface MenuSectionsProps {
  sections: MenuAction[][];
  /** Runs before the selected action. */
  onClose: () => void;
}

/** The items of a menu that the app draws itself. An empty section is not shown. */
export function MenuSections({ sections, onClose }: MenuSectionsProps): ReactElement {
  const styles = useStyles();

  function selectAction(onSelect: () => void): void {
    onClose();
    onSelect();
  }

  function renderAction({ title, icon, isChecked, isDestructive, onSelect }: MenuAction, index: number): ReactElement {
    return (
      <Touchable
        key={index}
        role="menuitem"
        aria-checked={isChecked}
        onPress={() => selectAction(onSelect)}
        style={styles.item}
      >
        {icon && <Icon source={icon} color={isDestructive ? 'negative' : 'accent'} size={20} />}
        <Text color={isDestructive ? 'negative' : 'text'} style={styles.title}>
          {title}
        </Text>
        {isChecked && <Icon source={ICONS.check} color="accent" size={20} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.sections}>
      {sections.map(
        (actions, index) => actions.length > 0 && <Section key={index}>{actions.map(renderAction)}</Section>,
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  sections: { gap: SPACING.sm },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
}));
