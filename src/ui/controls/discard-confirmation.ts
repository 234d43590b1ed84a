import type { Translator } from '../../core/foundation/i18n/translator';
import type { Confirmation } from './controls';

export function createDiscardConfirmation(t: Translator): Confirmation {
  return { title: t('Discard changes?'), confirmLabel: t('Discard'), isDestructive: true };
}
