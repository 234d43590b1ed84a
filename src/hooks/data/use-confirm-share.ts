import { useTranslator } from '../../ui/use-translator';
import { useConfirmAction } from '../input/use-confirm-action';
import { useMoneyFormatter } from './use-money-formatter';

/** Returns a function that asks before amounts are shared while Hide Balances is on. The share sheet previews them. */
export function useConfirmShare(): () => Promise<boolean> {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const { isHidden } = useMoneyFormatter();
  return async () => !isHidden || confirmAction({ title: t('Share the hidden amounts?'), confirmLabel: t('Share') });
}
