import type { Confirmation } from '../../ui/controls/controls';
import { useTranslator } from '../../ui/use-translator';
import { useServices } from '../runtime/use-services';

/** Returns a function that shows `confirmation` in a system dialog, and resolves with whether the user confirmed it. */
export function useConfirmAction(): (confirmation: Confirmation) => Promise<boolean> {
  const t = useTranslator();
  const { controls } = useServices();
  return (confirmation) => controls.confirmAction({ ...confirmation, cancelLabel: t('Cancel') });
}
