import { getDebtorLabel, type Debt } from '../../core/domain/debts/list-debts';
import { describeError } from '../../core/foundation/errors/describe-error';
import { formatDebtCsv, formatDebtMessage } from '../../core/reports/export/format-debt-request';
import { useConfirmShare } from '../../hooks/data/use-confirm-share';
import { useCsvExport } from '../../hooks/data/use-csv-export';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useServices } from '../../hooks/runtime/use-services';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';

/** Returns the menu actions that share a request for `debt`. */
export function useRequestActions(debt: Debt): MenuAction[] {
  const t = useTranslator();
  const services = useServices();
  const preferences = useDisplayPreferences();
  const confirmShare = useConfirmShare();
  const { shareCsv } = useCsvExport();
  const { mutate: shareMessage } = useExclusiveMutation({
    async mutationFn() {
      if (await confirmShare()) {
        await services.shareText(formatDebtMessage(t, debt, preferences));
      }
    },
    onError: (error) => showErrorToast(t('Not shared. {{reason}}', { reason: describeError(t, error) })),
  });

  const csvRequest = { title: getDebtorLabel(t, debt), createCsv: () => formatDebtCsv(t, debt) };
  return [
    { title: t('Share as Text'), icon: ICONS.message, onSelect: () => shareMessage() },
    { title: t('Share as CSV'), icon: ICONS.list, onSelect: () => shareCsv(csvRequest) },
  ];
}
