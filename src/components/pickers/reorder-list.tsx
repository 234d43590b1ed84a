import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/runtime/use-services';
import { ICON_BUTTON_STYLE } from '../../ui/controls/icon-button';
import { Icon } from '../../ui/elements/icon';
import { ListHeading } from '../../ui/elements/list-heading';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';

export interface ReorderItem {
  id: string;
  title: string;
  /** A heading cannot be dragged. The rows up to the next heading belong to it. */
  isHeading?: boolean;
  /** Draws a heading larger, to set it above the headings that follow. */
  isProminent?: boolean;
}

export interface ReorderMove<Item> {
  item: Item;
  /** The heading that the item now belongs to. Null in a list without headings. */
  heading: Item | null;
  /** The row that now follows the item under that heading. Null when the item is the last one. */
  beforeId: string | null;
}

interface ReorderListProps<Item> {
  items: Item[];
  /** When the handler leaves `items` unchanged, the row returns to its previous position. */
  onMove: (move: ReorderMove<Item>) => void;
}

/** A list that fills its screen. A row moves by its handle, or by the Move Up and Move Down accessibility actions. */
export function ReorderList<Item extends ReorderItem>({ items, onMove }: ReorderListProps<Item>): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const { haptics } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  // The library resets the offsets of displaced rows only when they render again, and a rejected move renders none.
  const [dropCount, setDropCount] = useState(0);
  const firstRowIndex = items[0]?.isHeading ? 1 : 0;

  function moveItem(fromIndex: number, requestedIndex: number): void {
    const toIndex = Math.min(Math.max(requestedIndex, firstRowIndex), items.length - 1);
    const reorderedItems = reorderItems(items, fromIndex, toIndex);
    const [item, nextItem] = reorderedItems.slice(toIndex);
    if (item !== undefined && toIndex !== fromIndex) {
      const heading = reorderedItems.slice(0, toIndex).findLast(({ isHeading }) => isHeading) ?? null;
      onMove({ item, heading, beforeId: nextItem === undefined || nextItem.isHeading ? null : nextItem.id });
    }
  }

  return (
    <ReorderableList
      data={items}
      extraData={dropCount}
      keyExtractor={(item) => item.id}
      initialNumToRender={20}
      onReorder={({ from, to }) => {
        haptics.playFeedback('impact');
        setDropCount((count) => count + 1);
        moveItem(from, to);
      }}
      renderItem={({ item, index }) =>
        item.isHeading ? (
          <ReorderHeading item={item} />
        ) : (
          <ReorderRow
            title={item.title}
            positionText={t('Row {{position}} of {{total}}', { position: index + 1, total: items.length })}
            onMoveBy={(offset) => moveItem(index, index + offset)}
          />
        )
      }
      contentContainerStyle={[readableWidth, { paddingBottom }]}
    />
  );
}

function ReorderHeading({ item }: { item: ReorderItem }): ReactElement {
  const styles = useStyles();
  return item.isProminent ? (
    <Text role="heading" variant="title" style={styles.prominentHeading}>
      {item.title}
    </Text>
  ) : (
    <ListHeading title={item.title} />
  );
}

interface ReorderRowProps {
  title: string;
  /** Tells a screen reader's user where the row is after a move. */
  positionText: string;
  onMoveBy: (offset: number) => void;
}

function ReorderRow({ title, positionText, onMoveBy }: ReorderRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return (
    <View
      accessible
      role="listitem"
      aria-label={title}
      aria-valuetext={positionText}
      accessibilityActions={[
        { name: 'moveUp', label: t('Move Up') },
        { name: 'moveDown', label: t('Move Down') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      style={styles.row}
    >
      <Text numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Pressable
        role="button"
        aria-label={t('Reorder {{name}}', { name: title })}
        importantForAccessibility="no"
        onPressIn={() => {
          haptics.playFeedback('impact');
          startDrag();
        }}
        style={ICON_BUTTON_STYLE}
      >
        <Icon source={{ ios: 'line.3.horizontal', material: 'drag_handle' }} />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
    backgroundColor: colors.surface,
  },
  prominentHeading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  title: { flex: 1, paddingVertical: SPACING.sm },
}));
