import { type } from 'arktype';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { getAccountSectionTitle, type AccountSection } from '../../core/domain/accounts/group-accounts';
import type { Setting } from '../../core/storage/settings/settings-store';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AccountCard } from './account-card';

const COLLAPSED_SUBSECTION_IDS: Setting<string[]> = {
  key: 'collapsedAccountSubsectionIds',
  schema: type('string[]'),
  defaultValue: [],
};

/** Renders the heading of `section`, and a card for each of its groups. The On Budget total is at the top of the screen. */
export function AccountSectionView({ section }: { section: AccountSection }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const [collapsedIds, setCollapsedIds] = useBudgetSetting(COLLAPSED_SUBSECTION_IDS);
  const subsections = section.subsections.filter(({ accounts }) => accounts.length > 0);

  function toggleSubsection(id: string): void {
    setCollapsedIds(
      collapsedIds.includes(id) ? collapsedIds.filter((otherId) => otherId !== id) : [...collapsedIds, id],
    );
  }

  if (subsections.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View accessible role="heading" style={styles.heading}>
        <Text variant="secondary" color="textSecondary" style={styles.headingText}>
          {getAccountSectionTitle(t, section)}
        </Text>
        {section.isOffBudget && (
          <AmountText
            amount={section.total}
            variant="secondary"
            color="textSecondary"
            showSymbol
            style={styles.headingText}
          />
        )}
      </View>
      {subsections.map(({ id, group, accounts, subtotal }) => (
        <AccountCard
          key={id}
          accounts={accounts}
          header={
            group && {
              title: group.name,
              subtotal,
              isExpanded: !collapsedIds.includes(id),
              onToggle: () => toggleSubsection(id),
            }
          }
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  headingText: { fontWeight: '600' },
}));
