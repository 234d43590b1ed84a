import { MenuView, type MenuAction as NativeMenuAction } from '@expo/ui/community/menu';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuAction, MenuItem, MenuProps } from '../ui/controls';
import { recordSystemTap } from '../ui/use-tap-filter';
import { useTheme } from '../ui/use-theme';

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

  return (
    <MenuView
      actions={nodes}
      colorScheme={colorScheme}
      onPressAction={({ nativeEvent }) => selectAction(nativeEvent.event)}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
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
