import { Stack } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useBudgetMonth, useRequestedMonth } from '../../hooks/domain/use-budget-month';
import { Chip } from '../../ui/controls/chip';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { ApplyTemplatesScreen } from './apply-templates-screen';
import { CleanupPreview } from './cleanup-preview';
import { NeedsPreview } from './needs-preview';
import { PresetPreview } from './preset-preview';

interface FundingMethod {
  /** The value of the route's `method` parameter. */
  id: string;
  getTitle: LazyText;
  Preview: ComponentType<{ month: Month }>;
}

const NEEDS_METHOD: FundingMethod = { id: 'needs', getTitle: (t) => t('Needs'), Preview: NeedsPreview };
const COMMON_METHODS: FundingMethod[] = [
  NEEDS_METHOD,
  { id: 'templates', getTitle: (t) => t('Templates'), Preview: ApplyTemplatesScreen },
  { id: 'preset', getTitle: (t) => t('Set All'), Preview: PresetPreview },
];
const CLEANUP_METHOD: FundingMethod = { id: 'cleanup', getTitle: (t) => t('Cleanup'), Preview: CleanupPreview };

/** Every way to budget a whole month at once. Each shows a preview and writes one change. */
export function FundMonthScreen({
  month: requestedMonth,
  initialMethod,
}: {
  month?: string;
  initialMethod?: string;
}): ReactElement {
  const t = useTranslator();
  const { month, budgetType } = useBudgetMonth(useRequestedMonth(requestedMonth));
  const [methodId, setMethodId] = useState(initialMethod);
  const methods = budgetType === 'envelope' ? [...COMMON_METHODS, CLEANUP_METHOD] : COMMON_METHODS;
  const { id: selectedId, Preview } = methods.find(({ id }) => id === methodId) ?? NEEDS_METHOD;
  return (
    <>
      <Stack.Screen options={{ title: t('Fund {{month}}', { month: formatMonth(t, month, 'month') }) }} />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            gap: SPACING.sm,
            paddingHorizontal: SPACING.lg,
          }}
        >
          {methods.map(({ id, getTitle }) => (
            <Chip key={id} label={getTitle(t)} isSelected={id === selectedId} onPress={() => setMethodId(id)} />
          ))}
        </ScrollView>
      </View>
      <Preview month={month} />
    </>
  );
}
