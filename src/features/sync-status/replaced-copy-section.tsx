import type { ReactElement } from 'react';
import { describeError } from '../../core/errors/describe-error';
import { deleteReplacedCopy, REPLACED_COPY_TIME } from '../../core/runtime/replaced-copy';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation';
import { useServices } from '../../hooks/use-services';
import { useBudgetSetting } from '../../hooks/use-setting';
import { useToday } from '../../hooks/use-today';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { formatDateAndTime } from './format-date-and-time';

export function ReplacedCopySection(): ReactElement | null {
  const { controls, fileSystem } = useServices();
  const session = useBudgetSession();
  const { dateFormat } = useDisplayPreferences();
  const today = useToday();
  const [replacedTime] = useBudgetSetting(REPLACED_COPY_TIME);
  const deletion = useExclusiveMutation({
    async mutationFn() {
      const isConfirmed = await controls.confirmAction({
        title: 'Delete the previous copy?',
        message: 'The budget that you use now stays as it is.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteReplacedCopy(fileSystem, session);
      }
    },
  });
  if (replacedTime === null) {
    return null;
  }
  return (
    <Section
      title="Previous Copy"
      footer={deletion.error ? describeError(deletion.error) : 'The budget as this phone had it before the download.'}
    >
      <ListRow title="Saved" value={formatDateAndTime(replacedTime, today, dateFormat)} />
      <ListRow title="Delete Previous Copy" titleColor="negative" accessory={null} onPress={deletion.mutate} />
    </Section>
  );
}
