import type { Confirmation } from './controls';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  confirmLabel: 'Discard',
  isDestructive: true,
};
