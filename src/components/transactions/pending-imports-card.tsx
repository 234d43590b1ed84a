import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countPendingImports } from '../../core/imports/pending-import-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

/** Links to the pending imports, and renders nothing while there are none. */
export function PendingImportsCard(): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const count = useBudgetQuery(countPendingImports);
  return count === 0 ? null : (
    <Section>
      <ListRow
        title={t('Pending Imports')}
        aria-label={t('Pending Imports, {{count}} to review', {
          count,
          defaultValue_one: 'Pending Imports, {{count}} to review',
        })}
        icon={ICONS.inbox}
        value={
          <View style={styles.badge}>
            <Text variant="secondary" color="warning" style={styles.count}>
              {count}
            </Text>
          </View>
        }
        onPress={() => router.navigate('/pending-imports')}
      />
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningFill,
  },
  count: { fontWeight: '600' },
}));
