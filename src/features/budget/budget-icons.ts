import type { IconSource } from '../../ui/icon';

export const BUDGET_ICONS = {
  details: { ios: 'list.bullet', material: 'list' },
  excluded: { ios: 'minus.circle', material: 'do_not_disturb_on' },
  hidden: { ios: 'eye.slash', material: 'visibility_off' },
  note: { ios: 'note.text', material: 'notes' },
  reorder: { ios: 'arrow.up.arrow.down', material: 'swap_vert' },
  rollover: { ios: 'arrow.turn.down.right', material: 'subdirectory_arrow_right' },
  template: { ios: 'wand.and.stars', material: 'auto_fix_high' },
  visible: { ios: 'eye', material: 'visibility' },
} satisfies Record<string, IconSource>;
