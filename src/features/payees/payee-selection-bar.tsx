import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

interface PayeeSelectionBarProps {
  selectedCount: number;
  onMerge: () => void;
  onDelete: () => void;
}

export function PayeeSelectionBar({ selectedCount, onMerge, onDelete }: PayeeSelectionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomPanel>
      <View style={styles.bar}>
        <Text variant="headline" aria-live="polite" style={styles.count}>
          {`${selectedCount} selected`}
        </Text>
        <Button variant="secondary" label="Merge" isDisabled={selectedCount === 0} onPress={onMerge} />
        <Button variant="destructive" label="Delete" isDisabled={selectedCount === 0} onPress={onDelete} />
      </View>
    </BottomPanel>
  );
}

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  count: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
