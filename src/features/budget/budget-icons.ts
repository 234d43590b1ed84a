import type { IconSource } from '../../ui/icon';

export const BUDGET_ICONS = {
  details: { ios: 'list.bullet', material: 'list' },
  excluded: { ios: 'minus.circle', material: 'do_not_disturb_on' },
  note: { ios: 'note.text', material: 'notes' },
  rollover: { ios: 'arrow.turn.down.right', material: 'subdirectory_arrow_right' },
} satisfies Record<string, IconSource>;
