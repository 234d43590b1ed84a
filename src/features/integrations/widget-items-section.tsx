import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { MenuButton } from '../../components/pickers/menu-button';
import { MAX_WIDGET_ITEM_COUNT, type WidgetItem } from '../../core/integrations/widgets/widget-items';
import type { MenuAction } from '../../ui/controls/controls';
import type { IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const MOVE_TO_TOP_ICON: IconSource = { ios: 'arrow.up.to.line', material: 'vertical_align_top' };

interface WidgetItemsSectionProps {
  title: string;
  addLabel: string;
  items: WidgetItem[];
  onChange: (itemIds: string[]) => void;
  renderPicker: (pickerProps: { onSelect: (itemId: string | null) => void; onClose: () => void }) => ReactElement;
}

/** Edits the rows of one widget. */
export function WidgetItemsSection({
  title,
  addLabel,
  items,
  onChange,
  renderPicker,
}: WidgetItemsSectionProps): ReactElement {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFull = items.length >= MAX_WIDGET_ITEM_COUNT;
  const listOtherIds = (itemId: string): string[] => items.map(({ id }) => id).filter((id) => id !== itemId);

  function addItem(itemId: string | null): void {
    if (itemId !== null) {
      onChange([...listOtherIds(itemId), itemId]);
    }
  }

  function listActions(itemId: string, index: number): MenuAction[] {
    const otherIds = listOtherIds(itemId);
    const moveToTop = {
      title: t('Move to Top'),
      icon: MOVE_TO_TOP_ICON,
      onSelect: () => onChange([itemId, ...otherIds]),
    };
    const remove = { title: t('Remove from Widget'), icon: ICONS.close, onSelect: () => onChange(otherIds) };
    return index === 0 ? [remove] : [moveToTop, remove];
  }

  return (
    <>
      <Section
        title={title}
        footer={
          isFull
            ? t('A widget holds up to {{count}} rows.', {
                count: MAX_WIDGET_ITEM_COUNT,
                defaultValue_one: 'A widget holds up to {{count}} row.',
              })
            : undefined
        }
      >
        {items.map(({ id, name, balance }, index) => (
          <ListRow
            key={id}
            title={name}
            value={<AmountText amount={balance} color="textSecondary" />}
            accessory={
              <View style={{ marginVertical: -SPACING.sm, marginHorizontal: -SPACING.md }}>
                <MenuButton label={t('Options for {{name}}', { name })} sections={[listActions(id, index)]} />
              </View>
            }
          />
        ))}
        {!isFull && (
          <ListRow
            title={addLabel}
            titleColor="accent"
            icon={ICONS.add}
            accessory={null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Section>
      {isPickerOpen && renderPicker({ onSelect: addItem, onClose: () => setIsPickerOpen(false) })}
    </>
  );
}
