import type { IconSource } from './icon';

/** Icons that several features use. An icon with one user is declared beside it. */
export const ICONS = {
  add: { ios: 'plus', material: 'add' },
  check: { ios: 'checkmark', material: 'check' },
  chevronDown: { ios: 'chevron.down', material: 'expand_more' },
  chevronBack: { ios: 'chevron.backward', material: 'chevron_left' },
  chevronForward: { ios: 'chevron.forward', material: 'chevron_right' },
  clear: { ios: 'xmark.circle.fill', material: 'cancel' },
  close: { ios: 'xmark', material: 'close' },
  delete: { ios: 'trash', material: 'delete' },
  edit: { ios: 'pencil', material: 'edit' },
  error: { ios: 'exclamationmark.circle', material: 'error' },
  lock: { ios: 'lock.fill', material: 'lock' },
  more: { ios: 'ellipsis', material: 'more_horiz' },
  search: { ios: 'magnifyingglass', material: 'search' },
  transfer: { ios: 'arrow.left.arrow.right', material: 'swap_horiz' },
  warning: { ios: 'exclamationmark.triangle', material: 'warning' },
} satisfies Record<string, IconSource>;
