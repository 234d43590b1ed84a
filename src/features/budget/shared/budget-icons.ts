import type { IconSource } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';

export const BUDGET_ICONS = {
  details: ICONS.list,
  excluded: ICONS.remove,
  note: { ios: 'note.text', material: 'notes' },
  rollover: { ios: 'arrow.turn.down.right', material: 'subdirectory_arrow_right' },
} satisfies Record<string, IconSource>;
