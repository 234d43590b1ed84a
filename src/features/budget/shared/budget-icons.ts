import type { IconSource } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';

export const BUDGET_ICONS = {
  details: ICONS.list,
  excluded: ICONS.remove,
  note: { ios: 'note.text', material: 'notes' },
  pin: { ios: 'pin', material: 'push_pin' },
  rollover: { ios: 'arrow.turn.down.right', material: 'subdirectory_arrow_right' },
  target: { ios: 'target', material: 'track_changes' },
} satisfies Record<string, IconSource>;
