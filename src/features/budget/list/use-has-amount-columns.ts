import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';

/** Returns whether the rows have the columns of the Compact view, for which large text leaves no room. */
export function useHasAmountColumns(): boolean {
  const [{ layout }] = useSetting(VIEW_OPTIONS);
  const isLargeText = useIsLargeText();
  return layout === 'compact' && !isLargeText;
}
