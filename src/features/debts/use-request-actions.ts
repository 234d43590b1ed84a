import { getDebtorLabel, type Debt } from '../../core/domain/debts/list-debts';
import { describeError } from '../../core/foundation/errors/describe-error';
import { formatDebtCsv, formatDebtMessage } from '../../core/reports/export/format-debt-request';
import { useCsvExport } from '../../hooks/data/use-csv-export';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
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
  const confirmAction = useConfirmAction();
  const { shareCsv } = useCsvExport();
  const { mutate: shareMessage } = useExclusiveMutation({
    mutationFn: () => services.shareText(formatDebtMessage(t, debt, preferences)),
    onError: (error) => showErrorToast(t('Not shared. {{reason}}', { reason: describeError(t, error) })),
  });

  /** The share sheet previews the request, which would show what Hide Balances hides. */
  async function confirmAndShare(shareRequest: () => void): Promise<void> {
    const confirmation = { title: t('Share the hidden amounts?'), confirmLabel: t('Share') };
    if (!preferences.moneyFormat.isHidden || (await confirmAction(confirmation))) {
      shareRequest();
    }
  }

  const csvRequest = { title: getDebtorLabel(t, debt), createCsv: () => formatDebtCsv(t, debt) };
  return [
    { title: t('Share as Text'), icon: ICONS.message, onSelect: () => confirmAndShare(shareMessage) },
    { title: t('Share as CSV'), icon: ICONS.list, onSelect: () => confirmAndShare(() => shareCsv(csvRequest)) },
  ];
}
