import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView } from 'react-native';
import type { MenuAction, MenuProps } from '../../src/ui/controls';
import { createStyles } from '../../src/ui/create-styles';
import { Icon } from '../../src/ui/icon';
import { ICONS } from '../../src/ui/icons';
import { Section } from '../../src/ui/section';
import { Text } from '../../src/ui/text';
import { SPACING } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/touchable';

/** Stands in for the native menu in the browser and in screen tests. */
export function JsMenu({ label, sections, children }: MenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(action: MenuAction): void {
    setIsOpen(false);
    action.onSelect();
  }

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Modal transparent onRequestClose={() => setIsOpen(false)}>
          <Pressable aria-label="Close menu" onPress={() => setIsOpen(false)} style={styles.backdrop} />
          <ScrollView style={styles.menu} contentContainerStyle={styles.sections}>
            {sections.map((actions, index) => (
              <Section key={index}>
                {actions.map((action) => (
                  <Touchable
                    key={action.title}
                    role="menuitem"
                    onPress={() => selectAction(action)}
                    style={styles.item}
                  >
                    <Text color={action.isDestructive ? 'negative' : 'text'}>{action.title}</Text>
                    {action.isChecked ? (
                      <Icon source={ICONS.check} color="accent" />
                    ) : (
                      action.icon && <Icon source={action.icon} />
                    )}
                  </Touchable>
                ))}
              </Section>
            ))}
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  menu: { position: 'absolute', top: 56, end: SPACING.lg, width: 280, maxHeight: '85%' },
  sections: { gap: SPACING.xs },
  item: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
