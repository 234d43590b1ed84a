import type { ReactElement } from 'react';
import { ICONS } from '../../ui/elements/icons';
import { ListRow, type ListRowProps } from '../../ui/lists/list-row';

export function AddRow(props: Pick<ListRowProps, 'title' | 'aria-label' | 'icon' | 'onPress'>): ReactElement {
  return <ListRow titleColor="accent" icon={ICONS.add} accessory={null} {...props} />;
}
