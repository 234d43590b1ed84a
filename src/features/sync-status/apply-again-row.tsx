import type { ReactElement } from 'react';
import { describeError } from '../../core/errors/describe-error';
import { recordError } from '../../core/runtime/diagnostics/error-log';
import { applyListedChange } from '../../core/sync/replay/listed-changes';
import type { RefusedChange } from '../../core/sync/replay/replay-report';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation';
import { useRuntime } from '../../hooks/use-runtime';
import { useServices } from '../../hooks/use-services';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { showErrorToast } from '../../ui/show-toast';
import { REASON_TEXTS } from './refused-change-row';

const OVERWRITE_CONFIRMATION = {
  title: 'Replace the other edit?',
  message: 'This was also changed elsewhere. Applying your change replaces that edit on every device.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

export function ApplyAgainRow({ refusedChange }: { refusedChange: RefusedChange }): ReactElement {
  const runtime = useRuntime();
  const { controls } = useServices();
  const { budget } = useBudgetSession();
  const { mutate } = useExclusiveMutation({
    async mutationFn() {
      const refusal = applyListedChange(budget, refusedChange);
      if (refusal !== 'changed') {
        return refusal;
      }
      const shouldOverwrite = await controls.confirmAction(OVERWRITE_CONFIRMATION);
      return shouldOverwrite ? applyListedChange(budget, refusedChange, { shouldOverwrite }) : null;
    },
    onSuccess: (refusal) => refusal && showErrorToast(`Not applied. ${REASON_TEXTS[refusal]}`),
    onError(error) {
      recordError(runtime, 'Edit', error);
      showErrorToast(`Not applied. ${describeError(error)}`);
    },
  });
  return <ListRow title="Apply Again" titleColor="accent" icon={ICONS.restore} accessory={null} onPress={mutate} />;
}
