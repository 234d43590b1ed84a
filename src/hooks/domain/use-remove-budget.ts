import { describeError } from '../../core/foundation/errors/describe-error';
import { describeRemovalLoss } from '../../core/runtime/lifecycle/describe-unsent-change-loss';
import { removeLocalBudget } from '../../core/runtime/lifecycle/remove-local-budget';
import type { LocalBudget } from '../../core/runtime/local-budgets/local-budgets';
import { recordError } from '../../core/runtime/logging/error-log';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';
import { useExclusiveMutation } from '../data/use-exclusive-mutation';
import { useConfirmAction } from '../input/use-confirm-action';
import { useRuntime } from '../runtime/use-runtime';

/** Returns a function that removes `localBudget` from the phone, after a confirmation that says what would be lost. */
export function useRemoveBudget(localBudget: LocalBudget): { confirmRemoval: () => void; isRemoving: boolean } {
  const t = useTranslator();
  const runtime = useRuntime();
  const confirmAction = useConfirmAction();
  const { mutate, isPending } = useExclusiveMutation({
    async mutationFn() {
      const warning = await describeRemovalLoss(runtime, localBudget);
      const isConfirmed = await confirmAction({
        title: t('Remove “{{name}}” from this phone?', { name: localBudget.name }),
        message: `${warning} ${t('Its backups in the app are removed too.')}`,
        confirmLabel: t('Remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeLocalBudget(runtime, localBudget);
      }
    },
    onError(error) {
      recordError(runtime, 'Recovery', error);
      showErrorToast(describeError(t, error));
    },
  });
  return { confirmRemoval: mutate, isRemoving: isPending };
}
