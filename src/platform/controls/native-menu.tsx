import {
  MenuView,
  type MenuAction as NativeMenuAction,
  type MenuComponentProps,
  type MenuComponentRef,
} from '@expo/ui/community/menu';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { MenuAction, MenuItem, MenuProps } from '../../ui/controls/controls';
import { ICON_BUTTON_STYLE } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { recordSystemTap } from '../../ui/controls/use-tap-filter';
import { useTheme } from '../../ui/theme/use-theme';

interface MenuNode extends NativeMenuAction {
  subactions?: MenuNode[];
  onSelect?: MenuAction['onSelect'];
}

export function NativeMenu({ label, sections, children }: MenuProps): ReactElement {
  const { colorScheme } = useTheme();
  const nodes = toSectionNodes(sections, 'menu');

  function selectAction(actionId: string): void {
    recordSystemTap();
    listLeafNodes(nodes)
      .find(({ id }) => id === actionId)
      ?.onSelect?.();
  }

  const menuProps: MenuComponentProps = {
    actions: nodes,
    colorScheme,
    onPressAction: ({ nativeEvent }) => selectAction(nativeEvent.event),
  };
  return Platform.OS === 'android' ? (
    <LazyMenu label={label} {...menuProps}>
      {children}
    </LazyMenu>
  ) : (
    <MenuView {...menuProps}>
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}

/**
 * Mounts the menu over its button only while it is open. A closed Android menu would mount a Compose host and several
 * views for each item, in every row of a list. iOS cannot open a menu from code.
 */
function LazyMenu({ label, children, ...menuProps }: MenuComponentProps & { label: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const menuRef = useRef<MenuComponentRef>(null);
  useEffect(() => menuRef.current?.show(), [isOpen]);
  return (
    <View>
      {isOpen && (
        <MenuView {...menuProps} ref={menuRef} onCloseMenu={() => setIsOpen(false)} style={StyleSheet.absoluteFill}>
          <View style={ICON_BUTTON_STYLE} />
        </MenuView>
      )}
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
    </View>
  );
}

/** A node's id is its index path. The library would draw an empty section as a blank item. */
function toSectionNodes(sections: MenuItem[][], parentId: string): MenuNode[] {
  return sections
    .filter((items) => items.length > 0)
    .map((items, sectionIndex) => {
      const id = `${parentId}/${sectionIndex}`;
      const subactions = items.map((item, itemIndex) => toItemNode(item, `${id}/${itemIndex}`));
      return { id, title: '', displayInline: true, subactions };
    });
}

function toItemNode(item: MenuItem, id: string): MenuNode {
  const node = { id, title: item.title, image: item.icon?.ios };
  if ('sections' in item) {
    return { ...node, subactions: toSectionNodes(item.sections, id) };
  }
  return {
    ...node,
    attributes: { destructive: item.isDestructive },
    onSelect: item.onSelect,
    ...(item.isChecked !== undefined && { state: item.isChecked ? 'on' : 'off' }),
  };
}

function listLeafNodes(nodes: MenuNode[]): MenuNode[] {
  return nodes.flatMap((node) => (node.subactions ? listLeafNodes(node.subactions) : [node]));
}
