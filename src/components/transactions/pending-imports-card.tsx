import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countPendingImports } from '../../core/imports/pending-import-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { createStyles } from '../../ui/theme/create-styles';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';

/** Shown only while there is something to review. */
export function PendingImportsCard(): ReactElement | null {
  const styles = useStyles();
  const router = useRouter();
  const count = useBudgetQuery(countPendingImports);
  return count === 0 ? null : (
    <Section>
      <ListRow
        title="Pending Imports"
        aria-label={`Pending Imports, ${count} to review`}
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
