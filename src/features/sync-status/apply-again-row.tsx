import type { ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { applyListedChange } from '../../core/sync/recovery/listed-changes';
import type { RefusedChange } from '../../core/sync/recovery/replay-report';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { showErrorToast } from '../../ui/feedback/show-toast';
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
      const rejection = applyListedChange(budget, refusedChange);
      if (rejection !== 'changed') {
        return rejection;
      }
      const shouldOverwrite = await controls.confirmAction(OVERWRITE_CONFIRMATION);
      return shouldOverwrite ? applyListedChange(budget, refusedChange, { shouldOverwrite }) : null;
    },
    onSuccess: (rejection) => rejection && showErrorToast(`Not applied. ${REASON_TEXTS[rejection]}`),
    onError(error) {
      recordError(runtime, 'Edit', error);
      showErrorToast(`Not applied. ${describeError(error)}`);
    },
  });
  return <ListRow title="Apply Again" titleColor="accent" icon={ICONS.restore} accessory={null} onPress={mutate} />;
}
