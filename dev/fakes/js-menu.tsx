import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView } from 'react-native';
import type { MenuAction, MenuItem, MenuProps, Submenu } from '../../src/ui/controls/controls';
import { createStyles } from '../../src/ui/theme/create-styles';
import { MenuSections } from '../../src/ui/lists/menu-sections';
import { BACKDROP_STYLE } from '../../src/ui/layout/overlay-sheet';
import { RADIUS, SPACING } from '../../src/ui/theme/theme';
import { Touchable } from '../../src/ui/controls/touchable';

/** Stands in for the native menu in the browser and in screen tests. */
export function JsMenu({ label, sections, children }: MenuProps): ReactElement {
  const styles = useStyles();
  const [openLevel, setOpenLevel] = useState<'root' | Submenu | null>(null);
  const closeMenu = (): void => setOpenLevel(null);
  const toAction = (item: MenuItem): MenuAction =>
    'sections' in item ? { ...item, onSelect: () => setOpenLevel(item) } : item;

  return (
    <>
      <Touchable aria-label={label} onPress={() => setOpenLevel('root')}>
        {children}
      </Touchable>
      {openLevel !== null && (
        <Modal transparent onRequestClose={closeMenu}>
          <Pressable aria-label="Close menu" onPress={closeMenu} style={BACKDROP_STYLE} />
          <ScrollView style={styles.menu}>
            <MenuSections
              sections={(openLevel === 'root' ? sections : openLevel.sections).map((items) => items.map(toAction))}
              onClose={closeMenu}
            />
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  menu: {
    position: 'absolute',
    top: 56,
    end: SPACING.lg,
    width: 290,
    maxHeight: '85%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
